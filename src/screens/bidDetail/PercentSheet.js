import * as v from 'valibot';
import {FormSheet, NumberField} from '~components/Form';
import {formatNumberInput} from '~domain/numbers';
import {percentInputSchema} from '~domain/schemas/inputs';
import useValidatedForm from '~hooks/forms/useValidatedForm';

const percentFormSchema = v.object({pct: percentInputSchema});

/** Closes with {pct}. */
const PercentSheet = ({label, pct, renderPreview, ...sheetProps}) => {
  const form = useValidatedForm(percentFormSchema, {pct: formatNumberInput(pct)});

  return (
    <FormSheet form={form} {...sheetProps}>
      <NumberField form={form} name="pct" label={label} unit="%" autoFocus />
      {form.output && renderPreview?.(form.output.pct)}
    </FormSheet>
  );
};

export default PercentSheet;
