import * as v from 'valibot';
import {FORMAT_VERSION, migrateData} from '../migrations';
import {bidSchema} from '../schemas/bid';
import {profileSchema} from '../schemas/profile';
import {settingsSchema} from '../schemas/settings';

// Each upload beyond this count makes the server delete the account's oldest backup.
export const MAX_BACKUP_COUNT = 30;

const hasUniqueIds = bids => new Set(bids.map(bid => bid.id)).size === bids.length;

const dataSchema = v.object({
  profile: profileSchema,
  settings: settingsSchema,
  bids: v.pipe(v.array(bidSchema), v.check(hasUniqueIds, 'Expected unique bid ids')),
});

/** The logo is uploaded separately, so the payload only names it. */
export const buildPayload = ({profile, settings, bids}, logoRemoteUrl) => ({
  formatVersion: FORMAT_VERSION,
  profile: {...profile, logoLocalUri: null, logoRemoteUrl},
  settings,
  bids,
});

/**
 * Returns {profile, settings, bids} in the latest format. Throws an error whose code is
 * 'invalid_format' or 'newer_format'.
 */
export const parsePayload = payload => {
  const {success, output, issues} = v.safeParse(dataSchema, migrateData(payload), {
    abortEarly: true,
  });
  if (!success) {
    const message = `Invalid payload at ${v.getDotPath(issues[0])}: ${issues[0].message}`;
    throw Object.assign(new Error(message), {code: 'invalid_format'});
  }
  return output;
};

/** A customer may hold a quote with any number that this phone has given out. */
export const mergeBidCounter = (restoredSettings, localSettings) => ({
  ...restoredSettings,
  nextBidNumber: Math.max(restoredSettings.nextBidNumber, localSettings.nextBidNumber),
});
