import { advanceQueue, drawTeams, entrantsView, liveMatchView, MINUTE } from "@pelada/core";
import type { Lineup } from "@pelada/core";
import type { Dice, Phone, Quinta } from "@pelada/core/testing";

const MATCHES = 6;

const sent = ({ shirt, people }: Lineup) => ({ shirt, playerIds: people.map(({ id }) => id) });

/** The draw and the matches of one night, on an admin's phone that syncs at the end. */
export async function playNight(
  fc: Quinta,
  phone: Phone,
  sessionId: string,
  dice: Dice,
): Promise<void> {
  const { clock } = fc.backend;
  const sight = () => ({ db: phone.rows, userId: phone.userId, now: clock.now() });
  const entrants = entrantsView(sight(), sessionId);
  const teams = drawTeams({ entrants, playersPerTeam: 5 }, () => dice.between(0, 999) / 1000);
  phone.tap("confirmDraw", { sessionId, teams });

  for (let played = 0; played < MATCHES; played++) {
    const live = liveMatchView(sight(), fc.groupId, sessionId);
    if (!live) break;
    const { home, away, number } = live;
    phone.tap("startMatch", {
      sessionId,
      number,
      home: sent(home),
      away: sent(away),
      regulationMin: 10,
    });
    for (let goals = dice.between(1, 4), clockSec = 40; goals > 0; goals--, clockSec += 130) {
      const { shirt, people } = dice.pick([home, away]);
      const [eventId, own] = [fc.backend.newId(), dice.chance(4)];
      const scorer = dice.pick(people.filter(({ position }) => position !== "GK"));
      const passer = dice.pick(people.filter((person) => person !== scorer));
      phone.tap("recordGoal", {
        sessionId,
        number,
        eventId,
        membershipId: scorer?.id,
        shirt,
        own,
        clockSec,
      });
      if (own || dice.chance(40)) continue;
      phone.tap("recordAssist", {
        sessionId,
        eventId: fc.backend.newId(),
        goalId: eventId,
        membershipId: passer?.id,
        shirt,
      });
    }
    clock.set(clock.now() + 12 * MINUTE);
    const leaving = liveMatchView(sight(), fc.groupId, sessionId)?.leaving ?? home.shirt;
    const pairing = { homeShirt: home.shirt, awayShirt: away.shirt };
    const queue = advanceQueue(
      live.waiting.map(({ shirt }) => shirt),
      pairing,
      leaving,
    );
    phone.tap("endMatch", { sessionId, number, queue });
  }
  phone.tap("endNight", { sessionId });
  await phone.sync();
}
