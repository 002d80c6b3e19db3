import type { LiveMatch, Lineup } from "./live";

/** Fills a short side by lot, from the teams that wait longest. It takes a keeper only if it has none. */
export function drawLoans(
  { home, away, waiting, keeperIds }: Pick<LiveMatch, "home" | "away" | "waiting" | "keeperIds">,
  side: Lineup,
  playersPerTeam: number,
  random: () => number,
): string[] {
  const playing = [...home.people, ...away.people].map(({ id }) => id);
  const free = [...waiting].reverse().flatMap(({ people }) =>
    people
      .map(({ id }) => ({ id, lot: random() }))
      .sort((a, b) => a.lot - b.lot)
      .flatMap(({ id }) => (playing.includes(id) ? [] : id)),
  );
  const isKeeper = (id: string) => keeperIds.includes(id);
  const keeper = side.people.some(({ id }) => isKeeper(id))
    ? []
    : free.filter(isKeeper).slice(0, 1);
  const room = Math.max(playersPerTeam - side.people.length, 0);
  return [...keeper, ...free.filter((id) => !isKeeper(id))].slice(0, room);
}
