import { byId, query } from "./engine/query";
import { deleteAbandonedGroups, eraseAccount } from "./overview/erasure";
import { invitePreview } from "./people/invite";
import { createWritePath } from "./sync/service";
import type { SyncServiceOptions } from "./sync/service";

export type SyncService = ReturnType<typeof createSyncService>;

/** All that a server asks of the rules: the write path, and the work that no op starts. */
export function createSyncService(options: SyncServiceOptions) {
  const { store } = options;
  const path = createWritePath(options);
  return {
    ...path,

    eraseAccount: async (userId: string): Promise<void> => {
      await path.perform({
        seed: userId,
        userId,
        scopes: [userId],
        reads: [byId("users", userId)],
        phases: [(ctx) => eraseAccount(ctx, userId), (ctx) => deleteAbandonedGroups(ctx, userId)],
      });
    },

    hasProfile: async (userId: string): Promise<boolean> => {
      const { rows } = await store.fetch({ queries: [byId("users", userId)] });
      return rows.length > 0;
    },

    previewInvite: async (inviteCode: string) => {
      const [found] = (await store.fetch({ queries: [query("groups", { inviteCode })] })).rows;
      return found?.table === "groups" ? invitePreview(found.row) : null;
    },
  };
}
