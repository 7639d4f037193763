import {buildBid, buildData, buildSentBid, TEST_NOW} from '~dev/builders';
import {createFakeServices} from '~dev/fakes/createFakeServices';
import {createLoadedStore, getDataAfterRelaunch} from '~test/store/launchStore';
import {selectBid} from './bidsSlice';
import {editBid} from './bidThunks';
import {sendBid} from './quoteThunks';

const createStoreWithBid = (bid, services) =>
  createLoadedStore({services, data: buildData({bids: [bid]})});

const getBid = store => selectBid(store.getState(), 'bid-1');

const dispatchSend = (store, openComposer) =>
  store.dispatch(sendBid('bid-1', {sentAt: TEST_NOW, openComposer}));

test('has the active bid in storage when the composer opens', async () => {
  const services = createFakeServices();
  const store = await createStoreWithBid(buildBid(), services);
  let storedData;

  await dispatchSend(store, async () => {
    storedData = await getDataAfterRelaunch(services.storage);
    return {isCancelled: false};
  });

  expect(storedData.bids).toMatchObject([{status: 'active'}]);
});

test('opens no composer for a bid that cannot be saved', async () => {
  const services = createFakeServices();
  const store = await createStoreWithBid(buildBid(), services);
  const openComposer = jest.fn();
  services.storage.fault = {type: 'fail'};

  await expect(dispatchSend(store, openComposer)).rejects.toThrow('storage.setMany');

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
    const store = await createStoreWithBid(bid);

    await dispatchSend(store, async () => ({isCancelled: true}));

    expect(getBid(store)).toEqual(bid);
  });

  test('is unchanged after a failure', async () => {
    const store = await createStoreWithBid(bid);

    await expect(
      dispatchSend(store, () => Promise.reject(new Error('No composer'))),
    ).rejects.toThrow('No composer');

    expect(getBid(store)).toEqual(bid);
  });
});

test('keeps an edit that was made while the cancelled composer was open', async () => {
  const store = await createStoreWithBid(buildBid());

  await dispatchSend(store, async () => {
    store.dispatch(editBid('bid-1', {jobName: 'Patio'}));
    return {isCancelled: true};
  });

  expect(getBid(store).jobName).toBe('Patio');
});
