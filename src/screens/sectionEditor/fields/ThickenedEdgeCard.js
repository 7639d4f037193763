import PanelBottom from 'lucide-react-native/icons/panel-bottom';
import {Columns} from '~components/Common';
import {NumberField, ToggleCard} from '~components/Form';
import BarSizeField from './BarSizeField';

/** A slab has one bar size. It is chosen here only while the Rebar card is closed. */
const ThickenedEdgeCard = ({form}) => {
  const {enabled: hasGrid, barSize} = form.inputs.flatwork.rebar;

  return (
    <ToggleCard
      form={form}
      name="flatwork.thickenedEdge.enabled"
      icon={PanelBottom}
      title="Thickened edge"
      subtitle="Deeper all the way around">
      <Columns>
        <NumberField
          form={form}
          name="flatwork.thickenedEdge.widthIn"
          label="Edge width"
          unit="in"
        />
        <NumberField
          form={form}
          name="flatwork.thickenedEdge.depthIn"
          label="Edge depth"
          unit="in"
          hint="Slab included"
        />
      </Columns>
      <Columns>
        <NumberField
          form={form}
          name="flatwork.thickenedEdge.barCount"
          label="Edge bars"
          unit="bars"
          keyboardType="number-pad"
          hint={hasGrid ? `${barSize}, the same size as the grid` : undefined}
        />
        {!hasGrid && <BarSizeField form={form} kind="flatwork" />}
      </Columns>
    </ToggleCard>
  );
};

export default ThickenedEdgeCard;
