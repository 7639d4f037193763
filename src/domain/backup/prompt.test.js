import {isBackupPromptDue} from './prompt';

const NOW = new Date('2027-03-15T15:00:00.000Z');
const DAYS_AGO_13 = '2027-03-02T15:00:00.000Z';
const DAYS_AGO_14 = '2027-03-01T15:00:00.000Z';
const DUE_STATE = {bidCount: 1, oldestChangeAt: DAYS_AGO_14, promptDismissedAt: null};

test.each([
  ['a change is 14 days old', {}],
  ['it was dismissed 14 days ago', {promptDismissedAt: DAYS_AGO_14}],
])('is due when %s', (_name, overrides) => {
  expect(isBackupPromptDue({...DUE_STATE, ...overrides}, NOW)).toBe(true);
});

test.each([
  ['the oldest change is 13 days old', {oldestChangeAt: DAYS_AGO_13}],
  ['nothing has changed', {oldestChangeAt: null}],
  ['the phone has no bids', {bidCount: 0}],
  ['it was dismissed 13 days ago', {promptDismissedAt: DAYS_AGO_13}],
])('is not due when %s', (_name, overrides) => {
  expect(isBackupPromptDue({...DUE_STATE, ...overrides}, NOW)).toBe(false);
});
