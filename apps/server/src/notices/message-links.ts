import { randomInt } from "node:crypto";
import { and, eq, gt, lt } from "drizzle-orm";
import { DAY } from "@pelada/core";
import type { Connection } from "../database/database";
import { messageLinks } from "../database/schema/notices";
import { digest } from "../digest";

/** Below `PAGES_ROOT`. The first is short for an SMS's sake. */
export const MESSAGE_PAGES = { read: "/a", stop: "/parar", stopAtOnce: "/parar-ja" };

/** An old e-mail must still be able to stop the next one, long after its news has gone. */
const WORKS_FOR = { read: 14 * DAY, stop: 90 * DAY };

/** Nothing that a phone would break a link at. 16 of these are 95 bits. */
const LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789";
const SECRET_LENGTH = 16;

/** Gives its secret. */
export async function makeMessageLink(
  { orm }: Connection,
  link: Omit<typeof messageLinks.$inferInsert, "secretHash">,
): Promise<string> {
  const letters = Array.from({ length: SECRET_LENGTH }, () => LETTERS[randomInt(LETTERS.length)]);
  const secret = letters.join("");
  await orm.insert(messageLinks).values({ ...link, secretHash: digest(secret) });
  return secret;
}

export async function findMessageLink(
  { orm }: Connection,
  secret: string,
  use: keyof typeof WORKS_FOR,
  now: number,
) {
  const isLive = gt(messageLinks.sentAt, now - WORKS_FOR[use]);
  const [link] = await orm
    .select()
    .from(messageLinks)
    .where(and(eq(messageLinks.secretHash, digest(secret)), isLive));
  return link;
}

export async function endMessageLink({ orm }: Connection, secret: string): Promise<void> {
  await orm.delete(messageLinks).where(eq(messageLinks.secretHash, digest(secret)));
}

export async function endMessageLinks({ orm }: Connection, userId: string): Promise<void> {
  await orm.delete(messageLinks).where(eq(messageLinks.userId, userId));
}

/** After a restore that cannot tell which of them had been ended. */
export async function endAllMessageLinks({ orm }: Connection): Promise<void> {
  await orm.delete(messageLinks);
}

export async function forgetOldMessageLinks({ orm }: Connection, now: number): Promise<void> {
  await orm.delete(messageLinks).where(lt(messageLinks.sentAt, now - WORKS_FOR.stop));
}
