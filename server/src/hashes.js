import {createHash, createHmac, timingSafeEqual} from 'node:crypto';

export const computeSha256 = data => createHash('sha256').update(data).digest('hex');

export const computeHmac = (secret, text) =>
  createHmac('sha256', secret).update(text).digest('hex');

/** Compares two hexadecimal digests of the same length in constant time. */
export const areHashesEqual = (left, right) =>
  timingSafeEqual(Buffer.from(left, 'hex'), Buffer.from(right, 'hex'));
