import { bigint, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { accounts } from "./sign-in";

/** Each account's latest file, for the few minutes that its link lasts. */
export const downloads = pgTable("downloads", {
  accountId: uuid()
    .primaryKey()
    .references(() => accounts.id),
  keyHash: text().notNull().unique(),
  name: text().notNull(),
  base64: text().notNull(),
  expiresAt: bigint({ mode: "number" }).notNull(),
});
