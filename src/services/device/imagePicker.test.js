import {launchImageLibrary} from 'react-native-image-picker';
import {imagePicker} from './imagePicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

const PNG_SIGNATURE = '89504e470d0a1a0a';

const mockPickedImage = ({signature, type, byteCount = 12}) => {
  const bytes = Buffer.alloc(byteCount);
  bytes.write(signature, 'hex');
  launchImageLibrary.mockResolvedValue({assets: [{type, base64: bytes.toString('base64')}]});
};

test("returns the image's data, which stays valid when the picker's file is removed", async () => {
  mockPickedImage({signature: PNG_SIGNATURE, type: 'image/png'});

  expect(await imagePicker.pickLogo()).toBe('data:image/png;base64,iVBORw0KGgoAAAAA');
});

test('asks for the data of an image of at most 512 × 512', async () => {
  mockPickedImage({signature: PNG_SIGNATURE});

  await imagePicker.pickLogo();

  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({includeBase64: true, maxWidth: 512, maxHeight: 512}),
  );
});

test.each([
  ['iOS', 'image/jpg'],
  ['Android', 'image/webp'],
])('recognizes a JPEG that %s reports as %s', async (_, type) => {
  mockPickedImage({signature: 'ffd8ffe0', type});

  expect(await imagePicker.pickLogo()).toBe('data:image/jpeg;base64,/9j/4AAAAAAAAAAA');
});

test('returns null on a cancel', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  expect(await imagePicker.pickLogo()).toBeNull();
});

test('rejects a GIF as unsupported', async () => {
  mockPickedImage({signature: '474946383961', type: 'image/gif'});

  await expect(imagePicker.pickLogo()).rejects.toMatchObject({code: 'unsupported'});
});

test('accepts an image just under 1.2 MB', async () => {
  mockPickedImage({signature: PNG_SIGNATURE, byteCount: 1199997});

  expect(await imagePicker.pickLogo()).toHaveLength(1600018);
});

test('rejects an image of 1.2 MB as too large', async () => {
  mockPickedImage({signature: PNG_SIGNATURE, byteCount: 1200000});

  await expect(imagePicker.pickLogo()).rejects.toMatchObject({code: 'too_large'});
});

test.each([
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'others', errorMessage: 'Activity error'}, 'failed'],
  [{assets: [{type: 'image/jpg'}]}, 'failed'],
])('rejects the response %j as %s', async (response, code) => {
  launchImageLibrary.mockResolvedValue(response);

  await expect(imagePicker.pickLogo()).rejects.toMatchObject({code});
});
