import { formatMoney } from "@pelada/core";
import type { KeeperReviews } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Pill } from "@/component/pill";
import { ValueRow } from "@/component/value-row";

/** Who a keeper is, their terms, and their record once they have one: the same for them as for a group. */
export function KeeperFigures({ keeper }: { keeper: KeeperReviews["keeper"] }) {
  const { t, i18n } = useTranslation();
  const { lateCancelPercent: percent, yearsInGoal, heightCm, pitches, contestedNoShows } = keeper;
  const isNew =
    keeper.gamesPlayed + keeper.lateWithdrawals + keeper.noShows + contestedNoShows === 0;
  const metres = (cm: number) =>
    `${(cm / 100).toLocaleString(i18n.language, { minimumFractionDigits: 2 })} m`;
  return (
    <View className="gap-1">
      {yearsInGoal !== null && (
        <ValueRow label={t("bookings.profile.years")} value={String(yearsInGoal)} />
      )}
      {heightCm !== null && (
        <ValueRow label={t("bookings.profile.height")} value={metres(heightCm)} />
      )}
      {pitches.length > 0 && (
        <View className="flex-row flex-wrap gap-2 py-1">
          {pitches.map((pitch) => (
            <Pill key={pitch} tone="going" text={t(`people.gameTypes.${pitch}`)} />
          ))}
        </View>
      )}
      <ValueRow label={t("keepers.profile.price")} value={formatMoney(keeper.priceCents)} />
      <ValueRow
        label={t("keepers.profile.term")}
        value={percent > 0 ? `${percent}%` : t("keepers.profile.noFee")}
      />
      {keeper.payBefore && <Pill tone="action" text={t("bookings.profile.payBefore")} />}
      {isNew ? (
        <Pill tone="done" icon="sparkles" text={t("bookings.profile.newHere")} />
      ) : (
        <>
          <ValueRow label={t("keepers.profile.played")} value={String(keeper.gamesPlayed)} />
          {(["lateWithdrawals", "noShows"] as const).map((mark) => (
            <ValueRow
              key={mark}
              label={t(`keepers.profile.${mark}`)}
              value={String(keeper[mark])}
              color={keeper[mark] > 0 ? "danger" : undefined}
            />
          ))}
        </>
      )}
      {contestedNoShows > 0 && (
        <ValueRow
          label={t("bookings.profile.contested")}
          value={String(contestedNoShows)}
          color="warn"
        />
      )}
    </View>
  );
}
