/**
 * @typedef {object} Plan
 * @property {string} id
 * @property {string} name
 * @property {number} priceCents
 * @property {'month' | 'year' | null} period Null for a plan that never charges or renews.
 * @property {number} trialDays Zero once the subscriber has used the trial.
 */

/**
 * @typedef {object} Entitlement
 * @property {boolean} active
 * @property {string | null} productId The latest plan, also after it has ended.
 * @property {string | null} expiresAt An ISO timestamp.
 * @property {boolean} inTrial Whether the latest period is, or was, the trial.
 */

/**
 * Each method rejects with a service error whose code is 'offline', 'cancelled' or 'failed'.
 *
 * @typedef {object} Billing
 * @property {() => Promise<Plan[]>} getPlans
 * @property {(planId: string) => Promise<Entitlement>} purchase
 * @property {() => Promise<Entitlement>} restore
 * @property {() => Promise<Entitlement>} getEntitlement
 */

export {};
