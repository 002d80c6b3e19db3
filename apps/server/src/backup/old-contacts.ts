import type { Connection } from "../database/database";
import { asMe, markOf, putContact, readAccount } from "../sign-in/contacts";
import type { Revocation } from "./revocations";

/**
 * A number that was given up may be a stranger's by now, so a restore must not let it sign in. What
 * replaced it is not on record, and its owner adds that again.
 */
export async function endOldContacts(database: Connection, revocations: Revocation[], now: number) {
  const ended = revocations.filter(({ kind }) => kind === "contact");
  const live = await database.query<{ id: string }>(
    'select id from accounts where id = any($1::uuid[]) and "deletedAt" is null',
    [ended.map(({ id }) => id)],
  );
  for (const { id } of live) {
    let account = await readAccount(database, id);
    for (const channel of ["sms", "email"] as const) {
      const mark = markOf(account, channel);
      const isBack = ended.some((each) => each.id === id && each.secret === mark);
      if (isBack && asMe(account).contacts[channel] !== null) {
        account = await putContact(database, account, { channel, address: null }, now);
      }
    }
  }
}
