import {eq, like} from 'drizzle-orm';
import {runTransaction} from '../db/client.js';
import {rateLimits, signInStates, users} from '../db/schema.js';
import {computeHmac} from '../hashes.js';

export const deleteAccount = (db, userId, authCodeSecret) =>
  runTransaction(db, async tx => {
    const [user] = await tx.select().from(users).where(eq(users.id, userId));
    if (!user) {
      return;
    }
    // Verification locks sign_in_states before users; the same order here prevents a deadlock.
    const emailHash = computeHmac(authCodeSecret, user.email);
    await tx.delete(signInStates).where(eq(signInStates.emailHash, emailHash));
    // Cascades to tokens, backups and logos.
    await tx.delete(users).where(eq(users.id, userId));
    await tx.delete(rateLimits).where(like(rateLimits.key, `%:${userId}`));
  });
