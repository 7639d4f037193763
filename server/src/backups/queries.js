import {and, desc, eq, sql} from 'drizzle-orm';
import {backups, users} from '../db/schema.js';

const MAX_BACKUPS_PER_USER = 30;

/**
 * A user's backups are a ring buffer: once it is full, each upload replaces the oldest row. One
 * statement thus inserts and prunes, and the counter's row lock orders parallel uploads.
 */
export const prepareInsertQuery = db => {
  const counter = db.$with('counter').as(
    db
      .update(users)
      .set({lastSequenceNumber: sql`${users.lastSequenceNumber} + 1`})
      .where(eq(users.id, sql.placeholder('userId')))
      .returning({value: users.lastSequenceNumber}),
  );
  // A deleted user has no counter row; the insert then fails on its foreign key.
  const sequenceNumber = sql`coalesce((select ${counter.value} from ${counter}), 0)`;

  return db
    .with(counter)
    .insert(backups)
    .values({
      userId: sql.placeholder('userId'),
      sequenceNumber,
      slotIndex: sql`${sequenceNumber} % ${MAX_BACKUPS_PER_USER}`,
      createdAt: sql.placeholder('createdAt'),
      appVersion: sql.placeholder('appVersion'),
      bidCount: sql.placeholder('bidCount'),
      logoHash: sql.placeholder('logoHash'),
      payload: sql`${sql.placeholder('payloadJson')}::json`,
    })
    .onConflictDoUpdate({
      target: [backups.userId, backups.slotIndex],
      set: {
        id: sql`excluded.id`,
        sequenceNumber: sql`excluded.sequence_number`,
        createdAt: sql`excluded.created_at`,
        appVersion: sql`excluded.app_version`,
        bidCount: sql`excluded.bid_count`,
        logoHash: sql`excluded.logo_hash`,
        payload: sql`excluded.payload`,
      },
    })
    .returning({id: backups.id, createdAt: backups.createdAt})
    .prepare('insert_backup');
};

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
