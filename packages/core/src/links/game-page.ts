import { ownAnswerView, wouldLoseTurnView } from "../attendance/list-views";
import { queueOf, sidesOf } from "../attendance/queues";
import { attendanceIdOf } from "../attendance/rows";
import type { AttendanceStatus } from "../attendance/rows";
import { unseenBy } from "../attendance/seen";
import { byId, query } from "../engine/query";
import type { ServerReader } from "../engine/query";
import type { Language } from "../input/language";
import { labelsOf, peopleOfGame } from "../lists/labels";
import { roster } from "../people/access";
import type { Membership } from "../people/rows";
import { byName, displayName } from "../people/views";
import type { Session } from "../schedule/rows";
import { doorOf, onwardView, takesAnswers } from "./doors";
import type { Caller, Entrance } from "./doors";
import { ownGuestsOf } from "./guests";
import { otherGamesOf } from "./other-games";
import { duesAt } from "./pay-page";

/** Those with no account whom no browser holds, and no admin has sent a link of their own. */
export function freeNames(db: ServerReader, groupId: string): Membership[] {
  const sent = db
    .where("personLinks", { groupId, kind: "answer" })
    .map((link) => link.membershipId);
  const taken = new Set([...sent, ...db.where("heldNames", { groupId }).map(({ id }) => id)]);
  return roster(db, groupId).filter(({ id, kind }) => kind === "nameOnly" && !taken.has(id));
}

function listOf(db: ServerReader, game: Session, { me }: Entrance, language: Language) {
  const attendances = db.where("attendances", { sessionId: game.id });
  db.preload(attendances.map(({ membershipId }) => byId("memberships", membershipId)));
  const labels = labelsOf(db, peopleOfGame(db, game.groupId, game.id), language);
  const named = (status: AttendanceStatus, sides = sidesOf(game)) =>
    sides
      .flatMap((side) => queueOf(db, game, status, side))
      .flatMap(({ membershipId }) => {
        const name = labels.get(membershipId);
        return name ? { name, isMe: membershipId === me?.id } : [];
      });
  const inGoal = sidesOf(game).filter((side) => side !== "line");
  return {
    confirmed: named("confirmed", ["line"]),
    keepers: [...named("hired"), ...named("confirmed", inGoal)],
    waitlist: named("waitlist", ["line"]),
    keepersWaiting: named("waitlist", inGoal),
    declined: named("declined"),
  };
}

export function standingOf(
  db: ServerReader,
  now: number,
  game: Session,
  { me, actor }: Pick<Entrance, "me" | "actor">,
) {
  if (!me || !actor) return null;
  const sight = { db, userId: actor, now };
  const own = ownAnswerView(sight, game.groupId, game.id);
  if (!own) return null;
  const attendance = db.get("attendances", attendanceIdOf(game.id, me.id));
  const { status, position, heldUntil, canConfirm, dropIsLate, byDefault, deadlineAt } = own;
  const wouldLose: "place" | "turn" | null = wouldLoseTurnView(sight, game.id, me.id);
  return {
    ...{ status, position, heldUntil, canConfirm, dropIsLate, byDefault, deadlineAt },
    willBeSeated: own.willBeSeated,
    unseen: attendance ? unseenBy(attendance, game) : null,
    /** A promotion must not hide it, since one answer says that both were seen. */
    changed: !!attendance && unseenBy({ ...attendance, promotionUnseen: false }, game) !== null,
    wouldLose,
  };
}

/** All that a game's link, or a personal one, shows. It holds no other member's id or money. */
export function gamePageView(db: ServerReader, now: number, caller: Caller, language: Language) {
  const door = doorOf(db, now, caller);
  if (!door) return null;
  const { group, game, me, held, actor } = door;
  const open = takesAnswers(door, now);
  const asksName = open && actor === null;
  db.preload([
    ...(game ? [query("attendances", { sessionId: game.id })] : []),
    ...(asksName ? [query("personLinks", { groupId: group.id, kind: "answer" })] : []),
  ]);
  const choices = asksName ? freeNames(db, group.id).sort(byName) : [];
  return {
    groupName: group.name,
    myName: me && displayName(me),
    /** Only for a member, who can open the group in the app. */
    groupId: me?.kind === "member" ? group.id : null,
    heldName: held?.active ? displayName(held) : null,
    heldPosition: held?.position ?? null,
    removed: !!me && !me.active,
    onward: open ? null : onwardView(db, now, caller),
    ...otherGamesOf(db, now, door),
    dues: duesAt(db, door),
    guests: ownGuestsOf(db, now, door),
    asksName,
    choices: choices.map((person) => ({ id: person.id, name: displayName(person) })),
    game: game && {
      id: game.id,
      revision: game.revision,
      date: game.date,
      startTime: game.startTime,
      zone: game.zone,
      venueName: game.venueName,
      capacity: game.capacity,
      hasKeeperPlaces: game.keeperPlaces > 0,
      cancelled: game.cancelledAt !== null || group.archived,
      cancelReason: me?.active ? game.cancelReason : null,
      opensAt: now < game.opensAt ? game.opensAt : null,
      takesAnswers: open,
      isPast: now >= game.startsAt,
      list: listOf(db, game, door, language),
      standing: standingOf(db, now, game, door),
    },
  };
}

export type GamePage = NonNullable<ReturnType<typeof gamePageView>>;
