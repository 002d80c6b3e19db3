import type { Reader } from "../engine/query";
import { distanceKm, isAvailable, isFree, pinOf, reaches, townsOf } from "../keepers/availability";
import { keeperTieIdOf } from "../keepers/tie-rows";
import type { KeeperProfile } from "../keepers/profile-rows";
import {
  FAR_KM,
  keeperReviews,
  keeperSearchQuery,
  pageOf,
  rankOfTie,
  RATINGS_SHOWN,
} from "../keepers/search";
import type { KeeperPage, KeeperReviews } from "../keepers/search";
import { CALLS_ON_BOARD, publicCallOf } from "../market/public-views";
import { stateOf } from "../market/rows";
import { membershipIdOf } from "../people/rows";
import { isAdmin } from "../people/viewer";
import { ApiError } from "../sign-in/api";

// The marketplace's routes for the stand-in server, straight from the rules.

function found<Row>(row: Row | undefined): Row {
  if (!row) throw new ApiError({ error: "not_found" });
  return row;
}

function runs(db: Reader, userId: string, groupId: string): boolean {
  const me = db.get("memberships", membershipIdOf(groupId, userId));
  return !!me && isAdmin(me);
}

function runGroup(db: Reader, userId: string, groupId: string) {
  return found(runs(db, userId, groupId) ? db.get("groups", groupId) : undefined);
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
  const anyHere = db
    .where("keeperProfiles", {})
    .some((keeper) => reaches(keeper, group, game) && !runs(db, keeper.id, group.id));
  return pageOf(ranked, page, anyHere);
}

export function callsOnBoard(db: Reader, userId: string, now: number) {
  const keeper = db.get("keeperProfiles", userId);
  const calls = db
    .where("calls", { listed: true })
    .filter(
      (call) => keeper && stateOf(call, now) === "open" && townsOf(keeper).includes(call.town),
    )
    .filter(({ groupId, sessionId }) =>
      isFree(
        db,
        found(keeper),
        found(db.get("groups", groupId)),
        found(db.get("sessions", sessionId)),
      ),
    )
    .sort((a, b) => a.startsAt - b.startsAt);
  return { calls: calls.slice(0, CALLS_ON_BOARD).flatMap((call) => publicCallOf(db, call) ?? []) };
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
  now,
}: {
  db: Reader;
  userId: string;
  path: string;
  now: number;
}) {
  const [route, search = ""] = path.split("?");
  const query = Object.fromEntries(
    search.split("&").map((pair) => pair.split("=") as [string, string]),
  );
  if (route === "/marketplace/keepers") return searchKeepers(db, userId, query);
  if (route === "/marketplace/calls") return callsOnBoard(db, userId, now);
  if (route !== "/marketplace/reviews") return undefined;
  return reviewsOf(db, userId, query.groupId ?? "", query.keeperId ?? "");
}
