import { refuse } from "../engine/refusal";
import type { Refusal } from "../engine/refusal";
import { announce, roomsOf } from "./announce";
import type { Rooms } from "./announce";
import type { Op, OpResult, SyncRequest, SyncResponse } from "./protocol";
import { pull } from "./pull";
import { stepOf } from "./step";
import type { Step } from "./step";
import type { Commit, Store } from "./store";
import { sweep } from "./sweep";
import { transact } from "./transact";
import type { Outcome } from "./transact";

export interface SyncServiceOptions {
  store: Store;
  clock: () => number;
  /** Hears of every fault in a rule or a write, which the device sees only as "failed". */
  report: (error: unknown) => void;
  /** A fault of the database itself: the request fails, and the device sends its ops again. */
  isOutage?: (error: unknown) => boolean;
  /** Commands that this server's operator has turned off. */
  disabled?: readonly string[];
  pageRows?: number;
}

/** The one write path, over any store. */
export function createWritePath(options: SyncServiceOptions) {
  const { store, clock, report, isOutage, disabled = [], pageRows = 500 } = options;
  const listeners = new Set<(commit: Commit) => void>();

  async function commit(steps: Step[]) {
    const outcome = await transact(store, steps, clock);
    if (outcome.commit.changes.length > 0) for (const listen of listeners) listen(outcome.commit);
    return outcome;
  }

  /** No op can jam the queue: a run that throws is redone singly, and the culprit refused. */
  async function settle(run: Step[]): Promise<Outcome[]> {
    try {
      return [await commit(run)];
    } catch (error) {
      if (isOutage?.(error)) throw error;
      if (run.length === 1) {
        report(error);
        return [await commit(run.map((step) => refused(step, "failed")))];
      }
      const outcomes = [];
      for (const step of run) outcomes.push(...(await settle([step])));
      return outcomes;
    }
  }

  async function apply(userId: string, ops: Op[]) {
    const steps = ops.map((op) =>
      disabled.includes(op.command)
        ? refused(stepOf(op, userId), "not_allowed")
        : stepOf(op, userId),
    );
    const outcomes: Outcome[] = [];
    for (const run of runsOf(steps)) outcomes.push(...(await settle(run)));
    const refusals = outcomes.flatMap((outcome) => outcome.refusals);
    const results = ops.map(({ id }, index): OpResult => ({
      id,
      refusal: refusals[index] ?? null,
    }));
    return { results, last: outcomes.at(-1) };
  }

  /** Work of the server's own, under the same locks, reactions and versions as an op. */
  async function perform(step: Step): Promise<{ changed: boolean }> {
    const outcome = await commit([step]);
    const [refusal] = outcome.refusals;
    if (refusal) throw new Error(`The server's own step was refused: ${refusal.code}`);
    return { changed: outcome.commit.changes.length > 0 };
  }

  return {
    push: async (userId: string, ops: Op[]) => (await apply(userId, ops)).results,
    perform,

    async sync({ userId, ops, cursors }: SyncRequest): Promise<SyncResponse> {
      const { results, last } = await apply(userId, ops);
      return { results, ...(await pull(store, userId, cursors, pageRows, last)), now: clock() };
    },

    sweep: () =>
      sweep(store, clock(), (step) =>
        perform(step).catch((error: unknown) => {
          if (isOutage?.(error)) throw error;
          report(error);
          return { changed: false };
        }),
      ),

    roomsOf: (userId: string) => roomsOf(store, userId),

    /** From now on, each commit that changes rows is announced in these rooms. */
    announceIn(rooms: Rooms): void {
      listeners.add((commit) => void announce(store, commit, rooms).catch(report));
    },
  };
}

function refused(step: Step, code: Refusal["code"]): Step {
  return { ...step, reads: [], phases: [() => refuse(code)] };
}

/** Consecutive ops for one scope share a transaction. */
function runsOf(steps: Step[]): Step[][] {
  const runs: Step[][] = [];
  for (const step of steps) {
    const run = runs.at(-1);
    if (run && run[0]?.scopes[0] === step.scopes[0]) run.push(step);
    else runs.push([step]);
  }
  return runs;
}
