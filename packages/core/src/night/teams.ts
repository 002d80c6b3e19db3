import { z } from "zod";
import type { Context } from "../engine/context";
import { rowId } from "../engine/fields";
import { query } from "../engine/query";
import { whenSaved } from "../engine/topic";
import { personIn } from "../people/access";
import { currentGames } from "../schedule/game";
import type { Session } from "../schedule/rows";
import { missingForDraw } from "./draw";
import { joinTeam, takeOffAbsent, underWay } from "./line-ups";
import { nightCommand, preloadPeople } from "./night";
import { arrivals, isThere, whoAre } from "./people";
import { matchesOf, queueOf } from "./queue";
import { MAX_TEAM_SIZE, MAX_TEAMS, teamIdOf } from "./rows";
import type { Team } from "./rows";

declare module "../engine/refusal" {
  interface Refusals {
    too_few_to_draw: true;
  }
}

export const playerIds = z.array(rowId).max(MAX_TEAM_SIZE);

export const hasNoRepeats = (ids: readonly unknown[]) => new Set(ids).size === ids.length;

function addTeam(ctx: Context, game: Session, shirt: number, players: string[]): Team {
  const last = queueOf(ctx, game.id).at(-1);
  return ctx.insert("teams", {
    id: teamIdOf(game.id, shirt),
    groupId: game.groupId,
    sessionId: game.id,
    shirt,
    playerIds: players,
    queuePos: (last?.queuePos ?? -1) + 1,
  });
}

type Seats = Pick<Team, "shirt" | "playerIds">;

function replaceTeams(ctx: Context, game: Session, teams: Seats[]): void {
  for (const { id, shirt } of queueOf(ctx, game.id)) {
    if (!teams.some((team) => team.shirt === shirt)) ctx.remove("teams", id);
  }
  teams.forEach(({ shirt, playerIds }, queuePos) => {
    const known = queueOf(ctx, game.id).find((team) => team.shirt === shirt);
    const { id } = known ?? addTeam(ctx, game, shirt, playerIds);
    ctx.update("teams", id, { playerIds, queuePos });
  });
}

/** Joins the first short team, or starts one at the end of the queue. */
function seatLatecomer(ctx: Context, game: Session, membershipId: string): void {
  const { playersPerTeam } = ctx.need("groups", game.groupId);
  const queue = queueOf(ctx, game.id);
  const short = queue.find((team) => team.playerIds.length < playersPerTeam);
  const shirt = Math.max(-1, ...queue.map((team) => team.shirt)) + 1;
  if (short) joinTeam(ctx, short, membershipId);
  else if (shirt < MAX_TEAMS) addTeam(ctx, game, shirt, [membershipId]);
}

/** Leaves everyone who is there on one team, and nobody else on any. */
function seatArrivals(ctx: Context, game: Session): void {
  const unseated = new Set(arrivals(ctx, game.id));
  // As after a postponement. Left standing, the empty teams would fill in order of arrival.
  if (unseated.size === 0 && matchesOf(ctx, game.id).length === 0) {
    replaceTeams(ctx, ctx.update("sessions", game.id, { drawn: false }), []);
    return;
  }
  takeOffAbsent(ctx, game.id, unseated);
  const queue = queueOf(ctx, game.id);
  preloadPeople(
    ctx,
    queue.flatMap((team) => team.playerIds),
  );
  for (const team of queue) {
    const present = whoAre(ctx, team.playerIds).filter(({ id }) => unseated.delete(id));
    ctx.update("teams", team.id, { playerIds: present.map(({ id }) => id) });
  }
  for (const id of unseated) seatLatecomer(ctx, game, id);

  const match = underWay(ctx, game.id);
  for (const { id, shirt, playerIds } of queueOf(ctx, game.id).reverse()) {
    const needed =
      [match?.homeShirt, match?.awayShirt].includes(shirt) || queueOf(ctx, game.id).length <= 2;
    if (playerIds.length === 0 && !needed) ctx.remove("teams", id);
  }
}

/** Where two phones made different draws, the teams are those of the latest match. */
export function followTeams(ctx: Context, sessionId: string, teams: Seats[]): void {
  const game = ctx.need("sessions", sessionId);
  const differs = queueOf(ctx, sessionId).some((ours) =>
    teams.some(
      ({ shirt, playerIds }) =>
        shirt !== ours.shirt && playerIds.some((id) => ours.playerIds.includes(id)),
    ),
  );
  if (!differs || teams.length < 2) return;
  replaceTeams(ctx, game, teams);
  seatArrivals(ctx, game);
}

export const confirmDraw = nightCommand(
  {
    teams: z
      .array(playerIds.min(1))
      .min(2)
      .max(MAX_TEAMS)
      .refine((teams) => hasNoRepeats(teams.flat())),
  },
  {
    reads: ({ sessionId }) => [query("teams", { sessionId }), query("attendances", { sessionId })],
    run(ctx, { teams }, { group, game }) {
      preloadPeople(ctx, teams.flat());
      const draw = teams.map((team) => team.map((id) => personIn(ctx, group.id, id).id));
      // The group's team size may have grown while the draw waited on an offline phone.
      const size = Math.min(group.playersPerTeam, Math.max(...draw.map((team) => team.length)));
      if (missingForDraw(draw.flat().length, size) > 0) ctx.object("too_few_to_draw");
      // Another admin's teams are already playing: they stand.
      if (game.drawn && matchesOf(ctx, game.id).length > 0) return;
      replaceTeams(
        ctx,
        game,
        draw.map((playerIds, shirt) => ({ shirt, playerIds })),
      );
      seatArrivals(ctx, ctx.update("sessions", game.id, { drawn: true }));
    },
  },
);

export const teamsFollowCheckIns = whenSaved("attendances", (ctx, attendance, before) => {
  if (isThere(attendance) === (!!before && isThere(before))) return;
  const game = ctx.get("sessions", attendance.sessionId);
  if (game?.drawn) seatArrivals(ctx, game);
});

/** Two people who turn out to be one keep a single place in tonight's teams. */
export const teamsFollowLinks = whenSaved("memberships", (ctx, person, before) => {
  if (person.linkedTo === null || before?.linkedTo !== null) return;
  for (const game of currentGames(ctx, person.groupId)) if (game.drawn) seatArrivals(ctx, game);
});

/** A postponement undoes a draw. On the date that it left, the first kick-off shows the teams. */
export const teamsFollowKickOff = whenSaved("matches", (ctx, match, before) => {
  if (before) return;
  const game = ctx.need("sessions", match.sessionId);
  if (game.drawn || game.movedToId === null) return;
  addTeam(ctx, game, match.homeShirt, match.homePlayerIds);
  addTeam(ctx, game, match.awayShirt, match.awayPlayerIds);
  seatArrivals(ctx, ctx.update("sessions", game.id, { drawn: true }));
});
