import { keepersComing } from "../attendance/hired";
import type { Sight } from "../engine/query";
import { WEEK } from "../engine/time";
import { membershipIdOf } from "../people/rows";
import type { Group, Membership } from "../people/rows";
import { isAdmin } from "../people/viewer";
import { currentGames } from "../schedule/game";
import type { Session } from "../schedule/rows";
import { blockedBy, detailOf, isRoutine, latestFirst, soonestFirst } from "./invite-views";
import type { InviteDetail } from "./invite-views";
import { holdsSlot, leftTheSlot } from "./lifecycle";
import { KEEPER_SLOTS } from "./rows";
import type { Invite, KeeperSlot } from "./rows";
import type { FoundKeeper } from "./search";
import { invitesOf, isReplaceable, MAX_OPEN_INVITES, soughtUntil } from "./sending";

const LOOKS_AHEAD = 2 * WEEK;
const PAST_SHOWN = 10;

export interface SlotStanding {
  slot: KeeperSlot;
  booked: InviteDetail | null;
  waiting: InviteDetail[];
  /** How many more invites it can take now. */
  room: number;
  /** The keeper who left it, while nobody else is asked. */
  lost: InviteDetail | null;
  /** Whom a cancellation, since undone, had called off. */
  calledOff: Invite[];
  /** Everyone asked has said no or let it lapse. */
  nobodyCame: boolean;
}

export interface GameKeepers {
  group: Group;
  game: Session;
  /** Players get no slots: they see only who is hired. */
  slots: SlotStanding[];
  hired: Membership[];
  /** Hired or the group's own. */
  coming: number;
  /** The keepers who have an open invite or are booked. */
  askedIds: string[];
  /** Those who said no to this game. They may change their minds, so an admin can still choose them. */
  refusedIds: string[];
}

/** A keeper who was booked since then, for a slot that had lost nobody, makes up for this one. */
function isMadeUpFor(all: Invite[], since: number): boolean {
  const lostOne = (slot: KeeperSlot) =>
    all.some(
      (each) => each.slot === slot && (leftTheSlot(each) || each.reason === "gameCancelled"),
    );
  return all.some(
    (each) => holdsSlot(each) && (each.acceptedAt ?? 0) >= since && !lostOne(each.slot),
  );
}

function standingOf(game: Session, all: Invite[], slot: KeeperSlot, now: number): SlotStanding {
  const invites = all.filter((each) => each.slot === slot);
  const detail = (invite?: Invite) => (invite ? detailOf(invite, "group", now) : null);
  const booked = invites.find(holdsSlot);
  const waiting = invites.filter(({ booking }) => booking === "sent");
  const isFree = !booked || isReplaceable(booked, all);
  const fillable = isFree && game.cancelledAt === null && now < soughtUntil(game, all);
  const ended = fillable && !booked && waiting.length === 0 ? invites : [];
  const lastEnd = Math.max(...ended.map(({ endedAt }) => endedAt ?? 0));
  const last = isMadeUpFor(all, lastEnd) ? [] : ended.filter(({ endedAt }) => endedAt === lastEnd);
  return {
    slot,
    booked: detail(booked),
    waiting: waiting.map((invite) => detailOf(invite, "group", now)),
    room: fillable ? MAX_OPEN_INVITES - waiting.length : 0,
    lost: detail(last.find(leftTheSlot)),
    calledOff: last.filter((each) => each.reason === "gameCancelled" && each.keeperName !== null),
    nobodyCame: last.some(
      ({ booking, reason }) =>
        booking === "declined" || booking === "expired" || reason === "unavailable",
    ),
  };
}

