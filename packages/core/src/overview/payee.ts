import type { Context } from "../engine/context";
import { isPartOf, isSameName, wordsOf } from "../lists/likeness";
import { notify } from "../notices/notify";
import { roster } from "../people/access";
import { peopleNotices } from "../people/notices";
import type { Group, Membership } from "../people/rows";

/** A bank knows "Carlos Silva" as "Carlos Eduardo da Silva". A first name alone must be all of it. */
function isCalled(payeeName: string, { name }: Membership): boolean {
  const [payee, own] = [wordsOf(payeeName), wordsOf(name ?? "")];
  const isShortFor = (short: string[], full: string[]) => short.length > 1 && isPartOf(short, full);
  return isSameName(payee, own) || isShortFor(own, payee) || isShortFor(payee, own);
}

function pays(ctx: Context, group: Group, person: Membership, ownKeys: readonly unknown[]) {
  const { pixKey, payeeName } = group;
  if (pixKey && ownKeys.includes(pixKey)) return true;
  if (!payeeName || !isCalled(payeeName, person)) return false;
  // A name that two members bear says nothing of whose key it is.
  return !roster(ctx, group.id).some(
    (other) => other.kind === "member" && other.id !== person.id && isCalled(payeeName, other),
  );
}

/** Takes a key that pays this person off their group's cards. `contacts` are what they signed in with. */
export function stopPaying(
  ctx: Context,
  person: Membership,
  userId: string,
  contacts: string[] = [],
) {
  const group = ctx.need("groups", person.groupId);
  const ownKeys = [...contacts, ctx.get("keeperProfiles", userId)?.pixKey];
  if (!pays(ctx, group, person, ownKeys)) return;
  ctx.update("groups", group.id, { pixKey: null, payeeName: null });
  notify(ctx, [{ userId: group.ownerId }], peopleNotices.payee_gone, { groupId: group.id });
}
