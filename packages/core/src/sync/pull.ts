import { PROTOCOL } from "../engine/protocol";
import type { Query } from "../engine/query";
import { selfViewer } from "../engine/table";
import type { TableName, TableRow, Viewer } from "../engine/table";
import { viewerOf } from "../rulebook";
import type { Cursor, Page, SyncRequest, SyncResponse } from "./protocol";
import { definitionOf, scopeColumns, TABLE_NAMES, visibleRow } from "./scopes";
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
    const view = `${epoch}/${PROTOCOL}.${edition}/${viewer.access}/${viewer.joinedAt}/${viewer.owes}`;
    const cursor = cursors
      .filter(({ version }) => (head.forgotten ?? 0) <= version && version <= head.version)
      .find((each) => each.scope === id && each.view === view);
    return { head, viewer, view, cursor };
  });
}

async function nextPage(store: Store, scope: Scope, limit: number, own?: Commit): Promise<Page> {
  const { head, viewer, view, cursor } = scope;
  const shown = (entries: TableRow[]) =>
    entries.map((entry) => visibleRow(entry, head.id, viewer)).filter((entry) => entry !== null);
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
  return {
    cursor: history
      ? { ...cursor, history: (cutAt ?? 1) - 1 }
      : { ...cursor, version: cutAt ?? head.version },
    reload: false,
    gone: found
      .filter(({ row, audience }) => !row && (!audience || isAmong(viewer, audience)))
      .map(({ table, id }) => ({ table, id })),
    rows: shown(found.filter(isPresent)),
  };
}

const isPresent = (found: VersionedRow): found is VersionedRow & TableRow => found.row !== null;

function touchedAfter(head: Head, version: number): TableName[] {
  return TABLE_NAMES.filter((table) => (head.tables[table] ?? 0) > version);
}

async function currentRows(store: Store, head: Head): Promise<TableRow[]> {
  const tables = touchedAfter(head, 0);
  const standalone = tables.flatMap((table): Query[] => {
    const { current } = definitionOf(table);
    if (typeof current !== "object") return [];
    return scopeColumns(table).map((name) => ({ table, match: { ...current, [name]: head.id } }));
  });
  const { rows } = await store.fetch({ queries: standalone });
  const games = rows.filter(({ table }) => table === "sessions");
  const ofGames = tables
    .filter((table) => definitionOf(table).current === "with its game")
    .flatMap((table) => games.map(({ row }) => ({ table, match: { sessionId: row.id } })));
  return [...rows, ...(await store.fetch({ queries: ofGames })).rows];
}
