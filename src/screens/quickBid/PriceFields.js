import {Columns} from '~components/Common';
import {MoneyField, PickerField} from '~components/Form';

const PriceFields = ({form, quickRates}) => (
  <Columns>
    {quickRates.length > 0 && (
      <PickerField
        form={form}
        name="rateId"
        label="Job type"
        options={quickRates.map(({id, jobType}) => ({value: id, label: jobType}))}
      />
    )}
    <MoneyField form={form} name="pricePerSqftCents" label="Price" unit="per ft²" />
  </Columns>
);

export default PriceFields;
