import type { Commit, Store, UserStanding } from "@pelada/core";
import type { Connection, Database, Session, Transaction } from "../database/database";
import { beginFirstEpoch } from "./epoch";
import { Outage } from "./outage";
import { fetchRows, readDue, readRange, readStanding } from "./reading";
import { guardedWrite, writeCommit } from "./writing";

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

/** Gives what must be done, if anything, once a write is certain and before it is committed. */
export type BeforeCommit = (commit: Commit) => (() => Promise<void>) | undefined;

export async function openStore(database: Database, beforeCommit?: BeforeCommit): Promise<Store> {
  await beginFirstEpoch(database);
  return storeOver(database, beforeCommit);
}

export function storeOver(database: Session, beforeCommit?: BeforeCommit): Store {
  const sql = blaming(database);
  return {
    fetch: (fetch) => fetchRows(sql, fetch),
    standing: (userId) => readStanding(sql, userId),
    range: (range) => readRange(sql, range),
    due: (...due) => readDue(sql, ...due),
    async writeIf(presumed, commit) {
      if (beforeCommit?.(commit)) return undefined;
      const statement = guardedWrite(presumed, commit);
      const [written] = await sql.query<{ standing: UserStanding }>(...statement);
      return written?.standing;
    },
    transaction(scopes, work) {
      let thrownByWork: unknown;
      async function locked(tx: Transaction) {
        let written: Commit | undefined;
        const result = await work({
          fetch: (fetch) => fetchRows(blaming(tx), fetch),
          tryLocks: (more) => tx.tryLocks(more).catch(blame),
          inTheWay: database.inTheWay,
          write: (commit) => writeCommit(tx, scopes, (written = commit)),
        }).catch((error: unknown) => {
          throw (thrownByWork = error);
        });
        if (written) await beforeCommit?.(written)?.();
        return result;
      }
      return database.transaction(scopes, locked, { eager: true }).catch((cause: unknown) => {
        if (cause === thrownByWork) throw cause;
        return blame(cause);
      });
    },
  };
}
