import { dequal } from "dequal/lite";
import { PROTOCOL } from "../engine/protocol";
import { selfViewer } from "../engine/table";
import type { TableName, TableRow, Viewer } from "../engine/table";
import { viewerOf } from "../rulebook";
import { EncodedRow } from "./encoded";
import type { Cursor, Page, SyncRequest, SyncResponse } from "./protocol";
import { currentIn, definitionOf, TABLE_NAMES, visibleRow } from "./scopes";
import type { Commit, Head, UserStanding, Store, VersionedRow } from "./store";
import { isAmong } from "./tombstones";
import { rangeWrittenBy } from "./versions";

type Pulled = Pick<SyncResponse, "epoch" | "pages" | "dropped" | "caughtUp" | "more">;

interface Scope {
  head: Head;
  viewer: Viewer;
  view: string;
  /** Missing when the device must reload the scope. */
  cursor: Cursor | undefined;
  /** The device's cursor from before its user was made an admin. */
  asPlayer?: Cursor;
}

/** What changed for this user since the cursors. History follows once every scope is current. */
export async function pull(
  { store, pageRows, edition }: { store: Store; pageRows: number; edition: string },
  { userId, since: cursors }: SyncRequest,
  standing: UserStanding,
  /** The request's own last commit, which often holds all that the device lacks. */
  own?: Commit,
): Promise<Pulled> {
  const scopes = scopesFor(standing, edition, userId, cursors);
  const behind = scopes.filter(({ head, cursor }) => cursor?.version !== head.version);
  const pages: Page[] = [];
  let room = pageRows;
  for (const scope of behind.length > 0 ? behind : scopes.filter(lacksHistory)) {
    if (room <= 0) break;
    const page = await nextPage(store, scope, room, own);
    pages.push(page);
    scope.cursor = page.cursor;
    room -= page.rows.length + page.gone.length;
  }
  const visible = new Set(scopes.map(({ head }) => head.id));
  const caughtUp = scopes.every(({ head, cursor }) => cursor?.version === head.version);
  return {
    epoch: standing.epoch,
    pages,
    dropped: cursors.map(({ scope }) => scope).filter((scope) => !visible.has(scope)),
    caughtUp,
    more: !caughtUp || scopes.some(lacksHistory),
  };
}

const lacksHistory = ({ cursor }: Scope) => cursor !== undefined && cursor.history > 0;

function scopesFor(
  { epoch, memberships, heads }: UserStanding,
  edition: string,
  userId: string,
  cursors: Cursor[],
): Scope[] {
  const viewers = new Map([[userId, selfViewer(userId)]]);
  for (const membership of memberships)
    viewers.set(membership.groupId, viewerOf(userId, membership));
  return [...viewers].map(([id, viewer]) => {
    const head: Head = heads.find((each) => each.id === id) ?? { id, version: 0, tables: {} };
    const viewAs = (access: Viewer["access"]) =>
      `${epoch}/${PROTOCOL}.${edition}/${access}/${viewer.joinedAt}/${viewer.owes}`;
    const cursorOf = (view: string) =>
      cursors
        .filter(({ version }) => (head.forgotten ?? 0) <= version && version <= head.version)
        .find((each) => each.scope === id && each.view === view);
    const view = viewAs(viewer.access);
    const cursor = cursorOf(view);
    const asPlayer = !cursor && viewer.access === "admin" ? cursorOf(viewAs("player")) : undefined;
    return { head, viewer, view, cursor, asPlayer };
  });
}

async function nextPage(store: Store, scope: Scope, limit: number, own?: Commit): Promise<Page> {
  const { head, viewer, view, cursor } = scope;
  const shown = (entries: TableRow[]) =>
    entries.map((entry) => visibleRow(entry, head.id, viewer)).filter((entry) => entry !== null);
  if (scope.asPlayer) return promotion(store, scope, scope.asPlayer, limit);
  if (!cursor) {
    return {
      cursor: { scope: head.id, view, version: head.version, history: head.version },
      reload: true,
      gone: [],
      rows: shown(await currentRows(store, head)),
    };
  }
  const history = cursor.version === head.version;
  const [after, upTo] = history ? [0, cursor.history] : [cursor.version, head.version];
  const tables = touchedAfter(head, after);
  const range = { scope: head.id, tables, after, upTo, limit, history };
  const found = (own && rangeWrittenBy(own, range)) ?? (await store.range(range));
  const cutAt = found.length === limit ? found.at(-1)?.version : undefined;
  const rows = found.filter(isPresent);
  const player: Viewer = { ...viewer, access: "player" };
  const isNew = (entry: TableRow) =>
    !dequal(shown([entry])[0]?.row, visibleRow(entry, head.id, player)?.row);
  return {
    cursor: history
      ? { ...cursor, history: (cutAt ?? 1) - 1 }
      : { ...cursor, version: cutAt ?? head.version },
    reload: false,
    gone: found
      .filter((each) => !isPresent(each) && (!each.audience || isAmong(viewer, each.audience)))
      .map(({ table, id }) => ({ table, id })),
    rows: shown(history && cursor.promoted ? rows.filter(isNew) : rows),
  };
}

/**
 * An admin sees all that a player does, so the device keeps its rows. It gets at once what has
 * changed, the current rows and the newest history; and then the rest of what a player lacked.
 */
async function promotion(store: Store, scope: Scope, had: Cursor, limit: number): Promise<Page> {
  const { head, viewer, view } = scope;
  const from = (cursor: Cursor) => nextPage(store, { head, viewer, view, cursor }, limit);
  const changes = await from({
    scope: head.id,
    view,
    version: had.version,
    history: had.version,
    ...(had.history === 0 && { promoted: true }),
  });
  const newest = changes.cursor.version === head.version ? [await from(changes.cursor)] : [];
  const current = await nextPage(store, { head, viewer, view, cursor: undefined }, limit);
  const rows = [changes, ...newest, current].flatMap((page) => page.rows);
  return { ...changes, cursor: (newest[0] ?? changes).cursor, rows };
}

const isPresent = (found: VersionedRow): found is VersionedRow & TableRow =>
  found instanceof EncodedRow || found.row !== null;

function touchedAfter(head: Head, version: number): TableName[] {
  return TABLE_NAMES.filter((table) => (head.tables[table] ?? 0) > version);
}

async function currentRows(store: Store, head: Head): Promise<TableRow[]> {
  const tables = touchedAfter(head, 0);
  const standalone = tables.flatMap((table) => currentIn(head.id, table));
  const { rows } = await store.fetch({ queries: standalone });
  const games = rows.filter(({ table }) => table === "sessions");
  const ofGames = tables
    .filter((table) => definitionOf(table).current === "with its game")
    .flatMap((table) => games.map(({ row }) => ({ table, match: { sessionId: row.id } })));
  return [...rows, ...(await store.fetch({ queries: ofGames })).rows];
}
