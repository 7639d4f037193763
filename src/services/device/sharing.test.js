import {Linking, Platform} from 'react-native';
import Share from 'react-native-share';
import {sharing} from './sharing';

jest.mock('react-native-share', () => ({
  Social: {EMAIL: 'email', SMS: 'sms'},
  open: jest.fn(),
  shareSingle: jest.fn(),
}));

const FILE = {subject: 'Quote #12', message: 'Attached.', filePath: '/cache/Quote-12.pdf'};
const EMAIL = {...FILE, recipient: 'dana@example.com'};
const TEXT = {
  recipient: '(512) 555-0142',
  message: '$3,420.78',
  imageUri: 'data:image/png;base64,AA',
};

const EXPECTED_FILE_CONTENT = {
  subject: 'Quote #12',
  message: 'Attached.',
  url: 'file:///cache/Quote-12.pdf',
  type: 'application/pdf',
};

const EXPECTED_TEXT_CONTENT = {
  message: '$3,420.78',
  url: 'data:image/png;base64,AA',
  type: 'image/png',
  filename: 'Quote',
  filenames: ['Quote.png'],
  useInternalStorage: true,
};

const mockPlatform = platform => {
  jest.replaceProperty(Platform, 'OS', platform);
  Linking.canOpenURL.mockResolvedValue(true);
  Share.shareSingle.mockResolvedValue({success: platform === 'android'});
  Share.open.mockResolvedValue({success: true});
};

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => mockPlatform(platform));

  test('opens the mail composer with the recipient and the PDF', async () => {
    await sharing.sendEmail(EMAIL);

    expect(Share.shareSingle).toHaveBeenCalledWith({
      social: 'email',
      email: 'dana@example.com',
      ...EXPECTED_FILE_CONTENT,
    });
  });

  test('opens the message composer with the recipient and the image', async () => {
    await sharing.sendSms(TEXT);

    expect(Share.shareSingle).toHaveBeenCalledWith({
      social: 'sms',
      recipient: '5125550142',
      ...EXPECTED_TEXT_CONTENT,
    });
  });

  test('never reports a composer as cancelled', async () => {
    expect(await sharing.sendEmail(EMAIL)).toEqual({isCancelled: false});
  });

  test('falls back to the share sheet when the mail composer is unavailable', async () => {
    Share.shareSingle.mockRejectedValue(new Error('Mail services are not available.'));

    await sharing.sendEmail(EMAIL);

    expect(Share.open).toHaveBeenCalledWith({...EXPECTED_FILE_CONTENT, failOnCancel: false});
  });

  test('shares a PDF through the share sheet', async () => {
    await sharing.shareFile(FILE);

    expect(Share.open).toHaveBeenCalledWith({...EXPECTED_FILE_CONTENT, failOnCancel: false});
  });

  test('shares text through the share sheet', async () => {
    await sharing.shareText({subject: 'Materials', message: '7.5 yd³'});

    expect(Share.open).toHaveBeenCalledWith({
      subject: 'Materials',
      message: '7.5 yd³',
      failOnCancel: false,
    });
  });

  test('reports a completed share sheet as not cancelled', async () => {
    expect(await sharing.shareFile(FILE)).toEqual({isCancelled: false});
  });

  test('rejects when the share sheet fails', async () => {
    Share.open.mockRejectedValue(new Error('not_available'));

    await expect(sharing.shareFile(FILE)).rejects.toMatchObject({code: 'failed'});
  });
});

describe('on iOS', () => {
  beforeEach(() => mockPlatform('ios'));

  test('reports a dismissed fallback share sheet as cancelled', async () => {
    Share.shareSingle.mockRejectedValue(new Error('Sms services is not available.'));
    Share.open.mockResolvedValue({success: false, dismissedAction: true});

    expect(await sharing.sendSms(TEXT)).toEqual({isCancelled: true});
  });
});

describe('on Android', () => {
  beforeEach(() => mockPlatform('android'));

  test("ignores the share sheet's report of a cancel", async () => {
    Share.open.mockResolvedValue({success: false, dismissedAction: true, message: 'CANCELED'});

    expect(await sharing.shareFile(FILE)).toEqual({isCancelled: false});
  });

  test('opens the share sheet instead of the composer when there is no SMS app', async () => {
    Linking.canOpenURL.mockResolvedValue(false);

    await sharing.sendSms(TEXT);

    expect(Share.shareSingle).not.toHaveBeenCalled();
    expect(Share.open).toHaveBeenCalledWith({...EXPECTED_TEXT_CONTENT, failOnCancel: false});
  });
});
