import { formatMoney } from "@pelada/core";
import type { Session, SlotStanding } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { useKeeperPrices } from "@/data/keeper-search";
import { askKeepers } from "./ask-keepers";

/** One tap invites those whom a cancellation called off, at what they charge now. */
export function InviteAgain({
  game,
  standing: { slot, calledOff },
}: {
  game: Session;
  standing: SlotStanding;
}) {
  const { t } = useTranslation();
  const prices = useKeeperPrices(
    game.groupId,
    calledOff.map(({ keeperId }) => keeperId),
  );
  const same = calledOff.map(({ keeperId, keeperName, priceCents }, index) => ({
    id: keeperId,
    name: keeperName ?? "",
    priceCents: prices.cents[index] ?? priceCents,
  }));
  const again = {
    label: t("keepers.game.again"),
    onPress: () => askKeepers(game, slot, same),
  };
  return (
    <Banner
      tone="warn"
      title={t("keepers.game.calledOff")}
      text={same
        .map(({ name, priceCents }) =>
          prices.loading ? name : `${name} (${formatMoney(priceCents)})`,
        )
        .join(", ")}
      action={prices.loading ? undefined : again}
    />
  );
}
