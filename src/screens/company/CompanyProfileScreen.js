import {FormScreen, SubmitButton} from '~components/Form';
import {StackHeader} from '~components/Layout';
import useScreenForm from '~hooks/forms/useScreenForm';
import useCompanyProfile from '~hooks/settings/useCompanyProfile';
import useToast from '~hooks/ui/useToast';
import CompanyFields from './CompanyFields';
import {companyFormSchema, getCompanyInputs} from './companyForm';

const CompanyProfileScreen = () => {
  const {profile, saveProfile} = useCompanyProfile();
  const showToast = useToast();
  const form = useScreenForm(companyFormSchema, getCompanyInputs(profile));

  const submitProfile = fields => {
    saveProfile(fields);
    showToast('Company profile saved');
    form.closeScreen();
  };

  return (
    <FormScreen
      header={<StackHeader title="Company profile" subtitle="It goes on every quote" />}
      footer={<SubmitButton form={form} onSubmit={submitProfile} />}>
      <CompanyFields form={form} />
    </FormScreen>
  );
};

export default CompanyProfileScreen;
