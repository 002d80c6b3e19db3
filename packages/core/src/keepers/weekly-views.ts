import type { Sight } from "../engine/query";
import { weeklyOf } from "../schedule/pattern";
import { allows } from "./actions";
import { detailOf } from "./invite-views";
import { asOf, dueCents, isOverdue, monthEndsAt } from "./lifecycle";
import { PAYING_STEPS, receivedCents } from "./paying";
import type { PayingStep } from "./paying";
import type { Invite, InviteSide } from "./rows";
import { sideOf } from "./side";
import type { WeeklyBooking } from "./weekly-rows";
import { openWeeks } from "./weeks";

const total = (games: { cents: number }[]) => games.reduce((sum, { cents }) => sum + cents, 0);

/** What was claimed is answered first, and the rest of the month waits for that. */
function monthOf(
  { id: weeklyId, groupId }: WeeklyBooking,
  unpaid: Invite[],
  side: InviteSide,
  now: number,
) {
  const claimed = unpaid.filter(({ payment }) => payment === "claimed");
  const invites = claimed.length > 0 ? claimed : unpaid;
  const gamesFor = (step: PayingStep) =>
    invites
      .filter((invite) => allows(invite, step, side, now))
      .map((invite) => ({
        inviteId: invite.id,
        cents: invite.claimedCents || dueCents(invite),
        knewCents: receivedCents(invite),
      }));
  const steps = PAYING_STEPS.map((step) => ({ groupId, weeklyId, step, games: gamesFor(step) }));
  const isOver = (invite: Invite) => invite.endsAt <= now || monthEndsAt(invite) <= now;
  const state =
    claimed.length > 0
      ? "claimed"
      : invites.some(({ inDispute }) => inDispute)
        ? "disputed"
        : invites.some(isOverdue)
          ? "overdue"
          : "open";
  return {
    state,
    dates: invites.map(({ date }) => date),
    cents: total(invites.map((invite) => ({ cents: invite.claimedCents || dueCents(invite) }))),
    /** Its games are all behind. */
    due: invites.every(isOver),
    pix: invites.at(-1)?.pix ?? null,
    /** The inputs of `settleKeeperMonth` that this side may send. */
    steps: steps.filter(({ games }) => games.length > 0),
  } as const;
}

export type KeeperMonth = ReturnType<typeof monthOf> & { month: string };

export function weeklyDetail({ db, userId, now }: Sight, weeklyId: string) {
  const weekly = db.get("weeklyBookings", weeklyId);
  const offer = db.get("invites", weeklyId);
  const side = weekly && sideOf(db, weekly, userId);
  if (!weekly || !offer || !side) return null;
  const weeks = openWeeks(db, weeklyId).map((invite) => asOf(invite, now));
  const unpaid = weeks.filter(
    (invite) => invite.monthly && dueCents(invite) + invite.claimedCents > 0,
  );
  const months = [...new Set(unpaid.map(({ date }) => date.slice(0, 7)))].map(
    (month): KeeperMonth => ({
      month,
      ...monthOf(
        weekly,
        unpaid.filter(({ date }) => date.startsWith(month)),
        side,
        now,
      ),
    }),
  );
  const waitsForMe = ({ state, due, steps }: KeeperMonth) =>
    side === "keeper"
      ? state === "claimed" || steps.some(({ step }) => step === "chaseKeeperPayment")
      : due && state !== "claimed";
  return {
    weekly,
    offer: detailOf(offer, side, now),
    games: weeks.map((invite) => detailOf(invite, side, now)),
    months,
    toDo: months.find(waitsForMe) ?? null,
    /** The price that the other side proposes. */
    askedCents: weekly.proposal && weekly.proposal.by !== side ? weekly.proposal.cents : null,
  };
}

export type WeeklyDetail = NonNullable<ReturnType<typeof weeklyDetail>>;

/** Those that go on, or that have ended with a game or a payment still to come. */
export function weeklyBookingsOf(sight: Sight, side: InviteSide): WeeklyDetail[] {
  return sight.db
    .where("weeklyBookings", {})
    .flatMap(({ id }) => weeklyDetail(sight, id) ?? [])
    .filter(
      ({ weekly, offer, games }) => offer.side === side && (weekly.active || games.length > 0),
    );
}

/** How many of the user's weekly bookings wait for them, over a payment or a price. */
export const weeklyDuties = (sight: Sight, side: InviteSide) =>
  weeklyBookingsOf(sight, side).filter(({ toDo, askedCents }) => toDo ?? askedCents).length;

/** Whether this game has a weekly day behind it, for which the keeper is not yet the regular one. */
export function canOfferWeekly({ db }: Sight, sessionId: string, keeperId: string): boolean {
  const game = db.get("sessions", sessionId);
  const series = game && weeklyOf(db, game.groupId, game.seriesId)?.series;
  if (!series || series.ended) return false;
  const isOffered = db
    .where("invites", { keeperId, booking: "sent" })
    .some((each) => each.groupId === game.groupId && each.weeklyId !== null);
  return (
    !isOffered &&
    db
      .where("weeklyBookings", { keeperId, active: true })
      .every(({ seriesId }) => seriesId !== series.id)
  );
}
