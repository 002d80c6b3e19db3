import { z } from "zod";
import { changesTo } from "../engine/changes";
import type { Context } from "../engine/context";
import { cents } from "../engine/fields";
import { derivedId } from "../engine/ids";
import { query } from "../engine/query";
import { whenSaved } from "../engine/topic";
import { groupCommand } from "../people/access";
import { notOvertaken } from "../people/edits";
import { entriesOf, figuresOf } from "./figures";
import type { Entries } from "./figures";
import type { Expense, ExpenseLine } from "./rows";

const TABLES = ["charges", "payments", "incomes", "expenses"] as const;

type Entry = Entries[keyof Entries][number];

const lineOf = ({ id, kind, description, amountCents, date }: Expense): ExpenseLine => ({
  ...{ id, kind, description, amountCents, date },
});

/** Adds one entry to its month's statement, or takes it out. */
function count(ctx: Context, table: keyof Entries, entry: Entry, sign: 1 | -1): void {
  const { expected, received, spent } = figuresOf({ [table]: [entry] });
  if (!expected && !received && !spent) return;
  const { groupId, period } = entry;
  const id = derivedId("statement", groupId, period);
  const blank = { id, groupId, period, expected: 0, received: 0, spent: 0, expenses: [] };
  const month = ctx.get("statements", id) ?? ctx.insert("statements", blank);
  const expenses = month.expenses.filter((line) => line.id !== entry.id);
  if (spent && sign > 0) expenses.push(lineOf(entry as Expense));
  ctx.update("statements", id, {
    expected: month.expected + sign * expected,
    received: month.received + sign * received,
    spent: month.spent + sign * spent,
    expenses,
  });
}

const weightOf = (table: keyof Entries, entry: Entry | undefined) =>
  entry &&
  JSON.stringify([
    entry.period,
    table === "expenses" && lineOf(entry as Expense),
    figuresOf({ [table]: [entry] }),
  ]);

/** Keeps what members see in step with an entry that was made, changed or removed. */
export function restate(ctx: Context, table: keyof Entries, after?: Entry, before?: Entry): void {
  const groupId = (after ?? before)?.groupId;
  if (ctx.guessing || !groupId) return;
  if (before && weightOf(table, after) === weightOf(table, before)) return;
  if (!ctx.get("books", groupId)?.open) return;
  if (before) count(ctx, table, before, -1);
  if (after) count(ctx, table, after, 1);
}

export const statementsFollowEntries = TABLES.map((table) =>
  whenSaved(table, (ctx, after, before) => restate(ctx, table, after, before)),
);

function openToMembers(ctx: Context, groupId: string): void {
  ctx.preload(TABLES.map((table) => query(table, { groupId })));
  const entries = entriesOf(ctx, { groupId });
  const periods = new Set(TABLES.flatMap((table) => entries[table].map(({ period }) => period)));
  ctx.preload(
    [...periods].map((period) =>
      query("statements", { id: derivedId("statement", groupId, period) }),
    ),
  );
  for (const table of TABLES) for (const entry of entries[table]) count(ctx, table, entry, 1);
}

const bookSettings = z.object({
  /** Negative when the kitty began in debt. */
  openingCents: z.int().min(-100_000_000).max(100_000_000),
  fineCents: cents.nullable(),
  open: z.boolean(),
});

/** Carries only the settings that the owner changed. */
export const editBooks = groupCommand(
  { changes: changesTo(bookSettings) },
  {
    kind: "request",
    rank: "owner",
    run(ctx, { groupId, changes }) {
      const wasOpen = ctx.need("books", groupId).open;
      const standing = notOvertaken(ctx, { table: "books", id: groupId, groupId }, changes);
      const { open } = ctx.update("books", groupId, standing);
      if (ctx.guessing || open === wasOpen) return;
      if (open) openToMembers(ctx, groupId);
      // Only its removal takes a row off the members' phones.
      else for (const { id } of ctx.where("statements", { groupId })) ctx.remove("statements", id);
    },
  },
);
