import { z } from "zod";
import { newRowId, rowId } from "../engine/fields";
import { idFromName } from "../engine/ids";
import { byId } from "../engine/query";
import type { Reader, Sight } from "../engine/query";
import { PAGES_ROOT, secretOf } from "../engine/secrets";
import { toMembers } from "../engine/table";
import type { Table } from "../engine/table";
import { whenSaved } from "../engine/topic";
import { invitePath } from "../input";
import { groupCommand, ofGroup } from "../people/access";
import { isOvertaken } from "../people/edits";
import type { Group } from "../people/rows";

/** What the links to a group's game pages are made from. It has the group's id. */
export interface ListLinks {
  id: string;
  /** Whether people may answer by them. */
  enabled: boolean;
  /** Changes only when they are turned on, so a restore knows which "on" was ended. */
  key: string;
  /** What stands in for `key` in a game whose link was replaced or, under the group's id, in all. */
  replaced: Record<string, string>;
}

declare module "../engine/table" {
  interface Rows {
    listLinks: ListLinks;
  }
}

export const listLinks: Table<ListLinks> = {
  scopes: ["id"],
  current: {},
  show: toMembers,
};

export const LIST_PAGE = "/lista";
/** 76 random bits, since one digit of the hash is fixed. */
const SECRET_DIGITS = 20;

/**
 * Derived, so that any member can share it offline and the invite link takes it along when it is
 * replaced. It cannot be worked back to the invite code, which outlives it. Null while turned off.
 */
export function listSecretOf(db: Reader, group: Group, sessionId: string): string | null {
  const links = db.get("listLinks", group.id);
  if (!links?.enabled) return null;
  const key = links.replaced[sessionId] ?? links.replaced[group.id] ?? links.key;
  const hash = secretOf(idFromName(`${key}/${group.inviteCode}/${sessionId}`));
  return `${secretOf(sessionId)}.${hash.slice(-SECRET_DIGITS)}`;
}

/** Where a shared list leads: to the game's page, or else to joining the group with an account. */
export function listPathOf(db: Reader, group: Group, sessionId: string): string {
  const secret = listSecretOf(db, group, sessionId);
  return secret ? `${PAGES_ROOT}${LIST_PAGE}/${secret}` : invitePath(group.inviteCode, sessionId);
}

export const listPathView = ({ db }: Sight, group: Group, sessionId: string) =>
  listPathOf(db, group, sessionId);

export const makeListLinks = whenSaved("groups", (ctx, { id }, before) => {
  if (before) return;
  ctx.insert("listLinks", { id, enabled: true, key: ctx.freshId("listLinks"), replaced: {} });
});

const reads = ({ groupId }: { groupId: string }) => [byId("listLinks", groupId)];

export const setListLinks = groupCommand(
  { enabled: z.boolean() },
  {
    kind: "request",
    rank: "admin",
    reads,
    run(ctx, { groupId, enabled }) {
      if (isOvertaken(ctx, { table: "listLinks", id: groupId, groupId }, "enabled")) return;
      if (ctx.need("listLinks", groupId).enabled === enabled) return;
      // A new key tells this "on" from the one that was ended, which a restore must end again.
      const anew = enabled && { key: ctx.freshId("listLinks"), replaced: {} };
      ctx.update("listLinks", groupId, { enabled, ...anew });
    },
  },
);

export const replaceListLink = groupCommand(
  { sessionId: rowId, key: newRowId },
  {
    kind: "request",
    rank: "admin",
    reads,
    run(ctx, { groupId, sessionId, key }) {
      const { id } = ofGroup(ctx.get("sessions", sessionId), groupId);
      if (isOvertaken(ctx, { table: "sessions", id, groupId }, "link")) return;
      const { replaced } = ctx.need("listLinks", groupId);
      ctx.update("listLinks", groupId, { replaced: { ...replaced, [id]: key } });
    },
  },
);
