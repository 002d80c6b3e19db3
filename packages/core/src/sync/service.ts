import type { ServerReader } from "../engine/query";
import { refuse } from "../engine/refusal";
import type { Refusal } from "../engine/refusal";
import { announce, roomsOf } from "./announce";
import type { Rooms } from "./announce";
import { BusyScopes } from "./busy-scopes";
import type { Outcome, SentStep } from "./decide";
import { inOrder, markAfterLoss, OutOfStep } from "./devices";
import type { Gate } from "./gate";
import { look } from "./look";
import type { DeviceMark, Op, OpResult, SyncRequest, SyncResponse } from "./protocol";
import { pull } from "./pull";
import { stepOf } from "./step";
import type { Step } from "./step";
import type { Commit, Store, UserStanding } from "./store";
import { createSweep, unhurriedOf } from "./sweep";
import type { SweepOptions } from "./sweep";
import { transact } from "./transact";

/** A request's later transactions wait for other people's, so a long batch slows only its sender. */
const RUNS_AT_ONCE = 3;

export interface SyncServiceOptions extends SweepOptions {
  /** A fault of the database itself: the request fails, and the device sends its ops again. */
  isOutage?: (error: unknown) => boolean;
  /** Commands that this server's operator has turned off. */
  disabled?: readonly string[];
  pageRows?: number;
  /** Names this build of the rules and tables. Rows that another one sent are loaded again. */
  edition?: string;
}

/** The one write path, over any store. */
export function createWritePath(options: SyncServiceOptions) {
  const { store, clock, report, isOutage, disabled = [], pageRows = 500, edition = "" } = options;
  const unhurried = unhurriedOf(options);
  const listeners = new Set<(commit: Commit) => void>();
  const busy = new BusyScopes();

  async function commit(steps: SentStep[], on = store) {
    const outcome = await transact(on, busy, steps, clock);
    if (outcome.commit.changes.length > 0) for (const listen of listeners) listen(outcome.commit);
    return outcome;
  }

  /** No op can jam the queue: a run that throws is redone singly, and the culprit refused. */
  async function settle(run: SentStep[], outcomes: Outcome[], on: Store): Promise<void> {
    try {
      outcomes.push(await commit(run, on));
    } catch (error) {
      if (error instanceof OutOfStep || isOutage?.(error)) throw error;
      if (run.length === 1) {
        report(error);
        outcomes.push(await commit(run.map((step) => refused(step, { code: "failed" }))));
      } else for (const step of run) await settle([step], outcomes, on);
    }
  }

  function stepFor(op: Op, userId: string, gate?: Gate) {
    const refusal: Refusal | undefined = disabled.includes(op.command)
      ? { code: "not_allowed" }
      : gate?.refusalOf(op);
    return refusal ? refused(stepOf(op, userId), refusal) : stepOf(op, userId);
  }

  /** Stops at an op that is out of step, and gives the mark that the device must take. */
  async function apply(ops: Op[], steps: SentStep[], gate?: Gate) {
    const outcomes: Outcome[] = [];
    let correction: DeviceMark | undefined;
    try {
      for (const [index, run] of runsOf(steps).entries()) {
        await (index < RUNS_AT_ONCE
          ? settle(run, outcomes, store)
          : unhurried((on) => settle(run, outcomes, on)));
      }
    } catch (error) {
      if (!(error instanceof OutOfStep)) throw error;
      correction = error.mark;
    }
    gate?.added(
      outcomes.flatMap(({ commit }) => commit.changes).filter(({ before }) => !before).length,
    );
    const refusals = outcomes.flatMap((outcome) => outcome.refusals);
    const results = ops
      .slice(0, refusals.length)
      .map(({ id }, index): OpResult => ({ id, refusal: refusals[index] ?? null }));
    return { results, correction, last: outcomes.at(-1) };
  }

  /** A request with no ops also learns whether the server still has those sent before. */
  async function listen({ userId, device: mark }: SyncRequest, token?: string) {
    const asked = mark ? { userId, id: mark.id } : undefined;
    const found = await store.fetch({ queries: [], standingOf: userId, device: asked, token });
    const device = (mark && markAfterLoss(mark, found.device)) ?? mark;
    return { results: [], device, standing: found.standing as UserStanding, own: undefined };
  }

  async function answer(request: SyncRequest, gate?: Gate) {
    const { userId } = request;
    const ops = inOrder(request.ops);
    if (!ops[0]) return listen(request, gate?.token);
    const mark = request.device ?? { id: ops[0].id, seq: 0 };
    const steps = ops.map((op, index) =>
      Object.assign(stepFor(op, userId, gate), {
        sent: { mark, id: op.id, seq: op.seq, isFirst: index === 0, token: gate?.token },
      }),
    );
    const { results, correction, last } = await apply(ops, steps, gate);
    return {
      results,
      device: correction ?? { id: mark.id, seq: Math.max(mark.seq, ops.at(-1)?.seq ?? 0) },
      standing: last?.standing ?? (await store.standing(userId)),
      own: last?.commit,
    };
  }

  /** Work of the server's own, under the same locks, reactions and versions as an op. */
  async function perform(steps: Step[], on: Store): Promise<Commit> {
    const outcome = await commit(steps, on);
    const refusal = outcome.refusals.find((each) => each !== null);
    if (refusal) throw new Error(`The server's own step was refused: ${refusal.code}`);
    return outcome.commit;
  }

  return {
    /** Runs ops that come from no device, so a repeat runs again. */
    async push(userId: string, ops: Op[]): Promise<OpResult[]> {
      const steps = ops.map((op) => stepFor(op, userId));
      return (await apply(ops, steps)).results;
    },
    perform: (step: Step) => perform([step], store),
    /** The same for work that someone asked of a page, which the rules may refuse. */
    attempt: async (step: Step) => (await commit([step])).refusals[0] ?? null,
    look: <Seen>(view: (db: ServerReader, now: number) => Seen) => look(store, clock(), view),

    async sync(request: SyncRequest, gate?: Gate): Promise<SyncResponse> {
      const { results, device, standing, own } = await answer(request, gate);
      const pulled = await pull({ store, pageRows, edition }, request, standing, own);
      return { results, device, ...pulled, now: clock() };
    },

    sweep: createSweep(options, perform),

    roomsOf: (userId: string) => roomsOf(store, userId),

    /** From now on, each commit that changes rows is announced in these rooms. */
    announceIn(rooms: Rooms): void {
      listeners.add((commit) => void announce(store, commit, rooms).catch(report));
    },
  };
}

function refused(step: SentStep, { code, figures }: Refusal): SentStep {
  return { ...step, reads: [], phases: [() => refuse(code, figures)] };
}

/** Consecutive ops for one scope share a transaction. */
function runsOf(steps: SentStep[]): SentStep[][] {
  const runs: SentStep[][] = [];
  for (const step of steps) {
    const run = runs.at(-1);
    if (run && run[0]?.scopes[0] === step.scopes[0]) run.push(step);
    else runs.push([step]);
  }
  return runs;
}
