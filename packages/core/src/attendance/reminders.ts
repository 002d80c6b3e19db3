import type { Context } from "../engine/context";
import { byId, query } from "../engine/query";
import type { Reader, Sight } from "../engine/query";
import { refuse } from "../engine/refusal";
import { HOUR, MINUTE } from "../engine/time";
import { timer } from "../engine/topic";
import { aboutGame } from "../notices/facts";
import type { OfGame } from "../notices/facts";
import { notify } from "../notices/notify";
import { adminsOf, roster } from "../people/access";
import type { Group, Membership } from "../people/rows";
import { currentGames, gameCommand, isDormant } from "../schedule/game";
import { localDate, localTime } from "../schedule/local-time";
import { isRegular } from "../schedule/pattern";
import type { Session } from "../schedule/rows";
import { keepersComing, whoIsComing } from "./hired";
import { attendanceNotices } from "./notices";
import { settlePlaces } from "./places";
import { hasFixedPlaces, heldForDeadline, inOrder, monthlyFirstUntil } from "./queues";
import { attendanceIdOf } from "./rows";
import type { AttendanceStatus, RollCall } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    nudged_recently: true;
  }
}

const ANSWER_REMINDER_BEFORE = 3 * HOUR;
const NUDGE_EVERY = 3 * HOUR;

export const keepersNeeded = (game: Session) => game.keeperPlaces || 2;

/** Two full teams. */
export const playersNeeded = (group: Group) => 2 * group.playersPerTeam;

/** A game's reminders, in the order that they go out, and the answer of those who get each. */
function remindersOf({ opensAt, startsAt, deadlineAt, firmDeadline }: Session) {
  const soonAt = Math.max(opensAt, startsAt - 3 * HOUR);
  const answerBy = firmDeadline ? deadlineAt : null;
  const usual = answerBy === null ? startsAt - 24 * HOUR : answerBy - ANSWER_REMINDER_BEFORE;
  // A list that opens late leaves no room for the usual hour.
  const silentAt =
    usual > opensAt
      ? usual
      : Math.round((opensAt + Math.max(opensAt, Math.min(answerBy ?? soonAt, soonAt))) / 2);
  return [
    { kind: "reminder_list_open", at: opensAt, to: "none", alertsAdmins: false },
    { kind: "reminder_still_silent", at: silentAt, to: "none", alertsAdmins: true },
    { kind: "reminder_game_soon", at: soonAt, to: "confirmed", alertsAdmins: true },
  ] as const;
}

const remindersPast = (game: Session, now: number) =>
  remindersOf(game).filter(({ at }) => at <= now).length;

const isOn = (game: Session) => game.cancelledAt === null && game.finishedAt === null;

const factsOf = (game: Session) => ({ ...aboutGame(game), venueName: game.venueName });

export function whoAnswered(db: Reader, game: Session, status: AttendanceStatus): Membership[] {
  const answers = new Map(
    db.where("attendances", { sessionId: game.id }).map((each) => [each.membershipId, each.status]),
  );
  return roster(db, game.groupId).filter(({ id }) => (answers.get(id) ?? "none") === status);
}

/** Sets the game's timers. A game made at short notice skips the reminders from before it was. */
export function planRollCall(ctx: Context, game: Session): void {
  const { id, groupId } = game;
  const { remindersDone } =
    ctx.get("rollCalls", id) ??
    ctx.insert("rollCalls", {
      ...{ id, groupId, sessionId: id, remindAt: null, releaseAt: null, nudgedAt: null },
      postponedAt: null,
      remindersDone: remindersPast(game, ctx.now),
    });
  ctx.update("rollCalls", id, {
    remindAt: isOn(game) ? (remindersOf(game)[remindersDone]?.at ?? null) : null,
    releaseAt:
      hasFixedPlaces(game) && ctx.now < game.opensAt
        ? game.opensAt
        : monthlyFirstUntil(game, ctx.now),
  });
}

/** On a new date the reminders still ahead are due again, but a list opens only once. */
export function rewindReminders(ctx: Context, game: Session): void {
  const rollCall = ctx.get("rollCalls", game.id);
  const behind = Math.max(1, remindersPast(game, ctx.now));
  if (rollCall && rollCall.remindersDone > behind) {
    ctx.update("rollCalls", game.id, { remindersDone: behind });
  }
}

function alertAdmins(ctx: Context, group: Group, game: Session): void {
  const coming = whoIsComing(ctx, game.id);
  const held = heldForDeadline(ctx, game, ctx.now);
  const counts = [
    ["reminder_few_players", coming.length + held, playersNeeded(group)],
    ["reminder_few_keepers", keepersComing(ctx, game.id), keepersNeeded(game)],
  ] as const;
  for (const [kind, count, needed] of counts) {
    const details = { ...aboutGame(game), coming: count, needed };
    if (count < needed) notify(ctx, adminsOf(ctx, group.id), attendanceNotices[kind], details);
  }
}

