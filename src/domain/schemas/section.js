// A stored section holds only the fields of its kind and shape: parsing drops all others.
import * as v from 'valibot';
import {isLess} from '../numbers';
import {
  addOnsSchema,
  areaSqftSchema,
  BAR_SIZES,
  createIntegerSchema,
  createRangeSchema,
  dimensionFtSchema,
  idSchema,
  nameSchema,
  percentSchema,
  shortTextSchema,
} from './values';

export const thicknessInSchema = createRangeSchema(2, 24, 'in');
export const barSizeSchema = v.picklist(BAR_SIZES);
export const barSpacingInSchema = createRangeSchema(4, 36, 'in');
export const barCountSchema = createIntegerSchema(0, 12, 'bars');
export const innerRadiusFtSchema = createRangeSchema(0, 10_000, 'ft');
export const sweepDegSchema = createRangeSchema(1, 360, 'degrees');
/** The depth of base or of excavation. */
export const layerDepthInSchema = createRangeSchema(0, 48, 'in');
export const edgeWidthInSchema = createRangeSchema(4, 48, 'in');
export const edgeDepthInSchema = createRangeSchema(2, 96, 'in');
export const footingSideInSchema = createRangeSchema(4, 96, 'in');
export const riserCountSchema = createIntegerSchema(1, 20, 'risers');
export const riseInSchema = createRangeSchema(3, 12, 'in');
export const runInSchema = createRangeSchema(8, 48, 'in');

// In these four, null selects the calculated value.
export const jointSpacingFtSchema = v.nullable(createRangeSchema(1, 60, 'ft'));
export const formsFtSchema = v.nullable(createRangeSchema(0, 200_000, 'ft'));
export const tearOutAreaSqftSchema = v.nullable(areaSqftSchema);
export const landingDepthFtSchema = v.nullable(dimensionFtSchema);

// Each cross-field check is a pipe action for any object schema that has its fields. It runs even
// while other fields are invalid, and reports on the field at fault.
const createLessThanCheck = (smallerKey, largerKey, message) =>
  v.forward(
    v.partialCheck(
      [[smallerKey], [largerKey]],
      section => isLess(section[smallerKey], section[largerKey]),
      message,
    ),
    [smallerKey],
  );

export const innerRadiusCheck = createLessThanCheck(
  'innerRadiusFt',
  'outerRadiusFt',
  'Enter less than the outer radius',
);

export const cutoutLengthCheck = createLessThanCheck(
  'cutoutLengthFt',
  'lengthFt',
  'Enter less than the overall length',
);

export const cutoutWidthCheck = createLessThanCheck(
  'cutoutWidthFt',
  'widthFt',
  'Enter less than the overall width',
);

export const edgeDepthCheck = v.forward(
  v.partialCheck(
    [['thicknessIn'], ['thickenedEdge', 'depthIn']],
    ({thicknessIn, thickenedEdge}) => !thickenedEdge || isLess(thicknessIn, thickenedEdge.depthIn),
    'Enter more than the slab thickness',
  ),
  ['thickenedEdge', 'depthIn'],
);

const rebarEntries = {enabled: v.boolean(), barSize: barSizeSchema};
const gridRebarEntries = {...rebarEntries, spacingIn: barSpacingInSchema};

// The options of each kind: the fields that a template keeps.
const flatworkOptions = {
  kind: v.literal('flatwork'),
  thicknessIn: thicknessInSchema,
  rebar: v.object(gridRebarEntries),
  jointSpacingFt: jointSpacingFtSchema,
  tearOut: v.object({
    enabled: v.boolean(),
    thicknessIn: thicknessInSchema,
    areaSqft: tearOutAreaSqftSchema,
  }),
  baseDepthIn: layerDepthInSchema,
  excavationDepthIn: layerDepthInSchema,
  hasMesh: v.boolean(),
  hasFiber: v.boolean(),
  thickenedEdge: v.nullable(
    v.object({widthIn: edgeWidthInSchema, depthIn: edgeDepthInSchema, barCount: barCountSchema}),
  ),
  addOns: addOnsSchema,
};

const wallOptions = {
  kind: v.literal('wall'),
  thicknessIn: thicknessInSchema,
  rebar: v.object({...gridRebarEntries, verticalSpacingIn: barSpacingInSchema}),
};

const footingOptions = {
  kind: v.literal('footing'),
  rebar: v.object({...rebarEntries, barCount: barCountSchema}),
};

const stepsOptions = {
  kind: v.literal('steps'),
  rebar: v.object(gridRebarEntries),
  addOns: addOnsSchema,
};

const createSectionSchema = entries =>
  v.object({id: idSchema, name: shortTextSchema, wastePct: percentSchema, ...entries});

const createFlatworkSchema = (shape, dimensionEntries) =>
  createSectionSchema({
    ...flatworkOptions,
    shape: v.literal(shape),
    ...dimensionEntries,
    formsFt: formsFtSchema,
    isMeasured: v.boolean(),
  });

const sideEntries = {lengthFt: dimensionFtSchema, widthFt: dimensionFtSchema};

const createCutoutSchema = shape =>
  v.pipe(
    createFlatworkSchema(shape, {
      ...sideEntries,
      cutoutLengthFt: dimensionFtSchema,
      cutoutWidthFt: dimensionFtSchema,
    }),
    cutoutLengthCheck,
    cutoutWidthCheck,
  );

const curvedByRadiiSchema = v.pipe(
  createFlatworkSchema('curved', {
    innerRadiusFt: innerRadiusFtSchema,
    outerRadiusFt: dimensionFtSchema,
    sweepDeg: v.number(),
  }),
  innerRadiusCheck,
  // The range is checked apart, because v.variant replaces the messages of its discriminator.
  v.looseObject({sweepDeg: sweepDegSchema}),
);

const flatworkSchema = v.variant('shape', [
  createFlatworkSchema('rect', sideEntries),
  createFlatworkSchema('circle', {diameterFt: dimensionFtSchema}),
  v.variant('sweepDeg', [
    createFlatworkSchema('curved', {...sideEntries, sweepDeg: v.null()}),
    curvedByRadiiSchema,
  ]),
  createFlatworkSchema('tapered', {...sideEntries, endWidthFt: dimensionFtSchema}),
  createCutoutSchema('l_shape'),
  createCutoutSchema('rect_with_cutout'),
]);

export const sectionSchema = v.pipe(
  v.variant('kind', [
    flatworkSchema,
    createSectionSchema({...wallOptions, lengthFt: dimensionFtSchema, heightFt: dimensionFtSchema}),
    createSectionSchema({
      ...footingOptions,
      lengthFt: dimensionFtSchema,
      widthIn: footingSideInSchema,
      depthIn: footingSideInSchema,
      formsFt: formsFtSchema,
    }),
    createSectionSchema({
      ...stepsOptions,
      riserCount: riserCountSchema,
      riseIn: riseInSchema,
      runIn: runInSchema,
      widthFt: dimensionFtSchema,
      landingDepthFt: landingDepthFtSchema,
    }),
  ]),
  edgeDepthCheck,
);

/** A template without `wastePct` leaves a new section at the default waste of the settings. */
export const templateOptionsSchema = v.variant(
  'kind',
  [flatworkOptions, wallOptions, footingOptions, stepsOptions].map(options =>
    v.object({...options, wastePct: v.exactOptional(percentSchema)}),
  ),
);

export const sectionTemplateSchema = v.object({
  id: idSchema,
  name: nameSchema,
  options: templateOptionsSchema,
});
