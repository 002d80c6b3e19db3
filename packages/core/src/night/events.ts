import { z } from "zod";
import type { Context } from "../engine/context";
import { newRowId, rowId } from "../engine/fields";
import { byId } from "../engine/query";
import { refuse } from "../engine/refusal";
import { personIn } from "../people/access";
import { MAX_CLOCK_SEC } from "./clock";
import { matchNumber, nightCommand, shirt } from "./night";
import { matchIdOf } from "./rows";
import type { MatchEvent } from "./rows";
import { standingEvents } from "./score";

declare module "../engine/refusal" {
  interface Refusals {
    assist_needs_goal: true;
  }
}

function eventOf(ctx: Context, sessionId: string, eventId: string): MatchEvent {
  const event = ctx.get("matchEvents", eventId);
  return event?.sessionId === sessionId ? event : refuse("not_found");
}

/** Events merge by id: a repeat changes nothing, so it cannot bring back what was undone. */
function isRepeat(ctx: Context, sessionId: string, eventId: string): boolean {
  return ctx.get("matchEvents", eventId)?.sessionId === sessionId;
}

const assistsOf = (ctx: Context, goal: MatchEvent) =>
  standingEvents(ctx, goal.matchId).filter(({ linkedGoalId }) => linkedGoalId === goal.id);

const byPlayer = { eventId: newRowId, membershipId: rowId, shirt };

const reads = ({ eventId, membershipId }: { eventId: string; membershipId: string }) => [
  byId("matchEvents", eventId),
  byId("memberships", membershipId),
];

export const recordGoal = nightCommand(
  {
    ...byPlayer,
    number: matchNumber,
    own: z.boolean(),
    clockSec: z.int().min(0).max(MAX_CLOCK_SEC),
  },
  {
    reads,
    run(ctx, { groupId, sessionId, number, eventId, membershipId, shirt, own, clockSec }) {
      if (isRepeat(ctx, sessionId, eventId)) return;
      ctx.insert("matchEvents", {
        id: eventId,
        groupId,
        sessionId,
        matchId: ctx.need("matches", matchIdOf(sessionId, number)).id,
        type: own ? "own_goal" : "goal",
        playerId: personIn(ctx, groupId, membershipId).id,
        shirt,
        clockSec,
        linkedGoalId: null,
        deleted: false,
        createdAt: ctx.actedAt,
      });
    },
  },
);

/** A goal has one assist: the one recorded last. */
export const recordAssist = nightCommand(
  { ...byPlayer, goalId: rowId },
  {
    reads: (input) => [...reads(input), byId("matchEvents", input.goalId)],
    run(ctx, { groupId, sessionId, eventId, goalId, membershipId, shirt }) {
      if (isRepeat(ctx, sessionId, eventId)) return;
      const goal = eventOf(ctx, sessionId, goalId);
      const playerId = personIn(ctx, groupId, membershipId).id;
      const byTeammate =
        goal.shirt === shirt && personIn(ctx, groupId, goal.playerId).id !== playerId;
      if (goal.type !== "goal" || !byTeammate) refuse("assist_needs_goal");
      const [rival] = assistsOf(ctx, goal);
      const overruled = rival !== undefined && rival.createdAt > ctx.actedAt;
      if (rival && !overruled) ctx.update("matchEvents", rival.id, { deleted: true });
      ctx.insert("matchEvents", {
        ...goal,
        id: eventId,
        type: "assist",
        playerId,
        linkedGoalId: goal.id,
        deleted: goal.deleted || overruled,
        createdAt: ctx.actedAt,
      });
    },
  },
);

export const undoEvent = nightCommand(
  { eventId: rowId },
  {
    reads: ({ eventId }) => [byId("matchEvents", eventId)],
    run(ctx, { sessionId, eventId }) {
      const event = eventOf(ctx, sessionId, eventId);
      for (const { id } of [event, ...assistsOf(ctx, event)]) {
        ctx.update("matchEvents", id, { deleted: true });
      }
    },
  },
);
