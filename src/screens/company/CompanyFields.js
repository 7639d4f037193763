import {Columns} from '~components/Common';
import {EMAIL_INPUT_PROPS, TextField} from '~components/Form';
import LogoField from './LogoField';

const CompanyFields = ({form}) => (
  <>
    <LogoField form={form} name="logoLocalUri" />
    <TextField
      form={form}
      name="name"
      label="Company name"
      isRequired
      autoCapitalize="words"
      textContentType="organizationName"
    />
    <Columns minColumnWidth={160}>
      <TextField
        form={form}
        name="phone"
        label="Phone"
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      <TextField form={form} name="licenseNo" label="License no." autoCapitalize="characters" />
    </Columns>
    <TextField form={form} name="email" label="Email" autoComplete="email" {...EMAIL_INPUT_PROPS} />
    <TextField
      form={form}
      name="addressLines.0"
      label="Street address"
      autoCapitalize="words"
      autoComplete="street-address"
    />
    <TextField
      form={form}
      name="addressLines.1"
      label="City, state and ZIP"
      autoCapitalize="words"
      textContentType="addressCityAndState"
    />
  </>
);

export default CompanyFields;
