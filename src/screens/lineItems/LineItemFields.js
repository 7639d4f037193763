import {Columns} from '~components/Common';
import {MoneyField, NumberField, TextField} from '~components/Form';

const LineItemFields = ({form, hasQuantity = false}) => (
  <>
    <TextField
      form={form}
      name="name"
      label="Name"
      isRequired
      placeholder="Pump, permit, dumpster…"
      autoComplete="off"
      autoCorrect
    />
    <Columns>
      {hasQuantity && <NumberField form={form} name="quantity" label="Quantity" isRequired />}
      <TextField
        form={form}
        name="unit"
        label="Unit"
        placeholder="day, load…"
        autoCapitalize="none"
        autoComplete="off"
        selectTextOnFocus
      />
    </Columns>
    <MoneyField
      form={form}
      name="unitCostCents"
      label="Unit cost"
      isRequired
      hint="What you pay for one. Your markup is added to it."
    />
  </>
);

export default LineItemFields;
