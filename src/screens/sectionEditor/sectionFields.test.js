import {fireEvent, screen} from '@testing-library/react-native';
import SectionThumbnail from '~components/SectionThumbnail';
import {buildSection} from '~dev/builders';
import {
  fillField,
  fillFields,
  getButton,
  pressButton,
  pressControl,
  selectOption,
  setKeyboardVisible,
} from '~test/actions/controls';
import {openNewSection, openSlab} from '~test/actions/sections';
import SectionEditorFooter from './SectionEditorFooter';

const OVERALL_SIDES = {'Overall length, feet': '44', 'Overall width, feet': '28'};

beforeEach(() => {
  setKeyboardVisible(false);
});

test('saves a plain slab from two numbers', async () => {
  const {getBid} = await openNewSection();

  await fillFields({'Length, feet': '30', 'Width, feet': '20'});
  await pressButton('Save');

  expect(getBid().sections).toEqual([
    {...buildSection({wastePct: 10, baseDepthIn: 4}), id: expect.any(String)},
  ]);
});

test.each([
  ['Curved', {'Centerline, feet': '50', 'Width, feet': '4'}, "Curved, 4' wide · 4 in · 200 ft²"],
  [
    'L-shape',
    {...OVERALL_SIDES, 'Cutout length, feet': '10', 'Cutout width, feet': '4'},
    "L-shape, 44' × 28' less 10' × 4' · 4 in · 1,192 ft²",
  ],
  [
    'Flared',
    {'Length, feet': '12', 'Start width, feet': '20', 'End width, feet': '30'},
    "Flared, 12' long, 20' to 30' wide · 4 in · 300 ft²",
  ],
  [
    'Pool deck',
    {...OVERALL_SIDES, 'Pool length, feet': '32', 'Pool width, feet': '16'},
    "44' × 28' with 32' × 16' opening · 4 in · 720 ft²",
  ],
  ['Wall', {'Length, feet': '40', 'Height, feet': '4'}, "40' × 4' high · 8 in · 160 ft²"],
  [
    'Footing',
    {'Length, feet': '40', Width: '20', Depth: '10'},
    "40' long · 20 in wide · 10 in deep",
  ],
  ['Steps', {Risers: '3', 'Width across, feet': '4'}, "3 steps · 4' wide · 11 ft²"],
])('saves the dimensions of %s', async (choice, textsByLabel, expectedSummary) => {
  await openNewSection();

  await pressControl('radio', choice);
  await fillFields(textsByLabel);
  await pressButton('Save');

  expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
});

test.each([
  ['Rebar', {Spacing: '12'}, {rebar: {enabled: true, barSize: '#4', spacingIn: 12}}],
  [
    'Tear-out',
    {'Old thickness': '6', 'Old area': '1,200'},
    {tearOut: {enabled: true, thicknessIn: 6, areaSqft: 1200}},
  ],
  ['Base', {'Base depth': '6'}, {baseDepthIn: 6}],
  ['Digging', {'Digging depth': '10'}, {excavationDepthIn: 10}],
  [
    'Thickened edge',
    {'Edge width': '16', 'Edge depth': '18', 'Edge bars': '3'},
    {thickenedEdge: {widthIn: 16, depthIn: 18, barCount: 3}},
  ],
  ['Wire mesh', {}, {hasMesh: true}],
  ['Fiber', {}, {hasFiber: true}],
])('saves the %s option', async (title, textsByLabel, expectedFields) => {
  const {getBid} = await openSlab();

  await pressControl('switch', title);
  await fillFields(textsByLabel);
  await pressButton('Save');

  expect(getBid().sections).toEqual([buildSection(expectedFields)]);
});

test('saves the bar size of a thickened edge without a grid', async () => {
  const {getBid} = await openSlab();
  await pressControl('switch', 'Thickened edge');

  await selectOption('Bar size', '#5');
  await pressButton('Save');

  expect(getBid().sections[0].rebar).toEqual({enabled: false, barSize: '#5', spacingIn: 18});
});

test('names the measurements of a pool deck before any is typed', async () => {
  await openNewSection();

  await pressControl('radio', 'Pool deck');

  expect(
    screen.getByLabelText(
      'Where to measure: overall length, overall width, pool length and pool width',
    ),
  ).toBeOnTheScreen();
});

test('says what a new section still needs', async () => {
  await openNewSection();

  expect(screen.getByText('Still needed: length and width')).toBeOnTheScreen();
});

test.each([
  ['Wall', 'Flatwork'],
  ['Circle', 'Rectangle'],
])('keeps a typed length after a switch to %s and back', async (otherChoice, firstChoice) => {
  await openNewSection();
  await fillField('Length, feet', '40');

  await pressControl('radio', otherChoice);
  await pressControl('radio', firstChoice);

  expect(screen.getByLabelText('Length, feet')).toHaveDisplayValue('40');
});

test('enables Save when only another kind has an invalid field', async () => {
  await openSlab();
  await pressControl('radio', 'Wall');
  await fillField('Thickness', '1');

  await pressControl('radio', 'Flatwork');

  expect(getButton('Save')).toBeEnabled();
});

test('shows the default joint spacing of the typed thickness', async () => {
  await openNewSection();

  await fillField('Thickness', '5');

  expect(screen.getByLabelText('Joint spacing')).toHaveProp('placeholder', '12.5');
});

test('shows the perimeter in a blank Forms field', async () => {
  await openSlab();

  expect(screen.getByLabelText('Forms')).toHaveProp('placeholder', '100');
});

test('applies the suggested joint spacing of a narrow walk in one tap', async () => {
  await openSlab({sections: [buildSection({lengthFt: 40, widthFt: 4})]});

  await pressButton('Space joints at 6 ft');

  expect(screen.getByLabelText('Joint spacing')).toHaveDisplayValue('6');
});

test('notes that a wall over 4 ft needs a permit', async () => {
  await openNewSection();
  await pressControl('radio', 'Wall');

  await fillFields({'Length, feet': '20', 'Height, feet': '4', 'Height, inches': '1'});

  expect(screen.getByText(/needs a permit and an engineer/)).toBeOnTheScreen();
});

test('says that a Quick Bid square is not measured yet', async () => {
  await openSlab({sections: [buildSection({lengthFt: 20, widthFt: 20, isMeasured: false})]});

  expect(screen.getByText('Not measured yet')).toBeOnTheScreen();
});

test('draws a 10,000 ft slab with bars at 4 in at the usual size', async () => {
  await openSlab();
  const canvas = screen.getByLabelText(/^Drawing/);
  fireEvent(canvas, 'layout', {nativeEvent: {layout: {width: 262}}});

  await pressControl('switch', 'Rebar');
  await fillFields({'Length, feet': '10,000', 'Width, feet': '10,000', Spacing: '4'});

  expect(canvas).toHaveAccessibleName("Drawing: 10,000' × 10,000' (100,000,000 ft²), 4 in thick");
  expect(canvas.findByType('RNSVGSvgView')).toHaveStyle({width: 262, height: 144});
});

test('repeats the drawing in the footer while the keyboard is open', async () => {
  await openSlab();
  setKeyboardVisible(true);

  await fillField('Width, feet', '12');

  const thumbnail = screen.root.findByType(SectionEditorFooter).findByType(SectionThumbnail.type);
  expect(thumbnail.props.section.widthFt).toBe(12);
});
