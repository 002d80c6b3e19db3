import type { Context } from "../engine/context";
import { query } from "../engine/query";
import type { Reader } from "../engine/query";
import type { Match } from "../engine/table";
import { personIn } from "../people/access";
import type { Membership } from "../people/rows";
import { localDate } from "../schedule/local-time";
import type { Charge, ChargeState } from "./rows";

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

const WORST_FIRST: ChargeStatus[] = ["late", "open", "claimed", "paid", "waived"];

/** A person's status, from those of their charges. */
export const worstOf = (statuses: readonly ChargeStatus[]) =>
  WORST_FIRST.find((status) => statuses.includes(status)) ?? "void";

/** The month's charges, and the debts that are older than it. */
export function chargesOfMonth(db: Reader, whose: Match<Charge>, period: string): Charge[] {
  const older = db.where("charges", { ...whose, owed: true }).filter((c) => c.period < period);
  return [...older, ...db.where("charges", { ...whose, period })].sort(oldestFirst);
}

export const chargesIn = (db: Reader, membershipId: string, period: string) =>
  db.where("charges", { membershipId, period });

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

type Terms = Pick<Charge, "id" | "kind" | "date" | "amountCents"> & Partial<Charge>;

export const creditRead = (membershipId: string) => query("shares", { membershipId, spare: true });

/** Who is asked to pay for a guest, who may go on coming after their host has left. */
export const payingHostOf = (db: Reader, { hostId }: Membership) =>
  hostId && db.get("memberships", hostId)?.active ? hostId : null;

export function makeCharge(ctx: Context, person: Membership, terms: Terms): Charge {
  const hostId = payingHostOf(ctx, person);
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
    description: "",
    sessionId: null,
    paymentIds: [],
    createdBy: null,
    lateAt: null,
    chargedAt: ctx.now,
    paidAt: null,
    ...terms,
  });
  spendCredit(ctx, terms.id);
  return ctx.need("charges", terms.id);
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
  if (due < dueOn(charge)) saveCharge(ctx, chargeId, { paidCents: charge.amountCents - due });
}

/** Money that is not needed goes to the person's charges from that date on, which may exist already. */
export function passCreditOn(
  ctx: Context,
  { groupId, membershipId, date }: Pick<Charge, "groupId" | "membershipId" | "date">,
): void {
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
  if (ctx.need("charges", id).state === "waived") dropCharge(ctx, id, "waived");
  else dropCharge(ctx, id, "void", calledOff);
}

export function restoreCharge(ctx: Context, id: string): void {
  saveCharge(ctx, id, { state: "open", calledOff: false });
  spendCredit(ctx, id);
}
