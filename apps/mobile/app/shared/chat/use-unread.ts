import { closedWithUnreadView, unreadInInvitesView, unreadView } from "@pelada/core";
import type { InviteDetail, InviteSide } from "@pelada/core";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { AppState } from "react-native";
import { dispatch } from "@/data/ops";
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

/** Marks as read whatever arrives while the conversation is on screen. */
export function useReadMark(groupId: string, channelId: string): void {
  const { count, upTo } = useView(unreadView, channelId);
  const unseen = useIsFocused() && count > 0;
  useEffect(() => {
    if (!unseen) return;
    // What arrives while the phone is in a pocket has not been read.
    const read = () => {
      if (AppState.currentState !== "background")
        dispatch("readChat", { groupId, channelId, upTo });
    };
    read();
    const returning = AppState.addEventListener("change", read);
    return () => returning.remove();
  }, [unseen, groupId, channelId, upTo]);
}
