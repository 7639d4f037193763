import express from 'express';
import {ApiError} from '../errors.js';

const MAX_DEPTH = 32;
const [QUOTE, BACKSLASH, OPEN_BRACE, CLOSE_BRACE, OPEN_BRACKET, CLOSE_BRACKET] =
  Buffer.from('"\\{}[]');

const findClosingQuote = (bytes, openingIndex) => {
  let index = openingIndex + 1;
  while (index < bytes.length && bytes[index] !== QUOTE) {
    index += bytes[index] === BACKSLASH ? 2 : 1;
  }
  return index;
};

// Scans the bytes, because JSON.parse would allocate every level before the depth was known.
const exceedsMaxDepth = bytes => {
  let depth = 0;
  for (let index = 0; index < bytes.length && depth <= MAX_DEPTH; index += 1) {
    const byte = bytes[index];
    if (byte === QUOTE) {
      index = findClosingQuote(bytes, index);
    } else if (byte === OPEN_BRACE || byte === OPEN_BRACKET) {
      depth += 1;
    } else if (byte === CLOSE_BRACE || byte === CLOSE_BRACKET) {
      depth -= 1;
    }
  }
  return depth > MAX_DEPTH;
};

const verifyBody = (_req, _res, bytes, charset) => {
  if (charset !== 'utf-8') {
    throw new ApiError('unsupported_media_type', `Unsupported charset ${charset}: expected utf-8`);
  }
  if (exceedsMaxDepth(bytes)) {
    throw new ApiError('invalid_request', `JSON nesting depth exceeds ${MAX_DEPTH}`);
  }
};

/** `maxBytes` applies after inflation. */
export const createJsonParser = maxBytes => express.json({limit: maxBytes, verify: verifyBody});
