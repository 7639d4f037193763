const DEFAULT_GRID_REBAR = {enabled: false, barSize: '#4', spacingIn: 18};

export const DEFAULT_FLATWORK_OPTIONS = {
  kind: 'flatwork',
  thicknessIn: 4,
  rebar: DEFAULT_GRID_REBAR,
  jointSpacingFt: null,
  tearOut: {enabled: false, thicknessIn: 4, areaSqft: null},
  baseDepthIn: 4,
  excavationDepthIn: 0,
  hasMesh: false,
  hasFiber: false,
  thickenedEdge: null,
  addOns: [],
};

/** The values of a thickened edge when it is first switched on. */
export const DEFAULT_THICKENED_EDGE = {widthIn: 12, depthIn: 12, barCount: 2};

export const DEFAULTS_BY_KIND = {
  flatwork: {
    ...DEFAULT_FLATWORK_OPTIONS,
    shape: 'rect',
    lengthFt: null,
    widthFt: null,
    formsFt: null,
    isMeasured: true,
  },
  wall: {
    lengthFt: null,
    heightFt: null,
    thicknessIn: 8,
    // Forms on both faces hold a wall to its calculated volume.
    wastePct: 0,
    rebar: {...DEFAULT_GRID_REBAR, verticalSpacingIn: 18},
  },
  footing: {
    lengthFt: null,
    widthIn: null,
    depthIn: null,
    formsFt: null,
    rebar: {enabled: false, barSize: '#4', barCount: 2},
  },
  steps: {
    riserCount: null,
    widthFt: null,
    riseIn: 7,
    runIn: 11,
    landingDepthFt: null,
    rebar: DEFAULT_GRID_REBAR,
    addOns: [],
  },
};

/** Returns every field of a new section but its id. The dimensions are null. */
export const createSectionDefaults = (kind, {wastePctDefault}) => ({
  name: '',
  kind,
  wastePct: wastePctDefault,
  ...DEFAULTS_BY_KIND[kind],
});
