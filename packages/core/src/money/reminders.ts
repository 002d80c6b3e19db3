import type { Context } from "../engine/context";
import { byId } from "../engine/query";
import { whenSaved } from "../engine/topic";
import { notify } from "../notices/notify";
import { dueOn, sumOf } from "./ledger";
import { moneyNotices } from "./notices";
import type { Charge } from "./rows";

function remindPayers(ctx: Context, groupId: string, charges: readonly Charge[]): void {
  const open = charges.filter(({ state }) => state === "open");
  const payerIds = [...new Set(open.map(({ payerId }) => payerId))];
  ctx.preload(payerIds.map((id) => byId("memberships", id)));
  const payers = payerIds.map((id) => ctx.need("memberships", id));
  ctx.preload(payers.flatMap(({ userId }) => (userId ? byId("noticeSettings", userId) : [])));
  for (const payer of payers) {
    const own = open.filter(({ payerId }) => payerId === payer.id);
    const facts = { groupId, cents: sumOf(own, dueOn), tab: "finance" } as const;
    notify(ctx, [payer], moneyNotices.reminder_fee_due, facts);
  }
}

export const remindOfFees = [
  whenSaved("charges", (ctx, charge, before) => {
    if (ctx.guessing || before || charge.kind !== "monthly") return;
    remindPayers(ctx, charge.groupId, [charge]);
  }),
  // Not at the check-in: most daily fees are paid at the court.
  whenSaved("sessions", (ctx, { id, groupId, closed }, before) => {
    if (ctx.guessing || !closed || before?.closed !== false) return;
    remindPayers(ctx, groupId, ctx.where("charges", { sessionId: id }));
  }),
];
