import {formatBackupTime} from './dates';

test.each([
  ['2027-03-10T14:05:00.000Z', 'today, 9:05\u00a0AM'],
  ['2027-03-10T03:42:00.000Z', 'yesterday, 10:42\u00a0PM'],
  ['2027-03-02T23:10:00.000Z', 'Mar 2, 6:10\u00a0PM'],
  ['2026-11-19T12:31:00.000Z', 'Nov 19, 2026, 7:31\u00a0AM'],
])('formats %s in local time as "%s"', (createdAt, expectedText) => {
  expect(formatBackupTime(createdAt, new Date('2027-03-10T15:00:00.000Z'))).toBe(expectedText);
});