export function gameKeepers({ db, userId, now }: Sight, sessionId: string): GameKeepers | null {
  const game = db.get("sessions", sessionId);
  const group = game && db.get("groups", game.groupId);
  const me = group && db.get("memberships", membershipIdOf(group.id, userId));
  if (!game || !group || !me) return null;
  const invites = invitesOf(db, sessionId, now);
  const keepersOf = (test: (invite: Invite) => boolean) =>
    invites.filter(test).map(({ keeperId }) => keeperId);
  return {
    group,
    game,
    slots: isAdmin(me) ? KEEPER_SLOTS.map((slot) => standingOf(game, invites, slot, now)) : [],
    hired: db
      .where("attendances", { sessionId })
      .filter(({ status }) => status === "hired")
      .flatMap(({ membershipId }) => db.get("memberships", membershipId) ?? []),
    coming: keepersComing(db, sessionId) - keepersOf(({ booking }) => booking === "noShow").length,
    askedIds: keepersOf((each) => each.booking === "sent" || holdsSlot(each)),
    refusedIds: keepersOf(
      (each) => each.booking === "declined" || each.reason === "replaced" || leftTheSlot(each),
    ),
  };
}

/** Whom one tap invites: the first of the search's best who are worth asking, as many as fit. */
export function replacementsAmong(
  best: FoundKeeper[],
  { askedIds, refusedIds }: GameKeepers,
  slot: SlotStanding,
) {
  const passedOver = [...askedIds, ...refusedIds];
  return best.filter(({ id }) => !passedOver.includes(id)).slice(0, slot.room);
}

/** Across the groups that the user runs: the games ahead, and the invites that are under way. */
export function hiringOverview(sight: Sight) {
  const { db, userId, now } = sight;
  const groupIds = db
    .where("memberships", { userId })
    .filter(isAdmin)
    .map(({ groupId }) => groupId);
  const games = groupIds
    .flatMap((groupId) =>
      currentGames(db, groupId)
        .filter((game) => game.cancelledAt === null && now < game.endsAt)
        .filter(
          (game) => now < game.startsAt || now < soughtUntil(game, invitesOf(db, game.id, now)),
        )
        .filter((game, index) => index === 0 || game.startsAt < now + LOOKS_AHEAD),
    )
    .sort((a, b) => a.startsAt - b.startsAt)
    .flatMap((game) => gameKeepers(sight, game.id) ?? []);
  const ofGroups = (closed: boolean) =>
    groupIds
      .flatMap((groupId) => db.where("invites", { groupId, closed }))
      .filter(({ keeperId }) => keeperId !== userId);
  const [unsettled, settled] = [ofGroups(false), ofGroups(true)];
  const latest = settled
    .filter(
      ({ acceptedAt, weeklyId, startsAt }) =>
        acceptedAt !== null && (weeklyId === null || startsAt < now),
    )
    .sort((a, b) => b.startsAt - a.startsAt)
    .slice(0, PAST_SHOWN);
  const invites = [...unsettled, ...latest].map((each) => detailOf(each, "group", now));
  // A contested no-show needs an answer even if its month is not yet to be paid.
  const waits = ({ next, actions }: InviteDetail) =>
    next !== null || actions.includes("upholdNoShow");
  const toDo = invites.filter(waits).sort(soonestFirst);
  const rest = invites.filter((each) => !waits(each));
  const isInItsSlot = ({ invite, live }: InviteDetail) =>
    live && games.some(({ game }) => game.id === invite.sessionId);
  return {
    runsAGroup: groupIds.length > 0,
    games,
    toDo,
    debtCents: toDo
      // A month is asked for as a whole, on its weekly booking.
      .filter(({ state, invite }) => state !== "claimed" && !invite.monthly)
      .reduce((sum, { dueCents }) => sum + dueCents, 0),
    underWay: rest
      .filter((each) => !each.invite.closed && !isInItsSlot(each) && !isRoutine(each))
      .sort(soonestFirst),
    past: rest.filter(({ invite }) => invite.closed).sort(latestFirst),
    blocked: blockedBy("group", [...unsettled, ...settled], now),
  };
}

export function favouriteKeeperIds({ db }: Sight, groupId: string): string[] {
  return db.where("keeperTies", { groupId, favourite: true }).map(({ keeperId }) => keeperId);
}
