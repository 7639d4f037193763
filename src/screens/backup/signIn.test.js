import {screen} from '@testing-library/react-native';
import {createFakeServices} from '~dev/fakes/createFakeServices';
import {openBackupFromOnboarding, requestCode, waitForText} from '~test/actions/backup';
import {fillField, pressButton} from '~test/actions/controls';
import {ACCOUNT_EMAIL, setUpFakeServer} from '~test/fakeServer';
import {advanceTime, renderAppFromStorage} from '~test/renderApp';

const WRONG_CODE_MESSAGE = 'That code is wrong or has expired. Check it, or send a new one.';

const server = setUpFakeServer();

const enterCode = (code = server.codes.get(ACCOUNT_EMAIL)) => fillField('6-digit code', code);

test('a fresh install clears the token that an earlier install left in the keychain', async () => {
  const services = createFakeServices();
  services.credentials.token = 'token-of-an-earlier-install';

  await renderAppFromStorage(services);

  expect(services.credentials.token).toBeNull();
});

describe('the email step', () => {
  beforeEach(() => openBackupFromOnboarding(server));

  test('ignores spaces and capitals', async () => {
    await requestCode(' Office@Keystone.Example ');

    expect(screen.getByText('office@keystone.example')).toBeOnTheScreen();
  });

  test('shows an inline error for an incomplete address', async () => {
    await fillField('Your email', 'office@keystone');

    expect(screen.getByText('Enter an email like name@example.com')).toBeOnTheScreen();
  });

  test('says so when the server cannot send mail', async () => {
    server.refuseRequest('requestCode', 'mail_unavailable');

    await fillField('Your email', ACCOUNT_EMAIL);
    await pressButton('Email me a code');

    expect(await waitForText('Our server is having trouble')).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  beforeEach(async () => {
    await openBackupFromOnboarding(server);
    await requestCode();
    server.codes.set(ACCOUNT_EMAIL, '012345');
  });

  test('signs in with a code that was pasted with spaces', async () => {
    await enterCode(' 012 345 ');

    expect(await waitForText('No backups yet')).toBeOnTheScreen();
  });

  test('asks the system to fill in the code', () => {
    expect(screen.getByLabelText('6-digit code')).toHaveProp('textContentType', 'oneTimeCode');
  });

  test('shows an inline error for a wrong code', async () => {
    await enterCode('999999');

    expect(await waitForText(WRONG_CODE_MESSAGE)).toBeOnTheScreen();
  });

  test('signs in with the right code after a wrong one', async () => {
    await enterCode('999999');
    await waitForText(WRONG_CODE_MESSAGE);

    await enterCode();

    expect(await waitForText('No backups yet')).toBeOnTheScreen();
  });

  test('says how long to wait after five wrong codes', async () => {
    for (const digit of '56789') {
      await enterCode(digit.repeat(6));
      await waitForText(WRONG_CODE_MESSAGE);
    }

    await enterCode();

    expect(await waitForText('Try again in 15 minutes.')).toBeOnTheScreen();
  });

  test('keeps the code for another try when the connection drops', async () => {
    server.dropRequest('verifyCode');
    await enterCode();
    await waitForText("You're offline");

    await pressButton('Sign in');

    expect(await waitForText('No backups yet')).toBeOnTheScreen();
  });

  test('counts down to the next code', async () => {
    await advanceTime(10_000);

    expect(screen.getByText('You can send a new code in 20 s')).toBeOnTheScreen();
  });

  test('ends the countdown when the address is locked', async () => {
    server.refuseRequest('verifyCode', 'email_locked');

    await enterCode();
    await waitForText('Too many wrong codes');

    expect(screen.queryByText(/You can send a new code/)).toBeNull();
  });

  test('sends a new code after the countdown', async () => {
    await advanceTime(30_000);

    await pressButton('Send a new code');
    await waitForText('You can send a new code in 30 s');

    expect(server.operationIds).toEqual(['requestCode', 'requestCode']);
  });

  test('sends the code to a corrected address', async () => {
    await pressButton('Use a different email');
    await requestCode('pat@keystone.example');

    expect(server.codes.has('pat@keystone.example')).toBe(true);
  });
});
