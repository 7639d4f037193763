import {FormScreen, SubmitButton} from '~components/Form';
import {StackHeader} from '~components/Layout';
import useCompany from '~hooks/useCompany';
import useScreenForm from '~hooks/useScreenForm';
import useToast from '~hooks/useToast';
import CompanyFields from './CompanyFields';
import {companyFormSchema, getCompanyInputs} from './companyForm';

const CompanyProfileScreen = () => {
  const {profile, saveProfile} = useCompany();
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
