import {eq, lte} from 'drizzle-orm';
import {signInStates, users} from '../db/schema.js';
import {addMilliseconds, DAY_MS} from '../durations.js';

/** Returns the row for `emailHash`. The upsert holds its row lock until `tx` ends. */
export const lockSignInState = async (tx, emailHash, now) => {
  const [state] = await tx
    .insert(signInStates)
    .values({emailHash, updatedAt: now})
    .onConflictDoUpdate({target: signInStates.emailHash, set: {updatedAt: now}})
    .returning();
  return state;
};

export const saveSignInState = (tx, {emailHash, ...columns}) =>
  tx.update(signInStates).set(columns).where(eq(signInStates.emailHash, emailHash));

// No code, counter or lock lasts longer than a day after the row's last update.
export const deleteExpiredSignInStates = (db, now) =>
  db.delete(signInStates).where(lte(signInStates.updatedAt, addMilliseconds(now, -DAY_MS)));

export const upsertUser = async (tx, email, now) => {
  const [user] = await tx
    .insert(users)
    .values({email, createdAt: now})
    // DO NOTHING would return no row for an existing user.
    .onConflictDoUpdate({target: users.email, set: {email}})
    .returning();
  return user;
};
