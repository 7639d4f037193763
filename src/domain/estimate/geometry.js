// A point is [x, y] with y downward. Angles are radians, clockwise from the x axis.
export const FULL_TURN = 2 * Math.PI;

// Chords of at most 5° are within 0.04% of the length of their arc.
const MAX_CHORD_ANGLE = FULL_TURN / 72;
const MIN_CHORD_COUNT = 16;

export const measureDistance = ([x1, y1], [x2, y2]) => Math.hypot(x2 - x1, y2 - y1);

export const getPolarPoint = (radius, angle) => [
  radius * Math.cos(angle),
  radius * Math.sin(angle),
];

/** Returns the points of an arc around the origin. */
export const buildArc = (radius, startAngle, sweepAngle) => {
  const chordCount = Math.max(MIN_CHORD_COUNT, Math.ceil(sweepAngle / MAX_CHORD_ANGLE));
  return Array.from({length: chordCount + 1}, (_, index) =>
    getPolarPoint(radius, startAngle + (sweepAngle * index) / chordCount),
  );
};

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
