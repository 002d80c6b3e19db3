import { z } from "zod";
import type { Context } from "../engine/context";
import { newRowId, rowId } from "../engine/fields";
import { byId, query } from "../engine/query";
import { refuse } from "../engine/refusal";
import { aboutGame } from "../notices/facts";
import { notify } from "../notices/notify";
import { adminsOf, personIn } from "../people/access";
import { MAX_CLOCK_SEC } from "./clock";
import { matchCommand } from "./kick-offs";
import { nightCommand, shirt } from "./night";
import { nightNotices } from "./notices";
import { matchIdOf } from "./rows";
import type { MatchEvent } from "./rows";
import { heldBy, isOwnAct, liveEvents } from "./score";
import { latestGoals, MAX_KNOWN_GOALS, twinOf } from "./twin-goals";

declare module "../engine/refusal" {
  interface Refusals {
    assist_needs_goal: true;
    not_your_event: true;
  }
}

export function eventOf(ctx: Context, sessionId: string, eventId: string): MatchEvent {
  const event = ctx.get("matchEvents", eventId);
  return event?.sessionId === sessionId ? event : refuse("not_found");
}

/** Events merge by id: a repeat changes nothing, so it cannot bring back what was undone. */
function isRepeat(ctx: Context, sessionId: string, eventId: string): boolean {
  return ctx.get("matchEvents", eventId)?.sessionId === sessionId;
}

export const assistsOf = (ctx: Context, goal: MatchEvent) =>
  liveEvents(ctx, goal.matchId).filter(({ linkedGoalId }) => linkedGoalId === goal.id);

/** A goal takes its assist with it. */
export function strike(ctx: Context, event: MatchEvent): void {
  for (const { id } of [event, ...assistsOf(ctx, event)]) {
    ctx.update("matchEvents", id, { deleted: true });
  }
}

const byPlayer = { eventId: newRowId, membershipId: rowId, shirt };

const reads = ({ eventId, membershipId }: { eventId: string; membershipId: string }) => [
  byId("matchEvents", eventId),
  byId("memberships", membershipId),
];

export const recordGoal = matchCommand(
  {
    ...byPlayer,
    own: z.boolean(),
    clockSec: z.int().min(0).max(MAX_CLOCK_SEC),
    /** The match's latest goals on this phone. Any other came from another phone, and may be this one. */
    knownGoalIds: z.array(rowId).max(MAX_KNOWN_GOALS).optional(),
  },
  {
    sees: ({ db }, { sessionId, number }) => ({
      knownGoalIds: latestGoals(db, matchIdOf(sessionId, number)).map(({ id }) => id),
    }),
    reads: (input) => [
      ...reads(input),
      query("matchEvents", { matchId: matchIdOf(input.sessionId, input.number) }),
    ],
    run(
      ctx,
      { groupId, sessionId, eventId, membershipId, shirt, own, ...input },
      { game, me, match },
    ) {
      if (isRepeat(ctx, sessionId, eventId)) return;
      const { clockSec, knownGoalIds } = input;
      ctx.update("matches", match.id, { calledOffAt: null });
      const goal: MatchEvent = {
        id: eventId,
        groupId,
        sessionId,
        matchId: match.id,
        type: own ? "own_goal" : "goal",
        playerId: personIn(ctx, groupId, membershipId).id,
        shirt,
        clockSec,
        linkedGoalId: null,
        twinOf: null,
        recordedBy: me.id,
        deleted: false,
        createdAt: ctx.actedAt,
      };
      const twin = knownGoalIds && twinOf(ctx, goal, knownGoalIds);
      ctx.insert("matchEvents", { ...goal, twinOf: twin?.id ?? null });
      if (twin) notify(ctx, adminsOf(ctx, groupId), nightNotices.goals_alike, aboutGame(game));
    },
  },
);

/** A goal has one assist: the one recorded last. */
export const recordAssist = nightCommand(
  { ...byPlayer, goalId: rowId },
  {
    reads: (input) => [...reads(input), byId("matchEvents", input.goalId)],
    run(ctx, { groupId, sessionId, eventId, goalId, membershipId, shirt }, { me }) {
      if (isRepeat(ctx, sessionId, eventId)) return;
      const goal = eventOf(ctx, sessionId, goalId);
      const playerId = personIn(ctx, groupId, membershipId).id;
      const byTeammate =
        goal.shirt === shirt && personIn(ctx, groupId, goal.playerId).id !== playerId;
      if (goal.type !== "goal" || !byTeammate) {
        // The two may have turned out to be one person.
        ctx.object("assist_needs_goal");
        return;
      }
      const [rival] = assistsOf(ctx, goal);
      const overruled = rival !== undefined && rival.createdAt > ctx.actedAt;
      if (rival && !overruled) ctx.update("matchEvents", rival.id, { deleted: true });
      ctx.insert("matchEvents", {
        ...goal,
        id: eventId,
        type: "assist",
        playerId,
        linkedGoalId: goal.id,
        recordedBy: me.id,
        deleted: goal.deleted || overruled,
        createdAt: ctx.actedAt,
      });
    },
  },
);

/** Takes back the sender's own act. Removing another admin's is a correction. */
export const undoEvent = nightCommand(
  { eventId: rowId },
  {
    reads: ({ eventId }) => [byId("matchEvents", eventId)],
    run(ctx, { sessionId, eventId }, { me }) {
      const event = eventOf(ctx, sessionId, eventId);
      if (isOwnAct(event, me.id)) strike(ctx, event);
      else ctx.object("not_your_event");
    },
  },
);

/** An admin's word on a goal that looks like another phone's. The first word stands. */
export const judgeTwinGoal = nightCommand(
  { eventId: rowId, same: z.boolean() },
  {
    reads: ({ eventId }) => [byId("matchEvents", eventId)],
    run(ctx, { sessionId, eventId, same }) {
      const goal = eventOf(ctx, sessionId, eventId);
      const first = goal.deleted ? undefined : heldBy(ctx, goal);
      if (!first || goal.type === "assist") return;
      const [assist] = assistsOf(ctx, goal);
      const verdict = same ? { deleted: true } : { twinOf: null };
      ctx.update("matchEvents", goal.id, verdict);
      if (!assist) return;
      // Only the second phone may have caught who assisted.
      const fits = first.type === "goal" && first.playerId !== assist.playerId;
      const moves = same && fits && assistsOf(ctx, first).length === 0;
      ctx.update(
        "matchEvents",
        assist.id,
        moves ? { linkedGoalId: first.id, twinOf: null } : verdict,
      );
    },
  },
);
