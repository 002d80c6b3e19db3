import { checkIn, checkInMany, SELF_UNDO_WITHIN } from "../attendance/check-in";
import { attendanceIdOf } from "../attendance/rows";
import type { Context } from "../engine/context";
import { derivedId } from "../engine/ids";
import { byId, query } from "../engine/query";
import type { Query, Reader } from "../engine/query";
import { refuse } from "../engine/refusal";
import { readsAfter, whenSaved } from "../engine/topic";
import type { Membership } from "../people/rows";
import { HOUR, WEEK } from "../engine/time";
import { aboutGame } from "../notices/facts";
import { notify } from "../notices/notify";
import { isAdmin } from "../people/viewer";
import { currentGames, FINISHES_AFTER } from "../schedule/game";
import type { Session } from "../schedule/rows";
import { billingChangesOf, dateBillingChange, paysFor } from "./billing";
import { expectedFrom } from "./figures";
import {
  creditRead,
  dropCharge,
  makeCharge,
  periodOf,
  restoreCharge,
  saveCharge,
  stands,
  voidUnlessWaived,
} from "./ledger";
import { isMerging } from "./merge";
import { moneyNotices } from "./notices";
import type { Charge } from "./rows";

const dailyChargeId = (sessionId: string, membershipId: string) =>
  derivedId("daily charge", sessionId, membershipId);

/** Not found by its id, which a charge keeps when it follows a guest to their account. */
function dailyChargeOf(db: Reader, sessionId: string, personId: string): Charge | undefined {
  return db.where("charges", { sessionId, membershipId: personId })[0];
}

const chargeReads = (groupId: string, sessionId: string, membershipId: string): Query[] => [
  query("charges", { sessionId, membershipId }),
  byId("charges", dailyChargeId(sessionId, membershipId)),
  query("billingChanges", { membershipId }),
  creditRead(membershipId),
  byId("books", groupId),
];

export const checkInReads = [
  readsAfter(checkIn, ({ groupId, sessionId, membershipId }) =>
    chargeReads(groupId, sessionId, membershipId),
  ),
  readsAfter(checkInMany, ({ groupId, sessionId, membershipIds }) =>
    membershipIds.flatMap((id) => chargeReads(groupId, sessionId, id)),
  ),
];

/** A phone's clock can be set back, so a player's time to undo runs from when the fee was made. */
function dodgesFee(ctx: Context, { membershipId, chargedAt }: Charge, checkedOutBy: string | null) {
  if (checkedOutBy !== membershipId || ctx.now - chargedAt <= SELF_UNDO_WITHIN) return false;
  const person = ctx.need("memberships", membershipId);
  return person.userId === ctx.userId && !isAdmin(person);
}

function chargeForGame(ctx: Context, game: Session, person: Membership, terms: Terms): Charge {
  const id = dailyChargeId(game.id, person.id);
  return makeCharge(ctx, person, {
    id,
    kind: "daily",
    date: game.date,
    sessionId: game.id,
    ...terms,
  });
}

type Terms = Pick<Charge, "amountCents"> & Partial<Charge>;
const VOID = { state: "void", owed: false } as const;

/**
 * The charge that a phone with no signal took cash for. If the server made none, because the person
 * had become monthly or the fee was dropped, it is made void: the cash is credit.
 */
export function chargeAtTheDoor(ctx: Context, game: Session, person: Membership, cents: number) {
  const made = dailyChargeOf(ctx, game.id, person.id);
  if (made || person.kind === "keeper") return made;
  return chargeForGame(ctx, game, person, { ...VOID, amountCents: cents });
}

/** Gives someone who is checked in the charge that they should have. A cancelled game's waits for it. */
function bill(ctx: Context, game: Session, person: Membership): void {
  const charge = dailyChargeOf(ctx, game.id, person.id);
  const calledOff = game.cancelledAt !== null;
  if (!paysFor(ctx, game, person)) {
    if (charge) voidUnlessWaived(ctx, charge.id);
  } else if (charge?.state === "void") {
    saveCharge(ctx, charge.id, { chargedAt: ctx.now, calledOff });
    if (!calledOff) restoreCharge(ctx, charge.id);
  } else if (!charge && game.dailyFeeCents !== null) {
    const terms = { amountCents: game.dailyFeeCents, ...(calledOff && { ...VOID, calledOff }) };
    chargeForGame(ctx, game, person, terms);
  }
}

