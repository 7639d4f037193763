import fc from 'fast-check';
import {buildSection} from '~dev/builders';
import {CURVED_WALK, DRIVEWAY, ROUND_PATIO} from '~dev/sampleJob';
import {createSectionArbitrary} from '~test/estimate/arbitraries';
import {
  FLARED_APRON,
  FOOTING,
  L_SHAPED_PATIO,
  POOL_DECK,
  STEPS,
  WALL,
} from '~test/estimate/sampleSections';
import {sumBy} from '../collections';
import {calculateSectionQuantities} from '../estimate';
import {measureDistance} from '../estimate/geometry';
import {buildOutlineDrawing, buildSectionDrawing, buildSectionThumbnail} from '.';
import {estimateTextWidth} from './labels';
import {measureBounds} from './projection';

const BOX = {width: 326, height: 160};
const PROPERTY_OPTIONS = {numRuns: 500};

const CENTERLINE_WALK = buildSection({shape: 'curved', lengthFt: 50, widthFt: 12, sweepDeg: null});

const parsePolylines = path =>
  path
    .split('M')
    .slice(1)
    .map(polyline => polyline.split('L').map(point => point.split(' ').map(parseFloat)));

const listSegments = points => points.slice(1).map((point, index) => [points[index], point]);

const measurePathLength = path =>
  sumBy(parsePolylines(path).flatMap(listSegments), segment => measureDistance(...segment));

const measurePathBounds = path => measureBounds(parsePolylines(path).flat());

const measurePolygonArea = points =>
  Math.abs(
    sumBy(listSegments([...points, points[0]]), ([[x1, y1], [x2, y2]]) => x1 * y2 - x2 * y1),
  ) / 2;

const measurePathArea = path => {
  const [outerArea, holeArea = 0] = parsePolylines(path).map(measurePolygonArea);
  return outerArea - holeArea;
};

/** Also derives the scale of the drawing from the area of its outline. */
const drawSlab = section => {
  const {paths} = buildSectionDrawing(section, BOX);
  const {areaSqft} = calculateSectionQuantities(section);
  return {paths, pixelsPerFt: Math.sqrt(measurePathArea(paths.outline) / areaSqft)};
};

const measureLabelBounds = ({text, x, y, fontSize}) => ({
  left: x - estimateTextWidth(text) / 2,
  right: x + estimateTextWidth(text) / 2,
  top: y - 0.8 * fontSize,
  bottom: y + 0.3 * fontSize,
});

const isInsideBox = ({left, top, right, bottom}, {width, height}) =>
  left >= 0 && top >= 0 && right <= width && bottom <= height;

const isOverlapping = (first, second) =>
  first.left < second.right &&
  second.left < first.right &&
  first.top < second.bottom &&
  second.top < first.bottom;

const drawingArbitrary = fc
  .tuple(
    fc.oneof(createSectionArbitrary(60), createSectionArbitrary(10_000)),
    fc.record({width: fc.integer({min: 256, max: 366}), height: fc.integer({min: 120, max: 220})}),
  )
  .map(([section, box]) => buildSectionDrawing(section, box));

test.each([
  ['rectangle', DRIVEWAY],
  ['circle with rings', {...ROUND_PATIO, diameterFt: 64}],
  ['curve by radii', CURVED_WALK],
  ['closed ring', {...CURVED_WALK, outerRadiusFt: 26, sweepDeg: 360}],
  ['curve by centerline', CENTERLINE_WALK],
  ['flared apron', FLARED_APRON],
  ['patio in an L-shape', L_SHAPED_PATIO],
  ['pool deck', {...POOL_DECK, jointSpacingFt: 4}],
])('draws the calculated joint length of a %s', (_description, section) => {
  const {paths, pixelsPerFt} = drawSlab(section);

  const drawnJointFt = measurePathLength(paths.joints) / pixelsPerFt;

  const {jointFt} = calculateSectionQuantities(section);
  expect(Math.abs(drawnJointFt - jointFt) / jointFt).toBeLessThan(0.001);
});

test.each([
  [[`40' 6"`, "20'"], DRIVEWAY],
  [["16'"], ROUND_PATIO],
  [["18' outer", "14' inner", '90°'], CURVED_WALK],
  [["50' centerline", "12' wide"], CENTERLINE_WALK],
  [["12'", "20'", 'start', "30'", 'end'], FLARED_APRON],
  [["24'", "18'", "10' cutout", "4'", 'cutout'], L_SHAPED_PATIO],
  [["44'", "28'", "32' pool", "16'", 'pool'], POOL_DECK],
  [["40'", "4'", 'high'], WALL],
  [['30 in wide', '12 in', 'deep'], FOOTING],
  [['11 in run', '7 in', 'rise', `1' 9"`, `2' 9"`], STEPS],
  [['600 ft²'], buildSection({isMeasured: false})],
])('labels a section with %j', (expectedTexts, section) => {
  expect(buildSectionDrawing(section, BOX).labels.map(({text}) => text)).toEqual(expectedTexts);
});

