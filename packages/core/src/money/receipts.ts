import type { Context } from "../engine/context";
import { byId } from "../engine/query";
import type { Reader } from "../engine/query";
import { notify } from "../notices/notify";
import { adminsOf, personIn } from "../people/access";
import type { Group, Membership } from "../people/rows";
import { localDate } from "../schedule/local-time";
import { dueOn, passCreditOn, payingHostOf, periodOf, saveCharge } from "./ledger";
import { moneyNotices } from "./notices";
import { reversalIdOf } from "./rows";
import type { Charge, Payment } from "./rows";

export const isReversed = (db: Reader, paymentId: string) =>
  db.get("payments", reversalIdOf(paymentId)) !== undefined;

/** The charge's payments that someone who knew of these had not heard of. */
function unknownPayments(ctx: Context, charge: Charge, knew: readonly string[]): Payment[] {
  const others = charge.paymentIds.filter((id) => !knew.includes(id));
  if (others.length === 0) return [];
  ctx.preload([
    ...others.map((id) => byId("payments", id)),
    ...knew.map((id) => byId("secondMarks", id)),
  ]);
  const marked = knew.map((id) => ctx.get("secondMarks", id)?.paymentId);
  return others.filter((id) => !marked.includes(id)).flatMap((id) => ctx.get("payments", id) ?? []);
}

/** The payment that is this very money: as much, paid the same way, and unknown to whoever marks it. */
export function sameAs(
  ctx: Context,
  charge: Charge,
  { cents, method }: Pick<Payment, "cents" | "method">,
  knew: readonly string[],
): Payment | undefined {
  return unknownPayments(ctx, charge, knew).find((p) => p.cents === cents && p.method === method);
}

type Mark = Pick<Payment, "id" | "recordedBy" | "createdAt" | "arrivedAt">;

export const markBy = (ctx: Context, admin: Membership, id: string): Mark => ({
  id,
  recordedBy: admin.id,
  createdAt: ctx.actedAt,
  arrivedAt: ctx.now,
});

/** A Pix reaches one account whoever marks it. Cash may be in two pockets, which only people know. */
export function markAgain(ctx: Context, payment: Payment, mark: Mark): void {
  const { id: paymentId, groupId, cents } = payment;
  const inDoubt = payment.method === "cash" && payment.recordedBy !== mark.recordedBy;
  ctx.insert("secondMarks", { ...mark, groupId, paymentId, inDoubt });
  if (!inDoubt) return;
  const { id: membershipId } = personIn(ctx, groupId, payment.membershipId);
  const details = { groupId, membershipId, cents, tab: "finance" } as const;
  notify(ctx, adminsOf(ctx, groupId), moneyNotices.marked_twice, details);
}

/** Makes a payment of its own out of a second mark. */
export function countApart(ctx: Context, group: Group, payment: Payment, mark: Mark): void {
  const { id, recordedBy, createdAt, arrivedAt } = mark;
  ctx.remove("secondMarks", id);
  book(ctx, group, { ...payment, id, recordedBy, createdAt, arrivedAt });
}

export type Receipt = Omit<Payment, "groupId" | "period">;

/** Gives how much of it became credit. */
function book(ctx: Context, group: Group, receipt: Receipt): number {
  const { id: paymentId, chargeId, cents } = receipt;
  const person = personIn(ctx, group.id, receipt.membershipId);
  const holder = { groupId: group.id, membershipId: person.id };
  const takenOn = localDate(receipt.createdAt, group.zone);
  ctx.insert("payments", { ...receipt, ...holder, period: periodOf(takenOn) });

  const charge = chargeId === null ? null : ctx.need("charges", chargeId);
  const hostId = charge ? person.hostId && charge.hostId : payingHostOf(ctx, person);
  const share = { ...holder, hostId, paymentId };
  const needed = charge ? Math.min(cents, dueOn(charge)) : 0;
  if (needed > 0) ctx.append("shares", { ...share, chargeId, spare: false, cents: needed });
  if (charge) {
    const paymentIds = [...charge.paymentIds, paymentId];
    saveCharge(ctx, charge.id, { paidCents: charge.paidCents + needed, paymentIds });
  }
  if (needed === cents) return 0;
  ctx.append("shares", { ...share, chargeId: null, spare: true, cents: cents - needed });
  // A postponed game takes its charges to a later date than the cash that was taken for them.
  const date = !charge ? "" : charge.date < takenOn ? charge.date : takenOn;
  passCreditOn(ctx, { ...holder, date });
  return cents - needed;
}

/**
 * Records money that an admin has in hand. What its charge does not need is credit, and if that is
 * because of a payment that the admin did not know of, the admins are told.
 */
export function receive(ctx: Context, group: Group, receipt: Receipt, knew: string[] = []): void {
  const charge = receipt.chargeId === null ? null : ctx.need("charges", receipt.chargeId);
  const crossed = charge && unknownPayments(ctx, charge, knew).length > 0;
  const cents = book(ctx, group, receipt);
  if (!crossed || cents === 0) return;
  const { id: membershipId } = personIn(ctx, group.id, receipt.membershipId);
  const details = { groupId: group.id, membershipId, cents, tab: "finance" } as const;
  notify(ctx, adminsOf(ctx, group.id), moneyNotices.paid_twice, details);
}

/** Takes a payment's cents back from wherever they are now. Another admin's mark of it stands. */
export function reverse(ctx: Context, group: Group, payment: Payment, by: Membership): void {
  ctx.insert("payments", {
    ...payment,
    ...markBy(ctx, by, reversalIdOf(payment.id)),
    cents: -payment.cents,
  });
  const taken = ctx.where("shares", { paymentId: payment.id });
  for (const { id } of taken) ctx.remove("shares", id);
  for (const { chargeId, cents } of taken) {
    if (!chargeId) continue;
    saveCharge(ctx, chargeId, { paidCents: ctx.need("charges", chargeId).paidCents - cents });
  }
  const charge = payment.chargeId && ctx.get("charges", payment.chargeId);
  if (!charge) return;
  saveCharge(ctx, charge.id, { paymentIds: charge.paymentIds.filter((id) => id !== payment.id) });

  const marks = [...ctx.where("secondMarks", { paymentId: payment.id })];
  const [heir, ...others] = marks.sort((a, b) => a.createdAt - b.createdAt);
  if (heir) {
    countApart(ctx, group, payment, heir);
    for (const other of others) ctx.update("secondMarks", other.id, { paymentId: heir.id });
  }
  // Of two payments for one charge, the one that had become credit now pays it.
  passCreditOn(ctx, charge);
}
