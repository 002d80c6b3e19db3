import { z } from "zod";
import type { Context } from "../engine/context";
import { rowId } from "../engine/fields";
import { query } from "../engine/query";
import { isOvertaken } from "../people/edits";
import { MAX_ADDED_MIN, MAX_CLOCK_SEC } from "./clock";
import { matchCommand } from "./kick-offs";
import { blowWhistle, shirt } from "./night";
import { matchesOf, queueOf } from "./queue";
import { matchIdOf, MAX_TEAMS } from "./rows";
import type { Match } from "./rows";
import { liveEvents } from "./score";

declare module "../engine/refusal" {
  interface Refusals {
    match_has_goals: true;
  }
}

/** Another phone went on with a match after it was called off. */
function playOn(ctx: Context, { id, calledOffAt }: Match): void {
  if (ctx.actedAt >= (calledOffAt ?? 0)) ctx.update("matches", id, { calledOffAt: null });
}

/** A false start. A goal from any phone, or a later act on its clock, shows that it was played. */
export const callOffMatch = matchCommand(
  {},
  {
    reads: ({ sessionId, number }) => [
      query("matchEvents", { matchId: matchIdOf(sessionId, number) }),
    ],
    run(ctx, _, { match: { id, clockAt, calledOffAt } }) {
      if (liveEvents(ctx, id).length > 0) ctx.object("match_has_goals");
      else if (ctx.actedAt >= Math.max(clockAt, calledOffAt ?? 0))
        ctx.update("matches", id, { calledOffAt: ctx.actedAt });
    },
  },
);

/** Pauses or resumes at the reading that the admin saw. The later act wins. */
export const setMatchClock = matchCommand(
  {
    running: z.boolean(),
    playedMs: z
      .int()
      .min(0)
      .max(MAX_CLOCK_SEC * 1000),
  },
  {
    run(ctx, { running, playedMs }, { match }) {
      if (match.state === "ended" || ctx.actedAt < match.clockAt) return;
      const state = running ? "running" : "paused";
      ctx.update("matches", match.id, { state, playedMs, clockAt: ctx.actedAt });
      playOn(ctx, match);
    },
  },
);

/** Carries the total, so that two admins who each add the same minute add one. The later wins. */
export const setAddedTime = matchCommand(
  { addedMin: z.int().min(0).max(MAX_ADDED_MIN) },
  {
    run(ctx, { groupId, addedMin }, { match: { id } }) {
      if (isOvertaken(ctx, { table: "matches", id, groupId }, "addedSec")) return;
      ctx.update("matches", id, { addedSec: addedMin * 60 });
    },
  },
);

/** The latest end wins, and with it the queue that its admin saw, until the next kick-off. */
export const endMatch = matchCommand(
  { queue: z.array(shirt).max(MAX_TEAMS) },
  {
    reads: ({ sessionId }) => [query("teams", { sessionId })],
    run(ctx, { sessionId, queue }, { match }) {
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
export const takeOverScore = matchCommand(
  { phoneId: rowId.optional() },
  {
    run(ctx, { groupId, phoneId = null }, { me, match: { id } }) {
      if (isOvertaken(ctx, { table: "matches", id, groupId }, "scorerId")) return;
      ctx.update("matches", id, { scorerId: me.id, scorerPhoneId: phoneId });
    },
  },
);
