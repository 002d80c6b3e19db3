import { z } from "zod";
import type { Context } from "../engine/context";
import { rowId } from "../engine/fields";
import { byId, query } from "../engine/query";
import type { Reader } from "../engine/query";
import { personIn } from "../people/access";
import { matchCommand } from "./kick-offs";
import { preloadPeople, shirt } from "./night";
import { whoAre, whoIs } from "./people";
import { matchesOf } from "./queue";
import { matchIdOf, MAX_TEAM_SIZE } from "./rows";
import type { Match, Team } from "./rows";
import { liveEvents } from "./score";

export const ENDS = ["home", "away"] as const;
export type End = (typeof ENDS)[number];

/** An earlier match that its phone never ended is not. */
export function underWay(db: Reader, sessionId: string): Match | undefined {
  const latest = matchesOf(db, sessionId).at(-1);
  return latest?.state === "ended" ? undefined : latest;
}

const endOf = (match: Match, shirt: number) => ENDS.find((end) => match[`${end}Shirt`] === shirt);

const idsOf = (db: Reader, ids: readonly string[]) => whoAre(db, ids).map(({ id }) => id);

const without = (db: Reader, ids: readonly string[], personId: string) =>
  ids.filter((id) => whoIs(db, id)?.id !== personId);

/** Those of one side who have not come off. */
export function onCourt(db: Reader, match: Match, end: End): string[] {
  const off = idsOf(db, match.offIds);
  return idsOf(db, match[`${end}PlayerIds`]).filter((id) => !off.includes(id));
}

export const playersOf = (match: Match) => [...match.homePlayerIds, ...match.awayPlayerIds];

function takeOff(ctx: Context, match: Match, ids: string[]): void {
  ctx.update("matches", match.id, { offIds: [...new Set([...match.offIds, ...ids])] });
}

/** Nobody plays for both sides of one match. */
function bringOn(ctx: Context, match: Match, end: End, id: string): Match {
  const lineUp = match[`${end}PlayerIds`];
  const offIds = without(ctx, match.offIds, id);
  if (idsOf(ctx, lineUp).includes(id)) return ctx.update("matches", match.id, { offIds });
  if (idsOf(ctx, playersOf(match)).includes(id)) return match;
  return ctx.update("matches", match.id, { [`${end}PlayerIds`]: [...lineUp, id] });
}

/** If their team is playing, a newcomer goes on, in the place of whoever it borrowed last. */
export function joinTeam(ctx: Context, { id: teamId, playerIds }: Team, id: string): void {
  const team = ctx.update("teams", teamId, { playerIds: [...playerIds, id] });
  const playing = underWay(ctx, team.sessionId);
  const end = playing && endOf(playing, team.shirt);
  if (!playing || !end) return;
  preloadPeople(ctx, playersOf(playing));
  const match = bringOn(ctx, playing, end, id);
  const side = onCourt(ctx, match, end);
  if (side.length <= ctx.need("groups", team.groupId).playersPerTeam) return;
  takeOff(ctx, match, side.filter((each) => !team.playerIds.includes(each)).slice(-1));
}

/** Whoever is no longer there comes off, and keeps the match in their statistics. */
export function takeOffAbsent(ctx: Context, sessionId: string, present: Set<string>): void {
  const match = underWay(ctx, sessionId);
  if (!match) return;
  preloadPeople(ctx, playersOf(match));
  const absent = idsOf(ctx, playersOf(match)).filter((id) => !present.has(id));
  takeOff(ctx, match, absent);
}

/** After kick-off. One who is given back with no goal or assist is taken not to have played. */
export const borrowPlayer = matchCommand(
  { shirt, membershipId: rowId, borrowed: z.boolean() },
  {
    reads: ({ sessionId, number, membershipId }) => [
      byId("memberships", membershipId),
      query("matchEvents", { matchId: matchIdOf(sessionId, number) }),
    ],
    run(ctx, { groupId, shirt, membershipId, borrowed }, { match }) {
      const { id } = personIn(ctx, groupId, membershipId);
      const end = endOf(match, shirt);
      if (!end) {
        // Another phone called the match off, and started it again with other teams.
        ctx.object("not_found");
        return;
      }
      preloadPeople(ctx, playersOf(match));
      const lineUp = match[`${end}PlayerIds`];
      const took = liveEvents(ctx, match.id).map(({ playerId }) => playerId);
      if (borrowed) {
        if (lineUp.length < 2 * MAX_TEAM_SIZE) bringOn(ctx, match, end, id);
      } else if (idsOf(ctx, took).includes(id)) takeOff(ctx, match, [id]);
      else ctx.update("matches", match.id, { [`${end}PlayerIds`]: without(ctx, lineUp, id) });
    },
  },
);
