// Schemas of form fields. Each takes what the user typed and outputs a value that satisfies the
// stored value's schema, so that every range is declared once.
import * as v from 'valibot';
import {parseInches, parseLength, parseMoney, parseNumber, parsePercent} from '../numbers';
import {dimensionFtSchema, percentSchema, unitPriceCentsSchema} from './values';

/** `input` is a field's text, or the {feet, inches} texts of a length. */
export const isBlankInput = input =>
  typeof input === 'string' ? input.trim() === '' : Object.values(input).every(isBlankInput);

/** A blank input is null when `valueSchema` is nullable, and an error otherwise. */
export const createInputSchema = (parseInput, valueSchema) =>
  v.pipe(
    v.unknown(),
    v.rawTransform(({dataset, addIssue, NEVER}) => {
      const isBlank = isBlankInput(dataset.value);
      if (isBlank && v.is(valueSchema, null)) {
        return null;
      }
      const {value, error} = isBlank ? {error: 'Enter a number'} : parseInput(dataset.value);
      if (error) {
        addIssue({message: error});
        return NEVER;
      }
      return value;
    }),
    valueSchema,
  );

export const createTextInputSchema = valueSchema => v.pipe(v.string(), v.trim(), valueSchema);

export const createNumberInputSchema = valueSchema => createInputSchema(parseNumber, valueSchema);

export const createInchesInputSchema = valueSchema => createInputSchema(parseInches, valueSchema);

export const createLengthInputSchema = (valueSchema = dimensionFtSchema) =>
  createInputSchema(parseLength, valueSchema);

export const createMoneyInputSchema = (valueSchema = unitPriceCentsSchema) =>
  createInputSchema(parseMoney, valueSchema);

export const percentInputSchema = createInputSchema(parsePercent, percentSchema);
