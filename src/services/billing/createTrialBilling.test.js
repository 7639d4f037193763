import {createFakeStorage} from '~dev/fakes/createFakeStorage';
import {createTrialBilling} from './createTrialBilling';

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-02T15:00:00Z')});
});

/** Returns the billing of a later launch, on the same storage. */
const startTrial = async () => {
  const storage = createFakeStorage();
  await createTrialBilling({storage}).purchase('free-trial');
  return createTrialBilling({storage});
};

test('lists one free trial and no paid plan', async () => {
  const billing = createTrialBilling({storage: createFakeStorage()});

  expect(await billing.getPlans()).toEqual([
    {id: 'free-trial', name: 'Free trial', priceCents: 0, period: null, trialDays: 7},
  ]);
});

test('keeps a started trial for 7 days', async () => {
  const billing = await startTrial();

  expect(await billing.getEntitlement()).toEqual({
    active: true,
    productId: 'free-trial',
    expiresAt: '2027-01-09T15:00:00.000Z',
    inTrial: true,
  });
});

test('reports the trial as inactive once it has ended', async () => {
  const billing = await startTrial();

  jest.setSystemTime(new Date('2027-01-09T15:00:00Z'));

  expect(await billing.restore()).toMatchObject({active: false});
});

test('lists no plan once the trial is used', async () => {
  const billing = await startTrial();

  expect(await billing.getPlans()).toEqual([]);
});

test('refuses a second trial', async () => {
  const billing = await startTrial();

  await expect(billing.purchase('free-trial')).rejects.toMatchObject({code: 'failed'});
});
