import {act, fireEvent, screen, userEvent, within} from '@testing-library/react-native';
import {buildBid, buildOverdueBid, buildSentBid, UNSENT_STATE} from '~dev/builders';
import {createFakeServices} from '~dev/fakes/createFakeServices';
import {deleteBid, selectBids} from '~redux/reducers/bidsSlice';
import {renderBidDetail} from '~test/actions/bids';
import {
  fillField,
  getButton,
  getHeading,
  openSetting,
  openTab,
  pressButton,
  pressButtons,
} from '~test/actions/controls';
import {advanceTime, relaunchApp, renderApp} from '~test/renderApp';

const HIGHER_PRICE_OPTIONS = {settings: {rates: {concretePerYdCents: 19500}}};

/** Unlike `pressButton`, it does not wait, so the next press completes a double tap. */
const pressWithoutDelay = name => userEvent.press(getButton(name));

test('acceptance check 9: two awarded bids and one lost give a win rate of 67%', async () => {
  await renderApp({
    bids: [
      buildSentBid({number: 1, status: 'awarded'}),
      buildSentBid({number: 2, status: 'awarded'}),
      buildSentBid({number: 3, status: 'lost'}),
    ],
  });

  expect(screen.getByText('67%')).toBeOnTheScreen();
});

test('acceptance check 10: the list marks a bid sent 8 days ago as overdue', async () => {
  await renderApp({bids: [buildOverdueBid()], settings: {followUpDays: 7}});

  expect(within(getButton(/^Alvarez/)).getByText('Overdue')).toBeOnTheScreen();
});

describe('status', () => {
  test('marks a draft active', async () => {
    await renderBidDetail(buildBid());

    await pressButton('Mark Active');

    expect(screen.getByText('Sent today. Follow up on Mar 9.')).toBeOnTheScreen();
  });

  test.each([
    ['Mark Awarded', 'Awarded on Mar 2'],
    ['Mark Lost', 'Lost on Mar 2'],
  ])('%s shows "%s"', async (name, expectedText) => {
    await renderBidDetail(buildSentBid());

    await pressButton(name);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('reopens a lost bid', async () => {
    const {getBid} = await renderBidDetail(buildSentBid({status: 'lost'}));

    await pressButton('Reopen');

    expect(getBid().status).toBe('active');
  });

  test.each([
    ['Mark Active', buildBid()],
    ['Reopen', buildSentBid({status: 'awarded'})],
    ['Snooze', buildOverdueBid()],
  ])('a double tap on %s does not press Mark Lost', async (name, bid) => {
    const {getBid} = await renderBidDetail(bid);

    await pressWithoutDelay(name);
    await pressWithoutDelay('Mark Lost');

    expect(getBid().status).toBe('active');
  });
});

describe('notices', () => {
  test('asks for a follow-up on an overdue bid', async () => {
    await renderBidDetail(buildOverdueBid());

    expect(screen.getByText('Sent 8 days ago. Time to follow up.')).toBeOnTheScreen();
  });

  test('Snooze moves the follow-up a week ahead', async () => {
    await renderBidDetail(buildOverdueBid());

    await pressButton('Snooze');

    expect(screen.getByText('Sent 8 days ago. Follow up on Mar 9.')).toBeOnTheScreen();
  });

  test.each([
    ['Not sent? Keep as draft', 'draft'],
    ['Dismiss', 'active'],
  ])('"%s" leaves an unconfirmed send as %s', async (name, status) => {
    const {getBid} = await renderBidDetail(buildSentBid({stateBeforeSend: UNSENT_STATE}));

    await pressButton(name);

    expect(getBid()).toMatchObject({status, stateBeforeSend: null});
  });

  test('"Not sent? Undo" restores the date and total of the previous send', async () => {
    const stateBeforeSend = {
      status: 'active',
      sentAt: '2027-02-26T15:00:00.000Z',
      sentTotalCents: 300000,
      lastFollowUpAt: null,
    };
    const {getBid} = await renderBidDetail(buildSentBid({stateBeforeSend}));

    await pressButton('Not sent? Undo');

    expect(getBid()).toMatchObject({...stateBeforeSend, stateBeforeSend: null});
  });

  test('says that reminders are off on an active bid', async () => {
    const services = createFakeServices();
    services.notifications.permission = 'denied';

    await renderBidDetail(buildSentBid(), {services});

    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
  });
});

describe('sent prices', () => {
  test('a new price in Settings does not change a sent quote', async () => {
    await renderBidDetail(buildBid());
    await pressButtons('Mark Active', 'Back');

    await openSetting('Unit prices');
    await fillField('Ready-mix', '195');
    await pressButton('Save');
    await openTab('Bids');
    await pressButton(/^Alvarez/);

    expect(getHeading('$3,420.78')).toBeOnTheScreen();
  });

  test('a notice offers the current prices once they differ', async () => {
    await renderBidDetail(buildSentBid(), HIGHER_PRICE_OPTIONS);

    expect(screen.getByText('Prices as sent on Mar 2')).toBeOnTheScreen();
    expect(screen.getByText('Update to current prices')).toBeOnTheScreen();
  });

  test('Update to current prices shows both totals before it changes anything', async () => {
    const {getBid} = await renderBidDetail(buildSentBid(), HIGHER_PRICE_OPTIONS);

    await pressButton('Update to current prices');

    expect(screen.getByText(/from \$3,420\.78 to \$3,572\.65/)).toBeOnTheScreen();
    expect(getBid().totals.totalCents).toBe(342078);
  });

  test('an updated total says what was sent', async () => {
    await renderBidDetail(buildSentBid(), HIGHER_PRICE_OPTIONS);

    await pressButtons('Update to current prices', 'Update prices');

    expect(getHeading('$3,572.65')).toBeOnTheScreen();
    expect(screen.getByText('Changed since you sent it at $3,420.78')).toBeOnTheScreen();
  });
});

describe('creating and deleting', () => {
  test('a double tap on Save makes one bid', async () => {
    const {store} = await renderApp({bids: [buildBid()]});
    await pressButton('New Bid');
    await fillField('Customer name', 'Okafor');
    const saveButton = getButton('Save');

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(400);

    expect(selectBids(store.getState()).map(bid => bid.customer.name)).toEqual([
      'Alvarez',
      'Okafor',
    ]);
  });

  test("a deleted bid's number is not reused after a relaunch", async () => {
    const {services} = await renderBidDetail(buildBid());
    await pressButtons('More actions', 'Duplicate', 'More actions', 'Delete', 'Delete bid');
    await relaunchApp(services);

    await pressButtons(/^Alvarez/, 'More actions', 'Duplicate');

    expect(screen.getByText('#3 · Driveway')).toBeOnTheScreen();
  });

  test('a double tap on Delete does not answer the confirmation', async () => {
    const {getBid} = await renderBidDetail(buildBid());
    await pressButton('More actions');

    await pressWithoutDelay('Delete');
    await pressWithoutDelay('Delete bid');

    expect(getBid()).toEqual(buildBid());
  });

  test('Cancel keeps a bid', async () => {
    const {getBid} = await renderBidDetail(buildBid());

    await pressButtons('More actions', 'Delete', 'Cancel');

    expect(getBid()).toEqual(buildBid());
  });

  test.each(['Edit customer', 'Add Section', 'Add Extra', 'Material List', 'Preview Quote'])(
    'the screen behind %s says when its bid is deleted',
    async name => {
      const {store} = await renderBidDetail(buildBid());
      await pressButton(name);

      await act(async () => store.dispatch(deleteBid('bid-1')));

      expect(getHeading('This bid was deleted')).toBeOnTheScreen();
    },
  );
});
