import {createServiceError} from '~services/createServiceError';

/** Wraps `method` so that whatever a library throws or rejects with has the code 'failed'. */
export const withServiceError =
  method =>
  async (...args) => {
    try {
      return await method(...args);
    } catch (cause) {
      throw createServiceError('failed', cause.message, {cause});
    }
  };
