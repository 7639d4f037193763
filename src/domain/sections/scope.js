// A section as the customer reads it on the quote. It never mentions waste, hours or costs.
import {calculateSectionQuantities} from '../estimate';
import {SHAPES} from '../estimate/shapes';
import {formatArea, formatCount, formatInches, formatLength, roundHalfUp} from '../numbers';
import {capitalizeText, formatList} from '../text';

// A quote shows whole square feet from this area up.
const MIN_ROUNDED_AREA_SQFT = 10;

const FINISH_WORDS = {stamped: 'stamped', colored: 'colored', sealer: 'sealed'};

const formatScopeArea = section => {
  const {areaSqft} = calculateSectionQuantities(section);
  return formatArea(areaSqft < MIN_ROUNDED_AREA_SQFT ? areaSqft : roundHalfUp(areaSqft));
};

/** Skips the falsy entries of `phrases`. */
const joinSentences = phrases =>
  phrases
    .filter(Boolean)
    .map(phrase => `${capitalizeText(phrase)}.`)
    .join(' ');

const describeFinishes = addOns => {
  const finishes = Object.keys(FINISH_WORDS).filter(addOn => addOns.includes(addOn));
  return [
    addOns.includes('broom') && 'Broom finish',
    formatList(finishes.map(addOn => FINISH_WORDS[addOn])),
  ];
};

const describeGrid = ({barSize, spacingIn}) =>
  `${barSize} rebar at ${formatInches(spacingIn)} each way`;

const describeWallGrid = rebar =>
  rebar.spacingIn === rebar.verticalSpacingIn
    ? describeGrid(rebar)
    : `${rebar.barSize} rebar, horizontal at ${formatInches(rebar.spacingIn)} and vertical at ${formatInches(rebar.verticalSpacingIn)}`;

const describeContinuousBars = (barCount, barSize) =>
  formatCount(barCount, `continuous ${barSize} bar`);

const describeTearOut = ({areaSqft, thicknessIn}) => {
  const extent = areaSqft === null ? 'the' : `${formatArea(areaSqft)} of`;
  return `Remove and haul away ${extent} existing ${formatInches(thicknessIn)} concrete`;
};

const describeThickenedEdge = ({widthIn, depthIn, barCount}, barSize) => {
  const size = `Thickened edge, ${formatInches(widthIn)} wide × ${formatInches(depthIn)} deep`;
  return barCount === 0 ? size : `${size}, with ${describeContinuousBars(barCount, barSize)}`;
};

// In the order in which the work is done.
const listFlatworkDetails = section => [
  section.tearOut.enabled && describeTearOut(section.tearOut),
  section.excavationDepthIn > 0 &&
    `Dig out and haul away ${formatInches(section.excavationDepthIn)} of soil`,
  section.baseDepthIn > 0 && `${formatInches(section.baseDepthIn)} compacted base`,
  section.thickenedEdge && describeThickenedEdge(section.thickenedEdge, section.rebar.barSize),
  section.rebar.enabled && describeGrid(section.rebar),
  section.hasMesh && 'Wire mesh reinforcement',
  section.hasFiber && 'Fiber-reinforced concrete',
  ...describeFinishes(section.addOns),
];

const describeFlatwork = section => {
  const thickness = `${formatInches(section.thicknessIn)} thick`;
  const details = listFlatworkDetails(section);
  if (section.isMeasured === false) {
    return {dimensions: formatScopeArea(section), details: joinSentences([thickness, ...details])};
  }
  const size = SHAPES[section.shape].describeSize(section);
  return {
    dimensions: `${size} (${formatScopeArea(section)}), ${thickness}`,
    details: joinSentences(details),
  };
};

const describeWall = ({lengthFt, heightFt, thicknessIn, rebar}) => ({
  dimensions: `${formatLength(lengthFt)} long × ${formatLength(heightFt)} high, ${formatInches(thicknessIn)} thick`,
  details: joinSentences([rebar.enabled && describeWallGrid(rebar)]),
});

const describeFooting = ({lengthFt, widthIn, depthIn, rebar}) => ({
  dimensions: `${formatLength(lengthFt)} long, ${formatInches(widthIn)} wide × ${formatInches(depthIn)} deep`,
  details: joinSentences([
    'Dig the trench and haul away the soil',
    rebar.enabled && rebar.barCount > 0 && describeContinuousBars(rebar.barCount, rebar.barSize),
  ]),
});

const describeSteps = ({riserCount, widthFt, riseIn, runIn, landingDepthFt, rebar, addOns}) => ({
  dimensions: [
    formatCount(riserCount, 'step'),
    `${formatLength(widthFt)} wide`,
    `${formatInches(riseIn)} rise`,
    `${formatInches(runIn)} run`,
  ].join(', '),
  details: joinSentences([
    landingDepthFt !== null && `Top landing ${formatLength(landingDepthFt)} deep`,
    rebar.enabled && describeGrid(rebar),
    ...describeFinishes(addOns),
  ]),
});

const DESCRIBE_BY_KIND = {
  flatwork: describeFlatwork,
  wall: describeWall,
  footing: describeFooting,
  steps: describeSteps,
};

/** Returns two strings: `dimensions`, and `details`, a paragraph that may be empty. */
export const describeSectionScope = section => DESCRIBE_BY_KIND[section.kind](section);
