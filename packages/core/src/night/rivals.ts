import { z } from "zod";
import type { Context } from "../engine/context";
import { query } from "../engine/query";
import type { Sight } from "../engine/query";
import { whenSaved } from "../engine/topic";
import { aboutGame } from "../notices/facts";
import { notify } from "../notices/notify";
import { adminsOf } from "../people/access";
import type { Membership } from "../people/rows";
import { matchReportsView } from "./corrections";
import type { MatchReport } from "./corrections";
import { matchCommand, rivalOf } from "./kick-offs";
import { playersOf } from "./line-ups";
import { nightNotices } from "./notices";
import { whoIs } from "./people";
import { matchesOf, queueOf } from "./queue";
import type { Match } from "./rows";
import { liveEvents } from "./score";
import { followTeams } from "./teams";

/** If this is the latest match, its two teams stand, and the others share whoever is left. */
function followLineUps(ctx: Context, match: Match): void {
  const { sessionId, homeShirt, awayShirt } = match;
  if (matchesOf(ctx, sessionId).at(-1)?.id !== match.id) return;
  const waiting = queueOf(ctx, sessionId)
    .filter(({ shirt }) => shirt !== homeShirt && shirt !== awayShirt)
    .map(({ shirt, playerIds }) => ({
      shirt,
      playerIds: playerIds.filter((id) => !playersOf(match).includes(id)),
    }));
  followTeams(ctx, sessionId, [
    { shirt: homeShirt, playerIds: match.homePlayerIds },
    { shirt: awayShirt, playerIds: match.awayPlayerIds },
    ...waiting,
  ]);
}

/** What was taken for a false start turns out to have been played too. */
export const rivalsStand = whenSaved("matches", (ctx, match, before) => {
  if (match.calledOffAt !== null || !before || before.calledOffAt === null) return;
  const isRival = (each: Match) => rivalOf(ctx, each) && [each.id, each.rivalId].includes(match.id);
  if (!matchesOf(ctx, match.sessionId).some(isRival)) return;
  followLineUps(ctx, match);
  const game = ctx.need("sessions", match.sessionId);
  notify(ctx, adminsOf(ctx, game.groupId), nightNotices.matches_clash, aboutGame(game));
});

function discard(ctx: Context, match: Match, kept: Match): void {
  for (const { id } of liveEvents(ctx, match.id)) ctx.update("matchEvents", id, { deleted: true });
  ctx.update("matches", match.id, { calledOffAt: ctx.actedAt });
  followLineUps(ctx, kept);
}

/** An admin's word on which of two rivals was played. It names the second. The first word stands. */
export const judgeRivalMatch = matchCommand(
  { played: z.enum(["first", "second", "both"]) },
  {
    reads: ({ sessionId }) => [query("teams", { sessionId })],
    run(ctx, { played }, { match: second }) {
      const first = rivalOf(ctx, second);
      if (!first) return;
      if (played === "both") ctx.update("matches", second.id, { rivalId: null });
      else if (played === "first") discard(ctx, second, first);
      else discard(ctx, first, second);
    },
  },
);

export type Rival = MatchReport & { scorer: Membership | null };

/** The pairs of matches of which only one may have been played. */
export function rivalMatchesView(sight: Sight, sessionId: string) {
  const { db } = sight;
  const rival = ({ number, scorerId }: Match): Rival | undefined => {
    const report = matchReportsView(sight, sessionId).find((each) => each.number === number);
    return report && { ...report, scorer: (scorerId && whoIs(db, scorerId)) || null };
  };
  return matchesOf(db, sessionId).flatMap((match) => {
    const other = rivalOf(db, match);
    const [first, second] = other ? [rival(other), rival(match)] : [];
    return first && second ? { first, second } : [];
  });
}
