import {Button} from '~components/Common';
import {FormScreen, SubmitButton} from '~components/Form';
import {BrandHeader} from '~components/Layout';
import useValidatedForm from '~hooks/forms/useValidatedForm';
import useCompanyProfile from '~hooks/settings/useCompanyProfile';
import useIsKeyboardVisible from '~hooks/ui/useIsKeyboardVisible';
import CompanyFields from './CompanyFields';
import {companyFormSchema, getCompanyInputs} from './companyForm';

const OnboardingScreen = ({navigation}) => {
  const {saveProfile} = useCompanyProfile();
  const form = useValidatedForm(companyFormSchema, getCompanyInputs(null));
  // With the keyboard open, the full header and footer would leave a small phone no room to type.
  const isTyping = useIsKeyboardVisible();

  const finishOnboarding = fields => {
    navigation.reset({index: 1, routes: [{name: 'Tabs'}, {name: 'Paywall'}]});
    saveProfile(fields);
  };

  const header = isTyping ? (
    <BrandHeader />
  ) : (
    <BrandHeader title="Set up your company" subtitle="Enter it once. It goes on every quote." />
  );

  const footer = (
    <>
      <SubmitButton form={form} label="Continue" onSubmit={finishOnboarding} />
      {!isTyping && (
        <Button
          label="Restore from a backup"
          variant="link"
          onPress={() => navigation.navigate('Backup')}
        />
      )}
    </>
  );

  return (
    <FormScreen header={header} footer={footer}>
      <CompanyFields form={form} />
    </FormScreen>
  );
};

export default OnboardingScreen;
