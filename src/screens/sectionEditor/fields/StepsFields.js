import {Columns} from '~components/Common';
import {AddOnsField, LengthField, NumberField} from '~components/Form';
import DrawingCard from '../drawing/DrawingCard';
import GridRebarCard from './GridRebarCard';

const StepsFields = ({form, nameFields}) => (
  <>
    <Columns>
      <NumberField
        form={form}
        name="steps.riserCount"
        label="Risers"
        unit="steps up"
        keyboardType="number-pad"
      />
      <LengthField form={form} name="steps.widthFt" label="Width across" />
    </Columns>
    <Columns>
      <NumberField form={form} name="steps.riseIn" label="Rise" unit="in each" />
      <NumberField form={form} name="steps.runIn" label="Run" unit="in each" />
    </Columns>
    <DrawingCard form={form} />
    <Columns>
      <LengthField
        form={form}
        name="steps.landingDepthFt"
        label="Landing depth"
        hint="For a deeper top step"
      />
      <NumberField form={form} name="steps.wastePct" label="Waste" unit="%" />
    </Columns>
    {nameFields}
    <GridRebarCard form={form} kind="steps" />
    <AddOnsField form={form} name="steps.addOns" />
  </>
);

export default StepsFields;
