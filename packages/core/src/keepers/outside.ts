import { z } from "zod";
import { command } from "../engine/command";
import type { Context } from "../engine/context";
import { cents, clockTime, isoDate, line, newRowId, rowId } from "../engine/fields";
import { byId, query } from "../engine/query";
import { refuse } from "../engine/refusal";
import { DAY, MINUTE, WEEK } from "../engine/time";
import { timer } from "../engine/topic";
import { zoneOfState } from "../input";
import { instantOf } from "../schedule/local-time";
import { closeUnanswered } from "./accepting";
import { hasWeek, periodOfWeek, standsInTheWay } from "./outside-rows";
import type { OutsideBooking } from "./outside-rows";
import { MAX_PRICE_CENTS } from "./profile";

declare module "../engine/refusal" {
  interface Refusals {
    too_many_clients: true;
    client_game_changed: true;
  }
}

const MAX_OPEN = 100;
const MAX_WEEKS_AHEAD = 53;
const week = z.int().min(0).max(5000);

export const outsideFields = z.object({
  client: line(60),
  venueName: line(80, 0),
  date: isoDate.startsWith("20"),
  startTime: clockTime,
  durationMin: z.int().min(10).max(720),
  priceCents: cents.max(MAX_PRICE_CENTS),
  weekly: z.boolean(),
});

const reads = ({ bookingId }: { bookingId: string }, keeperId: string) => [
  byId("keeperProfiles", keeperId),
  byId("outsideBookings", bookingId),
  query("outsideBookings", { keeperId, closed: false }),
  query("invites", { keeperId, booking: "accepted" }),
  query("invites", { keeperId, booking: "sent" }),
];

function needWithinYear({ startsAt }: OutsideBooking, week: number, now: number): void {
  if (week > Math.max(0, (now - startsAt) / WEEK) + MAX_WEEKS_AHEAD) refuse("too_far_ahead");
}

/** Old skips pile up over the years, and say nothing of what is ahead. */
const withoutOldSkips = (booking: OutsideBooking, now: number): OutsideBooking => ({
  ...booking,
  skipped: booking.skipped.filter((each) => periodOfWeek(booking, each).endsAt > now - WEEK),
});

/** Whether a game of `b` that is still ahead meets one of `a`. Past all skips, the weeks repeat. */
function overlap(a: OutsideBooking, b: OutsideBooking, now: number): boolean {
  const first = Math.max(0, Math.floor((Math.max(now, a.startsAt) - b.startsAt) / WEEK));
  return Array.from(
    { length: a.skipped.length + b.skipped.length + 2 },
    (_, ahead) => first + ahead,
  )
    .filter((each) => hasWeek(b, each) && !b.skipped.includes(each))
    .map((each) => periodOfWeek(b, each))
    .some((game) => game.endsAt > now && standsInTheWay(a, game, 0));
}

/** The keeper knows how near two courts are, so only games at the same time are refused. */
function takeTheTime(ctx: Context, booking: OutsideBooking): void {
  const { keeperId } = booking;
  const { gapMin } = ctx.need("keeperProfiles", keeperId);
  const others = ctx
    .where("outsideBookings", { keeperId, closed: false })
    .filter(({ id }) => id !== booking.id)
    .map((other) => withoutOldSkips(other, ctx.now));
  const ahead = withoutOldSkips(booking, ctx.now);
  const promised = ctx
    .where("invites", { keeperId, booking: "accepted" })
    .filter(({ change }) => change === null);
  if (promised.some((game) => standsInTheWay(booking, game, 0))) refuse("keeper_busy");
  if (others.some((other) => overlap(ahead, other, ctx.now))) refuse("keeper_busy");
  const waiting = ctx.where("invites", { keeperId, booking: "sent" });
  closeUnanswered(
    ctx,
    waiting.filter((game) => standsInTheWay(booking, game, gapMin)),
    "unavailable",
  );
}

type Fields = Omit<z.output<typeof outsideFields>, "weekly"> &
  Pick<OutsideBooking, "id" | "weeks" | "skipped">;

