import { MAX_SEEN_AT_ONCE, opensGame, subjectView } from "@pelada/core";
import type { Notice } from "@pelada/core";
import { CommonActions } from "@react-navigation/native";
import { dispatch } from "@/data/ops";
import { readView } from "@/data/views";

type Action = ReturnType<typeof CommonActions.navigate>;

export function markSeen(ids: readonly string[]): void {
  for (let from = 0; from < ids.length; from += MAX_SEEN_AT_ONCE) {
    dispatch("seeNotices", { ids: ids.slice(from, from + MAX_SEEN_AT_ONCE) });
  }
}

/** The most exact screen that the user can still open; null if there is none. */
export function destinationOf(notice: Notice): Action | null {
  const { tab, callId, groupId } = notice.details;
  if (callId && !groupId) return CommonActions.navigate("Calls");
  const { invite, game, group, isMember } = readView(subjectView, notice.details);
  if (invite && tab === "weekly")
    return CommonActions.navigate("WeeklyBooking", { weeklyId: invite.id });
  if (invite && !opensGame(notice))
    return CommonActions.navigate("Invite", { inviteId: invite.id, tab });
  if (!group || !isMember) return null;
  if (game && !tab)
    return CommonActions.navigate("Game", { groupId: group.id, sessionId: game.id });
  return CommonActions.navigate("GroupHome", { groupId: group.id, tab });
}

export function openNotice(navigation: { dispatch(action: Action): void }, notice: Notice): void {
  const destination = destinationOf(notice);
  if (notice.seenAt === null) markSeen([notice.id]);
  if (destination) navigation.dispatch(destination);
}
