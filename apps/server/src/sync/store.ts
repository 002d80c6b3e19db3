import type { Commit, Store } from "@pelada/core";
import type { Connection, Database, Session, Transaction } from "../database/database";
import { beginFirstEpoch } from "./epoch";
import { GameLists } from "./game-lists";
import { Outage } from "./outage";
import { fetchRows, readDue, readRange, readStanding } from "./reading";
import { writeCommit } from "./writing";

/** The SQLSTATE classes of cardinality, bad data, broken constraints and statement limits. */
const OWN_FAULT = /^(21|22|23|54)\w{3}$/;

function blame(cause: unknown): never {
  const { code = "" } = cause as NodeJS.ErrnoException;
  throw OWN_FAULT.test(code) ? cause : new Outage("The database failed", { cause });
}

function blaming(connection: Connection): Pick<Connection, "query"> {
  return {
    query: <Row>(text: string, values?: unknown[]) =>
      connection.query<Row>(text, values).catch(blame),
  };
}

/** Sees each write under its locks, and fails it by throwing. */
type BeforeCommit = (commit: Commit) => Promise<void>;

export async function openStore(database: Database, beforeCommit?: BeforeCommit): Promise<Store> {
  await beginFirstEpoch(database);
  return storeOver(database, beforeCommit);
}

export function storeOver(database: Session, beforeCommit?: BeforeCommit): Store {
  const sql = blaming(database);
  const gameLists = new GameLists();
  return {
    fetch: (fetch) => fetchRows(sql, fetch),
    standing: (userId) => readStanding(sql, userId),
    range: (range) => readRange(sql, range),
    due: (...due) => readDue(sql, ...due),
    async transaction(scopes, work) {
      let thrownByWork: unknown;
      async function locked(tx: Transaction) {
        let written: Commit | undefined;
        const lists = gameLists.under(scopes[0] ?? "", (...read) =>
          fetchRows(blaming(tx), ...read),
        );
        const result = await work({
          fetch: lists.fetch,
          inTheWay: database.inTheWay,
          write: (commit) => writeCommit(tx, (written = commit)),
        }).catch((error: unknown) => {
          throw (thrownByWork = error);
        });
        if (written) await beforeCommit?.(written);
        return { result, written, lists };
      }
      const { result, written, lists } = await database
        .transaction(scopes, locked, { eager: true })
        .catch((cause: unknown) => {
          if (cause === thrownByWork) throw cause;
          return blame(cause);
        });
      if (written) lists.committed(written);
      return result;
    },
  };
}
