import { randomBytes, randomUUID } from "node:crypto";
import { eq, lt, or } from "drizzle-orm";
import { ApiError, TOKEN_LIFETIME_MS } from "@pelada/core";
import type { Connection } from "../database/database";
import { downloads } from "../database/schema/downloads";
import { accounts, codes, counters, knownDevices, tokens } from "../database/schema/sign-in";
import { digest } from "../digest";
import { endMessageLinks, forgetOldMessageLinks } from "../notices/message-links";

/** A use is recorded only this often, and a token is given as much extra life to make up for it. */
const RECORD_USE_EVERY_MS = 3_600_000;
const TOKEN_DIES_AFTER_MS = TOKEN_LIFETIME_MS + RECORD_USE_EVERY_MS;

export interface Session {
  userId: string;
  token: string;
}

/** Whose a canonical contact is. */
export async function accountWith({ orm }: Connection, contact: string) {
  const [account] = await orm
    .select({ id: accounts.id })
    .from(accounts)
    .where(or(eq(accounts.contact, contact), eq(accounts.email, contact)));
  return account?.id;
}

async function openAccount({ orm }: Connection, contact: string, now: number): Promise<string> {
  const [account] = await orm
    .insert(accounts)
    .values({ id: randomUUID(), contact, createdAt: now })
    .onConflictDoUpdate({ target: accounts.contact, set: { contact } })
    .returning({ id: accounts.id });
  if (!account) throw new Error("An upsert gave no row.");
  return account.id;
}

/** Gives a new token for the account of a canonical contact, creating the account if need be. */
export async function openSession(tx: Connection, contact: string, now: number): Promise<Session> {
  const userId = (await accountWith(tx, contact)) ?? (await openAccount(tx, contact, now));
  const token = randomBytes(32).toString("base64url");
  await tx.orm
    .insert(tokens)
    .values({ tokenHash: digest(token), accountId: userId, lastUsedAt: now });
  return { userId, token };
}

/** Whose token this is. Throws `signed_out` or `account_deleted`. */
export async function findBearer(database: Connection, token: string, now: number) {
  const [row] = await database.query<{ id: string; lastUsedAt: number; deleted: boolean }>(
    `select a.id, t."lastUsedAt", a."deletedAt" is not null as deleted
       from tokens t join accounts a on a.id = t."accountId" where t."tokenHash" = $1`,
    [digest(token)],
  );
  if (row?.deleted) throw new ApiError({ error: "account_deleted" });
  if (!row || now >= row.lastUsedAt + TOKEN_DIES_AFTER_MS) {
    throw new ApiError({ error: "signed_out" });
  }
  return { userId: row.id, renewsAt: row.lastUsedAt + RECORD_USE_EVERY_MS };
}

/** For a statement that checks, among other things, a token that is not yet due for renewal. */
export const tokenStands = (tokenHash: string, userId: string) =>
  `exists (select from tokens t join accounts a on a.id = t."accountId"
    where t."tokenHash" = ${tokenHash} and a.id = ${userId}::uuid and a."deletedAt" is null)`;

export async function renewToken(database: Connection, token: string, now: number): Promise<void> {
  await database.orm
    .update(tokens)
    .set({ lastUsedAt: now })
    .where(eq(tokens.tokenHash, digest(token)));
}

/** Gives whose token it was, if there was one. */
export async function revokeToken(
  database: Connection,
  token: string,
): Promise<string | undefined> {
  const [revoked] = await database.orm
    .delete(tokens)
    .where(eq(tokens.tokenHash, digest(token)))
    .returning({ userId: tokens.accountId });
  return revoked?.userId;
}

/** Frees the contacts. The tokens stay, so that each device hears of the deletion and wipes itself. */
export async function closeAccount(database: Connection, id: string, now: number): Promise<void> {
  await database.orm
    .update(accounts)
    .set({ contact: null, email: null, deletedAt: now })
    .where(eq(accounts.id, id));
  await database.orm.delete(downloads).where(eq(downloads.accountId, id));
  await database.orm.delete(knownDevices).where(eq(knownDevices.accountId, id));
  await endMessageLinks(database, id);
}

export async function forgetExpired(database: Connection, now: number): Promise<void> {
  await database.orm.delete(codes).where(lt(codes.expiresAt, now));
  await database.orm.delete(downloads).where(lt(downloads.expiresAt, now));
  await database.orm.delete(counters).where(lt(counters.resetsAt, now));
  await forgetOldMessageLinks(database, now);
  await database.orm.delete(tokens).where(lt(tokens.lastUsedAt, now - TOKEN_DIES_AFTER_MS));
}
