import {screen} from '@testing-library/react-native';
import {buildBid} from '~dev/builders';
import {getHeading, pressButton} from '~test/actions/controls';
import {relaunchApp, renderApp} from '~test/renderApp';

const PROMPT_TEXT = /two weeks or more without a backup/;
const BID_OF_14_DAYS_AGO = buildBid({createdAt: '2027-02-16T15:00:00.000Z'});

test('is not on the Bids list while the changes are recent', async () => {
  await renderApp({bids: [buildBid({createdAt: '2027-02-17T15:00:00.000Z'})]});

  expect(screen.queryByText(PROMPT_TEXT)).toBeNull();
});

test('is on the Bids list once a change has gone 14 days without a backup', async () => {
  await renderApp({bids: [BID_OF_14_DAYS_AGO]});

  expect(screen.getByText(PROMPT_TEXT)).toBeOnTheScreen();
});

test('opens Backup & Restore', async () => {
  await renderApp({bids: [BID_OF_14_DAYS_AGO]});

  await pressButton('Back up');

  expect(getHeading('Backup & Restore')).toBeOnTheScreen();
});

test('stays dismissed after a relaunch', async () => {
  const {services} = await renderApp({bids: [BID_OF_14_DAYS_AGO]});

  await pressButton('Dismiss');
  await relaunchApp(services);

  expect(screen.queryByText(PROMPT_TEXT)).toBeNull();
});
