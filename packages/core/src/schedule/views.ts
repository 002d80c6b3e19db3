import type { Sight } from "../engine/query";
import { isAdmin } from "../people/viewer";
import { groupView } from "../people/views";
import { breakOn } from "./break-days";
import { awaitsOpening } from "./dormancy";
import { currentGames } from "./game";
import { localDate } from "./local-time";

/** Why a group may have no next game. */
export function lullView(sight: Sight, groupId: string) {
  const place = groupView(sight, groupId);
  const series = sight.db.get("series", groupId);
  if (!place || !series) return null;
  const today = localDate(sight.now, place.group.zone);
  const ahead = currentGames(sight.db, groupId).find(({ date }) => date >= today);
  return {
    archived: place.group.archived,
    asleep: series.asleep,
    onBreak: breakOn(series.breaks, today) ?? (ahead && breakOn(series.breaks, ahead.date)) ?? null,
    admin: isAdmin(place.me),
  };
}

export function awaitsOpeningView({ db, now }: Sight, groupId: string): boolean {
  const series = db.get("series", groupId);
  return !!series && series.makeAt !== null && awaitsOpening(series, now);
}
