import * as v from 'valibot';
import {formatLengthInput, formatNumberInput} from '~domain/numbers';
import {
  createInchesInputSchema,
  createLengthInputSchema,
  createNumberInputSchema,
  percentInputSchema,
} from '~domain/schemas/inputs';
import {
  landingDepthFtSchema,
  riseInSchema,
  riserCountSchema,
  runInSchema,
} from '~domain/schemas/section';
import {addOnsSchema} from '~domain/schemas/values';
import {DEFAULTS_BY_KIND} from '~domain/sections';
import {createSwitchedSchema, gridRebarEntries} from './optionSchemas';

// The outline depends on these, and a template keeps them, so both schemas have them.
const stepSizeEntries = {
  riseIn: createInchesInputSchema(riseInSchema),
  runIn: createInchesInputSchema(runInSchema),
};

export const stepsForm = {
  dimensionsSchema: v.object({
    riserCount: createNumberInputSchema(riserCountSchema),
    widthFt: createLengthInputSchema(),
    ...stepSizeEntries,
    landingDepthFt: createLengthInputSchema(landingDepthFtSchema),
  }),

  optionsSchema: v.object({
    ...stepSizeEntries,
    wastePct: percentInputSchema,
    rebar: createSwitchedSchema(gridRebarEntries, DEFAULTS_BY_KIND.steps.rebar),
    addOns: addOnsSchema,
  }),

  getDimensionInputs: ({riserCount, widthFt, landingDepthFt}) => ({
    riserCount: formatNumberInput(riserCount),
    widthFt: formatLengthInput(widthFt),
    landingDepthFt: formatLengthInput(landingDepthFt),
  }),

  getOptionInputs: ({riseIn, runIn, wastePct, rebar, addOns}) => ({
    riseIn: formatNumberInput(riseIn),
    runIn: formatNumberInput(runIn),
    wastePct: formatNumberInput(wastePct),
    rebar: {...rebar, spacingIn: formatNumberInput(rebar.spacingIn)},
    addOns,
  }),
};
