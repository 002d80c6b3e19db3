import { and, desc, eq, notInArray } from "drizzle-orm";
import type { Connection } from "../database/database";
import { knownDevices } from "../database/schema/sign-in";
import { digest } from "../digest";
import { accountWith } from "./accounts";

const KEPT_PER_ACCOUNT = 10;

/** Mixed with the account, so that the table does not show who shares a phone. */
const hashOf = (accountId: string, deviceKey: string) => digest(`${accountId} ${deviceKey}`);

export async function rememberDevice(
  { orm }: Connection,
  accountId: string,
  deviceKey: string,
  usedAt: number,
): Promise<void> {
  await orm
    .insert(knownDevices)
    .values({ keyHash: hashOf(accountId, deviceKey), accountId, usedAt })
    .onConflictDoUpdate({ target: knownDevices.keyHash, set: { usedAt } });
  const theirs = eq(knownDevices.accountId, accountId);
  const latest = orm
    .select({ keyHash: knownDevices.keyHash })
    .from(knownDevices)
    .where(theirs)
    .orderBy(desc(knownDevices.usedAt))
    .limit(KEPT_PER_ACCOUNT);
  await orm.delete(knownDevices).where(and(theirs, notInArray(knownDevices.keyHash, latest)));
}

/** "known" is a device on which the contact's account has been signed in before. */
export type Standing = "newcomer" | "account" | "known";

export async function standingOf(
  database: Connection,
  contact: string,
  deviceKey: string | undefined,
): Promise<Standing> {
  const accountId = await accountWith(database, contact);
  if (!accountId) return "newcomer";
  if (!deviceKey) return "account";
  const known = eq(knownDevices.keyHash, hashOf(accountId, deviceKey));
  return (await database.orm.$count(knownDevices, known)) > 0 ? "known" : "account";
}
