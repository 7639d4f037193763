// A section's quantities in exact fractions. Volumes are in ft³.
import {add, divide, floor, multiply, subtract} from './fractions';
import {measureReferenceShape} from './referenceShapes';

const toFeet = lengthIn => divide(lengthIn, 12);

const measureBars = (span, spacingIn, barLength) =>
  multiply(floor(divide(span, toFeet(spacingIn))) + 1, barLength);

const measureFlatwork = section => {
  const {lengthFt, widthFt, thicknessIn, rebar, tearOut} = section;
  const {area, perimeter, jointFt} = measureReferenceShape(section);
  const edge = section.thickenedEdge ?? {widthIn: 0, depthIn: 0, barCount: 0};
  const edgeVolume = multiply(
    perimeter,
    toFeet(edge.widthIn),
    toFeet(subtract(edge.depthIn, thicknessIn)),
  );
  const gridBars =
    section.shape === 'rect'
      ? add(
          measureBars(widthFt, rebar.spacingIn, lengthFt),
          measureBars(lengthFt, rebar.spacingIn, widthFt),
        )
      : divide(multiply(area, 24), rebar.spacingIn);
  return {
    area,
    jointFt,
    volume: add(multiply(area, toFeet(thicknessIn)), edgeVolume),
    bars: add(rebar.enabled ? gridBars : 0, multiply(perimeter, edge.barCount)),
    base: multiply(area, toFeet(section.baseDepthIn)),
    soil: multiply(area, toFeet(section.excavationDepthIn)),
    forms: section.formsFt ?? perimeter,
    tearOut: tearOut.enabled ? multiply(tearOut.areaSqft ?? area, tearOut.thicknessIn, 0.25) : 0,
  };
};

const measureWall = ({lengthFt, heightFt, thicknessIn, rebar}) => ({
  area: multiply(lengthFt, heightFt),
  volume: multiply(lengthFt, heightFt, toFeet(thicknessIn)),
  faceForms: multiply(2, lengthFt, heightFt),
  bars: rebar.enabled
    ? add(
        measureBars(heightFt, rebar.spacingIn, lengthFt),
        measureBars(lengthFt, rebar.verticalSpacingIn, heightFt),
      )
    : 0,
});

const measureFooting = ({lengthFt, widthIn, depthIn, rebar, formsFt}) => {
  const volume = multiply(lengthFt, toFeet(widthIn), toFeet(depthIn));
  return {
    volume,
    soil: volume,
    forms: formsFt,
    bars: rebar.enabled ? multiply(lengthFt, rebar.barCount) : 0,
  };
};

const measureSteps = ({riserCount, widthFt, riseIn, runIn, landingDepthFt, rebar}) => {
  const [rise, run] = [riseIn, runIn].map(toFeet);
  const top = landingDepthFt ?? run;
  const side = multiply(
    rise,
    add(multiply(run, (riserCount * (riserCount - 1)) / 2), multiply(top, riserCount)),
  );
  const area = multiply(widthFt, add(multiply(run, riserCount - 1), top));
  return {
    area,
    volume: multiply(side, widthFt),
    faceForms: add(multiply(riserCount, widthFt, rise), side, side),
    bars: rebar.enabled ? divide(multiply(area, 24), rebar.spacingIn) : 0,
    risers: multiply(riserCount, widthFt),
  };
};

const MEASURE_BY_KIND = {
  flatwork: measureFlatwork,
  wall: measureWall,
  footing: measureFooting,
  steps: measureSteps,
};

export const measureReferenceSection = section => {
  const quantities = MEASURE_BY_KIND[section.kind](section);
  return {
    ...quantities,
    concrete: multiply(quantities.volume, add(1, divide(section.wastePct, 100))),
  };
};
