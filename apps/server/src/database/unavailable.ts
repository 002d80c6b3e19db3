import pg from "pg";

/** The database as a whole cannot serve now. The same request may succeed later. */
export class Unavailable extends Error {}

/** The SQLSTATEs of a lost connection, exhausted resources, a shutdown, and a read-only standby. */
const OUTAGE = /^(08|53|57|25006|25P03)/;

/** For `catch`. Whatever is not the database's own answer means that no answer came. */
export function markOutage(cause: unknown): never {
  if (cause instanceof pg.DatabaseError && !OUTAGE.test(cause.code ?? "")) throw cause;
  throw new Unavailable("The database is unavailable", { cause });
}

export function isUnavailable(error: unknown): boolean {
  return error instanceof Unavailable || (error instanceof Error && isUnavailable(error.cause));
}
