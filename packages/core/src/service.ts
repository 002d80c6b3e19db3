import { byId, query } from "./engine/query";
import { RowSet } from "./engine/row-set";
import { endPayLinksOf } from "./links/person-links";
import { notify } from "./notices/notify";
import { deleteAbandonedGroups, eraseAccount } from "./overview/erasure";
import { invitePreview } from "./overview/invite-preview";
import { newInviteCode } from "./people/invite";
import { peopleNotices } from "./people/notices";
import { scheduleReads } from "./schedule/game";
import { createWritePath } from "./sync/service";
import type { SyncServiceOptions } from "./sync/service";

export type SyncService = ReturnType<typeof createSyncService>;

/** All that a server asks of the rules: the write path, and the work that no op starts. */
export function createSyncService(options: SyncServiceOptions) {
  const { store, clock } = options;
  const path = createWritePath(options);
  return {
    ...path,

    /** A contact that it signed in with may also be a group's Pix key. */
    eraseAccount: async (userId: string, ...contacts: string[]): Promise<void> => {
      await path.perform({
        seed: userId,
        userId,
        scopes: [userId],
        reads: [byId("users", userId)],
        phases: [
          (ctx) => eraseAccount(ctx, userId, contacts),
          (ctx) => deleteAbandonedGroups(ctx, userId),
        ],
      });
    },

    /** The new code is made from `secret`, which must be random. */
    replaceInviteLink: (groupId: string, secret: string) =>
      path.perform({
        seed: secret,
        userId: null,
        scopes: [groupId],
        reads: [byId("groups", groupId)],
        phases: [(ctx) => ctx.update("groups", groupId, { inviteCode: newInviteCode(ctx) })],
      }),

    endCalendar: (userId: string) =>
      path.perform({
        seed: userId,
        userId: null,
        scopes: [userId],
        reads: [byId("noticeSettings", userId)],
        phases: [(ctx) => ctx.update("noticeSettings", userId, { calendarKey: null })],
      }),

    endKeeperPage: (userId: string) =>
      path.perform({
        seed: userId,
        userId: null,
        scopes: [userId],
        reads: [byId("keeperProfiles", userId)],
        phases: [(ctx) => ctx.update("keeperProfiles", userId, { pageKey: null })],
      }),

    turnOffListLinks: (groupId: string) =>
      path.perform({
        seed: groupId,
        userId: null,
        scopes: [groupId],
        reads: [byId("listLinks", groupId)],
        phases: [(ctx) => ctx.update("listLinks", groupId, { enabled: false })],
      }),

    /** Their payment links may have been sent to it, and their other devices still hold it. */
    gaveUpContact: (userId: string) =>
      path.perform({
        seed: userId,
        userId,
        scopes: [userId],
        reads: [byId("users", userId), query("memberships", { userId })],
        phases: [
          (ctx) => endPayLinksOf(ctx, userId),
          (ctx) => {
            if (ctx.get("users", userId))
              notify(ctx, [{ userId }], peopleNotices.contact_changed, {});
          },
        ],
      }),

    /** Ends a held name, a personal link or a call, or gives a group's games new links from `key`. */
    endPageWay: (
      row: {
        table: "listLinks" | "heldNames" | "personLinks" | "calls";
        id: string;
        groupId: string;
      },
      key: string,
    ) =>
      path.perform({
        seed: key,
        userId: null,
        scopes: [row.groupId],
        reads: [byId(row.table, row.id)],
        phases: [
          (ctx) => {
            if (row.table === "listLinks")
              ctx.update(row.table, row.id, { replaced: { [row.id]: key } });
            else if (row.table === "calls") ctx.update(row.table, row.id, { closesAt: ctx.now });
            else ctx.remove(row.table, row.id);
          },
        ],
      }),

    hasProfile: async (userId: string): Promise<boolean> => {
      const { rows } = await store.fetch({ queries: [byId("users", userId)] });
      return rows.length > 0;
    },

    previewInvite: async (inviteCode: string) => {
      const [found] = (await store.fetch({ queries: [query("groups", { inviteCode })] })).rows;
      if (found?.table !== "groups") return null;
      const db = new RowSet();
      const { rows } = await store.fetch({ queries: scheduleReads({ groupId: found.row.id }) });
      for (const { table, row } of [found, ...rows]) db.put(table, row.id, row);
      return invitePreview(db, found.row, clock());
    },
  };
}
