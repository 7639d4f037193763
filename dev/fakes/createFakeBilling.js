import {add} from 'date-fns/add';
import {NO_ENTITLEMENT, TRIAL_DAYS} from '~domain/subscription/entitlement';
import {createServiceError} from '~services/createServiceError';
import {createFakeStorage} from './createFakeStorage';

const PURCHASE_KEY = 'fakePurchase';

const PLANS = [
  {id: 'yearly', name: 'Yearly', priceCents: 11999, period: 'year'},
  {id: 'monthly', name: 'Monthly', priceCents: 1499, period: 'month'},
];

const PERIOD_DURATIONS = {year: {years: 1}, month: {months: 1}};

/** A store with two plans. `storage` keeps the purchase, as a store account would. */
export const createFakeBilling = ({network, storage = createFakeStorage()}) => {
  const readPurchase = async () => {
    if (!(await network.isOnline())) {
      throw createServiceError('offline', 'The store is unreachable.');
    }
    if (billing.outcome === 'failed') {
      throw createServiceError('failed', "billing.outcome is set to 'failed'.");
    }
    const rows = await storage.getMany([PURCHASE_KEY]);
    return JSON.parse(rows[PURCHASE_KEY]);
  };

  const billing = {
    plans: PLANS,
    /** 'completed', 'cancelled' (the user closes the purchase dialog) or 'failed' (every call). */
    outcome: 'completed',
    /** Ends the current purchase early. */
    isExpired: false,

    setPurchase: entitlement => storage.setMany({[PURCHASE_KEY]: JSON.stringify(entitlement)}),

    getPlans: async () => {
      const trialDays = (await readPurchase())?.productId ? 0 : TRIAL_DAYS;
      return billing.plans.map(plan => ({...plan, trialDays}));
    },

    purchase: async planId => {
      const plan = (await billing.getPlans()).find(({id}) => id === planId);
      if (billing.outcome === 'cancelled') {
        throw createServiceError('cancelled', "billing.outcome is set to 'cancelled'.");
      }
      const inTrial = plan.trialDays > 0;
      const duration = inTrial ? {days: plan.trialDays} : PERIOD_DURATIONS[plan.period];
      const expiresAt = add(new Date(), duration).toISOString();
      billing.isExpired = false;
      await billing.setPurchase({active: true, productId: planId, expiresAt, inTrial});
      return billing.getEntitlement();
    },

    restore: () => billing.getEntitlement(),

    getEntitlement: async () => {
      const purchase = (await readPurchase()) ?? NO_ENTITLEMENT;
      const hasEnded = billing.isExpired || new Date(purchase.expiresAt) <= new Date();
      return {...purchase, active: purchase.active && !hasEnded};
    },
  };
  return billing;
};
