import {and, desc, eq, inArray, sql} from 'drizzle-orm';
import {runTransaction} from '../db/client.js';
import {backups, users} from '../db/schema.js';

const MAX_BACKUPS_PER_USER = 30;

const pruneBackups = (tx, userId) => {
  const excessIds = tx
    .select({id: backups.id})
    .from(backups)
    .where(eq(backups.userId, userId))
    .orderBy(desc(backups.sequenceNumber))
    .offset(MAX_BACKUPS_PER_USER);
  return tx.delete(backups).where(inArray(backups.id, excessIds));
};

export const insertBackup = (db, userId, {payloadJson, ...columns}) =>
  runTransaction(db, async tx => {
    // Without the row lock, parallel uploads would not see each other's rows when they prune.
    await tx.select({id: users.id}).from(users).where(eq(users.id, userId)).for('no key update');
    const [backup] = await tx
      .insert(backups)
      .values({...columns, userId, createdAt: new Date(), payload: sql`${payloadJson}`})
      .returning({id: backups.id, createdAt: backups.createdAt});
    await pruneBackups(tx, userId);
    return backup;
  });

export const listBackups = (db, userId) =>
  db
    .select({
      id: backups.id,
      createdAt: backups.createdAt,
      appVersion: backups.appVersion,
      bidCount: backups.bidCount,
    })
    .from(backups)
    .where(eq(backups.userId, userId))
    .orderBy(desc(backups.sequenceNumber));

/** Selects JSON text, so that a download neither parses nor serializes the payload. */
export const preparePayloadQuery = db =>
  db
    .select({payloadJson: sql`${backups.payload}::text`})
    .from(backups)
    .where(
      and(eq(backups.id, sql.placeholder('id')), eq(backups.userId, sql.placeholder('userId'))),
    )
    .prepare('find_payload');
