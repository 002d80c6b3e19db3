import type { Reader, Sight } from "../engine/query";
import { roster } from "../people/access";
import type { Membership } from "../people/rows";
import { isAdmin } from "../people/viewer";
import { byName, groupView } from "../people/views";
import { gameState, nextGame } from "../schedule/game";
import type { InGame } from "../schedule/game";
import { isRegular } from "../schedule/pattern";
import type { Session } from "../schedule/rows";
import { guestsOf, isLateToDrop } from "./answer";
import { absencesOf } from "./away";
import { isEarlyToCheckIn, isSelfCheckInOpen } from "./check-in";
import { keepersComing } from "./hired";
import { logOf } from "./log";
import {
  freePlaces,
  hasFixedPlaces,
  monthlyFirstUntil,
  pastCapacity,
  queueOf,
  sideOnList,
  sidesOf,
} from "./queues";
import type { Side } from "./queues";
import { keepersNeeded, nudgeRestsUntil } from "./reminders";
import { attendanceIdOf } from "./rows";
import type { Attendance, AttendanceStatus } from "./rows";
import { placesOf, unseenBy } from "./seen";

/** The game, for someone who is in its group. */
export function gameInSight(sight: Sight, groupId: string, sessionId: string): InGame | null {
  const place = groupView(sight, groupId);
  const game = sight.db.get("sessions", sessionId);
  return place?.me.active && game?.groupId === groupId ? { ...place, game } : null;
}

export const hostOf = (db: Reader, { hostId }: Membership) =>
  (hostId === null ? null : db.get("memberships", hostId)) ?? null;

export interface Listed {
  person: Membership;
  host: Membership | null;
  status: AttendanceStatus;
  side: Side;
  inGoal: boolean;
  /** Shown only to admins and to the person. */
  byDefault: boolean;
  /** From 1, among the confirmed or among the waiting of their side. */
  position: number | null;
  away: boolean;
  checkedIn: boolean;
  /** Only admins are shown this. */
  unseen: "promotion" | "change" | null;
}

function listsOf(db: Reader, { game, me }: InGame, now: number) {
  const listed = (person: Membership, attendance?: Attendance, position?: number): Listed => ({
    person,
    host: hostOf(db, person),
    status: attendance?.status ?? "none",
    side: attendance ? sideOnList(game, attendance) : "line",
    inGoal: attendance?.inGoal ?? person.position === "GK",
    byDefault: attendance?.byDefault ?? false,
    position: position ?? null,
    away: attendance?.away ?? false,
    checkedIn: attendance?.checkedIn ?? false,
    unseen: attendance && isAdmin(me) ? unseenBy(attendance, game) : null,
  });
  const withStatus = (status: AttendanceStatus, numbered = false) =>
    sidesOf(game).flatMap((side) =>
      queueOf(db, game, status, side).flatMap((attendance, index) => {
        const person = db.get("memberships", attendance.membershipId);
        return person ? listed(person, attendance, numbered ? index + 1 : undefined) : [];
      }),
    );
  const sorted = (people: Listed[]) => people.sort((a, b) => byName(a.person, b.person));
  const known = new Set(db.where("attendances", { sessionId: game.id }).map((a) => a.membershipId));
  // Nobody was silent about a game that was over before they joined.
  const unheard = roster(db, game.groupId).filter(
    ({ id, joinedAt }) => !known.has(id) && (now < game.endsAt || joinedAt < game.endsAt),
  );
  const lists = {
    confirmed: withStatus("confirmed", true),
    waitlist: withStatus("waitlist", true),
    sending: withStatus("sending"),
    hired: sorted(withStatus("hired")),
    declined: sorted(
      withStatus("declined").filter((a) => a.person.kind !== "guest" || a.checkedIn),
    ),
    silent: sorted([
      ...withStatus("none").filter(({ person, checkedIn }) => person.active || checkedIn),
      ...unheard.map((person) => listed(person)),
    ]),
  };
  const walkIns = [...lists.waitlist, ...lists.declined, ...lists.silent]
    .filter(({ checkedIn }) => checkedIn)
    .map((each): Listed => ({ ...each, position: null }));
  return { ...lists, walkIns };
}