function enter(ctx: Context<string>, fields: Fields): void {
  const { id: keeperId, state } = ctx.need("keeperProfiles", ctx.userId);
  if (ctx.where("outsideBookings", { keeperId, closed: false }).length >= MAX_OPEN)
    refuse("too_many_clients");
  const startsAt = instantOf(fields.date, fields.startTime, zoneOfState(state));
  const endsAt = startsAt + fields.durationMin * MINUTE;
  const booking = { ...fields, keeperId, startsAt, endsAt, paid: [], closed: false };
  takeTheTime(ctx, ctx.insert("outsideBookings", booking));
}

export const addOutsideBooking = command({
  kind: "request",
  input: outsideFields.extend({ bookingId: newRowId }),
  reads,
  run: (ctx, { bookingId: id, weekly, ...fields }) =>
    enter(ctx, { ...fields, id, weeks: weekly ? null : 1, skipped: [] }),
});

function own(ctx: Context<string>, bookingId: string): OutsideBooking {
  const booking = ctx.need("outsideBookings", bookingId);
  return booking.keeperId === ctx.userId ? booking : refuse("not_found");
}

export const OUTSIDE_MARKS = ["open", "paid", "skipped"] as const;
export type OutsideMark = (typeof OUTSIDE_MARKS)[number];

export const markOutsideGame = command({
  kind: "request",
  input: z.object({ bookingId: rowId, week, mark: z.enum(OUTSIDE_MARKS) }),
  reads,
  run(ctx, input) {
    const before = own(ctx, input.bookingId);
    if (!hasWeek(before, input.week)) refuse("not_found");
    needWithinYear(before, input.week, ctx.now);
    const marked = (mark: "paid" | "skipped") => [
      ...before[mark].filter((each) => each !== input.week),
      ...(input.mark === mark ? [input.week] : []),
    ];
    const booking = ctx.update("outsideBookings", before.id, {
      paid: marked("paid"),
      skipped: marked("skipped"),
    });
    if (booking.skipped.length === before.skipped.length - 1) {
      takeTheTime(ctx, { ...booking, ...periodOfWeek(booking, input.week), weeks: 1, skipped: [] });
    }
  },
});

/** Takes away this game and those after it, but for any that were paid. */
function endFrom(ctx: Context, booking: OutsideBooking, from: number): void {
  needWithinYear(booking, from, ctx.now);
  const weeks = Math.max(from, ...booking.paid.map((each) => each + 1));
  const skipped = Array.from({ length: weeks }, (_, each) => each).filter(
    (each) => booking.skipped.includes(each) || (each >= from && !booking.paid.includes(each)),
  );
  if (weeks === 0) ctx.remove("outsideBookings", booking.id);
  else ctx.update("outsideBookings", booking.id, { weeks, skipped });
}

export const endOutsideBooking = command({
  kind: "request",
  input: z.object({ bookingId: rowId, week }),
  reads,
  run(ctx, input) {
    const booking = own(ctx, input.bookingId);
    if (hasWeek(booking, input.week)) endFrom(ctx, booking, input.week);
  },
});

/**
 * Changes one game or, if `weekly`, that one and those after it. They become a booking of their
 * own, so that what was played or paid keeps its time and price.
 */
export const editOutsideBooking = command({
  kind: "request",
  input: outsideFields.extend({ bookingId: rowId, week, newId: newRowId }),
  reads,
  run(ctx, { bookingId, week: from, newId: id, weekly, ...fields }) {
    const before = own(ctx, bookingId);
    const marked = [...before.paid, ...before.skipped];
    if (!hasWeek(before, from) || marked.includes(from)) refuse("client_game_changed");
    needWithinYear(before, from, ctx.now);
    const isSingle = before.weeks === 1;
    if (weekly || isSingle) endFrom(ctx, before, from);
    else ctx.update("outsideBookings", bookingId, { skipped: [...before.skipped, from] });
    const left = before.weeks === null || isSingle ? null : before.weeks - from;
    const skipped = marked.filter((each) => weekly && each > from).map((each) => each - from);
    enter(ctx, { ...fields, id, weeks: weekly ? left : 1, skipped });
  },
});

export const closeOutsideBookings = timer("outsideBookings", {
  housekeeping: true,
  dueAt: ({ closed, weeks, ...times }) =>
    closed || weeks === null ? null : periodOfWeek(times, weeks - 1).endsAt + DAY,
  run: (ctx, { id }) => void ctx.update("outsideBookings", id, { closed: true }),
});
