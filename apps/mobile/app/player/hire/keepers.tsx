import { formatMoney, hiringOverview, keeperInvitations } from "@pelada/core";
import type { InviteDetail } from "@pelada/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { EmptyState } from "@/component/empty-state";
import { Header } from "@/component/header";
import { Loading } from "@/component/loading";
import { Pill } from "@/component/pill";
import { Screen } from "@/component/screen";
import { SectionTitle } from "@/component/section-title";
import { Text } from "@/component/text";
import { prefer } from "@/data/preferences";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { longDate } from "@/locales/dates";
import { BookingRow } from "./booking-row";
import { KeeperSlots } from "./game-keepers";

function Bookings({
  title,
  right,
  list,
}: {
  title: string;
  right?: ReactNode;
  list: InviteDetail[];
}) {
  if (list.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} right={right} />
      <Card>
        {list.map((detail) => (
          <BookingRow key={detail.invite.id} detail={detail} withGame />
        ))}
      </Card>
    </>
  );
}

function KeeperMode({ waiting }: { waiting: number }) {
  const { t } = useTranslation();
  return (
    <Card outline="blue">
      <Text variant="heading">{t("hire.tab.modeTitle")}</Text>
      <Text color={waiting > 0 ? "warn" : "muted"}>
        {waiting > 0 ? t("hire.tab.modeWaiting", { count: waiting }) : t("hire.tab.modeText")}
      </Text>
      <Button
        title={t("hire.tab.mode")}
        variant={waiting > 0 ? "primary" : "outline"}
        icon="hand-left-outline"
        onPress={() => prefer({ mode: "keeper" })}
      />
    </Card>
  );
}

export function KeepersScreen() {
  const { t } = useTranslation();
  const { runsAGroup, games, toDo, debtCents, underWay, past } = useView(hiringOverview);
  const waiting = useView(keeperInvitations).waiting.length;
  const loading = useStatus((status) => status.online && !status.hasPulled);
  const shownAbove = new Set(games.map(({ game }) => game.id));
  const debt = t("hire.tab.debt", { amount: formatMoney(debtCents) });
  const modeFirst = waiting > 0 || !runsAGroup;
  return (
    <Screen header={<Header variant="band" title={t("hire.tab.title")} />}>
      {modeFirst && <KeeperMode waiting={waiting} />}
      <Bookings
        title={t("hire.tab.toDo")}
        right={debtCents > 0 && <Pill text={debt} tone="warn" />}
        list={toDo}
      />
      {games.length > 0 && <SectionTitle title={t("hire.tab.games")} />}
      {games.map((keepers) => (
        <Card key={keepers.game.id} outline="green">
          <View>
            <Text variant="heading">{`${longDate(keepers.game.date)} · ${keepers.game.startTime}`}</Text>
            <Text variant="caption">{`${keepers.group.name} · ${keepers.game.venueName}`}</Text>
          </View>
          <KeeperSlots keepers={keepers} />
        </Card>
      ))}
      {games.length === 0 && loading && <Loading />}
      {games.length === 0 && !loading && (
        <EmptyState
          picture="keeper"
          title={t(runsAGroup ? "hire.tab.noGames" : "hire.tab.noGroup")}
          text={t(runsAGroup ? "hire.tab.noGamesText" : "hire.tab.noGroupText")}
        />
      )}
      <Bookings
        title={t("hire.tab.underWay")}
        list={underWay.filter(
          ({ invite }) => !shownAbove.has(invite.sessionId) || invite.endedAt !== null,
        )}
      />
      <Bookings title={t("hire.tab.past")} list={past} />
      {!modeFirst && <KeeperMode waiting={0} />}
    </Screen>
  );
}
