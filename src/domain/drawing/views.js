// A view is what to draw of a section, in feet with y downward. Each kind returns only the fields
// of EMPTY_VIEW that it has.
import {buildRectangle} from '../estimate/geometry';
import {layOutSlabJoints} from '../estimate/kinds/flatwork';
import {measureStepsProfile} from '../estimate/kinds/steps';
import {SHAPES} from '../estimate/shapes';
import {formatArea, formatInches, formatLength, isLess} from '../numbers';
import {convertInchesToFeet} from '../numbers/units';

const MESH_GRID = {rowSpacingIn: 6, columnSpacingIn: 6};
// The usual cover of bars in concrete that is poured against earth.
const FOOTING_COVER_IN = 3;

const EMPTY_VIEW = {
  outline: [], // Polygons.
  edge: [], // Polygons: the inner side of a thickened edge.
  jointSets: [],
  rebarGrid: null,
  meshGrid: null,
  bars: [], // Polylines.
  barEnds: [], // Points: bars that run toward the viewer.
  guides: [], // Polylines.
  dimensions: [],
};

const createRebarGrid = (rebar, columnSpacingIn) =>
  rebar.enabled ? {rowSpacingIn: rebar.spacingIn, columnSpacingIn} : null;

const buildThickenedEdge = (section, shape) => {
  const edgeWidthFt = convertInchesToFeet(section.thickenedEdge.widthIn);
  // Where the edges of opposite sides meet, there is no inner side to draw.
  const hasInnerSide = isLess(2 * edgeWidthFt, shape.measureShape(section).narrowestFt);
  return hasInnerSide ? shape.buildOutline(section, edgeWidthFt) : [];
};

const buildPlan = section => {
  const shape = SHAPES[section.shape];
  return {
    outline: shape.buildOutline(section, 0),
    edge: section.thickenedEdge ? buildThickenedEdge(section, shape) : [],
    jointSets: layOutSlabJoints(section),
    rebarGrid: createRebarGrid(section.rebar, section.rebar.spacingIn),
    meshGrid: section.hasMesh ? MESH_GRID : null,
    guides: shape.buildGuides?.(section) ?? [],
    dimensions:
      section.isMeasured === false
        ? [{side: 'top', text: formatArea(shape.measureShape(section).areaSqft)}]
        : shape.listDimensions(section),
  };
};

const buildWallElevation = ({lengthFt, heightFt, rebar}) => ({
  outline: [buildRectangle({lengthFt, widthFt: heightFt})],
  rebarGrid: createRebarGrid(rebar, rebar.verticalSpacingIn),
  dimensions: [
    {side: 'top', text: formatLength(lengthFt), span: [0, lengthFt]},
    {side: 'right', text: formatLength(heightFt), caption: 'high', span: [0, heightFt]},
  ],
});

const buildFootingCrossSection = ({widthIn, depthIn, rebar}) => {
  const widthFt = convertInchesToFeet(widthIn);
  const depthFt = convertInchesToFeet(depthIn);
  const barCount = rebar.enabled ? rebar.barCount : 0;
  const barY = convertInchesToFeet(Math.max(depthIn - FOOTING_COVER_IN, depthIn / 2));
  return {
    outline: [buildRectangle({lengthFt: widthFt, widthFt: depthFt})],
    barEnds: Array.from({length: barCount}, (_, index) => [
      (widthFt * (index + 0.5)) / barCount,
      barY,
    ]),
    dimensions: [
      {side: 'top', text: formatInches(widthIn), caption: 'wide', span: [0, widthFt]},
      {side: 'right', text: formatInches(depthIn), caption: 'deep', span: [0, depthFt]},
    ],
  };
};

// The steps rise to the right from the origin, at the foot of the lowest riser.
const buildStepsSideView = section => {
  const {riseFt, runFt, topTreadFt, totalRiseFt, totalRunFt} = measureStepsProfile(section);
  const riserPoints = Array.from({length: section.riserCount}, (_, index) => [
    [index * runFt, -index * riseFt],
    [index * runFt, -(index + 1) * riseFt],
  ]).flat();
  const topTreadX = totalRunFt - topTreadFt;
  // The grid is bent to follow the risers and treads.
  const coverFt = Math.min(riseFt, topTreadFt) / 3;
  const bar = [
    ...riserPoints.slice(1).map(([x, y]) => [x + coverFt, y + coverFt]),
    [totalRunFt - coverFt, coverFt - totalRiseFt],
  ];
  const topTreadLabel =
    section.landingDepthFt === null
      ? {text: formatInches(section.runIn), caption: 'run'}
      : {text: formatLength(topTreadFt), caption: 'landing'};
  return {
    outline: [[...riserPoints, [totalRunFt, -totalRiseFt], [totalRunFt, 0]]],
    bars: section.rebar.enabled ? [bar] : [],
    dimensions: [
      {side: 'top', ...topTreadLabel, span: [topTreadX, totalRunFt]},
      {side: 'left', text: formatInches(section.riseIn), caption: 'rise', span: [-riseFt, 0]},
      {side: 'right', text: formatLength(totalRiseFt), span: [-totalRiseFt, 0]},
      {side: 'bottom', text: formatLength(totalRunFt), span: [0, totalRunFt]},
    ],
  };
};

const BUILD_VIEW_BY_KIND = {
  flatwork: buildPlan,
  wall: buildWallElevation,
  footing: buildFootingCrossSection,
  steps: buildStepsSideView,
};

export const buildView = section => ({...EMPTY_VIEW, ...BUILD_VIEW_BY_KIND[section.kind](section)});
