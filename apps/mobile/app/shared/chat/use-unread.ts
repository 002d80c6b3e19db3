import { closedWithUnreadView, unreadInInvitesView, unreadView } from "@pelada/core";
import type { InviteDetail, InviteSide } from "@pelada/core";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";

/** Messages may be here before the mark that says that they were read. */
const useOnceLoaded = (count: number) => (useStatus((status) => status.loadingHistory) ? 0 : count);

/** A group's channel is its id; an invite's is the invite's id. */
export function useUnreadMessages(channelId: string): number {
  return useOnceLoaded(useView(unreadView, channelId).count);
}

export function useUnreadInInvites(side: InviteSide): number {
  return useOnceLoaded(useView(unreadInInvitesView, side));
}

export function useClosedWithUnread(side: InviteSide): InviteDetail[] {
  const details = useView(closedWithUnreadView, side);
  return useOnceLoaded(details.length) > 0 ? details : [];
}