/** A game's list, and what the user can do with it. */
export function listView(sight: Sight, groupId: string, sessionId: string) {
  const place = gameInSight(sight, groupId, sessionId);
  if (!place) return null;
  const { db, now } = sight;
  const { group, game, me } = place;
  const live = game.cancelledAt === null && !group.archived;
  const manages = live && isAdmin(me);
  const ahead = now < game.startsAt;
  const open = live && ahead && now >= game.opensAt;
  const keepers = keepersComing(db, sessionId);
  const state = gameState(game, now);
  const mayBring =
    open && group.guestsAllowed && guestsOf(db, sessionId, me.id).length < group.guestsEach;
  return {
    ...place,
    ...listsOf(db, place, now),
    state,
    over: state === "finished" || state === "cancelled",
    underWay:
      !ahead || game.drawn || db.where("attendances", { sessionId }).some((a) => a.checkedIn),
    early: isEarlyToCheckIn(game, now),
    freePlaces: freePlaces(db, game, "line"),
    freeInGoal: freePlaces(db, game, "goal"),
    keepers,
    shortOfKeepers: keepers < keepersNeeded(game),
    monthlyFirstUntil: monthlyFirstUntil(game, now),
    nudgeRestsUntil: nudgeRestsUntil(db, sessionId, now),
    can: {
      answerForAll: manages,
      answerForGuests: live && ahead,
      addGuest: manages || mayBring,
      nudge: manages && open,
      hire: manages && ahead,
      checkIn: manages && (!ahead || nextGame(db, groupId, now)?.id === sessionId),
    },
  };
}

export type GameList = NonNullable<ReturnType<typeof listView>>;

/** Admins answer for anyone but a hired keeper, and a host for their guest. */
export const mayAnswerFor = ({ can, me }: GameList, person: Membership) =>
  person.kind !== "keeper" &&
  (can.answerForAll || (can.answerForGuests && person.hostId === me.id));

/** Where the user stands in a game, and what they can answer. */
export function ownAnswerView(sight: Sight, groupId: string, sessionId: string) {
  const place = gameInSight(sight, groupId, sessionId);
  if (!place) return null;
  const { db, now } = sight;
  const { group, game, me } = place;
  const attendance = db.get("attendances", attendanceIdOf(sessionId, me.id));
  const status = attendance?.status ?? "none";
  const off = game.cancelledAt !== null || group.archived;
  const canDecline = !off && now < game.startsAt;
  const side = sideOnList(game, attendance ?? { inGoal: me.position === "GK" });
  const waiting = status === "waitlist";
  return {
    membershipId: me.id,
    revision: game.revision,
    zone: game.zone,
    status,
    off,
    away: attendance?.away ?? false,
    checkedIn: attendance?.checkedIn ?? false,
    position: waiting ? queueOf(db, game, status, side).findIndex((a) => a === attendance) + 1 : 0,
    heldUntil:
      waiting && side === "line" && !isRegular(me, game) ? monthlyFirstUntil(game, now) : null,
    opensAt: now < game.opensAt ? game.opensAt : null,
    canConfirm: canDecline && (now >= game.opensAt || isAdmin(me)),
    canDecline,
    canCheckIn: !off && !attendance?.checkedIn && isSelfCheckInOpen(group, game, now),
    dropIsLate: !!attendance && isLateToDrop(db, game, attendance, now),
    /** The list has yet to open, and will have them on it unless they say no. */
    willBeSeated:
      status === "none" &&
      !off &&
      now < game.opensAt &&
      hasFixedPlaces(game) &&
      isRegular(me, game),
    byDefault: canDecline && !!attendance?.byDefault,
    deadlineAt: game.deadlineAt !== null && now < game.deadlineAt ? game.deadlineAt : null,
  };
}

