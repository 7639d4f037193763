import {calculateSectionQuantities} from '../estimate';
import {SHAPES} from '../estimate/shapes';
import {formatArea, formatCount, formatInches, formatLength} from '../numbers';

const DEFAULT_TITLES = {flatwork: 'Slab', wall: 'Wall', footing: 'Footing', steps: 'Steps'};

export const getSectionTitle = ({name, kind, shape}) =>
  name || (kind === 'flatwork' && SHAPES[shape].defaultTitle) || DEFAULT_TITLES[kind];

const formatSectionArea = section => formatArea(calculateSectionQuantities(section).areaSqft);

const SUMMARY_PARTS_BY_KIND = {
  flatwork: section => [
    section.isMeasured === false ? 'Not measured yet' : SHAPES[section.shape].describeSize(section),
    formatInches(section.thicknessIn),
    formatSectionArea(section),
  ],
  wall: section => [
    `${formatLength(section.lengthFt)} × ${formatLength(section.heightFt)} high`,
    formatInches(section.thicknessIn),
    formatSectionArea(section),
  ],
  footing: ({lengthFt, widthIn, depthIn}) => [
    `${formatLength(lengthFt)} long`,
    `${formatInches(widthIn)} wide`,
    `${formatInches(depthIn)} deep`,
  ],
  steps: section => [
    formatCount(section.riserCount, 'step'),
    `${formatLength(section.widthFt)} wide`,
    formatSectionArea(section),
  ],
};

/** Returns the line under a section's title: 40' 6" × 20' · 4 in · 810 ft². */
export const summarizeSection = section => SUMMARY_PARTS_BY_KIND[section.kind](section).join(' · ');
