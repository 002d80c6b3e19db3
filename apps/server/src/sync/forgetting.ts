import { DAY } from "@pelada/core";
import type { Connection } from "../database/database";

export const TOMBSTONES_KEPT_FOR = 60 * DAY;
const BATCH = 5_000;

/** A scope that is being written is left for the next time, so that this waits for nobody. */
const RAISE_FLOORS = `
  with old as (select scope, max(version) as version from deletions where at < $1::bigint group by scope),
    free as (select id, old.version from scopes join old on id = scope
      where forgotten < old.version for update of scopes skip locked)
  update scopes set forgotten = free.version from free where scopes.id = free.id`;

const DELETE_BELOW_FLOORS = `
  with gone as (delete from deletions where (scope, version) in (
    select scope, deletions.version from deletions join scopes on scopes.id = scope
    where at < $1::bigint and deletions.version <= forgotten limit ${BATCH}) returning 1)
  select count(*) as count from gone`;

const ofDeletedAccounts = (table: string) =>
  `delete from ${table} where "userId" in (select id from accounts where "deletedAt" is not null)`;

/**
 * A device whose cursor is below a scope's floor reloads. Tombstones go only on a later run than
 * the one that raised the floor over them, so a pull that read the old floor still finds them.
 */
export async function forgetOldSyncing(database: Connection, now: number): Promise<void> {
  const before = now - TOMBSTONES_KEPT_FOR;
  for (let count = BATCH; count === BATCH;) {
    const [gone] = await database.query<{ count: number }>(DELETE_BELOW_FLOORS, [before - DAY]);
    count = gone?.count ?? 0;
  }
  await database.query(RAISE_FLOORS, [before]);
  await database.query(ofDeletedAccounts("devices"));
  await database.query(ofDeletedAccounts("ops"));
}
