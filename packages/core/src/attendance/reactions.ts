import type { Context } from "../engine/context";
import { byId, query } from "../engine/query";
import { whenSaved } from "../engine/topic";
import { membershipIdOf } from "../people/rows";
import type { Membership } from "../people/rows";
import { bearerOf, takeoverBy } from "../people/takeovers";
import { currentGames } from "../schedule/game";
import type { Session } from "../schedule/rows";
import { absencesOf, followAbsences, gamesAhead } from "./away";
import { log } from "./log";
import { leaveList, settlePlaces } from "./places";
import { planRollCall, rewindReminders } from "./reminders";
import { attendanceIdOf } from "./rows";
import { placesOf } from "./seen";

const WATCHED = [
  ...["capacity", "keeperPlaces", "placeRule", "firmDeadline", "date"],
  ...["startsAt", "opensAt", "deadlineAt", "cancelledAt", "finishedAt"],
] as (keyof Session)[];

/** Games are made and moved eight at a time: this fetches for them all at once. */
function preloadLists(ctx: Context, groupId: string): Session[] {
  const games = currentGames(ctx, groupId);
  ctx.preload([
    query("absences", { groupId }),
    ...games.flatMap(({ id }) => [byId("rollCalls", id), query("attendances", { sessionId: id })]),
  ]);
  return games;
}

export const listsFollowGames = whenSaved("sessions", (ctx, after, before) => {
  if (ctx.guessing || (before && WATCHED.every((name) => before[name] === after[name]))) return;
  const game = ctx.get("sessions", after.id);
  if (!game) return;
  preloadLists(ctx, game.groupId);
  if (game.date !== before?.date && game.startsAt > ctx.now) {
    followAbsences(ctx, game);
    rewindReminders(ctx, game);
  }
  settlePlaces(ctx, game);
  planRollCall(ctx, game);
});

/** Having turned up on the old date says nothing of the new one. */
export const postponingUndoesCheckIns = whenSaved("sessions", (ctx, game, before) => {
  if (!before || game.date === before.date || game.startsAt <= ctx.now || game.hasResult) return;
  if (ctx.get("rollCalls", game.id)) ctx.update("rollCalls", game.id, { postponedAt: ctx.now });
  const checkInBy = ctx.userId && membershipIdOf(game.groupId, ctx.userId);
  for (const attendance of ctx.where("attendances", { sessionId: game.id })) {
    if (!attendance.checkedIn) continue;
    log(ctx, attendance, "checkedOut");
    const undone = { checkedIn: false, arrivedAt: null, checkInAt: ctx.now, checkInBy };
    ctx.update("attendances", attendance.id, undone);
  }
});

export const listsFollowRegulars = whenSaved("memberships", (ctx, person, before) => {
  if (ctx.guessing || !person.active) return;
  const standing = ({ billing, days }: Membership) =>
    `${billing !== "daily"} ${days?.join() ?? ""}`;
  const isNews = before?.active
    ? standing(before) !== standing(person)
    : person.billing !== "daily";
  if (!isNews || currentGames(ctx, person.groupId).every((game) => game.placeRule === "firstCome"))
    return;
  for (const game of preloadLists(ctx, person.groupId)) settlePlaces(ctx, game);
});

/** Regulars are not put on the lists of a group that is asleep. */
export const listsFollowWaking = whenSaved("schedules", (ctx, { id, asleep }, before) => {
  if (ctx.guessing || asleep || !before?.asleep) return;
  for (const game of preloadLists(ctx, id)) settlePlaces(ctx, game);
});

export function giveUpPlaces(ctx: Context, person: Membership): void {
  for (const { id } of absencesOf(ctx, person.groupId, person.id)) ctx.remove("absences", id);
  for (const game of gamesAhead(ctx, person.groupId, [person.id])) {
    // The waiting go first, or a leaver's place could pass to their own guest on the way out.
    const places = placesOf(ctx, game.id, person.id).sort(
      (a, b) => Number(b.status === "waitlist") - Number(a.status === "waitlist"),
    );
    for (const attendance of places) leaveList(ctx, game, attendance, "left");
    const own = ctx.get("attendances", attendanceIdOf(game.id, person.id));
    if (own?.status === "declined") leaveList(ctx, game, own, "left");
  }
}

export const leaversGiveUpPlaces = whenSaved("memberships", (ctx, person, before) => {
  if (person.active || !before?.active || person.linkedTo !== null) return;
  // A name that is taken over has not left, and whoever took one gives it back first.
  if (bearerOf(ctx, person) !== person || takeoverBy(ctx, person)) return;
  giveUpPlaces(ctx, person);
});
