import {buildSection} from '~dev/builders';

export const FLARED_APRON = buildSection({
  shape: 'tapered',
  lengthFt: 12,
  widthFt: 20,
  endWidthFt: 30,
});

export const L_SHAPED_PATIO = buildSection({
  shape: 'l_shape',
  lengthFt: 24,
  widthFt: 18,
  cutoutLengthFt: 10,
  cutoutWidthFt: 4,
});

export const POOL_DECK = buildSection({
  shape: 'rect_with_cutout',
  lengthFt: 44,
  widthFt: 28,
  cutoutLengthFt: 32,
  cutoutWidthFt: 16,
});

export const WALL = buildSection({
  kind: 'wall',
  lengthFt: 40,
  heightFt: 4,
  rebar: {enabled: true, barSize: '#4', spacingIn: 16, verticalSpacingIn: 24},
});

export const FOOTING = buildSection({
  kind: 'footing',
  lengthFt: 44,
  widthIn: 30,
  depthIn: 12,
  rebar: {enabled: true, barSize: '#5', barCount: 3},
});

export const STEPS = buildSection({kind: 'steps', riserCount: 3, widthFt: 4});
