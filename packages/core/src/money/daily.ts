import { checkIn, checkInMany, SELF_UNDO_WITHIN } from "../attendance/check-in";
import { attendanceIdOf } from "../attendance/rows";
import type { Context } from "../engine/context";
import { derivedId } from "../engine/ids";
import { byId, query } from "../engine/query";
import type { Query, Reader } from "../engine/query";
import { refuse } from "../engine/refusal";
import { readsAfter, whenSaved } from "../engine/topic";
import type { Membership } from "../people/rows";
import { isAdmin } from "../people/viewer";
import type { Session } from "../schedule/rows";
import {
  creditRead,
  dropCharge,
  makeCharge,
  periodOf,
  restoreCharge,
  saveCharge,
  voidUnlessWaived,
} from "./ledger";
import { isMerging } from "./merge";
import type { Charge } from "./rows";

const dailyChargeId = (sessionId: string, membershipId: string) =>
  derivedId("daily charge", sessionId, membershipId);

/** Not found by its id, which a charge keeps when it follows a guest to their account. */
export function dailyChargeOf(db: Reader, sessionId: string, personId: string): Charge | undefined {
  return db.where("charges", { sessionId, membershipId: personId })[0];
}

const chargeReads = (sessionId: string, membershipId: string): Query[] => [
  query("charges", { sessionId, membershipId }),
  byId("charges", dailyChargeId(sessionId, membershipId)),
  creditRead(membershipId),
];

export const checkInReads = [
  readsAfter(checkIn, ({ sessionId, membershipId }) => chargeReads(sessionId, membershipId)),
  readsAfter(checkInMany, ({ sessionId, membershipIds }) =>
    membershipIds.flatMap((id) => chargeReads(sessionId, id)),
  ),
];

/** A phone's clock can be set back, so a player's time to undo runs from when the fee was made. */
function dodgesFee(ctx: Context, { membershipId, chargedAt }: Charge, checkedOutBy: string | null) {
  if (checkedOutBy !== membershipId || ctx.now - chargedAt <= SELF_UNDO_WITHIN) return false;
  const person = ctx.need("memberships", membershipId);
  return person.userId === ctx.userId && !isAdmin(person);
}

/** A game that is history may be corrected long after someone changed how they pay. */
function paysFor(db: Reader, game: Session, { id, kind, billing }: Membership): boolean {
  const byTheGame = kind === "guest" || (kind !== "keeper" && billing === "daily");
  if (!game.closed) return byTheGame;
  const charges = db
    .where("charges", { groupId: game.groupId, period: periodOf(game.date) })
    .filter(({ membershipId }) => membershipId === id);
  const wasMonthly = charges.some((charge) => charge.kind === "monthly");
  return charges.some(({ sessionId }) => sessionId === game.id) || (byTheGame && !wasMonthly);
}

function chargeForGame(ctx: Context, game: Session, person: Membership, amountCents: number) {
  const id = dailyChargeId(game.id, person.id);
  const terms = { id, date: game.date, sessionId: game.id, amountCents, lateAt: null };
  makeCharge(ctx, person, { ...terms, kind: "daily" });
  return id;
}

/**
 * The charge that a phone with no signal took cash for. If the server made none, because the person
 * had become monthly, the fee was dropped or the game called off, it is made void: the cash is credit.
 */
export function chargeAtTheDoor(ctx: Context, game: Session, person: Membership, cents: number) {
  const made = dailyChargeOf(ctx, game.id, person.id);
  if (made || person.kind === "keeper") return made;
  const id = chargeForGame(ctx, game, person, cents);
  dropCharge(ctx, id, "void");
  return ctx.need("charges", id);
}

export const chargeCheckIns = whenSaved("attendances", (ctx, attendance, before) => {
  const { sessionId, membershipId, checkedIn } = attendance;
  if (checkedIn === (before?.checkedIn ?? false) || isMerging(ctx)) return;
  ctx.preload([
    ...chargeReads(sessionId, membershipId),
    byId("sessions", sessionId),
    byId("memberships", membershipId),
  ]);
  const charge = dailyChargeOf(ctx, sessionId, membershipId);
  if (!checkedIn) {
    if (charge && dodgesFee(ctx, charge, attendance.checkInBy)) refuse("not_allowed");
    if (charge) voidUnlessWaived(ctx, charge.id);
    return;
  }
  const game = ctx.get("sessions", sessionId);
  const person = ctx.get("memberships", membershipId);
  if (!game || !person || game.cancelledAt !== null || !paysFor(ctx, game, person)) return;
  if (charge?.state === "void") {
    saveCharge(ctx, charge.id, { chargedAt: ctx.now });
    restoreCharge(ctx, charge.id);
  }
  if (!charge && game.dailyFeeCents !== null) chargeForGame(ctx, game, person, game.dailyFeeCents);
});

/** The charge becomes what it would be had it never been waived. */
export function liftWaiver(ctx: Context, { id, sessionId, membershipId }: Charge): void {
  if (sessionId && !ctx.get("attendances", attendanceIdOf(sessionId, membershipId))?.checkedIn) {
    dropCharge(ctx, id, "void");
  } else if (sessionId && ctx.need("sessions", sessionId).cancelledAt !== null) {
    dropCharge(ctx, id, "void", true);
  } else restoreCharge(ctx, id);
}

function preloadMoney(ctx: Context, charges: readonly Charge[]): void {
  ctx.preload(
    charges.flatMap(({ id, membershipId }) => [
      byId("memberships", membershipId),
      query("shares", { chargeId: id }),
      query("charges", { membershipId, owed: true }),
      creditRead(membershipId),
    ]),
  );
}

export const chargesFollowGames = whenSaved("sessions", (ctx, game, before) => {
  const cancelled = game.cancelledAt !== null;
  if (!before || (cancelled === (before.cancelledAt !== null) && game.date === before.date)) return;
  const charges = ctx.where("charges", { sessionId: game.id });
  preloadMoney(ctx, charges);
  for (const { id, state, calledOff } of charges) {
    saveCharge(ctx, id, { date: game.date, period: periodOf(game.date) });
    if (cancelled && state !== "void") voidUnlessWaived(ctx, id, true);
    if (!cancelled && calledOff) restoreCharge(ctx, id);
  }
});
