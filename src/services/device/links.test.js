import {Linking, Platform} from 'react-native';
import {links} from './links';

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Linking.openURL.mockResolvedValue(true);
});

test.each([
  ['openUrl', 'https://example.com/terms', 'https://example.com/terms'],
  ['openDialer', '(512) 555-0142', 'tel:5125550142'],
  ['openSms', '+1 512 555 0142', 'sms:+15125550142'],
  ['openMail', 'r&d+bids@example.com', 'mailto:r%26d%2Bbids@example.com'],
])('%s(%j) opens %s', async (method, target, expectedUrl) => {
  await links[method](target);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test.each([
  ['ios', 'https://maps.apple.com/?q=5th%20%26%20Oak%20%232'],
  ['android', 'geo:0,0?q=5th%20%26%20Oak%20%232'],
])('on %s, opens an address as %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await links.openMap('5th & Oak #2');

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test.each(['openDialer', 'openMap'])('%s rejects when no app handles the link', async method => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValue(false);

  await expect(links[method]('512')).rejects.toMatchObject({code: 'failed'});
});

test('does not treat a cancelled iOS call prompt as a failure', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValue(true);

  await expect(links.openDialer('512-555-0142')).resolves.toBeUndefined();
});
