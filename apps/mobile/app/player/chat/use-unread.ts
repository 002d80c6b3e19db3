import { unreadView } from "@pelada/core";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";

/** A group's channel is its id; an invite's is the invite's id. */
export function useUnreadMessages(channelId: string): number {
  const { count } = useView(unreadView, channelId);
  // Messages may be here before the mark that says that they were read.
  return useStatus((status) => status.loadingHistory) ? 0 : count;
}
