import {PickerField} from '~components/Form';
import {BAR_SIZES} from '~domain/schemas/values';

const BAR_SIZE_OPTIONS = BAR_SIZES.map(barSize => ({value: barSize, label: barSize}));

const BarSizeField = ({form, kind}) => (
  <PickerField
    form={form}
    name={`${kind}.rebar.barSize`}
    label="Bar size"
    options={BAR_SIZE_OPTIONS}
  />
);

export default BarSizeField;
