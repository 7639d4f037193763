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

export const stepsForm = {
  dimensionsSchema: v.object({
    riserCount: createNumberInputSchema(riserCountSchema),
    widthFt: createLengthInputSchema(),
    riseIn: createInchesInputSchema(riseInSchema),
    runIn: createInchesInputSchema(runInSchema),
    landingDepthFt: createLengthInputSchema(landingDepthFtSchema),
  }),

  optionsSchema: v.object({
    wastePct: percentInputSchema,
    rebar: createSwitchedSchema(gridRebarEntries, DEFAULTS_BY_KIND.steps.rebar),
    addOns: addOnsSchema,
  }),

  getDimensionInputs: ({riserCount, widthFt, riseIn, runIn, landingDepthFt}) => ({
    riserCount: formatNumberInput(riserCount),
    widthFt: formatLengthInput(widthFt),
    riseIn: formatNumberInput(riseIn),
    runIn: formatNumberInput(runIn),
    landingDepthFt: formatLengthInput(landingDepthFt),
  }),

  getOptionInputs: ({wastePct, rebar, addOns}) => ({
    wastePct: formatNumberInput(wastePct),
    rebar: {...rebar, spacingIn: formatNumberInput(rebar.spacingIn)},
    addOns,
  }),
};
