// Options behind a switch. While the switch is off their fields are hidden, and never block Save.
import * as v from 'valibot';
import {createInchesInputSchema} from '~domain/schemas/inputs';
import {barSizeSchema, barSpacingInSchema} from '~domain/schemas/section';

/** An option that is stored with its switch. While it is off, an invalid field takes its default. */
export const createSwitchedSchema = (entries, defaults) => {
  const hiddenEntries = Object.entries(entries).map(([key, schema]) => [
    key,
    v.fallback(schema, defaults[key]),
  ]);
  return v.variant('enabled', [
    v.object({enabled: v.literal(true), ...entries}),
    v.object({enabled: v.literal(false), ...Object.fromEntries(hiddenEntries)}),
  ]);
};

/** An option that is null while its switch is off. */
export const createNullWhenOffSchema = entries =>
  v.pipe(
    v.unknown(),
    v.transform(inputs => (inputs.enabled ? inputs : null)),
    v.nullable(v.object(entries)),
  );

export const gridRebarEntries = {
  barSize: barSizeSchema,
  spacingIn: createInchesInputSchema(barSpacingInSchema),
};
