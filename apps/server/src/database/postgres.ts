import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type pg from "pg";
import { MIGRATIONS_DIR } from "../paths";
import { reasonOf, StartupError } from "../startup-error";
import type { Connection, Database } from "./connection";
import { lockKey } from "./lock-key";
import { databaseOver, DEADLINE_MS, lastingPool, PLAN_ONCE } from "./pool";

const POOL_SIZE = 10;
const UNHURRIED_AT_ONCE = 4;
const SWEEP_BATCH = 5;

/** A `patient` pool's statements have no deadline. */
export function createPool(connectionString: string, max: number, patient = false): pg.Pool {
  return lastingPool({
    connectionString,
    max,
    keepAlive: true,
    query_timeout: patient ? undefined : DEADLINE_MS,
    options: PLAN_ONCE.map((setting) => `-c ${setting}`).join(" "),
    // A process that vanishes mid-transaction must not keep a group locked.
    idle_in_transaction_session_timeout: patient ? undefined : 30_000,
  });
}

/** One round trip has no parameters, so the keys, which are only digits, go in the text. */
function beginWith(locks: readonly string[]): string {
  const keys = [...new Set(locks.map(lockKey))].sort((a, b) => (a < b ? -1 : 1));
  // The text is planned each time, and most transactions take one lock.
  const lock =
    keys.length === 1
      ? `pg_advisory_xact_lock('${keys.join()}'::bigint)`
      : `count(pg_advisory_xact_lock(key)) from unnest('{${keys.join()}}'::bigint[]) key`;
  return `begin isolation level read committed; select ${lock}`;
}

async function tryLocks(tx: Connection, locks: readonly string[]): Promise<boolean> {
  const [all] = await tx.query<{ free: boolean }>(
    "select bool_and(pg_try_advisory_xact_lock(key)) as free from unnest($1::bigint[]) key",
    [`{${locks.map(lockKey).join()}}`],
  );
  return all?.free === true;
}

async function migrateAlone(url: string): Promise<void> {
  const pool = createPool(url, 1, true);
  // pg reads the certificates that the address names as it connects, and throws if it cannot.
  const connect = async () => pool.connect();
  try {
    const client = await connect().catch((cause: unknown) => {
      throw new StartupError(`Cannot connect to DATABASE_URL: ${reasonOf(cause)}.`, { cause });
    });
    try {
      await client.query("select pg_advisory_lock($1)", [lockKey("migrations")]);
      await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIR });
    } finally {
      client.release(true); // Closing the session frees its lock.
    }
  } finally {
    await pool.end();
  }
}

export async function openPostgres(url: string, patient = false): Promise<Database> {
  await migrateAlone(url);
  const pool = createPool(url, POOL_SIZE, patient);
  const database = databaseOver(pool, { begin: beginWith, tryLocks, lanes: UNHURRIED_AT_ONCE });
  return {
    ...database,
    sweepBatch: SWEEP_BATCH,
    close: () => pool.end(),
  };
}
