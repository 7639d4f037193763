import * as v from 'valibot';
import {ApiError} from '../errors.js';

const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  // The limit of RFC 5321.
  v.maxLength(254),
  // v.email rejects apostrophes. v.rfcEmail accepts them, and also a host name without a dot.
  v.rfcEmail(),
  v.regex(/@.+\./),
);

export const parseEmail = input => {
  const {success, output} = v.safeParse(emailSchema, input);
  if (!success) {
    throw new ApiError('invalid_email', 'email must be exactly one address');
  }
  return output;
};
