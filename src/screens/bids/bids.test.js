import {act, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {buildBid, buildOverdueBid, buildSentBid, EXPIRED_TRIAL} from '~dev/builders';
import {deleteBid, selectBids} from '~redux/reducers/bidsSlice';
import {createBid, editBid} from '~redux/reducers/bidThunks';
import {
  fillField,
  getButton,
  openTab,
  pressButton,
  pressControl,
  setKeyboardVisible,
} from '~test/actions/controls';
import {renderApp, setAppState} from '~test/renderApp';

const OVERDUE_BID = buildOverdueBid({number: 1});
const ACTIVE_BID = buildSentBid({number: 2, customer: {name: 'Okafor'}});
const AWARDED_BID = buildSentBid({number: 3, customer: {name: 'Muñoz'}, status: 'awarded'});
const LOST_BID = buildSentBid({number: 4, customer: {name: 'Whitaker'}, status: 'lost'});
const DRAFT = buildBid({number: 5, customer: {name: 'Chen'}});
const BIDS = [OVERDUE_BID, ACTIVE_BID, AWARDED_BID, LOST_BID, DRAFT];

const getListedCustomers = () =>
  screen
    .queryAllByRole('button', {name: /, #\d+ · /})
    .map(row => row.props.accessibilityLabel.split(',')[0]);

const searchBids = async query => {
  await pressButton('Search');
  await fillField('Search bids', query);
};

describe('the header', () => {
  test('shows a dash until a bid is decided', async () => {
    await renderApp({bids: [ACTIVE_BID]});

    expect(screen.getByText('—')).toBeOnTheScreen();
  });

  test('shows the total of the active bids', async () => {
    await renderApp({bids: BIDS});

    expect(screen.getByText('$6,842 waiting on an answer')).toBeOnTheScreen();
  });

  test("shows the trial's days while no bid is active", async () => {
    await renderApp();

    expect(screen.getByText('7 days left in your free trial')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('describes a bid by customer, job, total, status, number and age', async () => {
    await renderApp({bids: [DRAFT]});

    expect(
      screen.getByLabelText('Chen, Driveway, $3,420.78, Draft, #5 · Started today'),
    ).toBeOnTheScreen();
  });

  test('is newest first, with overdue bids on top', async () => {
    await renderApp({bids: BIDS});

    expect(getListedCustomers()).toEqual(['Alvarez', 'Chen', 'Whitaker', 'Muñoz', 'Okafor']);
  });

  test('marks a bid that became overdue while the app was in the background', async () => {
    await renderApp({bids: [ACTIVE_BID]});

    await setAppState('background');
    jest.setSystemTime(new Date('2027-03-10T15:00:00.000Z'));
    await setAppState('active');

    expect(screen.getByText('Overdue')).toBeOnTheScreen();
  });

  test('defers the work over all bids for an edit until it is shown again', async () => {
    const {store} = await renderApp({bids: BIDS});
    await openTab('Quick Bid');
    selectBids.resetRecomputations();

    await act(async () => store.dispatch(editBid('bid-2', {notes: 'Gate code 1234'})));

    expect(selectBids.recomputations()).toBe(0);
    await openTab('Bids');
    expect(selectBids.recomputations()).toBe(1);
  });

  test('shows the changes that were made while it was hidden', async () => {
    const {store} = await renderApp({bids: [DRAFT]});
    await openTab('Quick Bid');
    await act(async () => store.dispatch(createBid({customer: {name: 'Novak'}})));
    await act(async () => store.dispatch(deleteBid('bid-5')));

    await openTab('Bids');

    expect(getListedCustomers()).toEqual(['Novak']);
  });
});

describe('a filter', () => {
  test.each([
    ['Active', ['Alvarez', 'Okafor']],
    ['Awarded', ['Muñoz']],
    ['Lost', ['Whitaker']],
  ])('%s lists only the bids of that status', async (label, expectedCustomers) => {
    await renderApp({bids: BIDS});

    await pressControl('radio', label);

    expect(getListedCustomers()).toEqual(expectedCustomers);
  });

  test.each([
    ['Active', 'No active bids'],
    ['Awarded', 'No awarded bids yet'],
    ['Lost', 'No lost bids'],
  ])('%s has its own empty state', async (label, expectedTitle) => {
    await renderApp({bids: [DRAFT]});

    await pressControl('radio', label);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('without results offers to show all bids', async () => {
    await renderApp({bids: [DRAFT]});
    await pressControl('radio', 'Lost');

    await pressButton('Show all bids');

    expect(getListedCustomers()).toEqual(['Chen']);
  });
});

describe('a search', () => {
  test('finds a bid outside the filter that was selected', async () => {
    await renderApp({bids: BIDS});
    await pressControl('radio', 'Lost');

    await searchBids('munoz');

    expect(getListedCustomers()).toEqual(['Muñoz']);
  });

  test('without results offers to clear it', async () => {
    await renderApp({bids: [DRAFT]});
    await searchBids('nobody');

    await pressButton('Clear search');

    expect(getListedCustomers()).toEqual(['Chen']);
  });

  test('ends when it is closed', async () => {
    await renderApp({bids: [DRAFT]});
    await searchBids('nobody');

    await pressButton('Close search');

    expect(getListedCustomers()).toEqual(['Chen']);
  });
});

describe('a search on Android', () => {
  afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('ends on the hardware back button', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await renderApp({bids: [DRAFT]});
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await searchBids('nobody');
    const [, handleBackPress] = addEventListener.mock.lastCall;

    const isHandled = await act(async () => handleBackPress());

    expect(isHandled).toBe(true);
    expect(getListedCustomers()).toEqual(['Chen']);
  });
});

describe('a search with the keyboard open', () => {
  beforeEach(() => setKeyboardVisible(true));
  afterEach(() => setKeyboardVisible(false));

  test('hides the win rate and the filters', async () => {
    await renderApp({bids: BIDS});

    await searchBids('chen');

    expect(screen.queryByLabelText(/^Win rate/)).toBeNull();
    expect(screen.queryByRole('radio', {name: 'All'})).toBeNull();
  });
});

describe('without an entitlement', () => {
  test('the bids stay listed under a notice', async () => {
    await renderApp({bids: [DRAFT], entitlement: EXPIRED_TRIAL});

    expect(screen.getByText('Free trial ended')).toBeOnTheScreen();
    expect(getListedCustomers()).toEqual(['Chen']);
  });

  test.each(['See plans', 'New Bid'])('%s opens the Paywall', async label => {
    await renderApp({bids: [DRAFT], entitlement: EXPIRED_TRIAL});

    await pressButton(label);

    expect(getButton('Restore Purchases')).toBeOnTheScreen();
  });
});
