import {useMemo} from 'react';
import * as v from 'valibot';
import {FormSheet, TextField} from '~components/Form';
import {findByName} from '~domain/collections';
import {createTextInputSchema} from '~domain/schemas/inputs';
import {nameSchema} from '~domain/schemas/values';
import useValidatedForm from '~hooks/forms/useValidatedForm';

const createFormSchema = otherTemplates =>
  v.object({
    name: v.pipe(
      createTextInputSchema(nameSchema),
      v.check(name => !findByName(otherTemplates, name), 'Another template has this name'),
    ),
  });

/** Closes with {name}, which none of `otherTemplates` has. */
const TemplateNameSheet = ({initialName, otherTemplates, ...sheetProps}) => {
  const schema = useMemo(() => createFormSchema(otherTemplates), [otherTemplates]);
  const form = useValidatedForm(schema, {name: initialName});

  return (
    <FormSheet form={form} {...sheetProps}>
      <TextField
        form={form}
        name="name"
        label="Template name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.handleSubmit(output => sheetProps.onClose(output))}
      />
    </FormSheet>
  );
};

export default TemplateNameSheet;
