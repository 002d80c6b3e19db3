import { keeperPage, keeperReviews } from "@pelada/core";
import type { FoundKeeper, KeeperSort, Session } from "@pelada/core";
import { useInfiniteQuery, useQueries, useQuery } from "@tanstack/react-query";
import { callAsUser } from "./account";
import { useStatus } from "./status";

// The app's own idea of being online decides, and nothing is kept once its screen is gone: who is
// free changes by the minute, and the next person to sign in must not see it.
const FRESH = { networkMode: "always", retry: false, gcTime: 0 } as const;

/** The keepers who are free for a game, a page at a time. It waits while offline. */
export function useKeeperSearch(game: Session, sort: KeeperSort) {
  const online = useStatus((status) => status.online);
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
    select: eachOnce,
  });
}

/** A keeper can slip from one page to the next while the list is read. */
function eachOnce({ pages }: { pages: { keepers: FoundKeeper[] }[] }): FoundKeeper[] {
  const keepers = pages.flatMap((page) => page.keepers);
  return [...new Map(keepers.map((keeper) => [keeper.id, keeper])).values()];
}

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
