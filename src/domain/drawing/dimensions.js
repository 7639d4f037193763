// A dimension is {side, text, caption, span}. `side` is top, right, bottom or left, and each side
// takes at most one, in a margin of its own, so labels cannot overlap. `span` is the [start, end]
// of the measured length along that side, in feet; without it only the text is drawn.
import {buildHorizontalLine, buildVerticalLine} from '../estimate/geometry';
import {isHorizontal, measureTextBlock, positionLabels} from './labels';

// Keeps strokes and text off the edge of the box.
const PADDING_PX = 2;
const FIGURE_GAP_PX = 5;
const TEXT_GAP_PX = 5;
const TICK_LENGTH_PX = 8;
// Beside the figure, the text of a short span moves outward by this much to clear its line.
const SIDE_LINE_WIDTH_PX = TICK_LENGTH_PX + 3;

export const measureMargins = dimensions => {
  const margins = {top: PADDING_PX, right: PADDING_PX, bottom: PADDING_PX, left: PADDING_PX};
  dimensions.forEach(dimension => {
    const {width, height} = measureTextBlock(dimension);
    margins[dimension.side] +=
      FIGURE_GAP_PX + (isHorizontal(dimension) ? height : SIDE_LINE_WIDTH_PX + width);
  });
  return margins;
};

const getMidpoint = ([start, end]) => (start + end) / 2;

const fitsText = ([start, end], textSize) => end - start >= textSize + 2 * TEXT_GAP_PX;

/** Moves `center` until `size` lies within `range`, or to the middle of a range that is too short. */
const clampCenter = (center, size, [start, end]) =>
  size > end - start
    ? getMidpoint([start, end])
    : Math.min(Math.max(center, start + size / 2), end - size / 2);

/** Builds a line along `span` with a tick at each end, and a gap for text of `textSize`. */
const buildDimensionLine = (dimension, span, offset, textSize = 0) => {
  const [buildAlong, buildAcross] = isHorizontal(dimension)
    ? [buildHorizontalLine, buildVerticalLine]
    : [buildVerticalLine, buildHorizontalLine];
  const halfGap = textSize === 0 ? 0 : textSize / 2 + TEXT_GAP_PX;
  return [
    ...span.map(end => buildAcross(end, offset - TICK_LENGTH_PX / 2, offset + TICK_LENGTH_PX / 2)),
    buildAlong(offset, span[0], getMidpoint(span) - halfGap),
    buildAlong(offset, getMidpoint(span) + halfGap, span[1]),
  ];
};

/** The text interrupts its line if it fits, or else sits next to it, or else replaces it. */
const layOutHorizontal = (dimension, {width, height}, {frame, region, projectX}) => {
  const distance = FIGURE_GAP_PX + height / 2;
  const y = dimension.side === 'top' ? frame.top - distance : frame.bottom + distance;
  const span = dimension.span?.map(projectX) ?? [frame.left, frame.right];
  const center = [clampCenter(getMidpoint(span), width, [region.left, region.right]), y];
  if (!dimension.span) {
    return {center, lines: []};
  }
  if (fitsText(span, width)) {
    return {center, lines: buildDimensionLine(dimension, span, y, width)};
  }
  const lines = buildDimensionLine(dimension, span, y);
  if (fitsText([region.left, span[0]], width)) {
    return {center: [span[0] - TEXT_GAP_PX - width / 2, y], lines};
  }
  if (fitsText([span[1], region.right], width)) {
    return {center: [span[1] + TEXT_GAP_PX + width / 2, y], lines};
  }
  return {center, lines: []};
};

/** The text interrupts its line if it fits, or else sits beyond it. */
const layOutVertical = (dimension, {width, height}, {frame, projectY}) => {
  const getX = distance =>
    dimension.side === 'left'
      ? frame.left - FIGURE_GAP_PX - distance
      : frame.right + FIGURE_GAP_PX + distance;
  const span = dimension.span?.map(projectY) ?? [frame.top, frame.bottom];
  const y = clampCenter(getMidpoint(span), height, [frame.top, frame.bottom]);
  const x = getX((SIDE_LINE_WIDTH_PX + width) / 2);
  if (!dimension.span) {
    return {center: [x, y], lines: []};
  }
  if (fitsText(span, height + 2 * TICK_LENGTH_PX)) {
    return {center: [x, y], lines: buildDimensionLine(dimension, span, x, height)};
  }
  return {
    center: [getX(SIDE_LINE_WIDTH_PX + width / 2), y],
    lines: buildDimensionLine(dimension, span, getX(TICK_LENGTH_PX / 2)),
  };
};

/** Returns the polylines and the labels of a dimension, in pixels. */
export const layOutDimension = (dimension, projection) => {
  const textBlock = measureTextBlock(dimension);
  const layOutSide = isHorizontal(dimension) ? layOutHorizontal : layOutVertical;
  const {center, lines} = layOutSide(dimension, textBlock, projection);
  return {lines, labels: positionLabels(textBlock, center)};
};
