import * as v from 'valibot';
import {createTextInputSchema} from '~domain/schemas/inputs';
import {profileSchema} from '~domain/schemas/profile';

const {name, phone, email, licenseNo, addressLines, logoLocalUri} = profileSchema.entries;

export const companyFormSchema = v.object({
  name: createTextInputSchema(name),
  phone: createTextInputSchema(phone),
  email: createTextInputSchema(email),
  licenseNo: createTextInputSchema(licenseNo),
  addressLines: v.array(createTextInputSchema(addressLines.item)),
  logoLocalUri,
});

export const getCompanyInputs = profile => ({
  name: profile?.name ?? '',
  phone: profile?.phone ?? '',
  email: profile?.email ?? '',
  licenseNo: profile?.licenseNo ?? '',
  addressLines: [profile?.addressLines[0] ?? '', profile?.addressLines[1] ?? ''],
  logoLocalUri: profile?.logoLocalUri ?? null,
});
