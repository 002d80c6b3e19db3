import type { Contact, SentCode } from "@pelada/core";
import { bigint, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

const instant = () => bigint({ mode: "number" });

/** A deleted account keeps its row, without the contact, so that its devices can be told. */
export const accounts = pgTable("accounts", {
  id: uuid().primaryKey(),
  /** The phone number if there is one, or else the e-mail address. */
  contact: text().unique(),
  /** The e-mail address of someone who also has a phone number. Either signs in. */
  email: text().unique(),
  /** When each was set, if not with the account. It names a contact without giving it away. */
  setAt: jsonb().$type<Partial<Record<Contact["channel"], number>>>().notNull().default({}),
  createdAt: instant().notNull(),
  deletedAt: instant(),
});

/** The newest code of each contact. Both are hashed: asking for a code stores nobody's address. */
export const codes = pgTable(
  "codes",
  {
    contactHash: text().primaryKey(),
    codeHash: text().notNull(),
    expiresAt: instant().notNull(),
    wrongTries: integer().notNull(),
    /** The code before it, until this one is known to have left. */
    earlier: jsonb().$type<SentCode>(),
  },
  (table) => [index().on(table.expiresAt)],
);

export const tokens = pgTable(
  "tokens",
  {
    tokenHash: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index().on(table.accountId), index().on(table.lastUsedAt)],
);

/** Where an account has been signed in. It opens nothing: it only keeps a few tries in reserve. */
export const knownDevices = pgTable(
  "knownDevices",
  {
    keyHash: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    usedAt: instant().notNull(),
  },
  (table) => [index().on(table.accountId)],
);

/** Rate limits, kept here so that every process counts alike. */
export const counters = pgTable(
  "counters",
  {
    key: text().primaryKey(),
    count: integer().notNull(),
    resetsAt: instant().notNull(),
  },
  (table) => [index().on(table.resetsAt)],
);
