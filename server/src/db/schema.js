import {
  bigint,
  customType,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

const bytea = customType({dataType: () => 'bytea'});

const defineTimestamp = name => timestamp(name, {withTimezone: true});

const defineUserId = () =>
  uuid('user_id')
    .notNull()
    .references(() => users.id, {onDelete: 'cascade'});

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  lastSequenceNumber: integer('last_sequence_number').notNull().default(0),
  createdAt: defineTimestamp('created_at').notNull(),
});

// Keyed by an HMAC, so that an address is stored only once its owner has verified it.
export const signInStates = pgTable('sign_in_states', {
  emailHash: text('email_hash').primaryKey(),
  codeHash: text('code_hash'),
  codeIssuedAt: defineTimestamp('code_issued_at'),
  sendCount: integer('send_count').notNull().default(0),
  sendWindowEndsAt: defineTimestamp('send_window_ends_at'),
  failureCount: integer('failure_count').notNull().default(0),
  dailyFailureCount: integer('daily_failure_count').notNull().default(0),
  dailyWindowEndsAt: defineTimestamp('daily_window_ends_at'),
  lockedUntil: defineTimestamp('locked_until'),
  updatedAt: defineTimestamp('updated_at').notNull(),
});

export const tokens = pgTable(
  'tokens',
  {
    tokenHash: text('token_hash').primaryKey(),
    userId: defineUserId(),
    lastUsedAt: defineTimestamp('last_used_at').notNull(),
  },
  table => [index('tokens_user_id_index').on(table.userId)],
);

export const backups = pgTable(
  'backups',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: defineUserId(),
    // The user's upload order. createdAt can tie, and comes from the clocks of several instances.
    sequenceNumber: integer('sequence_number').notNull(),
    // Position in the user's ring buffer of backups.
    slotIndex: integer('slot_index').notNull(),
    createdAt: defineTimestamp('created_at').notNull(),
    appVersion: text('app_version').notNull(),
    bidCount: integer('bid_count').notNull(),
    logoHash: text('logo_hash'),
    // jsonb rejects \u0000 and unpaired surrogates.
    payload: json('payload').notNull(),
  },
  table => [unique().on(table.userId, table.slotIndex)],
);

export const logos = pgTable(
  'logos',
  {
    userId: defineUserId(),
    hash: text('hash').notNull(),
    contentType: text('content_type').notNull(),
    content: bytea('content').notNull(),
    uploadedAt: defineTimestamp('uploaded_at').notNull(),
  },
  table => [primaryKey({columns: [table.userId, table.hash]})],
);

// rate-limiter-flexible requires these column names in this order.
export const rateLimits = pgTable('rate_limits', {
  key: text('key').primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', {mode: 'number'}),
});
