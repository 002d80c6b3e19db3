import { formatMoney, keeperEarnings, keeperToReceive } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/component/card";
import { ChoiceChips } from "@/component/chip";
import { EmptyState } from "@/component/empty-state";
import { SectionTitle } from "@/component/section-title";
import { Text } from "@/component/text";
import { ValueRow } from "@/component/value-row";
import { useView } from "@/data/views";
import { monthTitle } from "@/locales/dates";
import { BookingList } from "../../player/hire/booking-list";
import { KeeperScreen } from "../keeper-screen";

export function EarningsScreen() {
  const { t } = useTranslation();
  const toReceive = useView(keeperToReceive);
  const months = useView(keeperEarnings);
  const [chosen, choose] = useState<string | null>(null);
  const shown = months.find(({ month }) => month === chosen) ?? months[0];

  return (
    <KeeperScreen title={t("keepers.earnings.title")}>
      <Card outline="blue">
        <Text variant="label" color="muted">
          {t("keepers.earnings.toReceive")}
        </Text>
        <Text variant="headline">{formatMoney(toReceive.totalCents)}</Text>
      </Card>
      <BookingList details={toReceive.invites} />
      {shown ? (
        <>
          <SectionTitle title={t("keepers.earnings.received")} />
          <ChoiceChips
            hideLabel
            label={t("keepers.earnings.month")}
            options={months.map(({ month }) => ({ value: month, label: monthTitle(month) }))}
            value={shown.month}
            onChange={choose}
          />
          <Card>
            <ValueRow label={t("keepers.earnings.games")} value={String(shown.invites.length)} />
            <ValueRow total label={t("keepers.earnings.total")} value={formatMoney(shown.cents)} />
          </Card>
          <BookingList details={shown.invites} />
        </>
      ) : (
        <EmptyState
          picture="coins"
          title={t("keepers.earnings.none")}
          text={t("keepers.earnings.noneText")}
        />
      )}
    </KeeperScreen>
  );
}
