import type { Sight } from "../engine/query";
import { isPro } from "../people/plan";
import { localDate } from "../schedule/local-time";
import { seasonsView } from "./stats";

/** The seasons that are over, newest first. Their archive is open to Pro users. */
export function archiveView(sight: Sight, groupId: string): { open: boolean; seasons: number[] } {
  const user = sight.db.get("users", sight.userId);
  const group = sight.db.get("groups", groupId);
  const thisYear = group ? Number(localDate(sight.now, group.zone).slice(0, 4)) : 0;
  return {
    open: !!user && isPro(user, sight.now),
    seasons: seasonsView(sight, groupId).flatMap(({ season }) => (season < thisYear ? season : [])),
  };
}