/** Until then, undoing a check-in is mending a slip of that night. */
export const DEBT_IS_OLD_AFTER = 12 * HOUR;

/**
 * Only the owner voids an old debt, and hears of anyone else's undoing that reaches one. Old is by
 * the server's time, since a phone's clock can be set back.
 */
function release(ctx: Context, game: Session, charge: Charge): void {
  const { id, groupId, membershipId, amountCents: cents } = charge;
  const oldFrom = Math.max(game.endsAt, charge.chargedAt) + DEBT_IS_OLD_AFTER;
  if (stands(charge) && ctx.now >= oldFrom) {
    const { ownerId } = ctx.need("groups", groupId);
    if (ctx.userId !== null && ctx.userId !== ownerId) {
      const details = { ...aboutGame(game), membershipId, cents, tab: "finance" } as const;
      notify(ctx, [{ userId: ownerId }], moneyNotices.old_debt_kept, details);
      return;
    }
  }
  voidUnlessWaived(ctx, id);
}

export const chargeCheckIns = whenSaved("attendances", (ctx, attendance, before) => {
  const { groupId, sessionId, membershipId, checkedIn } = attendance;
  const changedSides = checkedIn && attendance.inGoal !== before?.inGoal;
  if ((checkedIn === (before?.checkedIn ?? false) && !changedSides) || isMerging(ctx)) return;
  ctx.preload([
    ...chargeReads(groupId, sessionId, membershipId),
    byId("sessions", sessionId),
    byId("memberships", membershipId),
  ]);
  const game = ctx.get("sessions", sessionId);
  const person = ctx.get("memberships", membershipId);
  if (!game || !person) return;
  const charge = dailyChargeOf(ctx, sessionId, membershipId);
  if (checkedIn) bill(ctx, game, person);
  else if (charge && dodgesFee(ctx, charge, attendance.checkInBy)) refuse("not_allowed");
  else if (charge) release(ctx, game, charge);
});

/** Their attendances, or for a recent moment only those at current games, however old the group. */
function attendancesSince(ctx: Context, { id, groupId }: Membership, since: number) {
  if (since <= ctx.now - FINISHES_AFTER) return ctx.where("attendances", { membershipId: id });
  const lists = currentGames(ctx, groupId).map((game) => ({ sessionId: game.id }));
  ctx.preload(lists.map((list) => query("attendances", list)));
  return lists.flatMap((list) =>
    ctx.where("attendances", list).filter(({ membershipId }) => membershipId === id),
  );
}

/** A check-in may reach the server before or after the change that decides its fee. */
function billAgain(ctx: Context, person: Membership, since: number, period?: string): void {
  if (!person.active || isMerging(ctx)) return;
  const present = attendancesSince(ctx, person, since).filter(
    ({ checkedIn, checkInAt }) => checkedIn && (checkInAt ?? since) > since - CHECKED_IN_AHEAD,
  );
  ctx.preload(present.map(({ sessionId }) => byId("sessions", sessionId)));
  for (const game of present.flatMap(({ sessionId }) => ctx.get("sessions", sessionId) ?? [])) {
    if (game.endsAt >= since && (!period || game.date.startsWith(period))) bill(ctx, game, person);
  }
}

/** Games exist eight weeks ahead, so nobody is checked in earlier than this. */
const CHECKED_IN_AHEAD = 9 * WEEK;

export const chargesFollowBilling = [
  whenSaved("memberships", (ctx, person, before) => {
    if (
      !before ||
      (person.billing === before.billing && person.days?.join() === before.days?.join())
    )
      return;
    billAgain(ctx, person, dateBillingChange(ctx, person, before));
  }),
  // Waiving the month of someone who has since become daily leaves them its games to pay.
  whenSaved("charges", (ctx, charge, before) => {
    if (charge.kind !== "monthly" || !before) return;
    if (expectedFrom(charge) > 0 === expectedFrom(before) > 0) return;
    const left = billingChangesOf(ctx, charge.membershipId).find(({ was }) => was === "monthly");
    if (left) billAgain(ctx, ctx.need("memberships", charge.membershipId), left.at, charge.period);
  }),
];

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
