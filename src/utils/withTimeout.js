/** Settles like `promise`, or rejects after `timeoutMs`. The operation itself keeps running. */
export const withTimeout = (promise, timeoutMs) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Timed out after ${timeoutMs} ms`)), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
