import Asterisk from 'lucide-react-native/icons/asterisk';
import Frame from 'lucide-react-native/icons/frame';
import Hammer from 'lucide-react-native/icons/hammer';
import Layers from 'lucide-react-native/icons/layers';
import Shovel from 'lucide-react-native/icons/shovel';
import {Columns} from '~components/Common';
import {AddOnsField, NumberField, ToggleCard} from '~components/Form';
import {SHAPES} from '~domain/estimate/shapes';
import {formatNumber} from '~domain/numbers';
import {getDefaultJointSpacingFt} from '../form/flatworkForm';
import {parseOutline} from '../form/sectionForm';
import GridRebarCard from './GridRebarCard';
import ThickenedEdgeCard from './ThickenedEdgeCard';

/** A blank field shows the value that is calculated for it, once that is known. */
const formatPlaceholder = value => (value ? formatNumber(value) : undefined);

const FlatworkOptions = ({form}) => {
  const outline = parseOutline(form.inputs);
  const {areaSqft, perimeterFt} = outline ? SHAPES[outline.shape].measureShape(outline) : {};

  return (
    <>
      <GridRebarCard form={form} kind="flatwork" />
      <ToggleCard
        form={form}
        name="flatwork.tearOut.enabled"
        icon={Hammer}
        title="Tear-out"
        subtitle="Remove the old concrete">
        <Columns>
          <NumberField
            form={form}
            name="flatwork.tearOut.thicknessIn"
            label="Old thickness"
            unit="in"
          />
          <NumberField
            form={form}
            name="flatwork.tearOut.areaSqft"
            label="Old area"
            unit="ft²"
            placeholder={formatPlaceholder(areaSqft)}
            hint="If not the same as the new slab"
          />
        </Columns>
      </ToggleCard>
      <AddOnsField form={form} name="flatwork.addOns" />
      <ToggleCard
        form={form}
        name="flatwork.base.enabled"
        icon={Layers}
        title="Base"
        subtitle="Compacted stone">
        <NumberField form={form} name="flatwork.base.depthIn" label="Base depth" unit="in" />
      </ToggleCard>
      <ToggleCard
        form={form}
        name="flatwork.excavation.enabled"
        icon={Shovel}
        title="Digging"
        subtitle="Dig out and haul soil">
        <NumberField
          form={form}
          name="flatwork.excavation.depthIn"
          label="Digging depth"
          unit="in"
        />
      </ToggleCard>
      <ThickenedEdgeCard form={form} />
      <ToggleCard
        form={form}
        name="flatwork.hasMesh"
        icon={Frame}
        title="Wire mesh"
        subtitle="Over the whole slab"
      />
      <ToggleCard
        form={form}
        name="flatwork.hasFiber"
        icon={Asterisk}
        title="Fiber"
        subtitle="Mixed into the concrete"
      />
      <Columns>
        <NumberField
          form={form}
          name="flatwork.jointSpacingFt"
          label="Joint spacing"
          unit="ft"
          placeholder={formatPlaceholder(getDefaultJointSpacingFt(form.inputs.flatwork))}
          hint="Blank follows the slab's thickness"
        />
        <NumberField
          form={form}
          name="flatwork.formsFt"
          label="Forms"
          unit="ft"
          placeholder={formatPlaceholder(perimeterFt)}
          hint="Blank is the whole perimeter, 0 is none"
        />
      </Columns>
    </>
  );
};

export default FlatworkOptions;
