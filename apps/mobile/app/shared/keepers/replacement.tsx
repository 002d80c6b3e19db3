import { formatMoney, openCalls, replacementsAmong, usualCall } from "@pelada/core";
import type { GameKeepers, SlotStanding } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Text } from "@/component/text";
import { useKeeperSearch } from "@/data/keeper-search";
import { useView } from "@/data/views";
import { useCallBeingSent } from "../market/game-calls";
import { openAndShare } from "../market/share-call";
import { askKeepers } from "./ask-keepers";

/**
 * One tap invites the best who are free, and opens a call at the lost keeper's price. The best are
 * fetched first, so that it shows their prices.
 */
export function Replacement({
  keepers,
  standing,
}: {
  keepers: GameKeepers;
  standing: SlotStanding;
}) {
  const { t } = useTranslation();
  const { game } = keepers;
  const { slot, lost } = standing;
  const search = useKeeperSearch(game, "best");
  const isCalling = useView(openCalls, game.id).some(({ call }) => call.slot === slot);
  const canCall = !useCallBeingSent(game.id) && !isCalling;
  const usual = useView(usualCall, game.groupId);
  const terms = {
    ...usual,
    choosing: false,
    priceCents: lost?.invite.priceCents ?? usual.priceCents,
  };
  const amount = formatMoney(terms.priceCents);
  const call = () => canCall && openAndShare(game, slot, terms);

  if (search.isLoading) {
    const title = t("keepers.game.best", { count: standing.room });
    return <Button title={title} variant="going" loading onPress={() => undefined} />;
  }
  const best = replacementsAmong(search.data?.keepers ?? [], keepers, standing);
  if (best.length === 0) {
    const retry = { label: t("common.retry"), onPress: () => void search.refetch() };
    return (
      <>
        {!search.data && search.isError ? (
          <Banner tone="warn" text={t("keepers.find.failedText")} action={retry} />
        ) : (
          <Text variant="caption">
            {t(search.data ? "keepers.game.nobodyFree" : "keepers.find.offlineText")}
          </Text>
        )}
        {canCall && (
          <Button
            title={t("market.call.only", { amount })}
            variant="going"
            icon="logo-whatsapp"
            onPress={call}
          />
        )}
      </>
    );
  }
  const cents = best.map(({ priceCents }) => priceCents);
  const [from, to] = [formatMoney(Math.min(...cents)), formatMoney(Math.max(...cents))];
  const prices = from === to ? from : t("keepers.game.priceRange", { from, to });
  return (
    <>
      <Button
        title={t("keepers.game.best", { count: best.length })}
        variant="going"
        icon="flash"
        onPress={() => {
          askKeepers(game, slot, best);
          call();
        }}
      />
      <Text variant="caption">
        {t("keepers.game.bestPrices", { prices })}{" "}
        {canCall && t(terms.listed ? "market.call.alsoLists" : "market.call.alsoOpens", { amount })}
      </Text>
    </>
  );
}
