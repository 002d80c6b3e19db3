import { query } from "../engine/query";
import { selfViewer, tableRow } from "../engine/table";
import type { Rows, TableRow } from "../engine/table";
import { viewerOf } from "../rulebook";
import type { ScopeChanged } from "./protocol";
import { scopesOf, visibleRow } from "./scopes";
import type { Commit, Store } from "./store";

/** The sockets' rooms. There is one for each scope: a user's devices, or a group's members'. */
export interface Rooms {
  emit(room: string, event: "changed" | "message:new", change: ScopeChanged): void;
  setMember(userId: string, groupId: string, isMember: boolean): void;
}

export async function roomsOf(store: Store, userId: string): Promise<string[]> {
  const { memberships } = await store.standing(userId);
  return [userId, ...memberships.filter(({ active }) => active).map(({ groupId }) => groupId)];
}

/** Tells devices to pull. No event holds a row, so the pull's visibility is the only gate. */
export async function announce(store: Store, commit: Commit, rooms: Rooms): Promise<void> {
  const changeOf = (scope: string): ScopeChanged => ({
    scope,
    version: commit.heads.find(({ id }) => id === scope)?.version ?? 0,
  });
  for (const { table, before, after } of commit.changes) {
    if (table !== "memberships") continue;
    const [was, is] = [before, after] as (Rows["memberships"] | undefined)[];
    const userId = is?.userId ?? was?.userId;
    if (!is || !userId || is.active === was?.active) continue;
    rooms.setMember(userId, is.groupId, is.active);
    rooms.emit(userId, "changed", changeOf(is.groupId));
  }
  for (const { id } of commit.heads) rooms.emit(id, "changed", changeOf(id));

  const messages = commit.changes
    .filter(({ table, before }) => table === "messages" && !before)
    .flatMap(({ table, after }) => (after ? tableRow(table, after) : []));
  for (const [userId, scope] of await readersOf(store, messages)) {
    rooms.emit(userId, "message:new", changeOf(scope));
  }
}

/** Who may see any of these rows, and through which scope. */
async function readersOf(store: Store, entries: TableRow[]): Promise<Map<string, string>> {
  const scopes = new Set(entries.flatMap(({ table, row }) => scopesOf(table, row)));
  const readers = new Map<string, string>();
  for (const scope of scopes) {
    if (!scope) continue;
    const roster = query("memberships", { groupId: scope, active: true });
    const { rows } = await store.fetch({ queries: [roster] });
    const members = rows.flatMap(({ table, row }) =>
      table === "memberships" && row.userId ? viewerOf(row.userId, row) : [],
    );
    for (const viewer of members.length > 0 ? members : [selfViewer(scope)]) {
      if (entries.some((entry) => visibleRow(entry, scope, viewer)))
        readers.set(viewer.userId, scope);
    }
  }
  return readers;
}
