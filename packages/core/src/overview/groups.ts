import { attendanceIdOf } from "../attendance/rows";
import type { AttendanceStatus } from "../attendance/rows";
import type { Sight } from "../engine/query";
import { foldText } from "../input";
import { keeperFeeFor } from "../keepers/game-fees";
import { roster } from "../people/access";
import { canOwnAnotherGroup } from "../people/plan";
import { isClientGroup } from "../people/rows";
import type { Group, Membership } from "../people/rows";
import { gamesAhead } from "../schedule/cancel";
import { nextGame } from "../schedule/game";
import type { Session } from "../schedule/rows";
import { successorOf } from "./erasure";

export interface OwnGroup {
  group: Group;
  me: Membership;
  next: Pick<Session, "id" | "date" | "startTime" | "startsAt"> | null;
  /** The user's own answer for that game. */
  answer: AttendanceStatus;
}

/** The groups that the user is in: the one that plays soonest first, then the rest by name. */
export function ownGroupsView({ db, userId, now }: Sight): OwnGroup[] {
  const own = db.where("memberships", { userId }).flatMap((me): OwnGroup | OwnGroup[] => {
    const group = db.get("groups", me.groupId);
    if (!group || !me.active || isClientGroup(group)) return [];
    const game = group.archived ? null : nextGame(db, group.id, now);
    if (!game) return { group, me, next: null, answer: "none" };
    const { id, date, startTime, startsAt } = game;
    const answer = db.get("attendances", attendanceIdOf(id, me.id))?.status ?? "none";
    return { group, me, next: { id, date, startTime, startsAt }, answer };
  });
  const start = ({ next }: OwnGroup) => next?.startsAt ?? Number.MAX_SAFE_INTEGER;
  const name = ({ group }: OwnGroup) => foldText(group.name);
  return own.sort((a, b) => start(a) - start(b) || (name(a) < name(b) ? -1 : 1));
}

export function nextGameIdView({ db, now }: Sight, groupId: string): string | null {
  return nextGame(db, groupId, now)?.id ?? null;
}

export function roomInPlanView({ db, userId, now }: Sight): boolean {
  return canOwnAnotherGroup(db, userId, now);
}

/** The group that a link leads to, if the user is already in it. */
export function invitedGroupIdView(sight: Sight, code: string, gameId: string | null) {
  const groupOfGame = gameId && sight.db.get("sessions", gameId)?.groupId;
  const found = ownGroupsView(sight).find(
    ({ group }) => group.inviteCode === code || group.id === groupOfGame,
  );
  return found?.group.id ?? null;
}

/** What the group would owe its booked keepers if it were archived now. */
export function archiveFeeView({ db, now }: Sight, groupId: string): number {
  return gamesAhead(db, groupId, now).reduce((sum, { id }) => sum + keeperFeeFor(db, id, now), 0);
}

/** What deleting the account would do to each of the user's groups. */
export function erasureView(sight: Sight) {
  return ownGroupsView(sight).map(({ group: { id, name, heirId }, me }) => {
    // Only an unanswered offer that the user made or was made is any concern of theirs.
    const concerned = heirId && (me.role === "owner" || heirId === me.id);
    const common = {
      id,
      name,
      offeredTo: (concerned && sight.db.get("memberships", heirId)) || null,
    };
    if (me.role !== "owner") return { ...common, fate: "left", heir: null } as const;
    const heir = successorOf(roster(sight.db, id)) ?? null;
    return { ...common, fate: heir ? "passed" : "deleted", heir } as const;
  });
}
