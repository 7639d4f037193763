import {Columns} from '~components/Common';
import {LengthField, NumberField} from '~components/Form';
import DrawingCard from '../drawing/DrawingCard';
import BarSizeField from './BarSizeField';
import RebarCard from './RebarCard';

const FootingFields = ({form, nameFields}) => (
  <>
    <LengthField form={form} name="footing.lengthFt" label="Length" />
    <Columns>
      <NumberField form={form} name="footing.widthIn" label="Width" unit="in" />
      <NumberField form={form} name="footing.depthIn" label="Depth" unit="in" />
    </Columns>
    <DrawingCard form={form} />
    <Columns>
      <NumberField
        form={form}
        name="footing.formsFt"
        label="Forms"
        unit="ft"
        placeholder="0"
        hint="Blank for a trench pour"
      />
      <NumberField form={form} name="footing.wastePct" label="Waste" unit="%" />
    </Columns>
    {nameFields}
    <RebarCard form={form} kind="footing" subtitle="Continuous bars">
      <Columns>
        <BarSizeField form={form} kind="footing" />
        <NumberField
          form={form}
          name="footing.rebar.barCount"
          label="Bars"
          keyboardType="number-pad"
        />
      </Columns>
    </RebarCard>
  </>
);

export default FootingFields;
