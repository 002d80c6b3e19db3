import { createHmac, randomBytes, timingSafeEqual } from "node:crypto";
import type { DeviceMark } from "@pelada/core";
import type { Clock } from "../clock";
import type { Connection, Database } from "../database/database";

/**
 * The seal names its own table and the transaction that wrote it. Loading a dump writes the row
 * anew, which breaks it. Restarts, vacuums, replicas and pg_upgrade keep both.
 */
export const NEW_SEAL = `'seal'::regclass::oid || '/' || pg_current_xact_id()::xid`;
const IS_SEALED = `seal."writtenBy" = seal.tableoid || '/' || seal.xmin`;
const START_SERVING = `update seal set since = $1, "writtenBy" = ${NEW_SEAL} where since is null`;

/** The epoch, or null in a restored database that has not been given a new one. */
export const SEALED_EPOCH = `(select value from epoch, seal where ${IS_SEALED})`;

interface Seal {
  epoch: string | null;
  secret: string;
  since: number | null;
  intact: boolean;
  /** A dump makes its keys after all its rows, so without one the rows are still loading. */
  loaded: boolean;
}

async function readSeal(database: Connection): Promise<Seal | undefined> {
  const [seal] = await database.query<Seal>(`
    select (select value from epoch) as epoch, secret, since, ${IS_SEALED} as intact,
      exists (select from pg_constraint where conrelid = 'seal'::regclass and contype = 'p') as loaded
    from seal`);
  return seal;
}

/** Makes every device reload, and tell its user that the server went back. */
export async function beginEpoch(database: Connection): Promise<void> {
  await database.query(
    `with old as (delete from epoch), new as (insert into epoch (value) values (gen_random_uuid()))
     insert into seal (secret, "writtenBy")
     values (coalesce((select secret from seal), $1), ${NEW_SEAL})
     on conflict (secret) do update set since = null, "writtenBy" = excluded."writtenBy"`,
    [randomBytes(32).toString("base64url")],
  );
}

export async function beginFirstEpoch(database: Database): Promise<void> {
  await database.transaction(["epoch"], async (tx) => {
    if (!(await readSeal(tx))) await beginEpoch(tx);
  });
}

export interface EpochParts {
  database: Database;
  clock: Clock;
  /** Runs to its end before a restored database is served. Two processes may both run it. */
  afterRestore: () => Promise<void>;
}

/** Notices that the database was put back by anything but `pelada restore`. */
export function watchEpoch({ database, clock, afterRestore }: EpochParts) {
  const listeners = new Set<() => void>();
  let known: Pick<Seal, "epoch" | "secret"> = { epoch: null, secret: "" };
  let turn: Promise<unknown> = Promise.resolve();

  async function mend(seal: Seal, wentBack: (seal: Seal) => boolean): Promise<Seal | undefined> {
    const isRestored = (found?: Seal) => found && (!found.intact || wentBack(found));
    const restored = isRestored(seal);
    if (!restored && seal.since !== null) return seal;
    if (restored) await afterRestore();
    const mended = await database.transaction(["epoch"], async (tx) => {
      if (isRestored(await readSeal(tx))) await beginEpoch(tx);
      await tx.query(START_SERVING, [clock()]);
      return readSeal(tx);
    });
    if (restored) console.warn("The database was restored from a copy. Devices will reload.");
    return mended;
  }

  /** Gives whether the database can be served. */
  function mendIf(wentBack: (seal: Seal) => boolean): Promise<boolean> {
    const done = turn.then(async () => {
      const found = await readSeal(database);
      const seal = found?.loaded && (await mend(found, wentBack));
      if (!seal) return false;
      const isNew = seal.epoch !== known.epoch;
      known = seal;
      if (isNew) for (const listen of listeners) listen();
      return true;
    });
    turn = done.catch(() => null);
    return done;
  }

  const signed = (userId: string, { id, seq }: DeviceMark, at: number) =>
    `${at}.${createHmac("sha256", known.secret).update(`${userId}/${id}/${seq}/${at}`).digest("base64url")}`;

  return {
    check: () => mendIf(() => false),

    /** Whichever process began it. */
    onNewEpoch: (listener: () => void) => void listeners.add(listener),

    /** The server's word that it had these ops, which nobody can make up to sign everyone out. */
    withReceipt: (userId: string, mark: DeviceMark): DeviceMark => ({
      ...mark,
      receipt: signed(userId, mark, clock()),
    }),

    /**
     * A copy of the database's files, or a replica that was behind, has an intact seal. It shows
     * when a device has a receipt from this epoch for ops that are gone. Gives whether it did.
     */
    async heedLoss(userId: string, mark: DeviceMark): Promise<boolean> {
      const at = parseInt(mark.receipt ?? "");
      const [given, real] = [
        Buffer.from(mark.receipt ?? ""),
        Buffer.from(signed(userId, mark, at)),
      ];
      if (given.length !== real.length || !timingSafeEqual(given, real)) return false;
      let unnoticed = false;
      await mendIf(({ since }) => {
        const inThisEpoch = at > (since ?? Infinity);
        unnoticed ||= inThisEpoch;
        return inThisEpoch;
      });
      return unnoticed;
    },
  };
}
