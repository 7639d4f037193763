// A shape module holds all that differs between flatwork shapes. Coordinates are in feet.
//   measureShape(section)             {areaSqft, perimeterFt, narrowestFt}
//   layOutJoints(section, spacingFt)  joint sets: see ../joints.js
//   buildOutline(section, insetFt)    polygons, filled even-odd, `insetFt` inside the slab's edge
//   listDimensions(section)           the drawing's measurements: see ../../drawing/dimensions.js
//   describeSize(section)             the size in words, for a section's row and the quote
// Optional:
//   defaultTitle                      the title of an unnamed section, in place of "Slab"
//   needsFlexibleForms                true when the edge is curved
//   calculateGridBarFt(section)       replaces the estimate of bar length from the area
//   getPanelSpans(section)            {lengthFt, widthFt} of a single grid, for joint advice
//   buildGuides(section)              polylines that help to read the dimensions
import {circle} from './circle';
import {curved} from './curved';
import {lShape} from './lShape';
import {rect} from './rect';
import {rectWithCutout} from './rectWithCutout';
import {tapered} from './tapered';

export const SHAPES = {
  rect,
  circle,
  curved,
  tapered,
  l_shape: lShape,
  rect_with_cutout: rectWithCutout,
};
