import {deleteExpiredSignInStates} from './auth/queries.js';
import {deleteExpiredTokens} from './auth/tokens.js';
import {deleteUnreferencedLogos} from './media/queries.js';

/** Idempotent, so every instance runs it without coordination. */
export const deleteExpiredRows = async db => {
  const now = new Date();
  await Promise.all([
    deleteExpiredSignInStates(db, now),
    deleteExpiredTokens(db, now),
    deleteUnreferencedLogos(db, now),
  ]);
};
