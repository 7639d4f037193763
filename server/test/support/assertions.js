import assert from 'node:assert/strict';

export const assertError = (response, expectedStatus, expectedCode) => {
  assert.deepEqual(
    {status: response.status, code: response.body.error?.code},
    {status: expectedStatus, code: expectedCode},
  );
  assert.match(response.body.error.message, /\S/);
};

export const assertRetryError = (response, expectedCode, expectedSeconds) => {
  assertError(response, 429, expectedCode);
  assert.equal(response.headers['retry-after'], String(expectedSeconds));
};

export const assertStatusCounts = (responses, expectedCounts) => {
  const counts = {};
  for (const {status} of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  assert.deepEqual(counts, expectedCounts);
};
