import {createServiceError} from '~services/createServiceError';

// The name goes unescaped into a path and then into a file:// URL. Android needs 3 characters.
const FILE_NAME_PATTERN = /^[\w-]{3,}$/;

export const assertFileName = fileName => {
  if (!FILE_NAME_PATTERN.test(fileName ?? '')) {
    throw createServiceError(
      'failed',
      `fileName must match ${FILE_NAME_PATTERN}, received '${fileName}'.`,
    );
  }
};
