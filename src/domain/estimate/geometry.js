// A point is [x, y] with y downward. Angles are radians, clockwise from the x axis.
export const FULL_TURN = 2 * Math.PI;

// On a full circle, the chords are 0.03% shorter than the arc.
const ARC_SEGMENT_COUNT = 72;

export const measureDistance = ([x1, y1], [x2, y2]) => Math.hypot(x2 - x1, y2 - y1);

export const getPolarPoint = (radius, angle) => [
  radius * Math.cos(angle),
  radius * Math.sin(angle),
];

/** Returns the points of an arc around the origin. */
export const buildArc = (radius, startAngle, sweepAngle) =>
  Array.from({length: ARC_SEGMENT_COUNT + 1}, (_, index) =>
    getPolarPoint(radius, startAngle + (sweepAngle * index) / ARC_SEGMENT_COUNT),
  );

/** Returns the corners of a rectangle whose length is along x, each side moved in by `insetFt`. */
export const buildRectangle = ({x = 0, y = 0, lengthFt, widthFt}, insetFt = 0) => [
  [x + insetFt, y + insetFt],
  [x + lengthFt - insetFt, y + insetFt],
  [x + lengthFt - insetFt, y + widthFt - insetFt],
  [x + insetFt, y + widthFt - insetFt],
];

export const buildHorizontalLine = (y, startX, endX) => [
  [startX, y],
  [endX, y],
];

export const buildVerticalLine = (x, startY, endY) => [
  [x, startY],
  [x, endY],
];
