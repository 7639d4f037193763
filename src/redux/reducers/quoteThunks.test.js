import {createFakeServices} from '~dev/fakes/createFakeServices';
import {seedStore} from '~dev/seedStore';
import {createStore} from '~redux/store';
import {buildBid, buildData, buildEntitlement, buildSentBid, TEST_NOW} from '~test/builders';
import {getDataAfterRelaunch} from '~test/launchStore';
import {selectBid} from './bidsSlice';
import {editBid} from './bidThunks';
import {sendBid} from './quoteThunks';

const createSeededStore = async (bid, services = createFakeServices()) => {
  const store = createStore(services);
  await store.dispatch(seedStore(buildData({bids: [bid]}), buildEntitlement()));
  return store;
};

const getBid = store => selectBid(store.getState(), 'bid-1');

const sendWith = (store, openComposer) =>
  store.dispatch(sendBid('bid-1', {sentAt: TEST_NOW, openComposer}));

test('has the active bid in storage when the composer opens', async () => {
  const services = createFakeServices();
  const store = await createSeededStore(buildBid(), services);
  let storedData;

  await sendWith(store, async () => {
    storedData = await getDataAfterRelaunch(services.storage);
    return {isCancelled: false};
  });

  expect(storedData.bids).toMatchObject([{status: 'active'}]);
});

test('opens no composer for a bid that cannot be saved', async () => {
  const services = createFakeServices();
  const store = await createSeededStore(buildBid(), services);
  const openComposer = jest.fn();
  services.storage.fault = {type: 'fail'};

  await expect(sendWith(store, openComposer)).rejects.toThrow('storage.setMany');

  expect(openComposer).not.toHaveBeenCalled();
  expect(getBid(store)).toEqual(buildBid());
});

describe.each([
  ['a draft', buildBid()],
  [
    'a changed active bid',
    buildSentBid({
      sentAt: '2027-02-01T15:00:00.000Z',
      lastFollowUpAt: '2027-02-09T15:00:00.000Z',
      sentTotalCents: 300000,
    }),
  ],
])('%s', (_, bid) => {
  test('is unchanged after a cancel', async () => {
    const store = await createSeededStore(bid);

    await sendWith(store, async () => ({isCancelled: true}));

    expect(getBid(store)).toEqual(bid);
  });

  test('is unchanged after a failure', async () => {
    const store = await createSeededStore(bid);

    await expect(sendWith(store, () => Promise.reject(new Error('No composer')))).rejects.toThrow(
      'No composer',
    );

    expect(getBid(store)).toEqual(bid);
  });
});

test('keeps an edit that was made while the cancelled composer was open', async () => {
  const store = await createSeededStore(buildBid());

  await sendWith(store, async () => {
    store.dispatch(editBid('bid-1', {jobName: 'Patio'}));
    return {isCancelled: true};
  });

  expect(getBid(store).jobName).toBe('Patio');
});
