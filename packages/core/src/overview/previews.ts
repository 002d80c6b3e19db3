import { displacedBy } from "../attendance/list-views";
import type { Sight } from "../engine/query";
import type { RefusalCode } from "../engine/refusal";
import { keeperFeeFor } from "../keepers/game-fees";
import { planBreak } from "../schedule/breaks";
import { weeklyGamesAhead } from "../schedule/days";
import { changedDetails } from "../schedule/details";
import type { GameChanges } from "../schedule/details";
import { planFollowing } from "../schedule/following";
import { currentGames, isLive } from "../schedule/game";
import { planGroupEdit } from "../schedule/group";
import type { GroupFields } from "../schedule/group";
import { planChange, planExtra } from "../schedule/one-game";
import { weeklyOf } from "../schedule/pattern";
import type { Break } from "../schedule/rows";
import { isNews } from "../schedule/series-plan";
import type { Move } from "../schedule/series-plan";

// Each preview is the very plan that its command applies.

function previewOf(sight: Sight, moves: Move[], problem: RefusalCode | null = null) {
  return {
    problem,
    moves: moves.map(({ before, after }) => ({
      before,
      after,
      changed: changedDetails(before, after),
      news: isNews({ before, after }),
      displaced: isLive(after) ? displacedBy(sight, after) : [],
    })),
  };
}

function costsAFee({ db, now }: Sight, { before, after }: Move): boolean {
  return isLive(before) && !isLive(after) && keeperFeeFor(db, before.id, now) > 0;
}

export type ChangePreview = ReturnType<typeof previewOf>;

export function changePreview(
  sight: Sight,
  sessionId: string,
  changes: GameChanges,
  following: boolean,
): ChangePreview {
  const { db, now } = sight;
  const before = db.get("sessions", sessionId);
  const weekly = before && weeklyOf(db, before.groupId, before.seriesId);
  if (!before || !weekly) return previewOf(sight, [], "not_found");
  if (following) {
    const { moves, problem } = planFollowing(db, weekly, before, changes, now);
    const unseenFee = moves.some((move) => costsAFee(sight, move));
    return previewOf(sight, moves, problem ?? (unseenFee ? "cancels_booked_game" : null));
  }
  const { game: after, problem } = planChange(db, weekly, before, changes, now);
  return previewOf(sight, [{ before, after }], problem);
}

export function groupEditPreview(
  sight: Sight,
  groupId: string,
  changes: Partial<GroupFields>,
  seriesId?: string,
) {
  const { db, now } = sight;
  const group = db.get("groups", groupId);
  const plan = group && planGroupEdit(db, group, { changes, seriesId }, now);
  return previewOf(sight, plan?.moves ?? []);
}

export function extraPreview(
  { db, now }: Sight,
  groupId: string,
  id: string,
  fields: GameChanges & { date: string },
  seriesId?: string,
) {
  const weekly = weeklyOf(db, groupId, seriesId);
  return weekly ? planExtra(db, weekly, id, fields, now) : null;
}

export function breakPreview({ db, now }: Sight, groupId: string, dates: Break) {
  const group = db.get("groups", groupId);
  if (!group) return null;
  const plan = planBreak(db, group, dates, now);
  const feeCents = plan.games.reduce((sum, { id }) => sum + keeperFeeFor(db, id, now), 0);
  return { ...plan, feeCents };
}

/** What the group would owe its booked keepers if this day ended now. */
export function endDayFeeView({ db, now }: Sight, groupId: string, seriesId: string): number {
  const games = weeklyGamesAhead(currentGames(db, groupId), seriesId, now);
  return games.reduce((sum, { id }) => sum + keeperFeeFor(db, id, now), 0);
}
