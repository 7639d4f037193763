import {extractPhoneNumber} from './extractPhoneNumber';

test.each([
  ['(512) 555-0142', '5125550142'],
  ['+1 512.555.0142', '+15125550142'],
  ['512/555-0142', '5125550142'],
  ['\u202d512\u2011555\u20110142\u202c', '5125550142'],
  ['512-555-0142 ext. 12', '5125550142'],
  ['Cell: 512-555-0142, home: 512-555-0199', '5125550142'],
  ['512-555-0142 / 512-555-0199', '5125550142'],
  ['ask Dana', ''],
  ['', ''],
])('reads %j as %j', (text, expected) => {
  expect(extractPhoneNumber(text)).toBe(expected);
});
