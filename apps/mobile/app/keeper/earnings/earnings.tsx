import { formatMoney, keeperEarnings, keeperToReceive } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/component/card";
import { ChoiceChips } from "@/component/chip";
import { EmptyState } from "@/component/empty-state";
import { Loading } from "@/component/loading";
import { SectionTitle } from "@/component/section-title";
import { Text } from "@/component/text";
import { ValueRow } from "@/component/value-row";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { monthTitle } from "@/locales/dates";
import { BookingList } from "@/app/shared/keepers/booking-list";
import { byStart, GameList } from "../clients/game-list";
import { KeeperScreen } from "../frame/keeper-screen";

export function EarningsScreen() {
  const { t } = useTranslation();
  const toReceive = useView(keeperToReceive);
  const months = useView(keeperEarnings);
  const [chosen, choose] = useState<string | null>(null);
  // What was paid is history, which arrives last.
  const loading = useStatus(
    (status) => status.loadingHistory || (status.online && !status.hasPulled),
  );
  const shown = months.find(({ month }) => month === chosen) ?? months[0];

  return (
    <KeeperScreen title={t("keeperMode.earnings.title")}>
      <Card outline="blue">
        <Text variant="label" color="muted">
          {t("keeperMode.earnings.toReceive")}
        </Text>
        <Text variant="headline">{formatMoney(toReceive.totalCents)}</Text>
      </Card>
      <GameList games={byStart(toReceive.invites, toReceive.outside)} />
      <BookingList title={t("bookings.pix.refunds")} details={toReceive.refunds} />
      {shown ? (
        <>
          <SectionTitle title={t("keeperMode.earnings.received")} />
          <ChoiceChips
            hideLabel
            label={t("keeperMode.earnings.month")}
            options={months.map(({ month }) => ({ value: month, label: monthTitle(month) }))}
            value={shown.month}
            onChange={choose}
          />
          <Card>
            <ValueRow
              label={t("keeperMode.earnings.games")}
              value={String(shown.invites.length + shown.outside.length)}
            />
            <ValueRow
              total
              label={t("keeperMode.earnings.total")}
              value={formatMoney(shown.cents)}
            />
          </Card>
          <GameList games={byStart(shown.invites, shown.outside).reverse()} />
        </>
      ) : loading ? (
        <Loading />
      ) : (
        <EmptyState
          picture="coins"
          title={t("keeperMode.earnings.none")}
          text={t("keeperMode.earnings.noneText")}
        />
      )}
    </KeeperScreen>
  );
}
