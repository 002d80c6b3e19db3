import type { Context } from "../engine/context";
import { derivedId } from "../engine/ids";
import { whenSaved } from "../engine/topic";
import { townsOf } from "../keepers/availability";
import { whenErased } from "../people/erasure";

function removeTowns(ctx: Context, keeperId: string, kept: readonly string[] = []): void {
  for (const { id, town } of ctx.where("keeperTowns", { keeperId })) {
    if (!kept.includes(town)) ctx.remove("keeperTowns", id);
  }
}

export const townsFollowKeeper = whenSaved("keeperProfiles", (ctx, keeper, before) => {
  if (ctx.guessing || keeper.otherCities.length + (before?.otherCities.length ?? 0) === 0) return;
  const { id: keeperId, score, priceCents, lat, lng } = keeper;
  const towns = townsOf(keeper).slice(1);
  removeTowns(ctx, keeperId, towns);
  for (const town of towns) {
    const id = derivedId("keeper town", keeperId, town);
    const row = { id, keeperId, town, score, priceCents, lat, lng };
    if (ctx.get("keeperTowns", id)) ctx.update("keeperTowns", id, row);
    else ctx.insert("keeperTowns", row);
  }
});

export const eraseTowns = whenErased((ctx, userId) => removeTowns(ctx, userId));
