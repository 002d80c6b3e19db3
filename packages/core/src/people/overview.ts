import type { Sight } from "../engine/query";
import { foldText } from "../input";
import { nextGame } from "../schedule/game";
import type { Session } from "../schedule/rows";
import { canOwnAnotherGroup } from "./plan";
import type { Group, Membership } from "./rows";

export interface OwnGroup {
  group: Group;
  me: Membership;
  next: Pick<Session, "id" | "date" | "startTime" | "startsAt"> | null;
}

/** The groups that the user is in: the one that plays soonest first, then the rest by name. */
export function ownGroupsView({ db, userId, now }: Sight): OwnGroup[] {
  const own = db.where("memberships", { userId }).flatMap((me) => {
    const group = db.get("groups", me.groupId);
    if (!group || !me.active) return [];
    const game = group.archived ? null : nextGame(db, group.id, now);
    if (!game) return { group, me, next: null };
    const { id, date, startTime, startsAt } = game;
    return { group, me, next: { id, date, startTime, startsAt } } as OwnGroup;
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
