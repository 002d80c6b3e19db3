import type { Reader } from "../engine/query";
import type { Group } from "../people/rows";
import { playingDays } from "../schedule/views";

/** All that a link shows to someone who has not signed in. */
export function invitePreview(db: Reader, { id, name, gameType, archived }: Group, now: number) {
  const days = playingDays(db, id, now).map(({ weekday, startTime, everyWeeks }) => ({
    weekday,
    startTime,
    everyWeeks,
  }));
  const [day] = days;
  if (archived || !day) return null;
  return { name, gameType, weekday: day.weekday, startTime: day.startTime, days };
}

export type InvitePreview = NonNullable<ReturnType<typeof invitePreview>>;
