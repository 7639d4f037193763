import {createServiceError} from '~services/createServiceError';

/** Sharing and printing take the path that `pdf.createFile` returns: absolute, with no scheme. */
export const assertFilePath = filePath => {
  if (!filePath?.startsWith('/')) {
    throw createServiceError('failed', `filePath must be an absolute path, received ${filePath}.`);
  }
};