test.each([
  [42, 'a slab', DRIVEWAY],
  [25, 'a wall', WALL],
])('draws the %d bars that the estimate counts in %s', (expectedCount, _description, section) => {
  expect(parsePolylines(buildSectionDrawing(section, BOX).paths.rebar)).toHaveLength(expectedCount);
});

test('draws no bars across the opening of a pool deck', () => {
  const rebar = {enabled: true, barSize: '#4', spacingIn: 18};
  const {paths} = buildSectionDrawing({...POOL_DECK, rebar}, BOX);

  const opening = measureBounds(parsePolylines(paths.outline)[1]);
  const bars = parsePolylines(paths.rebar).map(measureBounds);

  expect(bars.length).toBeGreaterThan(0);
  expect(bars.filter(bar => isOverlapping(bar, opening))).toEqual([]);
});

test('draws mesh wires 6 in apart', () => {
  const {paths} = buildSectionDrawing(buildSection({lengthFt: 4, widthFt: 3, hasMesh: true}), BOX);

  expect(parsePolylines(paths.mesh)).toHaveLength(16);
});

test("draws a dot for each bar in a footing's cross-section", () => {
  expect(buildSectionDrawing(FOOTING, BOX).paths.barEnds.match(/M/g)).toHaveLength(3);
});

test.each([
  [693, DRIVEWAY],
  [154, ROUND_PATIO],
  [46, CURVED_WALK],
  [228, FLARED_APRON],
  [312, L_SHAPED_PATIO],
  [480, POOL_DECK],
])('encloses %d ft² inside a thickened edge that is 12 in wide', (expectedAreaSqft, section) => {
  const thickenedEdge = {widthIn: 12, depthIn: 12, barCount: 2};

  const {paths, pixelsPerFt} = drawSlab({...section, thickenedEdge});

  expect(measurePathArea(paths.thickenedEdge) / pixelsPerFt ** 2).toBeCloseTo(expectedAreaSqft, 0);
});

test('stretches a 10,000 × 0.1 ft slab until it is visible', () => {
  const {paths} = buildSectionDrawing(buildSection({lengthFt: 10_000, widthFt: 0.1}), BOX);

  const {top, bottom} = measurePathBounds(paths.outline);

  expect(bottom - top).toBeCloseTo(6);
});

test('limits the size of the paths of any section', () => {
  const property = fc.property(drawingArbitrary, ({paths}) => {
    expect(Object.values(paths).join('').length).toBeLessThan(60_000);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('keeps every line inside the box', () => {
  const property = fc.property(drawingArbitrary, drawing => {
    const {barEnds, ...linePaths} = drawing.paths;

    expect(isInsideBox(measurePathBounds(Object.values(linePaths).join('')), drawing)).toBe(true);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('keeps every label inside the box', () => {
  const property = fc.property(drawingArbitrary, drawing => {
    const labelBounds = drawing.labels.map(measureLabelBounds);

    expect(labelBounds.filter(bounds => !isInsideBox(bounds, drawing))).toEqual([]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('keeps labels clear of each other and of the outline', () => {
  const property = fc.property(drawingArbitrary, ({labels, paths}) => {
    const allBounds = [measurePathBounds(paths.outline), ...labels.map(measureLabelBounds)];

    const overlaps = allBounds.filter((bounds, index) =>
      allBounds.slice(0, index).some(other => isOverlapping(bounds, other)),
    );

    expect(overlaps).toEqual([]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('fills the box of a thumbnail with the outline and joints', () => {
  const section = buildSection({lengthFt: 20, widthFt: 10});

  expect(buildSectionThumbnail(section, {width: 44, height: 44}).paths).toEqual({
    outline: 'M2 12L42 12L42 32L2 32Z',
    joints: 'M22 12L22 32',
  });
});

test('draws no joints on an outline', () => {
  expect(buildOutlineDrawing(L_SHAPED_PATIO, BOX).paths.joints).toBe('');
});

test('labels only the named sides of an outline', () => {
  const {labels} = buildOutlineDrawing(L_SHAPED_PATIO, BOX, {top: 'Length', left: 'Width'});

  expect(labels.map(({text}) => text)).toEqual(['Length', 'Width']);
});
