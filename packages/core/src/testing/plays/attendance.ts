import { inOrder, nextInLine } from "../../attendance/places";
import { isOnList } from "../../attendance/rows";
import type { attendance } from "../../attendance/topic";
import type { Reader } from "../../engine/query";
import { addDays, localDate } from "../../schedule/local-time";
import type { Session } from "../../schedule/rows";
import { must } from "../play";
import type { Play, Turn } from "../play";

const inGame = ({ place }: Turn) =>
  place?.game && { groupId: place.group.id, sessionId: place.game.id };

function checkList(db: Reader, game: Session, now: number): void {
  const group = db.get("groups", game.groupId);
  if (!group) return;
  const confirmed = inOrder(db, game.id, "confirmed");
  must(confirmed.length <= game.capacity, "never past capacity");
  must(
    game.closed || confirmed.length === game.capacity || !nextInLine(db, group, game, now).length,
    "nobody waits while a place is free",
  );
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
