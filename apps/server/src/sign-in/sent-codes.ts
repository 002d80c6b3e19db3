import { eq } from "drizzle-orm";
import { isLive, type SentCode } from "@pelada/core";
import type { Connection } from "../database/database";
import { codes } from "../database/schema/sign-in";
import { digest } from "../digest";

export const hashOfCode = (contact: string, code: string) => digest(`${contact} ${code}`);

/** Newest first. The caller holds the contact's lock until it has stored them again. */
export async function readCodes(tx: Connection, contact: string): Promise<SentCode[]> {
  const [row] = await tx.orm
    .select()
    .from(codes)
    .where(eq(codes.contactHash, digest(contact)));
  if (!row) return [];
  const { codeHash, expiresAt, wrongTries, earlier } = row;
  return [{ codeHash, expiresAt, wrongTries }, ...(earlier ? [earlier] : [])];
}

export async function storeCodes(tx: Connection, contact: string, sent: SentCode[]): Promise<void> {
  const contactHash = digest(contact);
  const [newest, earlier = null] = sent;
  if (!newest) {
    await tx.orm.delete(codes).where(eq(codes.contactHash, contactHash));
    return;
  }
  await tx.orm
    .insert(codes)
    .values({ contactHash, ...newest, earlier })
    .onConflictDoUpdate({ target: codes.contactHash, set: { ...newest, earlier } });
}

/** Until a new code is known to have left, the one that the person already holds stays good. */
export function withNewCode(sent: SentCode[], fresh: SentCode, now: number): SentCode[] {
  const held = sent.findLast((code) => isLive(code, now));
  return held ? [fresh, held] : [fresh];
}
