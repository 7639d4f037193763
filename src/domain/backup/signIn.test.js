import * as v from 'valibot';
import {emailFormSchema, parseCodeInput} from './signIn';

test.each([
  ' Pat@Example.COM ',
  'pat@example. com',
  'pat@example.com\n',
  '\u202apat@example.com\u202c',
])('reads %j as pat@example.com', email => {
  expect(v.parse(emailFormSchema, {email})).toEqual({email: 'pat@example.com'});
});

test.each([' ', 'pat', 'pat@example', 'pat@example.com sam@example.com'])(
  'rejects the email %j',
  email => {
    expect(v.safeParse(emailFormSchema, {email}).success).toBe(false);
  },
);

test.each(['012345', ' 012 345\n', '012-345', 'Your code is 012345. It expires in 10 minutes.'])(
  'reads %j as the code 012345',
  text => {
    expect(parseCodeInput(text, '')).toBe('012345');
  },
);

test.each([
  ['appends a typed digit', '012', '0123', '0123'],
  ['removes a deleted digit', '012345', '01234', '01234'],
  ['ignores a space after a full code', '012345', '012345 ', '012345'],
  ['starts over with a digit typed after a full code', '999999', '9999990', '0'],
  ['replaces a partial code with a pasted one', '99', '99012 345', '012345'],
])('%s', (_name, previousCode, text, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});
