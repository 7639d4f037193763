// The inputs are {name, kind, flatwork, wall, footing, steps}. Each kind keeps its own inputs, and
// only those of the chosen kind are parsed.
import * as v from 'valibot';
import {mapKeysToObject} from '~domain/collections';
import {INPUT_PRECISION} from '~domain/numbers';
import {createTextInputSchema} from '~domain/schemas/inputs';
import {sectionSchema} from '~domain/schemas/section';
import {shortTextSchema} from '~domain/schemas/values';
import {createSectionDefaults, DEFAULTS_BY_KIND, getTemplateOptions} from '~domain/sections';
import {flatworkForm} from './flatworkForm';
import {footingForm} from './footingForm';
import {stepsForm} from './stepsForm';
import {wallForm} from './wallForm';

const FORMS_BY_KIND = {
  flatwork: flatworkForm,
  wall: wallForm,
  footing: footingForm,
  steps: stepsForm,
};

const getKindInputs = section => {
  const {getDimensionInputs, getOptionInputs} = FORMS_BY_KIND[section.kind];
  return {...getDimensionInputs(section), ...getOptionInputs(section)};
};

export const getSectionInputs = (section, settings) => ({
  name: section.name,
  kind: section.kind,
  ...mapKeysToObject(Object.keys(FORMS_BY_KIND), kind =>
    getKindInputs(kind === section.kind ? section : createSectionDefaults(kind, settings)),
  ),
});

/** Replaces each number of `parsed` that is only a rounding of its counterpart in `stored`. */
const restoreExactNumbers = (parsed, stored) => {
  if (typeof parsed === 'number' && typeof stored === 'number') {
    return Math.abs(parsed - stored) < INPUT_PRECISION ? stored : parsed;
  }
  if (parsed === null || typeof parsed !== 'object' || Array.isArray(parsed)) {
    return parsed;
  }
  return Object.fromEntries(
    Object.entries(parsed).map(([key, value]) => [key, restoreExactNumbers(value, stored?.[key])]),
  );
};

const inputsSchema = v.variant(
  'kind',
  Object.entries(FORMS_BY_KIND).map(([kind, {dimensionsSchema, optionsSchema}]) =>
    v.object({
      name: createTextInputSchema(shortTextSchema),
      kind: v.literal(kind),
      [kind]: v.intersect([dimensionsSchema, optionsSchema]),
    }),
  ),
);

/** The schema outputs the section to store in place of `initialSection`. */
export const createSectionFormSchema = initialSection =>
  v.pipe(
    inputsSchema,
    v.transform(({name, kind, [kind]: fields}) => ({
      id: initialSection.id,
      name,
      kind,
      isMeasured: true,
      ...fields,
    })),
    v.transform(section => restoreExactNumbers(section, initialSection)),
    sectionSchema,
  );

/** Returns a section of the typed dimensions and the default options, or null if one is invalid. */
export const parseOutline = inputs => {
  const {kind} = inputs;
  const {success, output} = v.safeParse(FORMS_BY_KIND[kind].dimensionsSchema, inputs[kind]);
  return success ? {kind, ...DEFAULTS_BY_KIND[kind], ...output} : null;
};

/** Returns the typed options for a template, or null if one is invalid. It needs no dimensions. */
export const parseTemplateOptions = inputs => {
  const {kind} = inputs;
  const {success, output} = v.safeParse(FORMS_BY_KIND[kind].optionsSchema, inputs[kind]);
  return success ? getTemplateOptions({kind, ...output}) : null;
};

/** Returns `inputs` with the name and options of the template. What was measured stays as typed. */
export const applyTemplate = (inputs, {name, options}, settings) => {
  const {kind} = options;
  const optionInputs = FORMS_BY_KIND[kind].getOptionInputs({
    ...createSectionDefaults(kind, settings),
    ...options,
  });
  if (kind === 'flatwork') {
    optionInputs.tearOut.areaSqft = inputs.flatwork.tearOut.areaSqft;
  }
  return {...inputs, name, kind, [kind]: {...inputs[kind], ...optionInputs}};
};
