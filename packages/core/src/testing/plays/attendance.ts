import { hasFixedPlaces, inOrder } from "../../attendance/queues";
import { isOnList } from "../../attendance/rows";
import type { attendance } from "../../attendance/topic";
import type { Reader } from "../../engine/query";
import { hasStarted, isDormant, isLive } from "../../schedule/game";
import { addDays, localDate } from "../../schedule/local-time";
import type { Session } from "../../schedule/rows";
import { must } from "../play";
import type { Play, Turn } from "../play";

const inGame = ({ place }: Turn) =>
  place?.game && { groupId: place.group.id, sessionId: place.game.id };

function lastWaitingAnd(turn: Turn, status: "waitlist" | "confirmed") {
  const game = inGame(turn);
  const waiting = game && inOrder(turn.db, game.sessionId, "waitlist").at(-1);
  const other = waiting && turn.dice.pick(inOrder(turn.db, game.sessionId, status));
  return other && { ...game, membershipId: waiting.membershipId, otherId: other.membershipId };
}

/** Written from docs/attendance.md, without the rules' own helpers. */
function checkPlaces(db: Reader, game: Session, now: number): void {
  const list = db.where("attendances", { sessionId: game.id });
  const isRegular = (id: string) => {
    const person = db.get("memberships", id);
    return (
      !!person &&
      person.billing !== "daily" &&
      (person.days ?? [game.seriesId]).includes(game.seriesId)
    );
  };
  for (const inGoal of game.keeperPlaces > 0 ? [false, true] : [false]) {
    const side = list.filter((each) => game.keeperPlaces === 0 || each.inGoal === inGoal);
    const taken = side.filter(({ status }) => status === "confirmed").length;
    const places = inGoal ? game.keeperPlaces : game.capacity;
    must(taken <= places, "never past capacity");
    const hired = inGoal ? list.filter(({ status }) => status === "hired").length : 0;
    const held = !inGoal && game.placeRule === "monthlyFirst" && now < (game.deadlineAt ?? 0);
    const wronged = side.some(
      (each) => each.status === "waitlist" && (!held || isRegular(each.membershipId)),
    );
    must(
      game.closed || taken + hired >= places || !wronged,
      "nobody waits while a place is free to them",
    );
  }
  const open = isLive(game) && now >= game.opensAt && !hasStarted(game, now);
  if (!open || !hasFixedPlaces(game) || isDormant(db, game.groupId)) return;
  const hiredUsers = list.flatMap((each) =>
    each.status === "hired" ? (db.get("memberships", each.membershipId)?.keeperId ?? []) : [],
  );
  for (const { id, userId } of db.where("memberships", { groupId: game.groupId, active: true })) {
    const answered = list.some((each) => each.membershipId === id && each.status !== "none");
    must(
      answered || !isRegular(id) || hiredUsers.includes(userId ?? ""),
      "a regular is in unless they said no",
    );
  }
}

function checkList(db: Reader, game: Session, now: number): void {
  const group = db.get("groups", game.groupId);
  if (!group) return;
  const confirmed = inOrder(db, game.id, "confirmed");
  checkPlaces(db, game, now);
  for (const queue of [confirmed, inOrder(db, game.id, "waitlist")]) {
    must(queue.every(isOnList), "the confirmed and the waiting have places");
    must(new Set(queue.map(({ place }) => place)).size === queue.length, "no place is shared");
  }
  for (const each of db.where("attendances", { sessionId: game.id })) {
    const person = db.get("memberships", each.membershipId);
    must(each.status !== "sending", "the server places every confirmation");
    must(each.checkedIn === (each.arrivedAt !== null), "a check-in has its time");
    must(person?.linkedTo === null, "a linked person's attendance is the member's");
    must(person?.kind !== "keeper" || !isOnList(each), "a hired keeper takes no place");
  }
}

export const attendancePlay: Play<typeof attendance> = {
  moves: {
    answer(turn) {
      const { place, dice } = turn;
      const game = inGame(turn);
      const membershipId = place && dice.pick([place.me, place.person]).id;
      return game && membershipId ? { ...game, membershipId, going: dice.chance(75) } : null;
    },
    checkIn(turn) {
      const { place, dice } = turn;
      const game = inGame(turn);
      return (
        game && place && { ...game, membershipId: place.person.id, checkedIn: dice.chance(75) }
      );
    },
    checkInMany(turn) {
      const game = inGame(turn);
      if (!game || !turn.dice.chance(30)) return null;
      const membershipIds = inOrder(turn.db, game.sessionId, "confirmed").map(
        (a) => a.membershipId,
      );
      const checkedIn = turn.dice.chance(75);
      return membershipIds.length > 0 ? { ...game, membershipIds, checkedIn } : null;
    },
    addGuest(turn) {
      const { place, dice, newId } = turn;
      const game = inGame(turn);
      if (!game || !place || !dice.chance(40)) return null;
      const hostId = dice.pick([null, place.me.id, place.person.id]);
      return { ...game, guestId: newId(), name: "Zé", hostId, checkedIn: dice.chance(30) };
    },
    playInGoal(turn) {
      const { place, dice } = turn;
      const game = inGame(turn);
      return game && place && { ...game, membershipId: place.person.id, inGoal: dice.chance(60) };
    },
    setHost({ db, place, dice }) {
      const guest =
        place && dice.pick(db.where("memberships", { groupId: place.group.id, kind: "guest" }));
      return (
        guest && {
          groupId: guest.groupId,
          membershipId: guest.id,
          hostId: dice.pick([null, place.person.id]),
        }
      );
    },
    moveUpWaitlist: (turn) => lastWaitingAnd(turn, "waitlist"),
    swapPlaces: (turn) => lastWaitingAnd(turn, "confirmed"),
    seeGame(turn) {
      const { place, dice } = turn;
      const game = inGame(turn);
      if (!game || !place?.game || !dice.chance(40)) return null;
      return { ...game, revision: place.game.revision, promotedIds: [place.me.id] };
    },
    nudgeSilent: (turn) => (turn.dice.chance(30) ? inGame(turn) : null),
    markAway({ place, dice, now, newId }) {
      if (!place || !dice.chance(30)) return null;
      const firstDate = addDays(localDate(now, place.group.zone), dice.between(0, 10));
      return {
        groupId: place.group.id,
        absenceId: newId(),
        membershipId: dice.pick([place.me, place.person]).id,
        firstDate,
        lastDate: addDays(firstDate, dice.between(0, 70)),
      };
    },
    cancelAway({ db, dice }) {
      const absence = dice.pick(db.where("absences", {}));
      return absence && dice.chance(40)
        ? { groupId: absence.groupId, absenceId: absence.id }
        : null;
    },
  },
  check(db, now) {
    for (const game of db.where("sessions", {})) checkList(db, game, now);
  },
};
