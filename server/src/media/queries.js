import {and, eq, lte, notExists} from 'drizzle-orm';
import {backups, logos} from '../db/schema.js';
import {addMilliseconds, DAY_MS} from '../durations.js';

// A repeated upload renews uploadedAt, so the logo is kept until the backup that follows names it.
export const upsertLogo = (db, logo) =>
  db
    .insert(logos)
    .values(logo)
    .onConflictDoUpdate({target: [logos.userId, logos.hash], set: {uploadedAt: logo.uploadedAt}});

export const findLogo = async (db, userId, hash) => {
  const [logo] = await db
    .select({contentType: logos.contentType, content: logos.content})
    .from(logos)
    .where(and(eq(logos.userId, userId), eq(logos.hash, hash)));
  return logo;
};

export const deleteUnreferencedLogos = (db, now) => {
  const referencingBackups = db
    .select({id: backups.id})
    .from(backups)
    .where(and(eq(backups.userId, logos.userId), eq(backups.logoHash, logos.hash)));
  const isOlderThanOneDay = lte(logos.uploadedAt, addMilliseconds(now, -DAY_MS));
  return db.delete(logos).where(and(isOlderThanOneDay, notExists(referencingBackups)));
};
