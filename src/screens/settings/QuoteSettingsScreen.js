import {Columns, GroupHeading} from '~components/Common';
import {FormScreen, NOTE_INPUT_PROPS, NumberField, SubmitButton, TextField} from '~components/Form';
import {StackHeader} from '~components/Layout';
import RemindersOffNotice from '~components/RemindersOffNotice';
import useScreenForm from '~hooks/forms/useScreenForm';
import useSettings from '~hooks/settings/useSettings';
import useToast from '~hooks/ui/useToast';
import {getQuoteSettingsInputs, quoteSettingsFormSchema} from './quoteSettingsForm';

const QuoteSettingsScreen = () => {
  const {settings, saveSettings} = useSettings();
  const showToast = useToast();
  const form = useScreenForm(quoteSettingsFormSchema, getQuoteSettingsInputs(settings));

  const submitSettings = changes => {
    saveSettings(changes);
    showToast('Settings saved');
    form.closeScreen();
  };

  return (
    <FormScreen
      header={<StackHeader title="Quotes and follow-up" subtitle="Your usual terms" />}
      footer={<SubmitButton form={form} onSubmit={submitSettings} />}>
      <GroupHeading title="Defaults for new bids" caption="Each bid can have its own." />
      <Columns>
        <NumberField form={form} name="markupPct" label="Markup" unit="%" />
        <NumberField form={form} name="taxPct" label="Tax" unit="%" />
      </Columns>
      <Columns>
        <NumberField form={form} name="depositPct" label="Deposit" unit="%" />
        <NumberField form={form} name="wastePctDefault" label="Waste" unit="%" />
      </Columns>

      <GroupHeading title="Follow-up" />
      <NumberField
        form={form}
        name="followUpDays"
        label="Follow-up reminder"
        unit="days after sending"
      />
      <RemindersOffNotice />

      <GroupHeading
        title="On the quote"
        caption="Bids you've sent keep what they were sent with."
      />
      <Columns>
        <NumberField form={form} name="quoteValidDays" label="Valid for" unit="days" />
        <NumberField form={form} name="mixPsi" label="Mix strength" unit="psi" />
      </Columns>
      <TextField form={form} name="quoteTerms" label="Terms" {...NOTE_INPUT_PROPS} />
    </FormScreen>
  );
};

export default QuoteSettingsScreen;
