import { z } from "zod";
import type { Context } from "../engine/context";
import { query } from "../engine/query";
import type { Reader, Sight } from "../engine/query";
import { whenSaved } from "../engine/topic";
import { aboutGame } from "../notices/facts";
import { notify } from "../notices/notify";
import { adminsOf } from "../people/access";
import type { Membership } from "../people/rows";
import { matchReportsView } from "./corrections";
import type { MatchReport } from "./corrections";
import { atOneTime, matchCommand } from "./kick-offs";
import { playersOf } from "./line-ups";
import { nightNotices } from "./notices";
import { whoIs } from "./people";
import { matchesOf, queueOf } from "./queue";
import type { Match } from "./rows";
import { liveEvents } from "./score";
import { followTeams } from "./teams";

/** The match that had some of this one's players, in other teams, at the same time. */
function rivalOf(db: Reader, match: Match): Match | undefined {
  const rival = match.rivalId ? db.get("matches", match.rivalId) : undefined;
  const bothStand = rival?.calledOffAt === null && match.calledOffAt === null;
  return bothStand && atOneTime(rival, match) ? rival : undefined;
}

export const rivalsAreTold = whenSaved("matches", (ctx, match, before) => {
  if (match.calledOffAt !== null || !before || before.calledOffAt === null) return;
  if (!matchesOf(ctx, match.sessionId).some((each) => rivalOf(ctx, each))) return;
  const game = ctx.need("sessions", match.sessionId);
  notify(ctx, adminsOf(ctx, game.groupId), nightNotices.matches_clash, aboutGame(game));
});

function discard(ctx: Context, match: Match, kept: Match): void {
  const { sessionId, homeShirt, awayShirt } = kept;
  for (const { id } of liveEvents(ctx, match.id)) ctx.update("matchEvents", id, { deleted: true });
  ctx.update("matches", match.id, { calledOffAt: ctx.actedAt });
  if (matchesOf(ctx, sessionId).at(-1)?.id !== kept.id) return;
  const waiting = queueOf(ctx, sessionId)
    .filter(({ shirt }) => shirt !== homeShirt && shirt !== awayShirt)
    .map(({ shirt, playerIds }) => ({
      shirt,
      playerIds: playerIds.filter((id) => !playersOf(kept).includes(id)),
    }));
  followTeams(ctx, sessionId, [
    { shirt: homeShirt, playerIds: kept.homePlayerIds },
    { shirt: awayShirt, playerIds: kept.awayPlayerIds },
    ...waiting,
  ]);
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
