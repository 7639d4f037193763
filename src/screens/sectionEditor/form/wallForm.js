import * as v from 'valibot';
import {formatLengthInput, formatNumberInput} from '~domain/numbers';
import {
  createInchesInputSchema,
  createLengthInputSchema,
  percentInputSchema,
} from '~domain/schemas/inputs';
import {barSpacingInSchema, thicknessInSchema} from '~domain/schemas/section';
import {DEFAULTS_BY_KIND} from '~domain/sections';
import {createSwitchedSchema, gridRebarEntries} from './optionSchemas';

export const wallForm = {
  dimensionsSchema: v.object({
    lengthFt: createLengthInputSchema(),
    heightFt: createLengthInputSchema(),
  }),

  optionsSchema: v.object({
    thicknessIn: createInchesInputSchema(thicknessInSchema),
    wastePct: percentInputSchema,
    rebar: createSwitchedSchema(
      {...gridRebarEntries, verticalSpacingIn: createInchesInputSchema(barSpacingInSchema)},
      DEFAULTS_BY_KIND.wall.rebar,
    ),
  }),

  getDimensionInputs: ({lengthFt, heightFt}) => ({
    lengthFt: formatLengthInput(lengthFt),
    heightFt: formatLengthInput(heightFt),
  }),

  getOptionInputs: ({thicknessIn, wastePct, rebar}) => ({
    thicknessIn: formatNumberInput(thicknessIn),
    wastePct: formatNumberInput(wastePct),
    rebar: {
      ...rebar,
      spacingIn: formatNumberInput(rebar.spacingIn),
      verticalSpacingIn: formatNumberInput(rebar.verticalSpacingIn),
    },
  }),
};
