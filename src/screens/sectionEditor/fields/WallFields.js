import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Columns, ListCard, ListRow, Notice} from '~components/Common';
import {LengthField, NumberField} from '~components/Form';
import {getTallWallAdvice} from '~domain/sections';
import DrawingCard from '../drawing/DrawingCard';
import {parseOutline} from '../form/sectionForm';
import BarSizeField from './BarSizeField';
import RebarCard from './RebarCard';

const WallFields = ({form, nameFields, onAddFooting}) => {
  const outline = parseOutline(form.inputs);
  const advice = outline && getTallWallAdvice(outline);

  return (
    <>
      <Columns>
        <LengthField form={form} name="wall.lengthFt" label="Length" />
        <LengthField form={form} name="wall.heightFt" label="Height" />
      </Columns>
      <DrawingCard form={form} />
      {advice && <Notice tone="warning" icon={TriangleAlert} message={advice} />}
      <Columns>
        <NumberField form={form} name="wall.thicknessIn" label="Thickness" unit="in" />
        <NumberField form={form} name="wall.wastePct" label="Waste" unit="%" />
      </Columns>
      {nameFields}
      <RebarCard form={form} kind="wall" subtitle="Horizontal and vertical">
        <BarSizeField form={form} kind="wall" />
        <NumberField
          form={form}
          name="wall.rebar.spacingIn"
          label="Horizontal bar spacing"
          unit="in"
        />
        <NumberField
          form={form}
          name="wall.rebar.verticalSpacingIn"
          label="Vertical bar spacing"
          unit="in"
        />
      </RebarCard>
      <ListCard>
        <ListRow
          icon={Plus}
          title="Add a footing"
          subtitle="Saves this wall first"
          onPress={onAddFooting}
        />
      </ListCard>
    </>
  );
};

export default WallFields;
