import { definitionOf, scopeColumns, tableRow } from "@pelada/core";
import type { Commit, Fetch, Fetched, Query, TableName, TableRow } from "@pelada/core";
import type { Held } from "./reading";

const MAX_SCOPES = 200;
const MAX_LISTS_EACH = 8;

/** All of one table's rows for one game. */
interface List {
  table: TableName;
  sessionId: unknown;
  rows: TableRow[];
}

/** Never changed, so a transaction that is waiting for its lock can keep the one that it named. */
interface Lists {
  epoch: string;
  version: number;
  lists: List[];
}

type Read = (fetch: Fetch, held?: Held) => Promise<Fetched>;

const field = (row: object, name = "") => (row as Record<string, unknown>)[name];

const isList = ({ table, match }: Query) =>
  "sessionId" in match &&
  Object.keys(match).length === 1 &&
  definitionOf(table).current === "with its game";

const answers = (list: List, { table, match }: Query) =>
  list.table === table && list.sessionId === field(match, "sessionId");

/** Those that the scope carries. An empty one does not show whose game it is. */
function listsIn(scope: string, queries: Query[], { rows: found }: Fetched): List[] {
  return queries.flatMap(({ table, match }) => {
    const sessionId = field(match, "sessionId");
    const rows = found.filter(
      (each) => each.table === table && field(each.row, "sessionId") === sessionId,
    );
    const isOurs = rows[0] && field(rows[0].row, scopeColumns(table)[0]) === scope;
    // Another query may have found some of the same rows.
    const once = new Map(rows.map((each) => [each.row.id, each]));
    return isOurs ? { table, sessionId, rows: [...once.values()] } : [];
  });
}

function listAfter({ changes }: Commit, list: List): List {
  const { table, sessionId } = list;
  const own = changes.filter((change) => change.table === table);
  if (own.length === 0) return list;
  const outdated = new Set(own.filter(({ before }) => before).map(({ id }) => id));
  const rows = list.rows.filter((each) => outdated.size === 0 || !outdated.has(each.row.id));
  for (const { after } of own) {
    if (after && field(after, "sessionId") === sessionId) rows.push(tableRow(table, after));
  }
  return { table, sessionId, rows };
}

/**
 * Answers and check-ins come in bursts, and each reads its game's whole list and log. So a process
 * keeps those of the groups that it last wrote to. They count only while the group's version, read
 * under the lock, is the one that this process left.
 */
export class GameLists {
  private readonly byScope = new Map<string, Lists>();

  /** For one transaction, which locks the scope. */
  under(scope: string, read: Read) {
    let current: Lists | undefined;

    const fetch = async (wanted: Fetch): Promise<Fetched> => {
      if (!wanted.standingOf) return read(wanted);
      const kept = this.byScope.get(scope);
      const listed = wanted.queries.filter(isList);
      const usable = kept?.lists.filter((list) => listed.some((each) => answers(list, each))) ?? [];
      const held = listed.filter((each) => usable.some((list) => answers(list, each)));
      const queries = wanted.queries.filter((each) => !held.includes(each));
      const fetched = await read(
        { ...wanted, queries },
        kept && held.length > 0 ? { scope, version: kept.version, queries: held } : undefined,
      );
      const epoch = fetched.standing?.epoch ?? "";
      const version = fetched.heads.find(({ id }) => id === scope)?.version ?? 0;
      if (kept?.version !== version) {
        current = { epoch, version, lists: listsIn(scope, listed, fetched) };
        return fetched;
      }
      if (kept.epoch !== epoch) {
        this.byScope.clear();
        return fetch(wanted);
      }
      const fresh = listsIn(
        scope,
        listed.filter((each) => !held.includes(each)),
        fetched,
      );
      current = { epoch, version, lists: [...kept.lists, ...fresh] };
      fetched.rows = fetched.rows.concat(...usable.map(({ rows }) => rows));
      return fetched;
    };

    const committed = (commit: Commit): void => {
      const version = commit.heads.find(({ id }) => id === scope)?.version;
      if (version === undefined) return;
      this.byScope.delete(scope);
      // A deleted group's rows go with it, and are no changes of their own.
      if (!current?.lists.length || commit.changes.some(({ table }) => table === "groups")) return;
      const lists = current.lists.slice(-MAX_LISTS_EACH).map((list) => listAfter(commit, list));
      this.byScope.set(scope, { epoch: current.epoch, version, lists });
      const [oldest = ""] = this.byScope.keys();
      if (this.byScope.size > MAX_SCOPES) this.byScope.delete(oldest);
    };

    return { fetch, committed };
  }
}
