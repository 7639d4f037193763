import * as v from 'valibot';
import {optionalEmailSchema} from '../schemas/values';

export const CODE_LENGTH = 6;
// The server sends at most one code to an address in this time.
export const RESEND_INTERVAL_SECONDS = 30;

// Keyboards add a space after a suggestion or a period, and Contacts copies invisible direction marks.
const normalizeEmail = text => text.replace(/[\s\u200b-\u200f\u202a-\u202e]/g, '').toLowerCase();

export const emailFormSchema = v.object({
  email: v.pipe(
    v.string(),
    v.transform(normalizeEmail),
    v.nonEmpty('Enter your email'),
    optionalEmailSchema,
  ),
});

/** Takes the code's digits from typed or pasted text such as "Code: 012 345". */
export const extractCodeDigits = text => text.replace(/\D/g, '').slice(0, CODE_LENGTH);
