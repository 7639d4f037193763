import fc from 'fast-check';
import * as v from 'valibot';
import {buildSection, buildSettings} from '~dev/builders';
import {sectionSchema} from '~domain/schemas/section';
import {DEFAULT_SECTION_TEMPLATES} from '~domain/sections';
import {createSectionArbitrary} from '~test/estimate/arbitraries';
import {L_SHAPED_PATIO, STEPS} from '~test/estimate/sampleSections';
import {
  applyTemplate,
  createSectionFormSchema,
  getSectionInputs,
  parseOutline,
  parseTemplateOptions,
} from './sectionForm';

const SETTINGS = buildSettings();
const SLAB = buildSection();
const UNMEASURED_SLAB = buildSection({
  lengthFt: Math.sqrt(500),
  widthFt: Math.sqrt(500),
  isMeasured: false,
});
const [DRIVEWAY_TEMPLATE] = DEFAULT_SECTION_TEMPLATES;

const buildLengthInput = feet => ({feet, inches: ''});

const buildInputs = (section, changes) => {
  const inputs = getSectionInputs(section, SETTINGS);
  return {...inputs, [section.kind]: {...inputs[section.kind], ...changes}};
};

const parseChanges = (section, changes) =>
  v.parse(createSectionFormSchema(section), buildInputs(section, changes));

const getErrors = (section, changes) =>
  v.flatten(v.safeParse(createSectionFormSchema(section), buildInputs(section, changes)).issues)
    .nested;

test('outputs any section unchanged when no input is edited', () => {
  const property = fc.property(createSectionArbitrary(10_000), fields => {
    const section = v.parse(sectionSchema, {
      id: 'section-1',
      name: '',
      isMeasured: true,
      ...fields,
    });

    expect(parseChanges(section, {})).toStrictEqual(section);
  });

  fc.assert(property, {numRuns: 500});
});

test('keeps a number that has more decimals than its field shows', () => {
  const section = buildSection({thicknessIn: 13 / 3});

  expect(parseChanges(section, {wastePct: '5'}).thicknessIn).toBe(13 / 3);
});

test.each([
  ['the diameter of a rectangle', {diameterFt: buildLengthInput('abc')}],
  ['the spacing of rebar that is off', {rebar: {enabled: false, barSize: '#4', spacingIn: '1'}}],
  ['tear-out that is off', {tearOut: {enabled: false, thicknessIn: '', areaSqft: 'abc'}}],
  ['base that is off', {base: {enabled: false, depthIn: '99'}}],
  ['digging that is off', {excavation: {enabled: false, depthIn: '8'}}],
  [
    'an edge that is off',
    {thickenedEdge: {enabled: false, widthIn: '', depthIn: '2', barCount: '2'}},
  ],
])('ignores %s', (_description, changes) => {
  expect(parseChanges(SLAB, changes)).toStrictEqual(SLAB);
});

test('ignores the radii of a curve that is measured by its centerline', () => {
  const changes = {shape: 'curved', sweepDeg: '90', outerRadiusFt: buildLengthInput('18')};

  expect(parseChanges(SLAB, changes)).toStrictEqual({...SLAB, shape: 'curved', sweepDeg: null});
});

test.each([
  ['0', 0],
  ['', null],
])('stores forms of %j as %j', (formsFt, expectedFt) => {
  expect(parseChanges(SLAB, {formsFt}).formsFt).toBe(expectedFt);
});

test('reports a cutout that is too long while another field is invalid', () => {
  const changes = {cutoutLengthFt: buildLengthInput('24'), widthFt: buildLengthInput('')};

  expect(getErrors(L_SHAPED_PATIO, changes)).toEqual({
    'flatwork.widthFt': ['Enter a number'],
    'flatwork.cutoutLengthFt': ['Enter less than the overall length'],
  });
});

test('reports an inner radius that is not less than the outer radius', () => {
  const radius = buildLengthInput('14');
  const changes = {
    shape: 'curved',
    curveMethod: 'radii',
    innerRadiusFt: radius,
    outerRadiusFt: radius,
    sweepDeg: '90°',
  };

  expect(getErrors(SLAB, changes)).toEqual({
    'flatwork.innerRadiusFt': ['Enter less than the outer radius'],
  });
});

test('reports an edge that is no deeper than its slab', () => {
  const thickenedEdge = {enabled: true, widthIn: '12', depthIn: '4', barCount: '2'};

  expect(getErrors(SLAB, {thickenedEdge})).toEqual({
    'flatwork.thickenedEdge.depthIn': ['Enter more than the slab thickness'],
  });
});

test('keeps the exact sides of an unmeasured slab when an option changes', () => {
  expect(parseChanges(UNMEASURED_SLAB, {thicknessIn: '5'})).toStrictEqual({
    ...UNMEASURED_SLAB,
    thicknessIn: 5,
  });
});

test('requires the second side of an unmeasured slab once the first is typed', () => {
  expect(getErrors(UNMEASURED_SLAB, {lengthFt: buildLengthInput('25')})).toEqual({
    'flatwork.widthFt': ['Enter a number'],
  });
});

test('marks a slab as measured when both sides are typed', () => {
  const changes = {lengthFt: buildLengthInput('25'), widthFt: buildLengthInput('20')};

  expect(parseChanges(UNMEASURED_SLAB, changes)).toMatchObject({
    lengthFt: 25,
    widthFt: 20,
    isMeasured: true,
  });
});

test('has an outline while only an option is invalid', () => {
  expect(parseOutline(buildInputs(SLAB, {thicknessIn: '1'}))).toMatchObject({
    lengthFt: 30,
    widthFt: 20,
  });
});

test('has no outline of steps while their rise is invalid', () => {
  expect(parseOutline(buildInputs(STEPS, {riseIn: '1'}))).toBeNull();
});

test('parses the options of a template without dimensions', () => {
  const inputs = buildInputs(SLAB, {lengthFt: buildLengthInput(''), thicknessIn: '6'});

  expect(parseTemplateOptions(inputs)).toMatchObject({kind: 'flatwork', thicknessIn: 6});
});

test('keeps the typed forms and tear-out area under a template', () => {
  const inputs = buildInputs(SLAB, {
    formsFt: '70',
    tearOut: {enabled: true, thicknessIn: '4', areaSqft: '300'},
  });

  expect(applyTemplate(inputs, DRIVEWAY_TEMPLATE, SETTINGS).flatwork).toMatchObject({
    formsFt: '70',
    tearOut: {areaSqft: '300'},
  });
});

test('keeps the typed rise of steps under a template', () => {
  const template = {name: 'Stoop', options: parseTemplateOptions(buildInputs(STEPS, {}))};

  expect(applyTemplate(buildInputs(STEPS, {riseIn: '6.5'}), template, SETTINGS).steps.riseIn).toBe(
    '6.5',
  );
});

test('keeps the default waste under a shipped template', () => {
  const settings = buildSettings({wastePctDefault: 7});
  const inputs = getSectionInputs(buildSection({wastePct: 7}), settings);

  expect(applyTemplate(inputs, DRIVEWAY_TEMPLATE, settings).flatwork.wastePct).toBe('7');
});
