import * as v from 'valibot';
import {mapKeysToObject} from '~domain/collections';
import {formatLengthInput, formatNumberInput, parseDegrees, parseFeet} from '~domain/numbers';
import {createInputSchema, createLengthInputSchema, isBlankInput} from '~domain/schemas/inputs';
import {
  cutoutLengthCheck,
  cutoutWidthCheck,
  formsFtSchema,
  innerRadiusCheck,
  innerRadiusFtSchema,
  sweepDegSchema,
} from '~domain/schemas/section';

// Shapes share these inputs, so a rectangle that becomes an L-shape keeps its sides.
const LENGTH_KEYS = [
  'lengthFt',
  'widthFt',
  'diameterFt',
  'innerRadiusFt',
  'outerRadiusFt',
  'endWidthFt',
  'cutoutLengthFt',
  'cutoutWidthFt',
];

const lengthSchema = createLengthInputSchema();
const sideEntries = {lengthFt: lengthSchema, widthFt: lengthSchema};

const createShapeSchema = entries =>
  v.object({shape: v.string(), ...entries, formsFt: createInputSchema(parseFeet, formsFtSchema)});

const cutoutSchema = v.pipe(
  createShapeSchema({...sideEntries, cutoutLengthFt: lengthSchema, cutoutWidthFt: lengthSchema}),
  cutoutLengthCheck,
  cutoutWidthCheck,
);

const SCHEMAS_BY_SHAPE_VARIANT = {
  rect: createShapeSchema(sideEntries),
  circle: createShapeSchema({diameterFt: lengthSchema}),
  centerline: v.pipe(
    createShapeSchema(sideEntries),
    v.transform(dimensions => ({...dimensions, sweepDeg: null})),
  ),
  radii: v.pipe(
    createShapeSchema({
      innerRadiusFt: createLengthInputSchema(innerRadiusFtSchema),
      outerRadiusFt: lengthSchema,
      sweepDeg: createInputSchema(parseDegrees, sweepDegSchema),
    }),
    innerRadiusCheck,
  ),
  l_shape: cutoutSchema,
  tapered: createShapeSchema({...sideEntries, endWidthFt: lengthSchema}),
  rect_with_cutout: cutoutSchema,
};

const unmeasuredSchema = v.pipe(
  createShapeSchema({assumedSides: v.unknown()}),
  v.transform(({assumedSides, ...dimensions}) => ({
    ...dimensions,
    ...assumedSides,
    isMeasured: false,
  })),
);

/** Returns the shape, or for a curve the way in which it is measured: 'centerline' or 'radii'. */
export const getShapeVariant = ({shape, curveMethod}) => (shape === 'curved' ? curveMethod : shape);

export const isUnmeasured = ({assumedSides, shape, lengthFt, widthFt}) =>
  assumedSides !== null && shape === 'rect' && isBlankInput({lengthFt, widthFt});

export const dimensionsSchema = v.lazy(inputs =>
  isUnmeasured(inputs) ? unmeasuredSchema : SCHEMAS_BY_SHAPE_VARIANT[getShapeVariant(inputs)],
);

/**
 * The sides of an unmeasured square start blank, so that an assumed side is never quoted as a
 * measured one. `assumedSides` applies until the user types a side.
 */
export const getDimensionInputs = section => {
  const {shape, isMeasured, lengthFt, widthFt, sweepDeg = null} = section;
  const lengthsFt = isMeasured ? section : {};
  return {
    shape,
    curveMethod: sweepDeg === null ? 'centerline' : 'radii',
    assumedSides: isMeasured ? null : {lengthFt, widthFt},
    ...mapKeysToObject(LENGTH_KEYS, key => formatLengthInput(lengthsFt[key] ?? null)),
    sweepDeg: formatNumberInput(sweepDeg),
    formsFt: formatNumberInput(section.formsFt),
  };
};
