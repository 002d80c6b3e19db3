import { callBoard, keeperPage, keeperReviews } from "@pelada/core";
import type { KeeperPage, KeeperSort, Session } from "@pelada/core";
import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useQueries, useQuery } from "@tanstack/react-query";
import { callAsUser } from "./account";
import { queryClient } from "./query-client";
import { useStatus } from "./status";

// The app's own idea of being online decides, and nothing is kept once its screen is gone: who is
// free changes by the minute, and the next person to sign in must not see it.
const FRESH = { networkMode: "always", retry: false, gcTime: 0 } as const;

/** No socket room holds a whole town, so a list that is on show asks again this often. */
const ASK_AGAIN_MS = 5000;

/** The keepers who are free for a game, a page at a time. It waits while offline. */
export function useKeeperSearch(game: Session, sort: KeeperSort) {
  const online = useStatus((status) => status.online);
  const onShow = useIsFocused();
  return useInfiniteQuery({
    ...FRESH,
    enabled: online,
    queryKey: ["keepers", game.id, game.revision, sort],
    queryFn: ({ pageParam }) =>
      callAsUser(
        "GET",
        `/marketplace/keepers?sessionId=${game.id}&sort=${sort}&page=${pageParam}`,
        keeperPage,
      ),
    initialPageParam: 0,
    getNextPageParam: (last, pages) => (last.more ? pages.length : null),
    // Every page is fetched again, so a long list does it less often.
    refetchInterval: ({ state }) =>
      onShow && !!state.data && ASK_AGAIN_MS * state.data.pages.length,
    select: eachOnce,
  });
}

/** A keeper can slip from one page to the next while the list is read. */
function eachOnce({ pages }: { pages: KeeperPage[] }) {
  const keepers = pages.flatMap((page) => page.keepers);
  return {
    keepers: [...new Map(keepers.map((keeper) => [keeper.id, keeper])).values()],
    anyHere: pages.some(({ anyHere }) => anyHere),
  };
}

const BOARD = ["call board"];

/** The listed calls in the user's cities and free hours. */
export function useCallBoard() {
  const online = useStatus((status) => status.online);
  const onShow = useIsFocused();
  return useQuery({
    ...FRESH,
    enabled: online && onShow,
    queryKey: BOARD,
    queryFn: () => callAsUser("GET", "/marketplace/calls", callBoard),
    refetchInterval: ASK_AGAIN_MS,
  });
}

export const refreshBoard = () => void queryClient.invalidateQueries({ queryKey: BOARD });

function reviewsQuery(groupId: string, keeperId: string) {
  return {
    ...FRESH,
    queryKey: ["keeper reviews", groupId, keeperId],
    queryFn: () =>
      callAsUser(
        "GET",
        `/marketplace/reviews?groupId=${groupId}&keeperId=${keeperId}`,
        keeperReviews,
      ),
  };
}

export const useKeeperReviews = (groupId: string, keeperId: string) =>
  useQuery(reviewsQuery(groupId, keeperId));

/** What each of these keepers charges now, where the server has said. */
export function useKeeperPrices(groupId: string, keeperIds: string[]) {
  const enabled = useStatus((status) => status.online);
  const results = useQueries({
    queries: keeperIds.map((id) => ({ ...reviewsQuery(groupId, id), enabled })),
  });
  return {
    loading: results.some(({ isLoading }) => isLoading),
    cents: results.map(({ data }) => data?.keeper.priceCents),
  };
}
