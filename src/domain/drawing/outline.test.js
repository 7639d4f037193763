import {L_SHAPED_PATIO} from '~test/estimate/sampleSections';
import {buildOutlineDrawing} from '.';

const BOX = {width: 326, height: 160};

test('draws no joints on an outline', () => {
  expect(buildOutlineDrawing(L_SHAPED_PATIO, BOX).paths.joints).toBe('');
});

test('labels only the named sides of an outline', () => {
  const {labels} = buildOutlineDrawing(L_SHAPED_PATIO, BOX, {top: 'Length', left: 'Width'});

  expect(labels.map(({text}) => text)).toEqual(['Length', 'Width']);
});
