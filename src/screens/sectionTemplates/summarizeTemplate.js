import {ADD_ONS} from '~domain/estimate';
import {formatCount, formatInches, formatNumber} from '~domain/numbers';

const describeGrid = ({enabled, barSize, spacingIn}) =>
  enabled && `${barSize} at ${formatInches(spacingIn)}`;

const listAddOnLabels = addOns => addOns.map(addOn => ADD_ONS[addOn].label);

const SUMMARY_PARTS_BY_KIND = {
  flatwork: options => [
    `${formatInches(options.thicknessIn)} slab`,
    describeGrid(options.rebar),
    options.hasMesh && 'Wire mesh',
    options.hasFiber && 'Fiber',
    options.thickenedEdge && 'Thickened edge',
    options.jointSpacingFt && `Joints at ${formatNumber(options.jointSpacingFt)} ft`,
    options.tearOut.enabled && 'Tear-out',
    options.excavationDepthIn > 0 && 'Digging',
    options.baseDepthIn === 0 && 'No base',
    ...listAddOnLabels(options.addOns),
  ],
  wall: ({thicknessIn, rebar}) => [
    `${formatInches(thicknessIn)} wall`,
    rebar.enabled && `${rebar.barSize} rebar`,
  ],
  footing: ({rebar}) => [
    'Footing',
    rebar.enabled && formatCount(rebar.barCount, `${rebar.barSize} bar`),
  ],
  steps: ({rebar, addOns}) => ['Steps', describeGrid(rebar), ...listAddOnLabels(addOns)],
};

/** Returns the line under a template's name: 4 in slab · #4 at 18 in · Broom. */
export const summarizeTemplate = ({options}) =>
  SUMMARY_PARTS_BY_KIND[options.kind](options).filter(Boolean).join(' · ');
