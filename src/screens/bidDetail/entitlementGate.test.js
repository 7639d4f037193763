import {screen} from '@testing-library/react-native';
import {buildBid, buildLineItem, buildOverdueBid, buildSentBid, UNSENT_STATE} from '~dev/builders';
import {selectBids} from '~redux/reducers/bidsSlice';
import {renderBidDetail} from '~test/actions/bids';
import {fillField, getHeading, pressButton, pressButtons} from '~test/actions/controls';
import {expireTrial} from '~test/clock';
import {renderApp} from '~test/renderApp';

describe('without an entitlement', () => {
  const ACTIVE_BID = buildOverdueBid({
    sentTotalCents: 300000,
    stateBeforeSend: UNSENT_STATE,
    lineItems: [buildLineItem()],
  });

  test.each([
    [['Mark Active'], buildBid()],
    [['Reopen'], buildSentBid({status: 'lost'})],
    [['Mark Awarded'], ACTIVE_BID],
    [['Mark Lost'], ACTIVE_BID],
    [['Snooze'], ACTIVE_BID],
    [['Not sent? Keep as draft'], ACTIVE_BID],
    [['Send again'], ACTIVE_BID],
    [['Add Section'], ACTIVE_BID],
    [['Slab'], ACTIVE_BID],
    [['Add Extra'], ACTIVE_BID],
    [['City permit'], ACTIVE_BID],
    [['Markup'], ACTIVE_BID],
    [['Tax'], ACTIVE_BID],
    [['Deposit'], ACTIVE_BID],
    [['Set your own price'], ACTIVE_BID],
    [['Update to current prices'], ACTIVE_BID],
    [['Edit customer'], ACTIVE_BID],
    [['More actions', 'Edit details'], ACTIVE_BID],
    [['More actions', 'Duplicate'], ACTIVE_BID],
    [['Back', 'New Bid'], ACTIVE_BID],
  ])('%j opens the Paywall and changes no bid', async (names, bid) => {
    const {store} = await renderBidDetail(bid, {settings: {rates: {concretePerYdCents: 19500}}});
    expireTrial();

    await pressButtons(...names);

    expect(getHeading('Your free trial has ended')).toBeOnTheScreen();
    expect(selectBids(store.getState())).toEqual([bid]);
  });

  test.each([
    ['Edit customer', 'Customer name'],
    ['City permit', 'Name'],
  ])('the form behind %s keeps its input when Save opens the Paywall', async (name, label) => {
    const {getBid} = await renderBidDetail(ACTIVE_BID);
    await pressButton(name);
    await fillField(label, 'Okafor');
    expireTrial();

    await pressButtons('Save', 'Close');

    expect(screen.getByLabelText(label)).toHaveDisplayValue('Okafor');
    expect(getBid()).toEqual(ACTIVE_BID);
  });

  test('a bid and its cost lines can be viewed', async () => {
    await renderApp({bids: [buildBid()]});
    expireTrial();

    await pressButtons(/^Alvarez/, /^Concrete/);

    expect(screen.getByText('Ready-mix · 7.5 yd³ × $180.00')).toBeOnTheScreen();
  });

  test('a bid can be deleted', async () => {
    await renderBidDetail(buildBid());
    expireTrial();

    await pressButtons('More actions', 'Delete', 'Delete bid');

    expect(screen.getByText('No bids yet')).toBeOnTheScreen();
  });
});
