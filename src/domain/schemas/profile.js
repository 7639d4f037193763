import * as v from 'valibot';
import {
  idSchema,
  nameSchema,
  optionalEmailSchema,
  shortTextSchema,
  timestampSchema,
} from './values';

export const profileSchema = v.object({
  id: idSchema,
  name: nameSchema,
  phone: shortTextSchema,
  email: optionalEmailSchema,
  licenseNo: shortTextSchema,
  addressLines: v.array(shortTextSchema),
  // The image itself, as a data: URI, because a picked file's path does not last.
  logoLocalUri: v.nullable(v.pipe(v.string(), v.startsWith('data:image/'))),
  logoRemoteUrl: v.nullable(v.string()),
  updatedAt: timestampSchema,
});
