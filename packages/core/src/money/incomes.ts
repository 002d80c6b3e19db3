import { z } from "zod";
import { newRowId, rowId } from "../engine/fields";
import { byId } from "../engine/query";
import { groupCommand, ofGroup } from "../people/access";
import { notOvertaken } from "../people/edits";
import { entryFields } from "./expenses";
import { periodOf } from "./ledger";

const reads = ({ incomeId }: { incomeId: string }) => [byId("incomes", incomeId)];

export const addIncome = groupCommand(
  { incomeId: newRowId, ...entryFields.shape },
  {
    kind: "record",
    rank: "admin",
    reads,
    run(ctx, { incomeId: id, groupId, description, amountCents, date }, { me }) {
      if (ctx.get("incomes", id)?.groupId === groupId) return;
      const entry = { id, groupId, description, amountCents, date, period: periodOf(date) };
      ctx.insert("incomes", { ...entry, createdBy: me.id, deleted: false });
    },
  },
);

export const deleteIncome = groupCommand(
  { incomeId: rowId, deleted: z.boolean() },
  {
    kind: "request",
    rank: "owner",
    reads,
    run(ctx, { groupId, incomeId, deleted }) {
      const { id } = ofGroup(ctx.get("incomes", incomeId), groupId);
      ctx.update("incomes", id, notOvertaken(ctx, { table: "incomes", id, groupId }, { deleted }));
    },
  },
);
