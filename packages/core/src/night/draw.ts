export interface Entrant {
  id: string;
  score: number;
  keeper: boolean;
}

export interface DrawRequest {
  /** In order of arrival. */
  entrants: readonly Entrant[];
  playersPerTeam: number;
  /** The team, from 0, that a keeper is locked to. */
  locks?: Readonly<Record<string, number>>;
}

/** Each team's players. Only the last team can be short. */
export type Draw = string[][];

/** Gives a number from 0 up to, but not including, 1. */
type Random = () => number;

const NUDGE = 0.3;
const REDRAW_TRIES = 30;

export const missingForDraw = (checkedIn: number, playersPerTeam: number) =>
  Math.max(2 * playersPerTeam - checkedIn, 0);

/** Keepers first, one a team; the last outfield players to arrive are left over; then the snake. */
export function drawTeams(request: DrawRequest, random: Random): Draw {
  const { entrants, playersPerTeam, locks = {} } = request;
  const fullTeams = Math.floor(entrants.length / playersPerTeam);
  const teams: Draw = Array.from({ length: Math.ceil(entrants.length / playersPerTeam) }, () => []);
  const [full, short] = [teams.slice(0, fullTeams), teams[fullTeams]];
  const waiting = new Set(entrants);
  const place = (team: string[], entrant: Entrant | undefined) => {
    if (entrant && waiting.delete(entrant)) team.push(entrant.id);
  };

  const keepers = entrants.filter(({ keeper }) => keeper);
  for (const keeper of keepers) {
    const team = teams[locks[keeper.id] ?? -1];
    if (team?.length === 0) place(team, keeper);
  }
  const open = full.filter((team) => team.length === 0);
  const free = keepers.filter((keeper) => waiting.has(keeper));
  const starters = bestFirst(free.slice(0, open.length), random);
  for (const team of open) place(team, starters.shift());

  if (short) {
    if (short.length === 0) place(short, free[open.length]);
    const lastFirst = [...waiting].reverse().sort((a, b) => Number(a.keeper) - Number(b.keeper));
    const room = (entrants.length % playersPerTeam) - short.length;
    for (const entrant of lastFirst.slice(0, room).reverse()) place(short, entrant);
  }

  // The keepers were the snake's first round, so a team without one picks in that round.
  const picks = bestFirst([...waiting], random);
  for (let round = 0; round < playersPerTeam; round++) {
    for (const team of round % 2 === 0 ? full : [...full].reverse()) {
      if (team.length === round) place(team, picks.shift());
    }
  }
  return teams;
}

/** Nudges the scores until other people play together, if any nudge that it tries does that. */
export function redrawTeams(request: DrawRequest, previous: Draw, random: Random): Draw {
  let draw = previous;
  for (let tries = 0; tries < REDRAW_TRIES && sidesOf(draw) === sidesOf(previous); tries++) {
    const entrants = request.entrants.map((entrant) => ({
      ...entrant,
      score: entrant.score + (2 * random() - 1) * NUDGE,
    }));
    draw = drawTeams({ ...request, entrants }, random);
  }
  return draw;
}

export function swapPlayers(draw: Draw, one: string, other: string): Draw {
  return draw.map((team) => team.map((id) => (id === one ? other : id === other ? one : id)));
}

const sidesOf = (draw: Draw) =>
  draw
    .map((team) => [...team].sort().join())
    .sort()
    .join(" ");

function bestFirst(entrants: readonly Entrant[], random: Random): Entrant[] {
  return entrants
    .map((entrant) => ({ entrant, luck: random() }))
    .sort((a, b) => b.entrant.score - a.entrant.score || a.luck - b.luck)
    .map(({ entrant }) => entrant);
}
