import {act, screen, within} from '@testing-library/react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {deleteBid, selectBids} from '~redux/reducers/bidsSlice';
import {createBid, editBid} from '~redux/reducers/bidThunks';
import {buildBid, buildEntitlement, buildSentBid} from '~test/builders';
import {renderApp, setAppState} from '~test/renderApp';
import {fillField, openTab, pressButton, pressControl} from '~test/userActions';

const OVERDUE_BID = buildSentBid({number: 1, sentAt: '2027-02-22T15:00:00.000Z'});
const ACTIVE_BID = buildSentBid({number: 2, customer: {name: 'Okafor'}});
const AWARDED_BID = buildSentBid({number: 3, customer: {name: 'Muñoz'}, status: 'awarded'});
const LOST_BID = buildSentBid({number: 4, customer: {name: 'Whitaker'}, status: 'lost'});
const DRAFT = buildBid({number: 5, customer: {name: 'Chen'}});
const BIDS = [OVERDUE_BID, ACTIVE_BID, AWARDED_BID, LOST_BID, DRAFT];

const ENDED_TRIAL = buildEntitlement({expiresAt: '2027-03-01T15:00:00.000Z'});

const getListedCustomers = () =>
  screen
    .queryAllByRole('button', {name: /, #\d+ · /})
    .map(row => row.props.accessibilityLabel.split(',')[0]);

const searchFor = async query => {
  await pressButton('Search');
  await fillField('Search bids', query);
};

describe('the header', () => {
  test('check 9: shows a win rate of 67% for two awarded bids and one lost', async () => {
    await renderApp({bids: [AWARDED_BID, LOST_BID, buildSentBid({number: 6, status: 'awarded'})]});

    expect(screen.getByText('67%')).toBeOnTheScreen();
  });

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
  test('check 10: marks a bid sent 8 days ago as overdue', async () => {
    await renderApp({bids: BIDS, settings: {followUpDays: 7}});

    const row = screen.getByRole('button', {name: /^Alvarez/});
    expect(within(row).getByText('Overdue')).toBeOnTheScreen();
  });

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

  test('does no work over all bids for an edit while it is hidden', async () => {
    const {store} = await renderApp({bids: BIDS});
    await openTab('Quick Bid');
    selectBids.resetRecomputations();

    await act(async () => store.dispatch(editBid('bid-2', {notes: 'Gate code 1234'})));

    expect(selectBids.recomputations()).toBe(0);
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

    await searchFor('munoz');

    expect(getListedCustomers()).toEqual(['Muñoz']);
  });

  test('without results offers to clear it', async () => {
    await renderApp({bids: [DRAFT]});
    await searchFor('nobody');

    await pressButton('Clear search');

    expect(getListedCustomers()).toEqual(['Chen']);
  });

  test('ends when it is closed', async () => {
    await renderApp({bids: [DRAFT]});
    await searchFor('nobody');

    await pressButton('Close search');

    expect(getListedCustomers()).toEqual(['Chen']);
  });
});

describe('a search with the keyboard open', () => {
  const setKeyboardVisible = isVisible =>
    useKeyboardState.mockImplementation(selector => selector({isVisible}));

  beforeEach(() => setKeyboardVisible(true));
  afterEach(() => setKeyboardVisible(false));

  test('gives the room of the win rate and the filters to the results', async () => {
    await renderApp({bids: BIDS});

    await searchFor('chen');

    expect(screen.queryByLabelText(/^Win rate/)).toBeNull();
    expect(screen.queryByRole('radio', {name: 'All'})).toBeNull();
  });
});

describe('without an entitlement', () => {
  test('the bids stay listed under a notice', async () => {
    await renderApp({bids: [DRAFT], entitlement: ENDED_TRIAL});

    expect(screen.getByText('Free trial ended')).toBeOnTheScreen();
    expect(getListedCustomers()).toEqual(['Chen']);
  });

  test.each(['See plans', 'New Bid'])('%s opens the Paywall', async label => {
    await renderApp({bids: [DRAFT], entitlement: ENDED_TRIAL});

    await pressButton(label);

    expect(screen.getByRole('button', {name: 'Restore Purchases'})).toBeOnTheScreen();
  });
});
