// Sizes text without a renderer, from upper bounds of the glyph widths of Poppins SemiBold.
import {sumBy} from '../collections';

const FONT_SIZE_PX = 12;
const LINE_HEIGHT_PX = 15;
// From the middle of a line down to its baseline.
const BASELINE_OFFSET_PX = 4.25;
// Beside the figure, longer text is split into one word a line.
const MAX_SIDE_LINE_PX = 52;

const GLYPH_CLASSES = [
  {glyphs: " '.,il", widthEm: 0.28},
  {glyphs: '"²1frt', widthEm: 0.4},
  {glyphs: 'CDOw', widthEm: 0.84},
  {glyphs: 'Wm', widthEm: 1.06},
];
const DEFAULT_GLYPH_WIDTH_EM = 0.68;

const getGlyphWidthEm = glyph =>
  GLYPH_CLASSES.find(({glyphs}) => glyphs.includes(glyph))?.widthEm ?? DEFAULT_GLYPH_WIDTH_EM;

export const estimateTextWidth = text => sumBy([...text], getGlyphWidthEm) * FONT_SIZE_PX;

export const isHorizontal = ({side}) => side === 'top' || side === 'bottom';

const splitLines = dimension => {
  const {text, caption} = dimension;
  const captions = caption ? [caption] : [];
  if (isHorizontal(dimension)) {
    return [[text, ...captions].join(' ')];
  }
  return [...(estimateTextWidth(text) > MAX_SIDE_LINE_PX ? text.split(' ') : [text]), ...captions];
};

export const measureTextBlock = dimension => {
  const lines = splitLines(dimension);
  return {
    lines,
    width: Math.max(...lines.map(estimateTextWidth)),
    height: lines.length * LINE_HEIGHT_PX,
  };
};

export const positionLabels = ({lines, height}, [centerX, centerY]) =>
  lines.map((text, index) => ({
    text,
    x: Math.round(centerX),
    y: Math.round(centerY - height / 2 + (index + 0.5) * LINE_HEIGHT_PX + BASELINE_OFFSET_PX),
    fontSize: FONT_SIZE_PX,
  }));
