import * as v from 'valibot';
import {formatLengthInput, formatNumberInput, parseFeet} from '~domain/numbers';
import {
  createInchesInputSchema,
  createInputSchema,
  createLengthInputSchema,
  createNumberInputSchema,
  percentInputSchema,
} from '~domain/schemas/inputs';
import {
  barCountSchema,
  barSizeSchema,
  footingSideInSchema,
  formsFtSchema,
} from '~domain/schemas/section';
import {DEFAULTS_BY_KIND} from '~domain/sections';
import {createSwitchedSchema} from './optionSchemas';

export const footingForm = {
  dimensionsSchema: v.object({
    lengthFt: createLengthInputSchema(),
    widthIn: createInchesInputSchema(footingSideInSchema),
    depthIn: createInchesInputSchema(footingSideInSchema),
    formsFt: createInputSchema(parseFeet, formsFtSchema),
  }),

  optionsSchema: v.object({
    wastePct: percentInputSchema,
    rebar: createSwitchedSchema(
      {barSize: barSizeSchema, barCount: createNumberInputSchema(barCountSchema)},
      DEFAULTS_BY_KIND.footing.rebar,
    ),
  }),

  getDimensionInputs: ({lengthFt, widthIn, depthIn, formsFt}) => ({
    lengthFt: formatLengthInput(lengthFt),
    widthIn: formatNumberInput(widthIn),
    depthIn: formatNumberInput(depthIn),
    formsFt: formatNumberInput(formsFt),
  }),

  getOptionInputs: ({wastePct, rebar}) => ({
    wastePct: formatNumberInput(wastePct),
    rebar: {...rebar, barCount: formatNumberInput(rebar.barCount)},
  }),
};
