/** The fields that a bid gains when it leaves Draft. */
export const DRAFT_STATE = {
  status: 'draft',
  settingsSnapshot: null,
  totals: null,
  sentTotalCents: null,
  stateBeforeSend: null,
  sentAt: null,
  decidedAt: null,
  lastFollowUpAt: null,
};

/** Creates a draft with the next bid number. `fields` holds at least the customer's name. */
export const createDraft = (fields, {id, settings, now}) => ({
  jobName: '',
  notes: '',
  customerNote: '',
  sections: [],
  lineItems: [],
  markupPct: settings.markupPct,
  taxPct: settings.taxPct,
  depositPct: settings.depositPct,
  priceOverrideCents: null,
  ...fields,
  ...DRAFT_STATE,
  customer: {phone: '', email: '', siteAddress: '', ...fields.customer},
  id,
  number: settings.nextBidNumber,
  createdAt: now.toISOString(),
  updatedAt: now.toISOString(),
});

export const hasScope = bid => bid.sections.length > 0 || bid.lineItems.length > 0;
