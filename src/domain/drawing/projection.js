// A figure thinner than this is stretched, so that its fill shows between its outlines.
const MIN_EXTENT_PX = 6;

export const measureBounds = points => {
  const xs = points.map(point => point[0]);
  const ys = points.map(point => point[1]);
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
};

/**
 * Centers `bounds`, in feet, in `region`, in pixels, at the largest scale that fits. Returns the
 * conversions to pixels, and `frame`: the converted bounds.
 */
export const createProjection = (bounds, region) => {
  const extentXFt = bounds.right - bounds.left;
  const extentYFt = bounds.bottom - bounds.top;
  const scale = Math.min(
    (region.right - region.left) / extentXFt,
    (region.bottom - region.top) / extentYFt,
  );
  const scaleX = Math.max(scale, MIN_EXTENT_PX / extentXFt);
  const scaleY = Math.max(scale, MIN_EXTENT_PX / extentYFt);

  const left = (region.left + region.right - extentXFt * scaleX) / 2;
  const top = (region.top + region.bottom - extentYFt * scaleY) / 2;
  const projectX = x => left + (x - bounds.left) * scaleX;
  const projectY = y => top + (y - bounds.top) * scaleY;
  return {
    scale,
    region,
    frame: {left, top, right: projectX(bounds.right), bottom: projectY(bounds.bottom)},
    projectX,
    projectY,
    projectPoints: points => points.map(([x, y]) => [projectX(x), projectY(y)]),
  };
};
