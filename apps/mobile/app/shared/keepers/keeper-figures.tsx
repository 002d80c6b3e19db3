import { formatMoney } from "@pelada/core";
import type { KeeperReviews } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ValueRow } from "@/component/value-row";

/** A keeper's terms and record, the same for them as for a group. */
export function KeeperFigures({ keeper }: { keeper: KeeperReviews["keeper"] }) {
  const { t } = useTranslation();
  const percent = keeper.lateCancelPercent;
  return (
    <View className="gap-1">
      <ValueRow label={t("keepers.profile.price")} value={formatMoney(keeper.priceCents)} />
      <ValueRow
        label={t("keepers.profile.term")}
        value={percent > 0 ? `${percent}%` : t("keepers.profile.noFee")}
      />
      <ValueRow label={t("keepers.profile.played")} value={String(keeper.gamesPlayed)} />
      {(["lateWithdrawals", "noShows"] as const).map((mark) => (
        <ValueRow
          key={mark}
          label={t(`keepers.profile.${mark}`)}
          value={String(keeper[mark])}
          color={keeper[mark] > 0 ? "danger" : undefined}
        />
      ))}
    </View>
  );
}
