import type { Context } from "../engine/context";
import { query } from "../engine/query";
import type { Reader } from "../engine/query";
import type { Match } from "../engine/table";
import { personIn } from "../people/access";
import type { InGroup } from "../people/access";
import type { Membership } from "../people/rows";
import { localDate } from "../schedule/local-time";
import { paymentIdOf, reversalIdOf } from "./rows";
import type { Charge, ChargeState, Payment } from "./rows";

export const periodOf = (date: string) => date.slice(0, 7);
export const periodAt = (instant: number, zone: string) => periodOf(localDate(instant, zone));

export const sumOf = <Row>(rows: readonly Row[], cents: (row: Row) => number) =>
  rows.reduce((sum, row) => sum + cents(row), 0);

export const centsOf = (rows: readonly { cents: number }[]) => sumOf(rows, (row) => row.cents);

/** Neither waived nor void. */
export const stands = ({ state }: Pick<Charge, "state">) => state !== "waived" && state !== "void";

export const dueOn = (charge: Charge) => (charge.owed ? charge.amountCents - charge.paidCents : 0);

export const oldestFirst = (a: Charge, b: Charge) =>
  a.date === b.date ? 0 : a.date < b.date ? -1 : 1;

export type ChargeStatus = ChargeState | "late";

export function statusOf({ state, lateAt }: Charge, now: number): ChargeStatus {
  return state === "open" && lateAt !== null && now >= lateAt ? "late" : state;
}

/** The month's charges, and the debts that are older than it. */
export function chargesOfMonth(db: Reader, whose: Match<Charge>, period: string): Charge[] {
  const older = db.where("charges", { ...whose, owed: true }).filter((c) => c.period < period);
  return [...older, ...db.where("charges", { ...whose, period })].sort(oldestFirst);
}

export const creditOf = (db: Reader, membershipId: string) =>
  db.where("shares", { membershipId, spare: true });

function stateOf(charge: Charge): ChargeState {
  if (!stands(charge)) return charge.state;
  if (charge.paidCents >= charge.amountCents) return "paid";
  return charge.claimId ? "claimed" : "open";
}

/** Every change to a charge goes through here, so that its state follows its money. */
export function saveCharge(ctx: Context, id: string, patch: Partial<Charge>): Charge {
  const charge = { ...ctx.need("charges", id), ...patch };
  const state = stateOf(charge);
  return ctx.update("charges", id, {
    ...patch,
    state,
    owed: state === "open" || state === "claimed",
    paidAt: state === "paid" ? (charge.paidAt ?? ctx.now) : null,
  });
}

type Terms = Pick<Charge, "id" | "kind" | "date" | "sessionId" | "amountCents" | "lateAt">;

export const creditRead = (membershipId: string) => query("shares", { membershipId, spare: true });

export function makeCharge(ctx: Context, person: Membership, terms: Terms): void {
  // A guest may go on coming after their host has left.
  const hostId =
    person.hostId && ctx.get("memberships", person.hostId)?.active ? person.hostId : null;
  ctx.insert("charges", {
    groupId: person.groupId,
    membershipId: person.id,
    payerId: hostId ?? person.id,
    hostId,
    period: periodOf(terms.date),
    paidCents: 0,
    state: "open",
    owed: true,
    calledOff: false,
    claimId: null,
    round: 0,
    chargedAt: ctx.now,
    paidAt: null,
    ...terms,
  });
  spendCredit(ctx, terms.id);
}

/** Moves as much of the person's credit onto an open charge as it needs. */
export function spendCredit(ctx: Context, chargeId: string): void {
  const charge = ctx.need("charges", chargeId);
  if (charge.state !== "open") return;
  let due = dueOn(charge);
  for (const share of creditOf(ctx, charge.membershipId)) {
    if (due === 0) break;
    const cents = Math.min(share.cents, due);
    if (cents < share.cents) ctx.append("shares", { ...share, cents: share.cents - cents });
    ctx.update("shares", share.id, { chargeId, spare: false, cents });
    due -= cents;
  }
  saveCharge(ctx, chargeId, { paidCents: charge.amountCents - due });
}

