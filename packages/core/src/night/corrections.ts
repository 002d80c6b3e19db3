import { z } from "zod";
import { rowId } from "../engine/fields";
import { byId } from "../engine/query";
import type { Sight } from "../engine/query";
import { refuse } from "../engine/refusal";
import { personIn } from "../people/access";
import { isOvertaken } from "../people/edits";
import { assistsOf, eventOf, strike } from "./events";
import { goalsOf } from "./live";
import type { Goal, Side } from "./live";
import { nightCommand, shirt } from "./night";
import { whoAre, whoIs } from "./people";
import { matchesOf } from "./queue";
import { scoreOf, standingEvents } from "./score";

/** Whoever recorded it. A goal that was missed is added like any other, however late. */
export const strikeEvent = nightCommand(
  { eventId: rowId },
  {
    reads: ({ eventId }) => [byId("matchEvents", eventId)],
    run: (ctx, { sessionId, eventId }) => strike(ctx, eventOf(ctx, sessionId, eventId)),
  },
);

/** Says who really scored. The latest word wins, and the assist stays if it still fits. */
export const correctGoal = nightCommand(
  { eventId: rowId, membershipId: rowId, shirt, own: z.boolean() },
  {
    reads: ({ eventId, membershipId }) => [
      byId("matchEvents", eventId),
      byId("memberships", membershipId),
    ],
    run(ctx, { groupId, sessionId, eventId: id, membershipId, shirt, own }) {
      const goal = eventOf(ctx, sessionId, id);
      if (goal.type === "assist") refuse("invalid");
      const playerId = personIn(ctx, groupId, membershipId).id;
      if (isOvertaken(ctx, { table: "matchEvents", id, groupId }, "playerId")) return;
      ctx.update("matchEvents", id, { playerId, shirt, type: own ? "own_goal" : "goal" });
      for (const assist of assistsOf(ctx, goal)) {
        const fits = !own && assist.shirt === shirt && whoIs(ctx, assist.playerId)?.id !== playerId;
        if (!fits) strike(ctx, assist);
      }
    },
  },
);

export interface MatchReport {
  number: number;
  /** In the order of play, from 1. */
  position: number;
  ended: boolean;
  /** The clock's last known reading. */
  clockSec: number;
  /** With everyone who played, also those who came off. */
  home: Side;
  away: Side;
  goals: Goal[];
}

export function matchReportsView({ db }: Sight, sessionId: string): MatchReport[] {
  return matchesOf(db, sessionId).map((match, index) => {
    const events = standingEvents(db, match.id);
    const { home, away } = scoreOf(match, events);
    const goals = goalsOf(db, events);
    return {
      number: match.number,
      position: index + 1,
      ended: match.state === "ended",
      clockSec: Math.max(Math.floor(match.playedMs / 1000), goals.at(-1)?.clockSec ?? 0),
      home: { shirt: match.homeShirt, people: whoAre(db, match.homePlayerIds), score: home },
      away: { shirt: match.awayShirt, people: whoAre(db, match.awayPlayerIds), score: away },
      goals,
    };
  });
}