export type OwnAnswer = NonNullable<ReturnType<typeof ownAnswerView>>;

/** What opening the game teaches the user, as the input of `seeGame`; null when nothing. */
export function newsView(sight: Sight, groupId: string, sessionId: string) {
  const place = gameInSight(sight, groupId, sessionId);
  if (!place || place.group.archived) return null;
  const { game, me } = place;
  const behind = placesOf(sight.db, sessionId, me.id).filter((each) => unseenBy(each, game));
  if (behind.length === 0 || sight.now >= game.startsAt) return null;
  const promotedIds = behind.flatMap((each) => (each.promotionUnseen ? each.membershipId : []));
  return { revision: game.revision, promotedIds, ownPromotion: promotedIds.includes(me.id) };
}

/** Whether this person would be put on the waitlist, as far as this device knows. */
export function wouldWaitView(
  { db, now }: Sight,
  sessionId: string,
  person: Pick<Membership, "billing" | "days">,
  inGoal = false,
): boolean {
  const game = db.get("sessions", sessionId);
  if (!game) return false;
  const side = sideOnList(game, { inGoal });
  const held = side === "line" && !isRegular(person, game) && monthlyFirstUntil(game, now) !== null;
  return held || freePlaces(db, game, side) === 0;
}

/** What someone who dropped out could not get back by answering again, as others are waiting. */
export function wouldLoseTurnView({ db }: Sight, sessionId: string, membershipId: string) {
  const game = db.get("sessions", sessionId);
  const attendance = db.get("attendances", attendanceIdOf(sessionId, membershipId));
  if (!game || !attendance) return null;
  const lastInLine = queueOf(db, game, "waitlist", sideOnList(game, attendance)).at(-1);
  if (!lastInLine || lastInLine === attendance) return null;
  if (attendance.status === "confirmed") return "place";
  return attendance.status === "waitlist" ? "turn" : null;
}

/** Who would go back to the waitlist if the game were like this. */
export function displacedBy({ db }: Sight, game: Session): Membership[] {
  return pastCapacity(db, game).flatMap(
    ({ membershipId }) => db.get("memberships", membershipId) ?? [],
  );
}

/** Whom an admin can name as host, and the guests of other nights who can return, newest first. */
export function guestChoicesView(sight: Sight, groupId: string, sessionId: string) {
  const me = groupView(sight, groupId)?.me;
  if (!me) return { hosts: null, earlier: [] };
  const { db } = sight;
  const places = db.where("attendances", { sessionId }).filter(({ place }) => place !== null);
  const listed = new Set(places.map(({ membershipId }) => membershipId));
  const earlier = db
    .where("memberships", isAdmin(me) ? { groupId, kind: "guest" } : { hostId: me.id })
    .filter(({ id, linkedTo }) => linkedTo === null && !listed.has(id))
    .sort((a, b) => b.joinedAt - a.joinedAt)
    .map((person) => ({ person, host: hostOf(db, person) }));
  return { hosts: isAdmin(me) ? [...roster(db, groupId)].sort(byName) : null, earlier };
}

export function absencesView({ db }: Sight, groupId: string, membershipId: string) {
  return absencesOf(db, groupId, membershipId).sort((a, b) => (a.firstDate < b.firstDate ? -1 : 1));
}

/** Newest first. Players get only the lines about themselves. */
export function logView({ db }: Sight, sessionId: string) {
  return logOf(db, sessionId)
    .reverse()
    .map(({ id, act, at, undone, membershipId, byId }) => ({
      ...{ id, act, at, undone },
      person: db.get("memberships", membershipId) ?? null,
      by: byId === null || byId === membershipId ? null : (db.get("memberships", byId) ?? null),
    }));
}

export const guestsView = ({ db }: Sight, sessionId: string, hostId: string) =>
  guestsOf(db, sessionId, hostId).filter(
    ({ id }) => !db.get("attendances", attendanceIdOf(sessionId, id))?.checkedIn,
  );
