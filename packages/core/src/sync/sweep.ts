import { byId } from "../engine/query";
import { timers } from "../rulebook";
import type { Step } from "./step";
import type { DueRow, Store } from "./store";

const BATCH = 200;

/**
 * Runs every timer that is due, and those that fall due because of them. Each row is read again
 * under its lock, so several processes may sweep at once.
 */
export async function sweep(
  store: Store,
  now: number,
  run: (step: Step) => Promise<{ changed: boolean }>,
): Promise<void> {
  // A row whose timers fail or change nothing waits for the next sweep, and starves no other.
  const stuck = new Set<string>();
  for (;;) {
    const due = (await store.due(now, BATCH + stuck.size)).filter(({ id }) => !stuck.has(id));
    if (due.length === 0) return;
    for (const row of due) if (!(await run(timerStep(row))).changed) stuck.add(row.id);
  }
}

function timerStep({ table, id, scope }: DueRow): Step {
  return {
    seed: id,
    userId: null,
    scopes: [scope],
    reads: [byId(table, id)],
    phases: timers
      .filter((timer) => timer.table === table)
      .map((timer) => (ctx) => {
        const row = ctx.get(table, id);
        if (row && (timer.dueAt(row) ?? Infinity) <= ctx.now) timer.run(ctx, row);
      }),
  };
}
