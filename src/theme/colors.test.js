import {themes} from './colors';

const TONES = ['neutral', 'info', 'success', 'warning', 'error'];

// Each pair is a text color and a background on which the app uses it.
const TEXT_PAIRS = [
  ...['text', 'textSecondary', ...TONES].flatMap(text =>
    ['background', 'surface', 'surfaceMuted'].map(background => [text, background]),
  ),
  ...TONES.map(tone => [tone, `${tone}Tint`]),
  ['onHeader', 'header'],
  ['onHeaderSecondary', 'header'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['onPrimary', 'text'],
  ['onAccent', 'accent'],
];

/** Relative luminance of a #RRGGBB color, as WCAG 2 defines it. */
const calculateLuminance = color => {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const calculateContrast = (...pair) => {
  const luminances = pair.map(color => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
};

describe.each(Object.values(themes))('the $scheme theme', ({colors}) => {
  test.each(TEXT_PAIRS)('has a contrast of 4.5:1 for %s on %s', (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
