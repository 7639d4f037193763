import {createServiceError} from '~services/createServiceError';

// The name goes unescaped into a path and then into a file:// URL.
const FILE_NAME_PATTERN = /^[\w-]+$/;

export const assertFileName = fileName => {
  if (!FILE_NAME_PATTERN.test(fileName ?? '')) {
    throw createServiceError(
      'failed',
      `fileName must match ${FILE_NAME_PATTERN}, received '${fileName}'.`,
    );
  }
};
