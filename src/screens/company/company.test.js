import {screen} from '@testing-library/react-native';
import {SAMPLE_IMAGE_URI} from '~dev/fakes/sampleImage';
import {buildProfile} from '~test/builders';
import {launchApp, relaunchApp, renderApp} from '~test/renderApp';
import {fillField, openSetting, pressButton} from '~test/userActions';

const PROFILE_WITH_LOGO = buildProfile({
  logoLocalUri: SAMPLE_IMAGE_URI,
  logoRemoteUrl: '/media/logo/1',
});

describe('Onboarding', () => {
  test('says that the company name is missing, without marking the untouched field', async () => {
    await launchApp();

    expect(screen.getByRole('button', {name: 'Continue'})).toBeDisabled();
    expect(screen.getByText('Still needed: company name')).toBeOnTheScreen();
    expect(screen.queryByText('Enter a name')).not.toBeOnTheScreen();
  });

  test('marks a name of only spaces', async () => {
    await launchApp();

    await fillField('Company name', '  ');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  test('keeps the profile and its logo across a relaunch', async () => {
    const {services} = await launchApp();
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

  test('explains a picture that is no PNG or JPEG', async () => {
    const {services} = await renderApp();
    services.imagePicker.result = 'unsupported';
    await openSetting('Company profile');

    await pressButton('Add your logo');

    expect(screen.getByText('Choose a PNG or JPEG picture.')).toBeOnTheScreen();
  });

  test('drops the uploaded copy of a removed logo', async () => {
    const {store} = await renderApp({profile: PROFILE_WITH_LOGO});
    await openSetting('Company profile');

    await pressButton('Remove logo');
    await pressButton('Save');

    expect(store.getState().profile).toMatchObject({logoLocalUri: null, logoRemoteUrl: null});
  });
});
