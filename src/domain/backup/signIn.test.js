import * as v from 'valibot';
import {emailFormSchema, extractCodeDigits} from './signIn';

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
    expect(extractCodeDigits(text)).toBe('012345');
  },
);
