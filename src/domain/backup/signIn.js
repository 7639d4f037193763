import * as v from 'valibot';
import {optionalEmailSchema} from '../schemas/values';
import {removeInvisibleMarks} from '../text';

export const CODE_LENGTH = 6;
// The server sends at most one code to an address in this time.
export const RESEND_INTERVAL_SECONDS = 30;

// Keyboards add a space after a suggestion or a period.
const normalizeEmail = text => removeInvisibleMarks(text).replace(/\s/g, '').toLowerCase();

export const emailFormSchema = v.object({
  email: v.pipe(
    v.string(),
    v.transform(normalizeEmail),
    v.nonEmpty('Enter your email'),
    optionalEmailSchema,
  ),
});

const extractDigits = text => text.replace(/\D/g, '').slice(0, CODE_LENGTH);

/**
 * Returns the code in a field's `text`, which may be pasted: "Code: 012 345". A whole code added
 * to `previousCode`, or any digit added to a full one, replaces it.
 */
export const parseCodeInput = (text, previousCode) => {
  const addedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : '';
  const addedDigits = extractDigits(addedText);
  const overflowsField = previousCode.length + addedDigits.length > CODE_LENGTH;
  return overflowsField ? addedDigits : extractDigits(text);
};
