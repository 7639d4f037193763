import {createSectionDefaults} from '.';

test('starts a slab 4 in thick on 4 in of base, without dimensions', () => {
  expect(createSectionDefaults('flatwork', {wastePctDefault: 10})).toMatchObject({
    shape: 'rect',
    lengthFt: null,
    widthFt: null,
    thicknessIn: 4,
    baseDepthIn: 4,
  });
});

test.each([
  ['flatwork', 7],
  ['footing', 7],
  ['steps', 7],
  ['wall', 0],
])('starts %s at %d percent waste when the default is 7', (kind, expectedWastePct) => {
  expect(createSectionDefaults(kind, {wastePctDefault: 7}).wastePct).toBe(expectedWastePct);
});
