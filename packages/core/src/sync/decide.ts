import { Unloaded } from "../engine/query";
import type { Query } from "../engine/query";
import { QuerySet } from "../engine/query-set";
import type { Refusal } from "../engine/refusal";
import type { RowSet } from "../engine/row-set";
import { MAX_OPS_PER_REQUEST } from "./protocol";
import type { DeviceMark, OpResult } from "./protocol";
import { runStep } from "./step";
import type { Step } from "./step";
import type { Commit, UserStanding } from "./store";

/** A step that a device sent, which runs once however often it comes. */
export interface SentStep extends Step {
  sent?: { mark: DeviceMark; id: string; seq: number; isFirst: boolean; token?: string };
}

export interface Outcome {
  /** One for each step. */
  refusals: (Refusal | null)[];
  commit: Commit;
  /** Of the user whose ops these were, just after the commit, if that is known without a read. */
  standing?: UserStanding;
}

export const sentOf = (steps: SentStep[]) =>
  steps.map((step) => step.sent).filter((each) => each !== undefined);

/** The head of a queue that 0.1.0 left may have been run, and its answer lost. */
export const oldQueueIds = (sent: { id: string; seq: number }[]) =>
  sent.filter(({ seq }) => seq <= MAX_OPS_PER_REQUEST).map(({ id }) => id);

/** Goes on past a step that lacks rows, so that one fetch serves the whole run. */
export function decide(
  steps: Step[],
  rows: RowSet,
  isLoaded: (read: Query) => boolean,
  recorded: OpResult[],
  now: number,
) {
  const known = new Map(recorded.map((result) => [result.id, result.refusal]));
  const missing = new QuerySet();
  const refusals = steps.map((step) => {
    const earlier = step.opId ? known.get(step.opId) : undefined;
    if (earlier !== undefined) return earlier;
    try {
      const refusal = runStep(step, rows, isLoaded, { now, guessing: false });
      if (step.opId) known.set(step.opId, refusal);
      return refusal;
    } catch (error) {
      if (error instanceof Unloaded) missing.add(error.queries);
      else if (missing.all.length === 0) throw error;
      return null;
    }
  });
  return { refusals, missing: missing.all };
}
