import * as v from 'valibot';
import {FormSheet, TextField} from '~components/Form';
import {createTextInputSchema} from '~domain/schemas/inputs';
import {nameSchema} from '~domain/schemas/values';
import useValidatedForm from '~hooks/forms/useValidatedForm';

const customerFormSchema = v.object({name: createTextInputSchema(nameSchema)});

const CustomerNameSheet = sheetProps => {
  const form = useValidatedForm(customerFormSchema, {name: ''});

  return (
    <FormSheet form={form} submitLabel="Create Bid" {...sheetProps}>
      <TextField
        form={form}
        name="name"
        label="Customer name"
        autoCapitalize="words"
        autoComplete="off"
        autoFocus
        isRequired
        returnKeyType="done"
        onSubmitEditing={form.handleSubmit(output => sheetProps.onClose(output))}
      />
    </FormSheet>
  );
};

export default CustomerNameSheet;
