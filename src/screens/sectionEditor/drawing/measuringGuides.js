// What the drawing shows until the dimensions are valid: a typical section with the names of the
// fields in place of its measurements.
import {DEFAULTS_BY_KIND} from '~domain/sections';
import {getShapeVariant} from '../form/flatworkDimensions';

const GUIDES = {
  rect: {
    dimensions: {shape: 'rect', lengthFt: 20, widthFt: 10},
    namesBySide: {top: 'Length', right: 'Width'},
    tip: 'Enter two sides to see it to scale',
  },
  circle: {
    dimensions: {shape: 'circle', diameterFt: 10},
    namesBySide: {right: 'Diameter'},
    tip: 'Measure across the center',
  },
  centerline: {
    dimensions: {shape: 'curved', lengthFt: 24, widthFt: 4, sweepDeg: null},
    namesBySide: {top: 'Centerline', bottom: 'Width is edge to edge'},
    tip: 'Measure along the middle, then across',
  },
  radii: {
    dimensions: {shape: 'curved', innerRadiusFt: 12, outerRadiusFt: 18, sweepDeg: 90},
    namesBySide: {top: 'Outer', bottom: 'Inner', right: '90° sweep'},
    tip: 'Sweep is the angle at the center',
  },
  l_shape: {
    dimensions: {shape: 'l_shape', lengthFt: 26, widthFt: 16, cutoutLengthFt: 19, cutoutWidthFt: 9},
    namesBySide: {
      top: 'Overall length',
      left: 'Overall width',
      bottom: 'Cutout length',
      right: 'Cutout width',
    },
    tip: 'The cutout is the missing corner',
  },
  tapered: {
    dimensions: {shape: 'tapered', lengthFt: 26, widthFt: 11, endWidthFt: 20},
    namesBySide: {top: 'Length', left: 'Start width', right: 'End width'},
    tip: 'Measure the length down the middle',
  },
  rect_with_cutout: {
    dimensions: {
      shape: 'rect_with_cutout',
      lengthFt: 50,
      widthFt: 28,
      cutoutLengthFt: 36,
      cutoutWidthFt: 16,
    },
    namesBySide: {
      top: 'Overall length',
      left: 'Overall width',
      bottom: 'Pool length',
      right: 'Pool width',
    },
    tip: 'Only the deck is priced',
  },
  wall: {
    dimensions: {lengthFt: 14, heightFt: 5},
    namesBySide: {top: 'Length', right: 'Height'},
    tip: 'Measure the face of the wall',
  },
  footing: {
    dimensions: {lengthFt: 20, widthIn: 20, depthIn: 12},
    namesBySide: {top: 'Width', right: 'Depth'},
    tip: 'The trench, seen from its end',
  },
  steps: {
    dimensions: {riserCount: 3, widthFt: 4},
    namesBySide: {top: 'Run', left: 'Rise'},
    tip: 'Three risers, seen from the side',
  },
};

/** Returns {section, namesBySide, tip} for the kind and shape of the form's `inputs`. */
export const getMeasuringGuide = ({kind, flatwork}) => {
  const {dimensions, ...texts} = GUIDES[kind === 'flatwork' ? getShapeVariant(flatwork) : kind];
  return {section: {kind, ...DEFAULTS_BY_KIND[kind], ...dimensions}, ...texts};
};
