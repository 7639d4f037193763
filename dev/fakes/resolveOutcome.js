import {createServiceError} from '~services/createServiceError';

/** Ends a fake system dialog. `outcome` is 'completed', 'cancelled' or 'failed'. */
export const resolveOutcome = outcome => {
  if (outcome === 'failed') {
    throw createServiceError('failed', "The fake's outcome is set to 'failed'.");
  }
  return {isCancelled: outcome === 'cancelled'};
};
