import { formatMoney, replacementsAmong } from "@pelada/core";
import type { GameKeepers, SlotStanding } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Text } from "@/component/text";
import { useKeeperSearch } from "@/data/keeper-search";
import { askKeepers } from "./ask-keepers";

/** One tap invites the best who are free. They are fetched first, so that it shows their prices. */
export function Replacement({
  keepers,
  standing,
}: {
  keepers: GameKeepers;
  standing: SlotStanding;
}) {
  const { t } = useTranslation();
  const { game } = keepers;
  const search = useKeeperSearch(game, "best");
  if (search.isLoading) {
    const title = t("keepers.game.best", { count: standing.room });
    return <Button title={title} variant="going" loading onPress={() => undefined} />;
  }
  if (!search.data) {
    const retry = { label: t("common.retry"), onPress: () => void search.refetch() };
    return search.isError ? (
      <Banner tone="warn" text={t("keepers.find.failedText")} action={retry} />
    ) : (
      <Text variant="caption">{t("keepers.find.offlineText")}</Text>
    );
  }
  const best = replacementsAmong(search.data, keepers, standing);
  if (best.length === 0) return <Text variant="caption">{t("keepers.game.nobodyFree")}</Text>;
  const cents = best.map(({ priceCents }) => priceCents);
  const [from, to] = [formatMoney(Math.min(...cents)), formatMoney(Math.max(...cents))];
  const prices = from === to ? from : t("keepers.game.priceRange", { from, to });
  return (
    <>
      <Button
        title={t("keepers.game.best", { count: best.length })}
        variant="going"
        icon="flash"
        onPress={() => askKeepers(game, standing.slot, best)}
      />
      <Text variant="caption">{t("keepers.game.bestPrices", { prices })}</Text>
    </>
  );
}
