import {captureRef} from 'react-native-view-shot';
import {viewCapture} from './viewCapture';

jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

test('captures the whole view as a PNG data: URI', async () => {
  captureRef.mockResolvedValue('data:image/png;base64,AA');

  expect(await viewCapture.captureImage({current: 7})).toBe('data:image/png;base64,AA');
  expect(captureRef).toHaveBeenCalledWith(
    {current: 7},
    {format: 'png', result: 'data-uri', useRenderInContext: true},
  );
});

test('rejects when the view is not mounted', async () => {
  captureRef.mockRejectedValue(new Error('findNodeHandle failed to resolve view'));

  await expect(viewCapture.captureImage({current: null})).rejects.toMatchObject({code: 'failed'});
});
