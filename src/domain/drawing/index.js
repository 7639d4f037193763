// Drawings as data in pixels, which a renderer only styles and lays out.
import {layOutDimension, measureMargins} from './dimensions';
import {buildGridLines, buildJointLines} from './lines';
import {formatDots, formatPolygons, formatPolylines} from './paths';
import {createProjection, measureBounds} from './projection';
import {buildView} from './views';

const fitInBox = (polylines, dimensions, {width, height}) => {
  const {left, top, right, bottom} = measureMargins(dimensions);
  const region = {left, top, right: width - right, bottom: height - bottom};
  return createProjection(measureBounds(polylines.flat()), region);
};

const buildSlabPaths = (view, projection) => ({
  outline: formatPolygons(view.outline.map(projection.projectPoints)),
  joints: formatPolylines(
    view.jointSets.flatMap(jointSet => buildJointLines(jointSet, projection)),
  ),
});

const drawView = (view, {width, height}) => {
  const projection = fitInBox([...view.outline, ...view.guides], view.dimensions, {width, height});
  const {projectPoints} = projection;
  const dimensions = view.dimensions.map(dimension => layOutDimension(dimension, projection));
  const dimensionLines = dimensions.flatMap(({lines}) => lines);
  const gridBars = buildGridLines(view.rebarGrid, view.outline, projection);

  const paths = {
    ...buildSlabPaths(view, projection),
    mesh: formatPolylines(buildGridLines(view.meshGrid, view.outline, projection)),
    rebar: formatPolylines([...gridBars, ...view.bars.map(projectPoints)]),
    thickenedEdge: formatPolygons(view.edge.map(projectPoints)),
    dimensions: formatPolylines([...dimensionLines, ...view.guides.map(projectPoints)]),
    barEnds: formatDots(projectPoints(view.barEnds)),
  };
  return {width, height, paths, labels: dimensions.flatMap(({labels}) => labels)};
};

/**
 * Returns {width, height, paths, labels} for a box of at least 256 × 120 px.
 *
 * `paths` holds SVG path strings that need no clipping, '' where there is nothing to draw. In
 * painting order: `outline` (filled even-odd, and stroked); `mesh`, `rebar`, `thickenedEdge`,
 * `joints` and `dimensions` (stroked); `barEnds` (filled: the bars in a footing's cross-section).
 *
 * A label is {text, x, y, fontSize}, in Poppins SemiBold, centered on `x` with its baseline at `y`.
 */
export const buildSectionDrawing = (section, box) => drawView(buildView(section), box);

/**
 * Returns a drawing without joints. `namesBySide`, such as {top: 'Length'}, replaces the text of
 * each dimension with a name, and drops the dimensions of the sides that it omits.
 */
export const buildOutlineDrawing = (section, box, namesBySide) => {
  const view = buildView(section);
  const dimensions = namesBySide
    ? view.dimensions
        .filter(({side}) => namesBySide[side])
        .map(({side, span}) => ({side, span, text: namesBySide[side]}))
    : view.dimensions;
  return drawView({...view, jointSets: [], dimensions}, box);
};

/** Returns {width, height, paths: {outline, joints}}, with the figure filling the box. */
export const buildSectionThumbnail = (section, {width, height}) => {
  const view = buildView(section);
  return {width, height, paths: buildSlabPaths(view, fitInBox(view.outline, [], {width, height}))};
};
