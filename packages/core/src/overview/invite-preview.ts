import type { Reader } from "../engine/query";
import type { Group } from "../people/rows";
import { playingDays } from "../schedule/views";

/** All that a link shows to someone who has not signed in. */
export function invitePreview(db: Reader, { id, name, gameType, archived }: Group, now: number) {
  const [day] = playingDays(db, id, now);
  if (archived || !day) return null;
  return { name, gameType, weekday: day.weekday, startTime: day.startTime };
}

export type InvitePreview = NonNullable<ReturnType<typeof invitePreview>>;
