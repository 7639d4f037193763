import * as v from 'valibot';
import {getJointSpacingFt} from '~domain/estimate';
import {formatNumberInput, parseArea, parseFeet} from '~domain/numbers';
import {
  createInchesInputSchema,
  createInputSchema,
  createNumberInputSchema,
  percentInputSchema,
} from '~domain/schemas/inputs';
import {
  barCountSchema,
  edgeDepthCheck,
  edgeDepthInSchema,
  edgeWidthInSchema,
  jointSpacingFtSchema,
  layerDepthInSchema,
  tearOutAreaSqftSchema,
  thicknessInSchema,
} from '~domain/schemas/section';
import {addOnsSchema} from '~domain/schemas/values';
import {DEFAULT_THICKENED_EDGE, DEFAULTS_BY_KIND} from '~domain/sections';
import {dimensionsSchema, getDimensionInputs} from './flatworkDimensions';
import {createNullWhenOffSchema, createSwitchedSchema, gridRebarEntries} from './optionSchemas';

const DEFAULTS = DEFAULTS_BY_KIND.flatwork;
// Deep enough for the default slab on the default base.
const INITIAL_EXCAVATION_DEPTH_IN = DEFAULTS.thicknessIn + DEFAULTS.baseDepthIn;

const thicknessSchema = createInchesInputSchema(thicknessInSchema);
const layerSchema = createNullWhenOffSchema({depthIn: createInchesInputSchema(layerDepthInSchema)});

const optionsSchema = v.pipe(
  v.object({
    thicknessIn: thicknessSchema,
    wastePct: percentInputSchema,
    rebar: createSwitchedSchema(gridRebarEntries, DEFAULTS.rebar),
    tearOut: createSwitchedSchema(
      {thicknessIn: thicknessSchema, areaSqft: createInputSchema(parseArea, tearOutAreaSqftSchema)},
      DEFAULTS.tearOut,
    ),
    addOns: addOnsSchema,
    base: layerSchema,
    excavation: layerSchema,
    thickenedEdge: createNullWhenOffSchema({
      widthIn: createInchesInputSchema(edgeWidthInSchema),
      depthIn: createInchesInputSchema(edgeDepthInSchema),
      barCount: createNumberInputSchema(barCountSchema),
    }),
    hasMesh: v.boolean(),
    hasFiber: v.boolean(),
    jointSpacingFt: createInputSchema(parseFeet, jointSpacingFtSchema),
  }),
  edgeDepthCheck,
  v.transform(({base, excavation, ...options}) => ({
    ...options,
    baseDepthIn: base?.depthIn ?? 0,
    excavationDepthIn: excavation?.depthIn ?? 0,
  })),
);

const getLayerInputs = (depthIn, initialDepthIn) => ({
  enabled: depthIn > 0,
  depthIn: formatNumberInput(depthIn > 0 ? depthIn : initialDepthIn),
});

const getEdgeInputs = thickenedEdge => {
  const {widthIn, depthIn, barCount} = thickenedEdge ?? DEFAULT_THICKENED_EDGE;
  return {
    enabled: thickenedEdge !== null,
    widthIn: formatNumberInput(widthIn),
    depthIn: formatNumberInput(depthIn),
    barCount: formatNumberInput(barCount),
  };
};

const getOptionInputs = section => ({
  thicknessIn: formatNumberInput(section.thicknessIn),
  wastePct: formatNumberInput(section.wastePct),
  rebar: {...section.rebar, spacingIn: formatNumberInput(section.rebar.spacingIn)},
  tearOut: {
    enabled: section.tearOut.enabled,
    thicknessIn: formatNumberInput(section.tearOut.thicknessIn),
    areaSqft: formatNumberInput(section.tearOut.areaSqft),
  },
  addOns: section.addOns,
  base: getLayerInputs(section.baseDepthIn, DEFAULTS.baseDepthIn),
  excavation: getLayerInputs(section.excavationDepthIn, INITIAL_EXCAVATION_DEPTH_IN),
  thickenedEdge: getEdgeInputs(section.thickenedEdge),
  hasMesh: section.hasMesh,
  hasFiber: section.hasFiber,
  jointSpacingFt: formatNumberInput(section.jointSpacingFt),
});

export const flatworkForm = {dimensionsSchema, optionsSchema, getDimensionInputs, getOptionInputs};

/** Returns the spacing that a blank joint spacing selects, or null while the thickness is invalid. */
export const getDefaultJointSpacingFt = inputs => {
  const {success, output: thicknessIn} = v.safeParse(thicknessSchema, inputs.thicknessIn);
  return success ? getJointSpacingFt({jointSpacingFt: null, thicknessIn}) : null;
};
