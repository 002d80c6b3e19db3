import type { Reader, Sight } from "../engine/query";
import { DEFAULT_RATING } from "../people/rows";
import type { Membership } from "../people/rows";
import type { Session } from "../schedule/rows";
import type { Entrant } from "./draw";
import { arrivals, playsInGoal, whoAre } from "./people";
import { tallyNight } from "./stats";

const FORM_NIGHTS = 8;

export interface RatedEntrant extends Entrant {
  person: Membership;
  rating: number;
}

/** From the newest back, so that a regular's form reads no old game. */
function lastNights(db: Reader, membershipId: string, games: readonly Session[]): Session[] {
  const nights: Session[] = [];
  for (const game of games) {
    const [attendance] = db.where("attendances", { membershipId, sessionId: game.id });
    if (attendance?.checkedIn && nights.push(game) === FORM_NIGHTS) break;
  }
  return nights;
}

/** Those who are there, in order of arrival, scored 0.6 by rating and 0.4 by form. */
export function entrantsView({ db }: Sight, sessionId: string): RatedEntrant[] {
  const game = db.get("sessions", sessionId);
  if (!game) return [];
  const earlier = db
    .where("sessions", { groupId: game.groupId })
    .filter(({ cancelledAt, startsAt }) => cancelledAt === null && startsAt < game.startsAt)
    .sort((a, b) => b.startsAt - a.startsAt);
  const tallies = new Map<string, ReturnType<typeof tallyNight>>();
  function contributions(person: Membership, { id }: Session): number {
    if (!tallies.has(id)) tallies.set(id, tallyNight(db, id));
    const tally = tallies.get(id)?.get(person);
    return tally ? tally.goals + tally.assists : 0;
  }
  return whoAre(db, arrivals(db, sessionId)).map((person) => {
    const rating = person.rating ?? DEFAULT_RATING;
    const nights = lastNights(db, person.id, earlier);
    const total = nights.reduce((sum, night) => sum + contributions(person, night), 0);
    const form = nights.length === 0 ? rating : Math.min(1 + total / nights.length, 5);
    // Rounded, so that equal scores are ties whatever the floating point makes of them.
    const score = Math.round((0.6 * rating + 0.4 * form) * 1e6) / 1e6;
    return { id: person.id, person, rating, score, keeper: playsInGoal(db, sessionId, person) };
  });
}

export const averageRating = (team: readonly RatedEntrant[]) =>
  team.reduce((sum, { rating }) => sum + rating, 0) / team.length;
