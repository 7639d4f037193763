import {Columns, SegmentedControl} from '~components/Common';
import {LengthField, NumberField} from '~components/Form';

const MODES = [
  {value: 'sides', label: 'Length × width'},
  {value: 'area', label: 'Square feet'},
];

const SizeFields = ({form}) => (
  <>
    <SegmentedControl
      label="Measure by"
      options={MODES}
      value={form.inputs.mode}
      onChange={mode => form.setInput('mode', mode)}
    />
    {form.inputs.mode === 'area' ? (
      <NumberField form={form} name="areaSqft" label="Area" unit="ft²" />
    ) : (
      <Columns>
        <LengthField form={form} name="lengthFt" label="Length" />
        <LengthField form={form} name="widthFt" label="Width" />
      </Columns>
    )}
  </>
);

export default SizeFields;
