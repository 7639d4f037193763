import {describeError} from './describeError';

test.each([
  [45, 'Try again in 1 minute.'],
  [899, 'Try again in 15 minutes.'],
  [80_000, 'Try again in 23 hours.'],
  [null, 'Try again in a few minutes.'],
])('describes a wait of %s seconds as "%s"', (retryAfterSeconds, expectedMessage) => {
  expect(describeError({code: 'rate_limited', retryAfterSeconds}).message).toBe(expectedMessage);
});

test('offers a retry after an error without a code', () => {
  expect(describeError(new Error('Keychain is locked'))).toEqual({
    title: 'Something went wrong',
    message: 'Try again.',
    canRetry: true,
  });
});