/** The regulars who are in without having answered hear that they are, and by when to say no. */
function tellThoseIn(ctx: Context, game: Session): void {
  const ids = inOrder(ctx, game.id, "confirmed").flatMap((a) =>
    a.byDefault ? a.membershipId : [],
  );
  const people = roster(ctx, game.groupId).filter(({ id }) => ids.includes(id));
  notify(ctx, people, attendanceNotices.reminder_fixed_place, fixedPlaceFacts(game, ctx.now));
}

function fixedPlaceFacts(game: Session, now: number) {
  const { deadlineAt, zone } = game;
  if (deadlineAt === null || deadlineAt <= now) return factsOf(game);
  const by = { date: localDate(deadlineAt, zone), time: localTime(deadlineAt, zone) };
  return { ...factsOf(game), by };
}

/** Sends only the latest that is due: the ones before it have been overtaken. */
function remind(ctx: Context, game: Session, { remindersDone }: RollCall): void {
  const past = remindersPast(game, ctx.now);
  const reminder = remindersOf(game)[past - 1];
  if (!reminder || past <= remindersDone || !isOn(game)) return;
  ctx.update("rollCalls", game.id, { remindersDone: past });
  const group = ctx.need("groups", game.groupId);
  if (ctx.now >= game.startsAt || isDormant(ctx, group.id)) return;
  const kind = attendanceNotices[reminder.kind];
  notify(ctx, whoAnswered(ctx, game, reminder.to), kind, factsOf(game));
  if (reminder.to === "none") tellThoseIn(ctx, game);
  if (reminder.alertsAdmins) alertAdmins(ctx, group, game);
}

export const callTheRoll = timer("rollCalls", {
  dueAt: ({ remindAt, releaseAt }) =>
    remindAt !== null && releaseAt !== null
      ? Math.min(remindAt, releaseAt)
      : (remindAt ?? releaseAt),
  reads: (id, groupId) => [
    byId("sessions", id),
    byId("groups", groupId),
    byId("schedules", groupId),
    query("attendances", { sessionId: id }),
    query("memberships", { groupId, active: true }),
  ],
  run(ctx, rollCall) {
    const { id } = rollCall;
    const game = ctx.get("sessions", id);
    if (!game) {
      ctx.remove("rollCalls", id);
      return;
    }
    // First, so that the admins' count includes the daily players who were just let in.
    settlePlaces(ctx, game);
    remind(ctx, game, rollCall);
    planRollCall(ctx, game);
  },
});

/** When the silent can next be nudged; null if they can be now. */
export function nudgeRestsUntil(db: Reader, sessionId: string, now: number): number | null {
  const until = (db.get("rollCalls", sessionId)?.nudgedAt ?? -Infinity) + NUDGE_EVERY;
  return now < until ? until : null;
}

export const nudgeSilent = gameCommand(
  {},
  {
    kind: "request",
    rank: "admin",
    reads: ({ groupId, sessionId }) => [
      byId("rollCalls", sessionId),
      query("attendances", { sessionId }),
      query("memberships", { groupId, active: true }),
    ],
    run(ctx, _, { game }) {
      if (game.cancelledAt !== null) refuse("game_cancelled");
      if (ctx.now < game.opensAt) refuse("list_not_open");
      if (ctx.now >= game.startsAt) refuse("list_closed");
      const until = nudgeRestsUntil(ctx, game.id, ctx.now);
      if (until) refuse("nudged_recently", { minutes: Math.ceil((until - ctx.now) / MINUTE) });
      if (ctx.get("rollCalls", game.id)) ctx.update("rollCalls", game.id, { nudgedAt: ctx.now });
      notify(
        ctx,
        whoAnswered(ctx, game, "none"),
        attendanceNotices.reminder_nudge,
        aboutGame(game),
      );
    },
  },
);

export interface ForeseenReminder {
  details: OfGame;
  kind: ReturnType<typeof remindersOf>[number]["kind"] | "reminder_fixed_place";
  at: number;
}

/** The reminders that the user will get if nothing changes, earliest first. */
export function foreseenReminders({ db, userId, now }: Sight): ForeseenReminder[] {
  const foreseen = db.where("memberships", { userId }).flatMap((me) => {
    const group = db.get("groups", me.groupId);
    if (!me.active || !group || isDormant(db, group.id)) return [];
    return currentGames(db, group.id)
      .filter(isOn)
      .flatMap((game) => {
        const { status = "none", byDefault } =
          db.get("attendances", attendanceIdOf(game.id, me.id)) ?? {};
        const fixed =
          status === "none"
            ? hasFixedPlaces(game) && isRegular(me, game)
            : byDefault && status === "confirmed";
        return remindersOf(game)
          .slice(db.get("rollCalls", game.id)?.remindersDone ?? 0)
          .filter(({ at, to }) => at > now && (fixed || to === status))
          .map(({ kind, at, to }): ForeseenReminder =>
            fixed && to === "none"
              ? { kind: "reminder_fixed_place", at, details: fixedPlaceFacts(game, at) }
              : { kind, at, details: factsOf(game) },
          );
      });
  });
  return foreseen.sort((a, b) => a.at - b.at);
}
