import { DateTime } from "luxon";
import { z } from "zod";
import type { Context } from "../engine/context";
import { cents, isoDate, line, newRowId, rowId } from "../engine/fields";
import { derivedId } from "../engine/ids";
import { byId } from "../engine/query";
import { timer } from "../engine/topic";
import { DATE_WORDS } from "../input";
import { groupCommand, ofGroup } from "../people/access";
import { notOvertaken } from "../people/edits";
import { isDormant } from "../schedule/game";
import { instantOf } from "../schedule/local-time";
import { periodOf } from "./ledger";
import { addMonths } from "./monthly";
import type { Expense } from "./rows";
import { restate } from "./statements";

export const DESCRIPTION_MAX = 80;

/** What an admin types for an expense, an income or a charge. */
export const entryFields = z.object({
  description: line(DESCRIPTION_MAX),
  amountCents: cents,
  date: isoDate.startsWith("20"),
});

const reads = ({ expenseId }: { expenseId: string }) => [byId("expenses", expenseId)];

function spend(ctx: Context, expense: Omit<Expense, "period" | "deleted">): void {
  ctx.insert("expenses", { ...expense, period: periodOf(expense.date), deleted: false });
}

/** The same day of the month after `date`, or that month's last. */
function nextTurn(firstDate: string, date: string, zone: string) {
  const month = DateTime.fromISO(addMonths(periodOf(date), 1), { zone: "utc" });
  const day = Math.min(Number(firstDate.slice(8)), month.daysInMonth ?? 1);
  const nextDate = month.set({ day }).toISODate() as string;
  return { nextDate, nextAt: instantOf(nextDate, "00:00", zone) };
}

export const addExpense = groupCommand(
  { expenseId: newRowId, ...entryFields.shape, monthly: z.boolean().default(false) },
  {
    kind: "record",
    rank: "admin",
    reads,
    run(ctx, { expenseId: id, groupId, description, amountCents, date, monthly }, { group, me }) {
      const entry = { id, groupId, description, amountCents, createdBy: me.id };
      spend(ctx, { ...entry, date, kind: "typed" });
      if (!monthly) return;
      ctx.insert("fixedExpenses", {
        ...entry,
        firstDate: date,
        ...nextTurn(date, date, group.zone),
      });
    },
  },
);

export const repeatExpenses = timer("fixedExpenses", {
  dueAt: (row) => row.nextAt,
  run(ctx, { id, groupId, description, amountCents, createdBy, firstDate, nextDate: date }) {
    if (!isDormant(ctx, groupId)) {
      const entry = { groupId, description, amountCents, createdBy, date };
      spend(ctx, { ...entry, id: derivedId("fixed expense", id, date), kind: "typed" });
    }
    ctx.update("fixedExpenses", id, nextTurn(firstDate, date, ctx.need("groups", groupId).zone));
  },
});

/** The months already added stay. */
export const stopRepeating = groupCommand(
  { expenseId: rowId },
  {
    kind: "request",
    rank: "admin",
    run(ctx, { groupId, expenseId }) {
      const fixed = ctx.get("fixedExpenses", expenseId);
      if (fixed) ctx.remove("fixedExpenses", ofGroup(fixed, groupId).id);
    },
  },
);

export const deleteExpense = groupCommand(
  { expenseId: rowId, deleted: z.boolean() },
  {
    kind: "request",
    rank: "owner",
    reads,
    run(ctx, { groupId, expenseId, deleted }) {
      const { id } = ofGroup(ctx.get("expenses", expenseId), groupId);
      ctx.update(
        "expenses",
        id,
        notOvertaken(ctx, { table: "expenses", id, groupId }, { deleted }),
      );
    },
  },
);

type KeeperFee = {
  groupId: string;
  inviteId: string;
  cents: number;
  date: string;
  startTime: string;
};

const keeperExpenseId = (inviteId: string) => derivedId("keeper expense", inviteId);

/** Sets a booking's one expense, which belongs to the day of its game. Zero removes it. */
export function setKeeperExpense(
  ctx: Context,
  { groupId, inviteId, cents, date, startTime }: KeeperFee,
): void {
  const id = keeperExpenseId(inviteId);
  ctx.preload([byId("groups", groupId), byId("expenses", id)]);
  // A booking outlives its group, and a keeper's device does not have the group.
  if (!ctx.get("groups", groupId)) return;
  const made = ctx.get("expenses", id);
  const description = `${DATE_WORDS.pt.dayAndMonth(date)} ${startTime}`;
  const entry = { description, amountCents: cents, date };
  if (cents === 0) {
    ctx.remove("expenses", id);
    restate(ctx, "expenses", undefined, made);
  } else if (made) ctx.update("expenses", id, { ...entry, period: periodOf(date) });
  else spend(ctx, { ...entry, id, groupId, kind: "keeper", createdBy: null });
}

export const expenseTitle = (
  { kind, description }: { kind?: Expense["kind"]; description: string },
  keeper: string,
) => [kind === "keeper" && keeper, description].filter(Boolean).join(" · ");
