import { z } from "zod";
import type { Context } from "../engine/context";
import { cents, isoDate, line, newRowId, rowId } from "../engine/fields";
import { derivedId } from "../engine/ids";
import { byId } from "../engine/query";
import { groupCommand, ofGroup } from "../people/access";
import { localDate } from "../schedule/local-time";
import { periodOf } from "./ledger";

export const EXPENSE_DESCRIPTION_MAX = 80;

export const expenseFields = z.object({
  description: line(EXPENSE_DESCRIPTION_MAX),
  amountCents: cents,
  date: isoDate.startsWith("20"),
});

const reads = ({ expenseId }: { expenseId: string }) => [byId("expenses", expenseId)];

export const addExpense = groupCommand(
  { expenseId: newRowId, ...expenseFields.shape },
  {
    kind: "record",
    rank: "admin",
    reads,
    run(ctx, { expenseId, groupId, description, amountCents, date }, { me }) {
      ctx.insert("expenses", {
        ...{ groupId, description, amountCents, date },
        id: expenseId,
        kind: "typed",
        period: periodOf(date),
        createdBy: me.id,
        deleted: false,
      });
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
      ctx.update("expenses", ofGroup(ctx.get("expenses", expenseId), groupId).id, { deleted });
    },
  },
);

const keeperExpenseId = (inviteId: string) => derivedId("keeper expense", inviteId);

/** Sets a booking's one expense, dated the day on which it is first set. Zero removes it. */
export function setKeeperExpense(
  ctx: Context,
  { groupId, inviteId, cents }: { groupId: string; inviteId: string; cents: number },
): void {
  const id = keeperExpenseId(inviteId);
  ctx.preload([byId("groups", groupId), byId("expenses", id)]);
  // A booking outlives its group, and a keeper's device does not have the group.
  const group = ctx.get("groups", groupId);
  if (!group) return;
  if (cents === 0) ctx.remove("expenses", id);
  else if (ctx.get("expenses", id)) ctx.update("expenses", id, { amountCents: cents });
  else {
    const date = localDate(ctx.now, group.zone);
    ctx.insert("expenses", {
      ...{ id, groupId, date },
      kind: "keeper",
      description: "",
      amountCents: cents,
      period: periodOf(date),
      createdBy: null,
      deleted: false,
    });
  }
}
