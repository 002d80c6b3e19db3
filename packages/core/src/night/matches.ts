import { z } from "zod";
import type { Context } from "../engine/context";
import { query } from "../engine/query";
import { refuse } from "../engine/refusal";
import { personIn } from "../people/access";
import { isOvertaken } from "../people/edits";
import { MAX_ADDED_MIN, MAX_CLOCK_SEC, REGULATION_MIN } from "./clock";
import { blowWhistle, matchNumber, nightCommand, preloadPeople, shirt } from "./night";
import { matchesOf, queueOf } from "./queue";
import { matchIdOf, MAX_TEAMS } from "./rows";
import type { Match } from "./rows";
import { liveEvents } from "./score";
import { hasNoRepeats, playerIds } from "./teams";

declare module "../engine/refusal" {
  interface Refusals {
    match_has_goals: true;
  }
}

const lineUp = z.object({ shirt, playerIds });

/** Another phone went on with a match after it was called off. */
function playOn(ctx: Context, { id, calledOffAt }: Match): void {
  if (ctx.actedAt >= (calledOffAt ?? 0)) ctx.update("matches", id, { calledOffAt: null });
}

/** Two admins who kick off the same match make one. It takes the place of an earlier false start. */
export const startMatch = nightCommand(
  {
    number: matchNumber,
    home: lineUp,
    away: lineUp,
    regulationMin: z.int().min(REGULATION_MIN.least).max(REGULATION_MIN.most),
  },
  {
    run(ctx, { groupId, sessionId, number, home, away, regulationMin }, { me }) {
      const everyone = [...home.playerIds, ...away.playerIds];
      if (home.shirt === away.shirt || !hasNoRepeats(everyone)) refuse("invalid");
      const id = matchIdOf(sessionId, number);
      const known = ctx.get("matches", id);
      if (known && (known.calledOffAt === null || ctx.actedAt < known.calledOffAt)) return;
      preloadPeople(ctx, everyone);
      const resolved = (ids: string[]) => ids.map((each) => personIn(ctx, groupId, each).id);
      const match: Match = {
        id,
        groupId,
        sessionId,
        number,
        homeShirt: home.shirt,
        awayShirt: away.shirt,
        homePlayerIds: resolved(home.playerIds),
        awayPlayerIds: resolved(away.playerIds),
        offIds: [],
        regulationSec: regulationMin * 60,
        addedSec: 0,
        state: "running",
        startedAt: ctx.actedAt,
        endedAt: null,
        playedMs: 0,
        clockAt: ctx.actedAt,
        scorerId: me.id,
        calledOffAt: null,
      };
      if (known) ctx.update("matches", id, match);
      else ctx.insert("matches", match);
    },
  },
);

/** A false start. A goal from any phone, or a later act on its clock, shows that it was played. */
export const callOffMatch = nightCommand(
  { number: matchNumber },
  {
    reads: ({ sessionId, number }) => [
      query("matchEvents", { matchId: matchIdOf(sessionId, number) }),
    ],
    run(ctx, { sessionId, number }) {
      const { id, clockAt, calledOffAt } = ctx.need("matches", matchIdOf(sessionId, number));
      if (liveEvents(ctx, id).length > 0) ctx.object("match_has_goals");
      else if (ctx.actedAt >= Math.max(clockAt, calledOffAt ?? 0))
        ctx.update("matches", id, { calledOffAt: ctx.actedAt });
    },
  },
);

/** Pauses or resumes at the reading that the admin saw. The later act wins. */
export const setMatchClock = nightCommand(
  {
    number: matchNumber,
    running: z.boolean(),
    playedMs: z
      .int()
      .min(0)
      .max(MAX_CLOCK_SEC * 1000),
  },
  {
    run(ctx, { sessionId, number, running, playedMs }) {
      const match = ctx.need("matches", matchIdOf(sessionId, number));
      if (match.state === "ended" || ctx.actedAt < match.clockAt) return;
      const state = running ? "running" : "paused";
      ctx.update("matches", match.id, { state, playedMs, clockAt: ctx.actedAt });
      playOn(ctx, match);
    },
  },
);

/** Carries the total, so that two admins who each add the same minute add one. The later wins. */
export const setAddedTime = nightCommand(
  { number: matchNumber, addedMin: z.int().min(0).max(MAX_ADDED_MIN) },
  {
    run(ctx, { groupId, sessionId, number, addedMin }) {
      const { id } = ctx.need("matches", matchIdOf(sessionId, number));
      if (isOvertaken(ctx, { table: "matches", id, groupId }, "addedSec")) return;
      ctx.update("matches", id, { addedSec: addedMin * 60 });
    },
  },
);

/** The latest end wins, and with it the queue that its admin saw, until the next kick-off. */
export const endMatch = nightCommand(
  { number: matchNumber, queue: z.array(shirt).max(MAX_TEAMS) },
  {
    reads: ({ sessionId }) => [query("teams", { sessionId })],
    run(ctx, { sessionId, number, queue }) {
      const match = ctx.need("matches", matchIdOf(sessionId, number));
      if (match.endedAt !== null && ctx.actedAt < match.endedAt) return;
      blowWhistle(ctx, match, ctx.actedAt);
      playOn(ctx, match);
      if (matchesOf(ctx, sessionId).at(-1)?.id !== match.id) return;
      // A team that this admin never saw waits behind the others.
      const turn = (each: number) => (queue.includes(each) ? queue.indexOf(each) : queue.length);
      queueOf(ctx, sessionId)
        .sort((a, b) => turn(a.shirt) - turn(b.shirt))
        .forEach(({ id }, queuePos) => ctx.update("teams", id, { queuePos }));
    },
  },
);

/** The latest to take over keeps the score. The other phone's goals are still taken. */
export const takeOverScore = nightCommand(
  { number: matchNumber },
  {
    run(ctx, { groupId, sessionId, number }, { me }) {
      const { id } = ctx.need("matches", matchIdOf(sessionId, number));
      if (isOvertaken(ctx, { table: "matches", id, groupId }, "scorerId")) return;
      ctx.update("matches", id, { scorerId: me.id });
    },
  },
);
