import { query } from "../engine/query";
import type { Reader, Sight } from "../engine/query";
import type { Membership } from "../people/rows";
import { byName } from "../people/views";
import type { Session } from "../schedule/rows";
import { countedMatches } from "./kick-offs";
import { whoAre, whoIs } from "./people";
import { scoreOf, standingEvents } from "./score";

export const CATEGORIES = ["goals", "assists", "wins"] as const;
export type Category = (typeof CATEGORIES)[number];

export type Tally = Record<Category | "matches" | "nights", number>;

export interface Ranked extends Tally {
  person: Membership;
  /** Shared by those who are level in the category. */
  rank: number;
}

const NOTHING: Tally = { goals: 0, assists: 0, wins: 0, matches: 0, nights: 0 };

function sum(a: Tally, b: Tally): Tally {
  return {
    goals: a.goals + b.goals,
    assists: a.assists + b.assists,
    wins: a.wins + b.wins,
    matches: a.matches + b.matches,
    nights: a.nights + b.nights,
  };
}

/** A match counts once it has ended, so a goal in a live match wakes no view of the history. */
export function tallyNight(db: Reader, sessionId: string): Map<Membership, Tally> {
  const tallies = new Map<Membership, Tally>();
  const count = (person: Membership | undefined, what: keyof Tally) => {
    if (!person) return;
    const tally = tallies.get(person) ?? { ...NOTHING, nights: 1 };
    tally[what] += 1;
    tallies.set(person, tally);
  };
  for (const match of countedMatches(db, sessionId)) {
    const { homePlayerIds, awayPlayerIds } = match;
    const events = standingEvents(db, match.id);
    const { home, away } = scoreOf(match, events);
    const winners = home === away ? [] : home > away ? homePlayerIds : awayPlayerIds;
    for (const person of whoAre(db, [...homePlayerIds, ...awayPlayerIds])) count(person, "matches");
    for (const person of whoAre(db, winners)) count(person, "wins");
    for (const { type, playerId } of events) {
      if (type !== "own_goal") count(whoIs(db, playerId), type === "goal" ? "goals" : "assists");
    }
  }
  return tallies;
}

/** Reads each person once: a season names the same few people thousands of times. */
function remembering(db: Reader): Reader {
  const seen = new Map<string, unknown>();
  return {
    where: (table, match) => db.where(table, match),
    get(table, id) {
      if (table !== "memberships") return db.get(table, id);
      if (!seen.has(id)) seen.set(id, db.get(table, id));
      return seen.get(id) as never;
    },
  };
}

/** The games that count, newest first. */
function nightsPlayed(db: Reader, groupId: string): Session[] {
  return db
    .where("sessions", { groupId })
    .filter((game) => game.hasResult && game.cancelledAt === null)
    .sort((a, b) => b.startsAt - a.startsAt);
}

const playIn = ({ id: sessionId }: Session) => [
  query("matches", { sessionId }),
  query("matchEvents", { sessionId }),
];

const seasonOf = (game: Session) => Number(game.date.slice(0, 4));

export function rank(db: Reader, nights: readonly Session[], category: Category): Ranked[] {
  const people = remembering(db);
  const totals = new Map<Membership, Tally>();
  for (const night of nights) {
    for (const [person, tally] of tallyNight(people, night.id)) {
      totals.set(person, sum(totals.get(person) ?? NOTHING, tally));
    }
  }
  const lines = [...totals]
    .map(([person, tally]) => ({ person, ...tally }))
    .sort(
      (a, b) =>
        b[category] - a[category] ||
        b.goals + b.assists - (a.goals + a.assists) ||
        byName(a.person, b.person),
    );
  return lines.map((line) => ({
    ...line,
    rank: 1 + lines.findIndex((other) => other[category] === line[category]),
  }));
}

/** Everyone who is level at the top. Nobody, if the count is 0. */
export interface Leaders {
  people: Membership[];
  count: number;
}

export function leadersOf(lines: readonly Ranked[], category: Category): Leaders {
  const count = Math.max(0, ...lines.map((line) => line[category]));
  const top = count > 0 ? lines.filter((line) => line[category] === count) : [];
  return { people: top.map(({ person }) => person), count };
}

export interface RankingFilter {
  season: number;
  /** One night of the season, or all. */
  sessionId: string | null;
  category: Category;
}

export function rankingView(
  { db, preload }: Sight,
  groupId: string,
  filter: RankingFilter,
): Ranked[] {
  const nights = nightsPlayed(db, groupId).filter(
    (game) => seasonOf(game) === filter.season && (filter.sessionId ?? game.id) === game.id,
  );
  preload?.(nights.flatMap(playIn));
  return rank(db, nights, filter.category);
}

export interface Season {
  season: number;
  nights: { id: string; date: string }[];
}

/** The seasons that have results, and their nights, newest first. */
export function seasonsView({ db }: Sight, groupId: string): Season[] {
  const games = nightsPlayed(db, groupId);
  return [...new Set(games.map(seasonOf))].map((season) => ({
    season,
    nights: games.filter((game) => seasonOf(game) === season).map(({ id, date }) => ({ id, date })),
  }));
}

export interface PlayerNight extends Tally {
  sessionId: string;
  date: string;
}

export interface PlayerHistory {
  person: Membership;
  /** Null if earlier seasons were left out. */
  totals: Tally | null;
  /** Newest first. */
  nights: PlayerNight[];
}

/** The latest season is the one that the ranking opens on, so a device has it at hand. */
export function playerHistoryView(
  { db, preload }: Sight,
  groupId: string,
  membershipId: string,
  seasons: "all" | "latest",
): PlayerHistory | null {
  const people = remembering(db);
  const person = whoIs(people, membershipId);
  if (person?.groupId !== groupId) return null;
  const all = nightsPlayed(db, groupId);
  const latest = all[0] && seasonOf(all[0]);
  const games = all.filter((game) => seasons === "all" || seasonOf(game) === latest);
  preload?.(games.flatMap(playIn));
  const nights = games.flatMap(({ id, date }) => {
    const tally = tallyNight(people, id).get(person);
    return tally ? [{ sessionId: id, date, ...tally }] : [];
  });
  const totals = games.length === all.length ? nights.reduce<Tally>(sum, NOTHING) : null;
  return { person, totals, nights };
}
