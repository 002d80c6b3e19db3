import { setTimeout } from "node:timers/promises";
import { createAdapter } from "@socket.io/postgres-adapter";
import type { PoolClient } from "pg";
import { createPool } from "../database/postgres";
import { logFailure } from "../log";

const POOL_SIZE = 3;
const CLOSE_WAIT_MS = 2_000;

/** Carries socket events between the processes that share one PostgreSQL. */
export function postgresAdapter(databaseUrl: string) {
  const pool = createPool(databaseUrl, POOL_SIZE);

  // The adapter never gives back a listening connection that died. Left alone, a few restarts of
  // the database would use up the pool, and closing it would wait for ever.
  const lent = new Set<PoolClient>();
  const takeBack = (client: PoolClient) => lent.has(client) && client.release(true);
  pool.on("acquire", (client) => lent.add(client));
  pool.on("release", (_error, client) => lent.delete(client));
  pool.on("connect", (client) => client.on("end", () => setImmediate(takeBack, client)));

  return {
    adapter: createAdapter(pool, {
      errorHandler: (error) => logFailure("The socket adapter", error),
    }),
    /** A reconnection that was under way may take a connection that nothing will give back. */
    close: () => Promise.race([pool.end(), setTimeout(CLOSE_WAIT_MS, undefined, { ref: false })]),
  };
}
