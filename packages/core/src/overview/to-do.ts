import { keepersComing, whoIsComing } from "../attendance/hired";
import { gameInSight } from "../attendance/list-views";
import { freePlaces, heldForDeadline, inOrder, queueOf } from "../attendance/queues";
import {
  keepersNeeded,
  nudgeRestsUntil,
  playersNeeded,
  whoAnswered,
} from "../attendance/reminders";
import type { Reader, Sight } from "../engine/query";
import { DAY } from "../engine/time";
import { duesView } from "../money/own-views";
import type { Membership } from "../people/rows";
import { isAdmin } from "../people/viewer";
import type { InGame } from "../schedule/game";

export type ToDo =
  | { kind: "keepers"; count: number; droppedOut: Membership | null }
  | { kind: "short" | "silent"; count: number }
  | { kind: "unseen"; count: number; person: Membership }
  | { kind: "debt"; cents: number };

function keepersToFind(db: Reader, { game }: InGame, now: number): ToDo[] {
  const count = keepersNeeded(game) - keepersComing(db, game.id);
  const dropped = inOrder(db, game.id, "declined").findLast(
    (each) => each.inGoal && each.droppedLate,
  );
  // A group with no keeper places may take turns in goal, so it hears only on the eve.
  const matters = game.keeperPlaces > 0 || !!dropped || now >= game.startsAt - DAY;
  if (count <= 0 || !matters) return [];
  return [
    {
      kind: "keepers",
      count,
      droppedOut: (dropped && db.get("memberships", dropped.membershipId)) ?? null,
    },
  ];
}

function ofAdmin(db: Reader, place: InGame, now: number): ToDo[] {
  const { group, game } = place;
  const items = keepersToFind(db, place, now);
  const held = heldForDeadline(db, game, now);
  const short = playersNeeded(group) - whoIsComing(db, game.id).length - held;
  if (short > 0) items.push({ kind: "short", count: short });
  const unseen = inOrder(db, game.id, "confirmed")
    .filter(
      ({ promotionUnseen, checkedIn, membershipId }) =>
        promotionUnseen && !checkedIn && membershipId !== place.me.id,
    )
    .flatMap(({ membershipId }) => db.get("memberships", membershipId) ?? []);
  if (unseen[0]) items.push({ kind: "unseen", count: unseen.length, person: unseen[0] });
  const silent = whoAnswered(db, game, "none").filter(({ id }) => id !== place.me.id).length;
  const isFull =
    queueOf(db, game, "waitlist", "line").length > held ||
    freePlaces(db, game, "line") + freePlaces(db, game, "goal") === 0;
  if (silent > 0 && !isFull && !nudgeRestsUntil(db, game.id, now))
    items.push({ kind: "silent", count: silent });
  return items;
}

/** What the user should do about a game now, the most pressing first. */
export function toDoView(sight: Sight, groupId: string, sessionId: string): ToDo[] {
  const place = gameInSight(sight, groupId, sessionId);
  if (!place) return [];
  const { db, now } = sight;
  const { group, game, me } = place;
  const open =
    !group.archived && game.cancelledAt === null && now >= game.opensAt && now < game.startsAt;
  const items = open && isAdmin(me) && !game.drawn ? ofAdmin(db, place, now) : [];
  const cents = duesView(sight, groupId)?.openCents ?? 0;
  return cents > 0 ? [...items, { kind: "debt", cents }] : items;
}
