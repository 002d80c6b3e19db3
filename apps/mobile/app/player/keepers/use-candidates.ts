import { distanceKm, favouriteKeeperIds, nearestFirst, pinOf } from "@pelada/core";
import type { FoundKeeper, GameKeepers, KeeperSort } from "@pelada/core";
import { useState } from "react";
import { useKeeperSearch } from "@/data/keeper-search";
import { useView } from "@/data/views";
import { askPosition } from "@/services/location";
import type { Position } from "@/services/position";
import type { Candidate } from "./keeper-card";

/** The search's keepers, with what only this phone knows: distances and who is chosen. */
export function useCandidates({ game, askedIds }: GameKeepers, chosen: readonly FoundKeeper[]) {
  const [sort, setSort] = useState<KeeperSort>("best");
  const [here, setHere] = useState<Position | "unasked" | "denied">("unasked");
  const search = useKeeperSearch(game, sort);
  const favourites = useView(favouriteKeeperIds, game.groupId);
  const venue = pinOf(game);
  const phone = typeof here === "string" ? null : here;
  const origin = phone && (venue ?? phone);

  const candidates = (search.data?.keepers ?? []).map((keeper): Candidate => {
    const home = pinOf(keeper);
    return {
      ...keeper,
      km: origin && home && distanceKm(origin, home),
      favourite: favourites.includes(keeper.id),
      chosen: chosen.some(({ id }) => id === keeper.id),
      asked: askedIds.includes(keeper.id),
    };
  });
  // The phone's position never leaves it, so without a venue pin the server cannot sort by it.
  if (sort === "distance" && !venue) candidates.sort(nearestFirst);

  async function locate(): Promise<boolean> {
    const position = await askPosition();
    setHere(position ?? "denied");
    return position !== null;
  }

  async function sortBy(wanted: KeeperSort): Promise<void> {
    if (wanted !== "distance" || phone || (await locate())) setSort(wanted);
  }

  return { search, candidates, sort, sortBy, venue, phone, denied: here === "denied", locate };
}
