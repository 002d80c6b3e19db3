import { z } from "zod";
import { rowId } from "../engine/fields";
import { GAME_TYPES } from "../people/rows";
import type { KeeperProfile } from "./profile-rows";

export const KEEPER_SORTS = ["best", "price", "distance"] as const;
export type KeeperSort = (typeof KEEPER_SORTS)[number];

export const KEEPERS_PER_PAGE = 20;
export const LAST_KEEPER_PAGE = 49;
export const RATINGS_SHOWN = 30;

export const keeperSearchQuery = z.object({
  sessionId: rowId,
  sort: z.enum(KEEPER_SORTS).default("best"),
  page: z.coerce.number().int().min(0).max(LAST_KEEPER_PAGE).default(0),
});

export type KeeperSearch = z.output<typeof keeperSearchQuery>;

/** All of a profile that leaves the server. Parsing drops whatever is not listed here. */
export const publicKeeper = z.object({
  id: z.string(),
  name: z.string(),
  nickname: z.string(),
  city: z.string(),
  state: z.string(),
  bio: z.string(),
  priceCents: z.number(),
  lateCancelPercent: z.number(),
  payBefore: z.boolean(),
  yearsInGoal: z.number().nullable(),
  heightCm: z.number().nullable(),
  pitches: z.array(z.enum(GAME_TYPES)),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  ratingCount: z.number(),
  ratingSum: z.number(),
  raters: z.number(),
  gamesPlayed: z.number(),
  lateWithdrawals: z.number(),
  noShows: z.number(),
  contestedNoShows: z.number(),
} satisfies { [Field in keyof KeeperProfile]?: z.ZodType });

export const keeperPage = z.object({
  keepers: z.array(publicKeeper.extend({ hiredBefore: z.boolean() })),
  more: z.boolean(),
  /** Whether any keeper plays here at all, which is what an empty list needs to say. */
  anyHere: z.boolean(),
});

export type KeeperPage = z.output<typeof keeperPage>;
export type FoundKeeper = KeeperPage["keepers"][number];

export const keeperReviews = z.object({
  keeper: publicKeeper,
  /** The latest. They name no group and no day, which would tell where the keeper is each week. */
  ratings: z.array(
    z.object({
      month: z.string(),
      stars: z.number(),
      comment: z.string().nullable(),
      reply: z.string().nullable(),
      disputed: z.boolean(),
    }),
  ),
});

export type KeeperReviews = z.output<typeof keeperReviews>;

/** From the ranked keepers up to one past the end of the page. */
export function pageOf(ranked: readonly object[], page: number, anyHere: boolean): KeeperPage {
  const end = (page + 1) * KEEPERS_PER_PAGE;
  const more = ranked.length > end && page < LAST_KEEPER_PAGE;
  return keeperPage.parse({ keepers: ranked.slice(end - KEEPERS_PER_PAGE, end), more, anyHere });
}

export function averageStars(keeper: { ratingSum: number; ratingCount: number }): number | null {
  return keeper.ratingCount === 0 ? null : keeper.ratingSum / keeper.ratingCount;
}

/** Where a keeper with no position is taken to be. */
export const FAR_KM = 100_000;

type Placed = Pick<FoundKeeper, "hiredBefore"> & { favourite: boolean; km: number | null };

/** The search's order by distance, for a phone that has to sort by its own position. */
export const nearestFirst = (a: Placed, b: Placed) =>
  rankOfTie(a.favourite, a.hiredBefore) - rankOfTie(b.favourite, b.hiredBefore) ||
  (a.km ?? FAR_KM) - (b.km ?? FAR_KM);

/** Favourites come first, then past hires. */
export const rankOfTie = (favourite = false, hired = false) => (favourite ? 0 : hired ? 1 : 2);
