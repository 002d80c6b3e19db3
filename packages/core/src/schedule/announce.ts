import type { Context } from "../engine/context";
import { HOUR } from "../engine/time";
import { notify } from "../notices/notify";
import type { NoticeDetails } from "../notices/rows";
import { roster } from "../people/access";
import type { Session } from "./rows";

interface OfGroup {
  groupId: string;
}

interface OfGame extends OfGroup {
  sessionId: string;
}

interface ScheduleNotices {
  game_cancelled: OfGame;
  game_restored: OfGame;
  game_changed: OfGame;
  game_added: OfGame;
  /** Names the first game that changed. */
  schedule_changed: OfGame;
  break_taken: OfGroup & { from: string; to: string };
  break_ended: OfGroup;
  group_archived: OfGroup;
  group_reopened: OfGroup;
}

declare module "../notices/rows" {
  interface NoticeDetails extends ScheduleNotices {
    group_asleep: OfGroup;
  }
}

export const URGENT_WITHIN = 72 * HOUR;

/** Tells every member once. It is urgent if any of the games, as it was or is, is close. */
export function announce<Kind extends keyof ScheduleNotices>(
  ctx: Context,
  kind: Kind,
  details: NoticeDetails[Kind],
  games: readonly Session[] = [],
): void {
  const urgent = games.some(
    ({ startsAt, endsAt }) => ctx.now < endsAt && startsAt - ctx.now <= URGENT_WITHIN,
  );
  notify(ctx, roster(ctx, details.groupId), kind, details, { urgent });
}
