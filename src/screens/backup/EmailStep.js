import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {ThemedText} from '~components/Common';
import {EMAIL_INPUT_PROPS, FormScreen, SubmitButton, TextField} from '~components/Form';
import {emailFormSchema} from '~domain/backup/signIn';
import useValidatedForm from '~hooks/forms/useValidatedForm';
import useCompanyProfile from '~hooks/settings/useCompanyProfile';
import BackupHeader from './BackupHeader';
import ErrorNotice from './ErrorNotice';
import StepHeading from './StepHeading';

const EmailStep = ({signIn}) => {
  const {profile} = useCompanyProfile();
  const form = useValidatedForm(emailFormSchema, {email: signIn.email ?? profile?.email ?? ''});
  const sendCode = ({email}) => signIn.sendCode(email);

  return (
    <FormScreen
      header={<BackupHeader />}
      footer={
        <>
          {signIn.error && <ErrorNotice error={signIn.error} />}
          <SubmitButton
            form={form}
            label="Email me a code"
            isBusy={signIn.pendingAction === 'send'}
            onSubmit={sendCode}
          />
        </>
      }>
      <StepHeading
        icon={CloudUpload}
        title={profile ? 'Keep your bids safe' : 'Get your bids back'}>
        <ThemedText color="textSecondary">
          {profile
            ? 'Sign in to back up your bids, prices and logo, and to restore them on a new phone.'
            : 'Sign in with the email you used to back up your other phone.'}
        </ThemedText>
      </StepHeading>
      <TextField
        form={form}
        name="email"
        label="Your email"
        hint="No password. We'll send you a 6-digit code."
        placeholder="name@example.com"
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={form.handleSubmit(sendCode)}
        {...EMAIL_INPUT_PROPS}
      />
    </FormScreen>
  );
};

export default EmailStep;
