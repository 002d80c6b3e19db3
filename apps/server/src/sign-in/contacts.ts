import { eq } from "drizzle-orm";
import { ApiError, type Contact, type MeAnswer } from "@pelada/core";
import type { Connection } from "../database/database";
import { accounts } from "../database/schema/sign-in";
import { digest } from "../digest";
import { endMessageLinks } from "../notices/message-links";
import { channelOf } from "../senders/senders";

type Channel = Contact["channel"];
type Account = typeof accounts.$inferSelect;

export const addressesOf = ({ contact, email }: Pick<Account, "contact" | "email">) =>
  [contact, email].filter((address) => address !== null);

function contactsOf(account: Account): MeAnswer["contacts"] {
  const by = (channel: Channel) =>
    addressesOf(account).find((address) => channelOf(address) === channel) ?? null;
  return { sms: by("sms"), email: by("email") };
}

export const asMe = (account: Account): MeAnswer => ({
  id: account.id,
  contact: account.contact ?? "",
  contacts: contactsOf(account),
});

/** Within a transaction, nothing else changes it meanwhile. Throws `account_deleted`. */
export async function readAccount({ orm }: Connection, id: string): Promise<Account> {
  const [account] = await orm
    .select()
    .from(accounts)
    .where(eq(accounts.id, id))
    .for("no key update");
  if (account?.deletedAt !== null) throw new ApiError({ error: "account_deleted" });
  return account;
}

/** Names one of an account's contacts as it is now. The same address set again has another name. */
export const markOf = ({ setAt }: Pick<Account, "setAt">, channel: Channel) =>
  digest(`${channel} ${setAt[channel] ?? 0}`);

/** Null removes it. What was sent to the address that it replaces stops working. */
export async function putContact(
  tx: Connection,
  account: Account,
  { channel, address }: { channel: Channel; address: string | null },
  now: number,
): Promise<Account> {
  const before = contactsOf(account);
  const after = { ...before, [channel]: address };
  const { sms, email } = after;
  const changed = {
    contact: sms ?? email,
    email: sms && email,
    setAt: { ...account.setAt, [channel]: Math.max(now, (account.setAt[channel] ?? 0) + 1) },
  };
  await tx.orm.update(accounts).set(changed).where(eq(accounts.id, account.id));
  if (before[channel] !== null) await endMessageLinks(tx, account.id);
  return { ...account, ...changed };
}
