import { must } from "../testing/play";
import type { Play } from "../testing/play";
import { inOrder } from "./places";
import type { attendance } from "./topic";

export const attendancePlay: Play<typeof attendance> = {
  moves: {
    answer: ({ place, dice }) =>
      place?.game && {
        groupId: place.group.id,
        sessionId: place.game.id,
        membershipId: dice.pick([place.me, place.person]).id,
        going: dice.chance(75),
      },
    checkIn: ({ place, dice }) =>
      place?.game && {
        groupId: place.group.id,
        sessionId: place.game.id,
        membershipId: place.person.id,
        checkedIn: dice.chance(75),
      },
  },
  check(db) {
    for (const game of db.where("sessions", {})) {
      must(inOrder(db, game.id, "confirmed").length <= game.capacity, "never past capacity");
    }
  },
};
