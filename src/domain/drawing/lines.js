// Joints and bars as polylines in pixels. Where they would run together, only every 2nd, 4th, 8th…
// is drawn, so the work depends on the size of the box and not on the size of the section.
import {buildHorizontalLine, measureDistance} from '../estimate/geometry';
import {countBars} from '../estimate/rebar';
import {convertInchesToFeet} from '../numbers/units';
import {measureBounds} from './projection';

const MIN_GAP_PX = 3;
// Once some lines must be left out, the rest are spaced to be easy to read.
const THINNED_GAP_PX = 9;

/** Returns the indexes to draw of `count` lines that are `gapPx` apart. */
const selectIndexes = (count, gapPx) => {
  const stride = gapPx < MIN_GAP_PX ? 2 ** Math.ceil(Math.log2(THINNED_GAP_PX / gapPx)) : 1;
  return Array.from({length: Math.floor(count / stride)}, (_, index) => (index + 1) * stride - 1);
};

export const buildJointLines = ({count, getPoints}, {projectPoints}) => {
  const buildLine = index => projectPoints(getPoints(index));
  if (count < 2) {
    return count === 1 ? [buildLine(0)] : [];
  }
  const [first, second] = [buildLine(0), buildLine(1)];
  const gapPx = Math.max(
    measureDistance(first[0], second[0]),
    measureDistance(first.at(-1), second.at(-1)),
  );
  return selectIndexes(count, gapPx).map(buildLine);
};

/** Returns the parts of the horizontal line at `y` that are inside `polygons`, filled even-odd. */
const clipRow = (polygons, y) => {
  const crossingXs = [];
  polygons.forEach(points =>
    points.forEach((start, index) => {
      const end = points[(index + 1) % points.length];
      if (start[1] <= y !== end[1] <= y) {
        crossingXs.push(start[0] + ((end[0] - start[0]) * (y - start[1])) / (end[1] - start[1]));
      }
    }),
  );
  crossingXs.sort((left, right) => left - right);
  return Array.from({length: crossingXs.length / 2}, (_, index) =>
    buildHorizontalLine(y, crossingXs[2 * index], crossingXs[2 * index + 1]),
  );
};

/** Returns the horizontal bars, in feet, centered on `outline`. */
const buildRows = (outline, spacingIn, scale) => {
  const {top, bottom} = measureBounds(outline.flat());
  const spacingFt = convertInchesToFeet(spacingIn);
  const barCount = countBars(bottom - top, spacingIn);
  const firstY = (top + bottom - (barCount - 1) * spacingFt) / 2;
  // A bar on the edge moves inward, where the outline does not hide it.
  const coverFt = Math.min(MIN_GAP_PX / scale, (bottom - top) / 2);
  const getY = index =>
    Math.min(Math.max(firstY + index * spacingFt, top + coverFt), bottom - coverFt);
  return selectIndexes(barCount, spacingFt * scale).flatMap(index => clipRow(outline, getY(index)));
};

const transposePoints = points => points.map(([x, y]) => [y, x]);

export const buildGridLines = (grid, outline, {scale, projectPoints}) => {
  if (!grid) {
    return [];
  }
  const rows = buildRows(outline, grid.rowSpacingIn, scale);
  const columns = buildRows(outline.map(transposePoints), grid.columnSpacingIn, scale).map(
    transposePoints,
  );
  return [...rows, ...columns].map(projectPoints);
};
