import type { Context } from "../engine/context";
import { derivedId } from "../engine/ids";
import { toAdmins } from "../engine/table";
import type { Table } from "../engine/table";
import { foldText } from "../input";
import { whenErased } from "../people/erasure";
import type { Membership } from "../people/rows";

/** What a group's WhatsApp lists call someone, learned when an admin said who a name was. */
export interface Alias {
  id: string;
  groupId: string;
  membershipId: string;
  name: string;
}

declare module "../engine/table" {
  interface Rows {
    aliases: Alias;
  }
}

export const aliases: Table<Alias> = {
  scopes: ["groupId"],
  lookups: [["membershipId"]],
  current: {},
  show: toAdmins,
};

export const aliasIdOf = (groupId: string, name: string) =>
  derivedId("alias", groupId, foldText(name));

/** A name means one person: the latest choice replaces the one before. */
export function learnAlias(ctx: Context, { id: membershipId, groupId }: Membership, name: string) {
  const id = aliasIdOf(groupId, name);
  if (ctx.get("aliases", id)) ctx.update("aliases", id, { membershipId });
  else ctx.insert("aliases", { id, groupId, membershipId, name });
}

/** The names that a person went by before they had an account are theirs too. */
export const eraseOtherNames = whenErased((ctx, userId) => {
  for (const member of ctx.where("memberships", { userId })) {
    const earlier = ctx.where("memberships", { linkedTo: member.id });
    for (const { id } of earlier) ctx.update("memberships", id, { name: null, position: null });
    for (const { id: membershipId } of [member, ...earlier]) {
      for (const { id } of ctx.where("aliases", { membershipId })) ctx.remove("aliases", id);
    }
  }
});
