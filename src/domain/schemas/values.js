// Schemas of single stored values. Their messages appear under form fields.
import * as v from 'valibot';
import {formatNumber, formatWholeDollars} from '../numbers';

export const MAX_NAME_LENGTH = 200;
const MAX_NOTE_LENGTH = 5000;

const createBoundedSchema = (min, max, message) =>
  v.pipe(v.number(), v.minValue(min, message), v.maxValue(max, message));

export const createRangeSchema = (min, max, unit = '') =>
  createBoundedSchema(
    min,
    max,
    `Enter ${formatNumber(min)} to ${formatNumber(max)} ${unit}`.trim(),
  );

export const createIntegerSchema = (min, max, unit) =>
  v.pipe(createRangeSchema(min, max, unit), v.integer('Enter a whole number'));

export const createPositiveSchema = (max, unit = '') =>
  v.pipe(
    v.number(),
    v.gtValue(0, 'Enter more than 0'),
    v.maxValue(max, `Enter up to ${formatNumber(max)} ${unit}`.trim()),
  );

const createCentsSchema = maxCents =>
  v.pipe(
    createBoundedSchema(0, maxCents, `Enter $0 to ${formatWholeDollars(maxCents)}`),
    v.integer(),
  );

const createTextSchema = maxLength =>
  v.pipe(v.string(), v.maxLength(maxLength, `Keep it to ${formatNumber(maxLength)} characters`));

export const idSchema = v.pipe(v.string(), v.nonEmpty());
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
export const centsSchema = v.pipe(v.number(), v.integer());
export const percentSchema = createBoundedSchema(0, 100, 'Enter 0 to 100%');
export const dimensionFtSchema = createPositiveSchema(10_000, 'ft');
export const areaSqftSchema = createPositiveSchema(100_000_000, 'ft²');
export const unitPriceCentsSchema = createCentsSchema(100_000_00);
export const jobPriceCentsSchema = createCentsSchema(1_000_000_000_00);
export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
export const longTextSchema = createTextSchema(MAX_NOTE_LENGTH);
export const nameSchema = v.pipe(shortTextSchema, v.nonEmpty('Enter a name'));

// Looser than v.email, which rejects valid addresses such as o'brien@example.com.
const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;

export const optionalEmailSchema = v.pipe(
  shortTextSchema,
  v.check(text => text === '' || EMAIL_PATTERN.test(text), 'Enter an email like name@example.com'),
);

export const BAR_SIZES = ['#3', '#4', '#5'];
export const ADD_ON_KINDS = ['stamped', 'colored', 'broom', 'sealer'];

export const addOnsSchema = v.array(v.picklist(ADD_ON_KINDS));
