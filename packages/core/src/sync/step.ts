import type { Command } from "../engine/command";
import { Context } from "../engine/context";
import type { Occasion } from "../engine/context";
import { Unloaded } from "../engine/query";
import type { Query, Sight } from "../engine/query";
import { refuse, Refused } from "../engine/refusal";
import type { Refusal } from "../engine/refusal";
import type { Change, RowSet } from "../engine/row-set";
import type { Reaction } from "../engine/topic";
import { commands, furtherReads, reactions, tables } from "../rulebook";
import type { Op } from "./protocol";

const MAX_REACTION_ROUNDS = 20;

/** One all-or-nothing piece of work: an op, a due row's timers, or an account's erasure. */
export interface Step {
  /** Set for an op, whose result is recorded so that a repeat is not run again. */
  opId?: string;
  seed: string;
  userId: string | null;
  actedAt?: number;
  isRecord?: boolean;
  tellsEveryone?: boolean;
  scopes: string[];
  /** What to fetch with the lock. An op's are worked out only if there is a fetch. */
  reads: Query[] | (() => Query[]);
  /** Run in order, each followed by the reactions to what it changed. */
  phases: ((ctx: Context) => void)[];
}

const commandsByName = new Map<string, Command>(Object.entries(commands));

export function commandOf(op: Pick<Op, "command">): Command | undefined {
  return commandsByName.get(op.command);
}

function readsOf(command: Command, input: unknown, userId: string): Query[] {
  let reads = command.reads?.(input, userId) ?? [];
  for (const further of furtherReads) {
    if (further.command === command) reads = reads.concat(further.reads(input, userId));
  }
  return reads;
}

/** The op as it is queued: its input also holds what its user saw. */
export function asSeenBy(sight: Omit<Sight, "now">, op: Op): Op {
  const command = commandOf(op);
  const parsed = command?.sees && command.input.safeParse(op.input);
  if (!parsed?.success) return op;
  const seen = command?.sees?.({ ...sight, now: op.actedAt }, parsed.data, op.id);
  return { ...op, input: { ...seen, ...(op.input as object) } };
}

export function stepOf(op: Op, userId: string): Step {
  const command = commandOf(op);
  const parsed = command?.input.safeParse(op.input);
  const valid = command && parsed?.success;
  return {
    opId: op.id,
    seed: `${userId}/${op.id}`,
    userId,
    actedAt: op.actedAt,
    isRecord: command?.kind === "record",
    tellsEveryone: command?.tellsEveryone,
    scopes: (valid && command.scopes?.(parsed.data, userId)) || [userId],
    reads: valid ? () => readsOf(command, parsed.data, userId) : [],
    phases: [
      (ctx) => (valid ? command.run(ctx as Context<string>, parsed.data) : refuse("invalid")),
    ],
  };
}

/** Applies a step to the rows, or leaves them as they were. The device and the server share it. */
export function runStep(
  step: Step,
  rows: RowSet,
  isLoaded: (query: Query) => boolean,
  { now, guessing, atTap = false }: Pick<Occasion, "now" | "guessing"> & { atTap?: boolean },
): Refusal | null {
  const start = rows.mark;
  const actedAt = Math.min(step.actedAt ?? now, now);
  const { seed, userId } = step;
  const happened = !!step.isRecord && !atTap;
  const occasion = { seed, userId, now, actedAt, guessing, happened };
  const ctx = new Context(tables, rows, isLoaded, occasion);
  try {
    for (const phase of step.phases) {
      const mark = rows.mark;
      phase(ctx);
      react(ctx, rows, mark);
    }
    ctx.budget.check();
    return null;
  } catch (error) {
    rows.undo(start);
    if (error instanceof Refused) return error.refusal;
    throw error;
  }
}

const reactionsByTable = new Map(
  reactions.map(({ table }) => [table, reactions.filter((each) => each.table === table)]),
);

/** In the rulebook's order. Most rounds change only one table that has any. */
function reactionsTo(changes: Change[]): Reaction[] {
  let found: Reaction[] | undefined;
  for (const { table } of changes) {
    const own = reactionsByTable.get(table);
    if (own && found && own !== found) return reactions;
    found ??= own;
  }
  return found ?? [];
}

function react(ctx: Context, rows: RowSet, mark: number, round = 0): void {
  if (rows.mark === mark) return;
  const changes = rows.changes(mark);
  if (changes.length === 0) return;
  if (round === MAX_REACTION_ROUNDS) throw new Error("Reactions do not settle");
  const next = rows.mark;
  // Goes on past a reaction that lacks rows, so that one fetch serves the whole round.
  const missing: Query[] = [];
  for (const reaction of reactionsTo(changes)) {
    for (const { table, before, after } of changes) {
      try {
        if (table === reaction.table && after) reaction.run(ctx, after, before);
      } catch (error) {
        if (error instanceof Unloaded) missing.push(...error.queries);
        else if (missing.length === 0) throw error;
      }
    }
  }
  if (missing.length > 0) throw new Unloaded(missing);
  react(ctx, rows, next, round + 1);
}
