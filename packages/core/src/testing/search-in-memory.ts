import type { Reader } from "../engine/query";
import { distanceKm, isAvailable, pinOf } from "../keepers/availability";
import { keeperTieIdOf } from "../keepers/rows";
import type { KeeperProfile } from "../keepers/rows";
import {
  FAR_KM,
  keeperReviews,
  keeperSearchQuery,
  pageOf,
  rankOfTie,
  RATINGS_SHOWN,
} from "../keepers/search";
import type { KeeperPage, KeeperReviews } from "../keepers/search";
import { membershipIdOf } from "../people/rows";
import { isAdmin } from "../people/viewer";
import { ApiError } from "../sign-in/api";

// The marketplace's two routes for the stand-in server, straight from the rules.

function found<Row>(row: Row | undefined): Row {
  if (!row) throw new ApiError({ error: "not_found" });
  return row;
}

function runGroup(db: Reader, userId: string, groupId: string) {
  const me = db.get("memberships", membershipIdOf(groupId, userId));
  return found(me && isAdmin(me) ? db.get("groups", groupId) : undefined);
}

export function searchKeepers(db: Reader, userId: string, query: object): KeeperPage {
  const { sessionId, sort, page } = keeperSearchQuery.parse(query);
  const game = found(db.get("sessions", sessionId));
  const group = runGroup(db, userId, game.groupId);
  const venue = pinOf(game);
  const standing = (keeper: KeeperProfile) => {
    const home = pinOf(keeper);
    if (sort === "distance" && venue) return home ? distanceKm(home, venue) : FAR_KM;
    return sort === "price" ? keeper.priceCents : -keeper.score;
  };
  const ranked = db
    .where("keeperProfiles", {})
    .filter((keeper) => isAvailable(db, keeper, group, game))
    .map((keeper) => {
      const tie = db.get("keeperTies", keeperTieIdOf(group.id, keeper.id));
      const rank = rankOfTie(tie?.favourite, tie?.hired);
      return { ...keeper, hiredBefore: tie?.hired ?? false, rank };
    })
    .sort((a, b) => a.rank - b.rank || standing(a) - standing(b));
  return pageOf(ranked, page);
}

function reviewsOf(db: Reader, userId: string, groupId: string, keeperId: string): KeeperReviews {
  runGroup(db, userId, groupId);
  const ratings = db
    .where("invites", { keeperId })
    .filter(({ ratedAt }) => ratedAt !== null)
    .sort((a, b) => (b.ratedAt ?? 0) - (a.ratedAt ?? 0))
    .slice(0, RATINGS_SHOWN)
    .map((invite) => ({ ...invite, month: invite.date.slice(0, 7), disputed: invite.inDispute }));
  return keeperReviews.parse({ keeper: found(db.get("keeperProfiles", keeperId)), ratings });
}

export function marketplaceRoutes({
  db,
  userId,
  path,
}: {
  db: Reader;
  userId: string;
  path: string;
}) {
  const [route, search = ""] = path.split("?");
  const query = Object.fromEntries(
    search.split("&").map((pair) => pair.split("=") as [string, string]),
  );
  if (route === "/marketplace/keepers") return searchKeepers(db, userId, query);
  if (route !== "/marketplace/reviews") return undefined;
  return reviewsOf(db, userId, query.groupId ?? "", query.keeperId ?? "");
}
