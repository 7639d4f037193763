import {screen} from '@testing-library/react-native';
import {buildProfile} from '~dev/builders';
import {SAMPLE_IMAGE_URI} from '~dev/fakes/sampleImage';
import {fillField, getButton, openSetting, pressButton} from '~test/actions/controls';
import {relaunchApp, renderApp, renderAppFromStorage} from '~test/renderApp';

const PROFILE_WITH_LOGO = buildProfile({
  logoLocalUri: SAMPLE_IMAGE_URI,
  logoRemoteUrl: '/media/logo/1',
});

describe('Onboarding', () => {
  test('says that the company name is missing, without marking the untouched field', async () => {
    await renderAppFromStorage();

    expect(getButton('Continue')).toBeDisabled();
    expect(screen.getByText('Still needed: company name')).toBeOnTheScreen();
    expect(screen.queryByText('Enter a name')).not.toBeOnTheScreen();
  });

  test('marks a name of only spaces', async () => {
    await renderAppFromStorage();

    await fillField('Company name', '  ');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  test('keeps the profile and its logo across a relaunch', async () => {
    const {services} = await renderAppFromStorage();
    await fillField('Company name', ' A & B Concrete ');
    await pressButton('Add your logo');
    await pressButton('Continue');

    const {store} = await relaunchApp(services);

    expect(store.getState().profile).toMatchObject({
      name: 'A & B Concrete',
      logoLocalUri: SAMPLE_IMAGE_URI,
    });
  });
});

describe('Company profile', () => {
  test('keeps the logo when the user cancels the picker', async () => {
    const {services} = await renderApp({profile: PROFILE_WITH_LOGO});
    services.imagePicker.result = null;
    await openSetting('Company profile');

    await pressButton('Change logo');

    expect(screen.getByLabelText('Company logo')).toBeOnTheScreen();
  });

  test.each([
    ['denied', "Allow Bullfloat to use your photos in your phone's settings."],
    ['unsupported', 'Choose a PNG or JPEG picture.'],
    ['too_large', 'That picture is too large. Choose a smaller one.'],
    ['failed', "That picture couldn't be opened. Try another."],
  ])('explains the picker error %s', async (errorCode, expectedMessage) => {
    const {services} = await renderApp();
    services.imagePicker.result = errorCode;
    await openSetting('Company profile');

    await pressButton('Add your logo');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('drops the uploaded copy of a removed logo', async () => {
    const {store} = await renderApp({profile: PROFILE_WITH_LOGO});
    await openSetting('Company profile');

    await pressButton('Remove logo');
    await pressButton('Save');

    expect(store.getState().profile).toMatchObject({logoLocalUri: null, logoRemoteUrl: null});
  });
});
