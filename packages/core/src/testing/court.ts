import { asSeen } from "../money/seen";
import { liveMatchView } from "../night/live";
import type { Lineup } from "../night/live";
import { advanceQueue } from "../night/queue";
import type { CommandName } from "../rulebook";
import type { Backend } from "./backend";
import type { Phone } from "./phone";

const lineUp = ({ shirt, people }: Lineup) => ({ shirt, playerIds: people.map(({ id }) => id) });

/** An admin's phone at a game, which taps as the screens do. A tap that it refuses throws. */
export function atTheCourt(
  backend: Backend,
  phone: Phone,
  ids: { groupId: string; sessionId: string },
) {
  function tap(command: CommandName, input: object = {}): void {
    const refusal = phone.tap(command, { ...ids, ...input });
    if (refusal) throw new Error(`The phone refused ${command}: ${refusal.code}`);
  }
  function live() {
    const sight = { db: phone.rows, userId: phone.userId, now: backend.clock.now() };
    const match = liveMatchView(sight, ids.groupId, ids.sessionId);
    if (!match) throw new Error("No teams are drawn");
    return match;
  }
  const court = {
    phone,
    sessionId: ids.sessionId,
    tap,
    live,
    checkIn(membershipIds: string[]): void {
      for (const membershipId of membershipIds) tap("checkIn", { membershipId, checkedIn: true });
    },
    /** Two teams: the first half, and the rest. */
    draw(membershipIds: string[]): void {
      const half = Math.ceil(membershipIds.length / 2);
      tap("confirmDraw", { teams: [membershipIds.slice(0, half), membershipIds.slice(half)] });
    },
    kickOff(from: { phoneId?: string } = {}): void {
      const { number, home, away } = live();
      tap("startMatch", {
        number,
        home: lineUp(home),
        away: lineUp(away),
        regulationMin: 10,
        ...from,
      });
    },
    goal(membershipId: string, clockSec = 60): string {
      const { number, home, away } = live();
      const { shirt } = home.people.some(({ id }) => id === membershipId) ? home : away;
      const eventId = backend.newId();
      tap("recordGoal", { number, eventId, membershipId, shirt, own: false, clockSec });
      return eventId;
    },
    end(): void {
      const { number, home, away, waiting, leaving } = live();
      const pairing = { homeShirt: home.shirt, awayShirt: away.shirt };
      const shirts = waiting.map(({ shirt }) => shirt);
      tap("endMatch", { number, queue: advanceQueue(shirts, pairing, leaving ?? home.shirt) });
    },
    /** A whole match, which this player wins with its one goal. */
    playMatch(scorerId: string): void {
      court.kickOff();
      court.goal(scorerId);
      court.end();
    },
  };
  return court;
}

/** "Receber", beside a name on the check-in list. */
export function takeCash(court: ReturnType<typeof atTheCourt>, membershipId: string): void {
  const charges = court.phone.rows.where("charges", { sessionId: court.sessionId, membershipId });
  court.tap("markPaid", { charges: charges.map(asSeen) });
}
