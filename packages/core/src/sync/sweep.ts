import { byId } from "../engine/query";
import type { TableName } from "../engine/table";
import { HOUR } from "../engine/time";
import { timers } from "../rulebook";
import type { Step } from "./step";
import type { Commit, DueRow, Store } from "./store";

const BATCHES_A_PAGE = 250;
/** The page is then read again, so few of these have meanwhile been done by another process. */
const BATCHES_TAKEN = 50;
/** A group's timer writes about as many rows as the group has people; housekeeping writes one. */
const HOUSEKEEPING_PER_TIMER = 25;
const FIRST_RETRY_MS = 10_000;
const LAST_RETRY_MS = HOUR;

export interface SweepOptions {
  store: Store;
  clock: () => number;
  /** Hears of every fault in a rule or a write, which a device sees only as "failed". */
  report: (error: unknown) => void;
  /** No row can be served now, so none is to blame. */
  isDown?: (error: unknown) => boolean;
  /** Runs work that can wait, on a store that gives way to everyone else. */
  unhurried?: <T>(work: (store: Store) => Promise<T>) => Promise<T>;
  /** How many due rows share a transaction. */
  sweepBatch?: number;
  /** How many such transactions may be under way at once. */
  sweepLanes?: number;
  /** Processes that take the batches each in an order of its own share the work between them. */
  shuffled?: <T>(batches: T[]) => T[];
}

export const unhurriedOf = ({ unhurried, store }: SweepOptions): NonNullable<typeof unhurried> =>
  unhurried ?? ((work) => work(store));

const keyOf = ({ table, id }: { table: TableName; id: string }) => `${table}/${id}`;

/**
 * Gives the sweep, which runs every timer that is due, and those that fall due because of them.
 * Each row is read again under its lock, so one that another process has taken costs only that.
 */
export function createSweep(
  options: SweepOptions,
  perform: (steps: Step[], on: Store) => Promise<Commit>,
) {
  const { store, clock, report, isDown, sweepBatch = 8, sweepLanes = 1 } = options;
  const unhurried = unhurriedOf(options);
  const shuffled = options.shuffled ?? ((batches: DueRow[][]) => batches);
  const timed = [...new Set(timers.map(({ table }) => table))];
  const canWait = (table: TableName) =>
    timers.every((timer) => timer.table !== table || timer.housekeeping);
  const ranks = [
    { tables: timed.filter((table) => !canWait(table)), size: sweepBatch },
    { tables: timed.filter(canWait), size: sweepBatch * HOUSEKEEPING_PER_TIMER },
  ];
  const setAside = new Map<string, { waitMs: number; until: number }>();

  function putAside(row: DueRow, cause: unknown): void {
    const last = setAside.get(keyOf(row))?.waitMs;
    const waitMs = last ? Math.min(2 * last, LAST_RETRY_MS) : FIRST_RETRY_MS;
    setAside.set(keyOf(row), { waitMs, until: clock() + waitMs });
    report(new SetAside(keyOf(row), waitMs, cause));
  }

  /** Gives the rows that failed or did not change. A batch that fails is redone row by row. */
  async function run(batch: DueRow[], on: Store): Promise<DueRow[]> {
    try {
      const changed = new Set((await perform(batch.map(timerStep), on)).changes.map(keyOf));
      for (const row of batch) setAside.delete(keyOf(row));
      return batch.filter((row) => !changed.has(keyOf(row)));
    } catch (error) {
      if (isDown?.(error)) throw error;
      const [only, second] = batch;
      if (only && !second) {
        putAside(only, error);
        return batch;
      }
      const stuck = [];
      for (const row of batch) stuck.push(...(await run([row], on)));
      return stuck;
    }
  }

  /** Housekeeping gets a page only while nothing that people wait for is due. */
  async function nextBatches(skipped: Set<string>): Promise<DueRow[][]> {
    for (const { tables, size } of ranks) {
      const due = await store.due(clock(), sweepBatch * BATCHES_A_PAGE + skipped.size, tables);
      const page = due.filter((row) => !skipped.has(keyOf(row)));
      if (page.length > 0) return batchesOf(page, size);
    }
    return [];
  }

  async function sweep(stop?: { aborted: boolean }): Promise<void> {
    const skipped = new Set<string>();
    for (const [key, { until }] of setAside) if (clock() < until) skipped.add(key);
    const outages: unknown[] = [];
    const goesOn = () => outages.length === 0 && !stop?.aborted;
    while (goesOn()) {
      const batches = shuffled(await nextBatches(skipped)).slice(0, BATCHES_TAKEN);
      if (batches.length === 0) return;
      const take = async () => {
        for (let batch: DueRow[] | undefined; goesOn() && (batch = batches.shift());) {
          const rows = batch;
          for (const row of await unhurried((on) => run(rows, on))) skipped.add(keyOf(row));
        }
      };
      const takers = Array.from({ length: sweepLanes }, take);
      await Promise.all(
        takers.map((taker) => taker.catch((error: unknown) => outages.push(error))),
      );
    }
    if (outages.length > 0) throw outages[0];
  }

  let turn: Promise<unknown> = Promise.resolve();
  return (stop?: { aborted: boolean }): Promise<void> => {
    const done = turn.then(() => sweep(stop));
    turn = done.catch(() => null);
    return done;
  };
}

/** A due row whose timers failed. `row` is its table and id. */
export class SetAside extends Error {
  constructor(
    readonly row: string,
    readonly waitMs: number,
    cause: unknown,
  ) {
    super("A timer failed", { cause });
  }
}

/** A scope's rows stay together and in order, so the batches can run in any order. */
function batchesOf(due: DueRow[], size: number): DueRow[][] {
  const byScope = new Map<string, DueRow[]>();
  for (const row of due) byScope.set(row.scope, [...(byScope.get(row.scope) ?? []), row]);
  const batches: DueRow[][] = [];
  for (const rows of byScope.values()) {
    const last = batches.at(-1);
    if (last && last.length < size) last.push(...rows);
    else batches.push(rows);
  }
  return batches;
}

function timerStep({ table, id, scope }: DueRow): Step {
  const own = timers.filter((timer) => timer.table === table);
  return {
    seed: id,
    userId: null,
    scopes: [scope],
    reads: [byId(table, id), ...own.flatMap((timer) => timer.reads?.(id, scope) ?? [])],
    phases: own.map((timer) => (ctx) => {
      const row = ctx.get(table, id);
      if (row && (timer.dueAt(row) ?? Infinity) <= ctx.now) timer.run(ctx, row);
    }),
  };
}
