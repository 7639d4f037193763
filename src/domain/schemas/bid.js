import * as v from 'valibot';
import {lineItemSchema} from './lineItem';
import {sectionSchema} from './section';
import {bidNumberSchema, settingsSchema} from './settings';
import {totalsSchema} from './totals';
import {
  centsSchema,
  idSchema,
  jobPriceCentsSchema,
  longTextSchema,
  nameSchema,
  optionalEmailSchema,
  percentSchema,
  shortTextSchema,
  timestampSchema,
} from './values';

export const MAX_SECTION_COUNT = 200;
export const MAX_LINE_ITEM_COUNT = 100;

export const customerSchema = v.object({
  name: nameSchema,
  phone: shortTextSchema,
  email: optionalEmailSchema,
  siteAddress: shortTextSchema,
});

const settingsSnapshotSchema = v.object({
  ...v.pick(settingsSchema, ['rates', 'quoteTerms', 'quoteValidDays', 'mixPsi']).entries,
  createdAt: timestampSchema,
});

const sendStateSchema = v.object({
  status: v.picklist(['draft', 'active', 'awarded', 'lost']),
  sentAt: v.nullable(timestampSchema),
  sentTotalCents: v.nullable(centsSchema),
  lastFollowUpAt: v.nullable(timestampSchema),
});

const hasFieldsOfStatus = ({status, settingsSnapshot, totals, sentAt}) =>
  [settingsSnapshot, totals, sentAt].every(value => (value === null) === (status === 'draft'));

const hasDecisionOfStatus = ({status, decidedAt}) =>
  (decidedAt !== null) === ['awarded', 'lost'].includes(status);

export const bidSchema = v.pipe(
  v.object({
    id: idSchema,
    number: bidNumberSchema,
    jobName: shortTextSchema,
    customer: customerSchema,
    notes: longTextSchema,
    customerNote: longTextSchema,
    sections: v.pipe(v.array(sectionSchema), v.maxLength(MAX_SECTION_COUNT)),
    lineItems: v.pipe(v.array(lineItemSchema), v.maxLength(MAX_LINE_ITEM_COUNT)),
    markupPct: percentSchema,
    taxPct: percentSchema,
    depositPct: percentSchema,
    priceOverrideCents: v.nullable(jobPriceCentsSchema),
    settingsSnapshot: v.nullable(settingsSnapshotSchema),
    totals: v.nullable(totalsSchema),
    ...sendStateSchema.entries,
    stateBeforeSend: v.nullable(sendStateSchema),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    decidedAt: v.nullable(timestampSchema),
  }),
  v.check(
    hasFieldsOfStatus,
    'Expected settingsSnapshot, totals and sentAt to be null only in a draft',
  ),
  v.check(hasDecisionOfStatus, 'Expected decidedAt only in an awarded or lost bid'),
);
