const DOT_RADIUS_PX = 3;

const formatPoint = ([x, y]) => `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;

const formatPolyline = points => `M${points.map(formatPoint).join('L')}`;

export const formatPolylines = polylines => polylines.map(formatPolyline).join('');

export const formatPolygons = polygons =>
  polygons.map(points => `${formatPolyline(points)}Z`).join('');

const formatDot = ([x, y]) => {
  const left = formatPoint([x - DOT_RADIUS_PX, y]);
  const right = formatPoint([x + DOT_RADIUS_PX, y]);
  const halfCircle = `A${DOT_RADIUS_PX} ${DOT_RADIUS_PX} 0 0 0`;
  return `M${left}${halfCircle} ${right}${halfCircle} ${left}Z`;
};

export const formatDots = points => points.map(formatDot).join('');