/** Money that this charge does not need goes to the person's next, which may exist already. */
function passCreditOn(ctx: Context, { groupId, membershipId, date }: Charge): void {
  const person = personIn(ctx, groupId, membershipId);
  const owed = ctx.where("charges", { membershipId: person.id, owed: true });
  for (const next of owed.filter((each) => each.date >= date).sort(oldestFirst)) {
    spendCredit(ctx, next.id);
  }
}

/** Voids or waives it. Whatever was paid becomes credit. */
export function dropCharge(
  ctx: Context,
  id: string,
  state: "void" | "waived",
  calledOff = false,
): void {
  const charge = ctx.need("charges", id);
  saveCharge(ctx, id, { state, calledOff, paidCents: 0 });
  if (charge.paidCents === 0) return;
  for (const share of ctx.where("shares", { chargeId: id })) {
    ctx.update("shares", share.id, { chargeId: null, spare: true });
  }
  passCreditOn(ctx, charge);
}

/** A waiver is the owner's decision, which no cancellation or undone check-in overrides. */
export function voidUnlessWaived(ctx: Context, id: string, calledOff = false): void {
  if (ctx.need("charges", id).state !== "waived") dropCharge(ctx, id, "void", calledOff);
}

export function restoreCharge(ctx: Context, id: string): void {
  saveCharge(ctx, id, { state: "open", calledOff: false });
  spendCredit(ctx, id);
}

/**
 * Records money that an admin has in hand, which also answers any claim on the charge. If the
 * charge has stopped needing it meanwhile, it is credit.
 */
export function receive(
  ctx: Context,
  { group, me }: InGroup,
  chargeId: string,
  { cents, method }: Pick<Payment, "cents" | "method">,
): void {
  const charge = ctx.need("charges", chargeId);
  const person = personIn(ctx, group.id, charge.membershipId);
  const holder = { groupId: group.id, membershipId: person.id };
  const { id: paymentId } = ctx.insert("payments", {
    ...{ ...holder, chargeId, cents, method },
    id: paymentIdOf(chargeId, charge.round),
    period: periodAt(ctx.now, group.zone),
    recordedBy: me.id,
    createdAt: ctx.now,
  });
  const needed = Math.min(cents, dueOn(charge));
  const share = { ...holder, hostId: person.hostId && charge.hostId, paymentId };
  if (needed > 0) ctx.append("shares", { ...share, chargeId, spare: false, cents: needed });
  const paidCents = charge.paidCents + needed;
  saveCharge(ctx, chargeId, { paidCents, round: charge.round + 1, claimId: null });
  if (needed === cents) return;
  ctx.append("shares", { ...share, chargeId: null, spare: true, cents: cents - needed });
  passCreditOn(ctx, charge);
}

export const isReversed = (db: Reader, paymentId: string) =>
  db.get("payments", reversalIdOf(paymentId)) !== undefined;

/** Whether a payment was recorded since someone saw the charge at that round, and still counts. */
export const isPaidSince = (db: Reader, charge: Charge, round: number) =>
  round < charge.round && !isReversed(db, paymentIdOf(charge.id, charge.round - 1));

/** Takes a payment's cents back from wherever they are now. */
export function reverse(ctx: Context, payment: Payment, by: Membership): void {
  ctx.insert("payments", {
    ...payment,
    id: reversalIdOf(payment.id),
    cents: -payment.cents,
    recordedBy: by.id,
    createdAt: ctx.now,
  });
  const taken = ctx.where("shares", { paymentId: payment.id });
  for (const { id } of taken) ctx.remove("shares", id);
  for (const { chargeId, cents } of taken) {
    if (!chargeId) continue;
    saveCharge(ctx, chargeId, { paidCents: ctx.need("charges", chargeId).paidCents - cents });
  }
}
