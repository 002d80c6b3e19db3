import type { Context } from "../engine/context";
import { HOUR } from "../engine/time";
import { aboutGame, whatWas } from "../notices/facts";
import type { OfGame, OfGroup } from "../notices/facts";
import type { Kind } from "../notices/kind";
import { notify } from "../notices/notify";
import { roster } from "../people/access";
import type { Near } from "./notices";
import type { Session } from "./rows";

/** News of a game further off than this can wait until people next open the app. */
export const URGENT_WITHIN = 72 * HOUR;

export function aboutChange(before: Session, after: Session): OfGame {
  const { zone, venueName, durationMin, capacity } = after;
  const details = { zone, venueName, durationMin, capacity };
  return { ...aboutGame(after), ...details, was: whatWas(before, after) };
}

/** Tells every member once of what happened to these games, given as they were or are. */
export function announce<F extends OfGroup>(
  ctx: Context,
  kind: Kind<F & Near>,
  facts: NoInfer<F>,
  games: readonly Session[],
): void {
  const close = games
    .filter(({ startsAt, endsAt }) => ctx.now < endsAt && startsAt - ctx.now <= URGENT_WITHIN)
    .sort((a, b) => a.startsAt - b.startsAt);
  const [soonest] = close;
  const when = soonest && { date: soonest.date, startTime: soonest.startTime };
  const near = [...new Set(close.map(({ id }) => id))];
  notify(ctx, roster(ctx, facts.groupId), kind, { ...when, ...facts, near });
}
