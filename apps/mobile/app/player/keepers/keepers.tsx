import { formatMoney, hiringOverview, keeperDuties, pastChatsView } from "@pelada/core";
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
import { longDate, withTime } from "@/locales/dates";
import { useClosedWithUnread, useUnreadInInvites } from "@/app/shared/chat/use-unread";
import { SyncBadge } from "@/app/shared/sync/sync-badge";
import { BookingList, without } from "@/app/shared/keepers/booking-list";
import { KeeperSlots } from "@/app/shared/keepers/game-keepers";
import { WeeklyList } from "@/app/shared/keepers/weekly-list";

function KeeperMode({ waiting, messages }: { waiting: number; messages: number }) {
  const { t } = useTranslation();
  return (
    <Card outline="blue">
      <Text variant="heading">{t("keepers.tab.modeTitle")}</Text>
      <Text color={waiting > 0 ? "warn" : "muted"}>
        {waiting > 0 ? t("keepers.tab.modeWaiting", { count: waiting }) : t("keepers.tab.modeText")}
      </Text>
      {messages > 0 && (
        <Pill tone="done" icon="chatbubble" text={t("chat.unread", { count: messages })} />
      )}
      <Button
        title={t("keepers.tab.mode")}
        variant={waiting + messages > 0 ? "primary" : "outline"}
        icon="hand-left-outline"
        onPress={() => prefer({ mode: "keeper" })}
      />
    </Card>
  );
}

export function KeepersScreen() {
  const { t } = useTranslation();
  const { runsAGroup, games, toDo, debtCents, underWay, past, blocked } = useView(hiringOverview);
  const unread = without(useClosedWithUnread("group"), toDo);
  const chats = useView(pastChatsView, "group");
  const duties = useView(keeperDuties);
  const waiting = duties.waiting.length + duties.toDo.length;
  const messages = useUnreadInInvites("keeper");
  const loading = useStatus((status) => status.online && !status.hasPulled);
  const debt = t("keepers.tab.debt", { amount: formatMoney(debtCents) });
  const modeFirst = waiting + messages > 0 || !runsAGroup;
  const mode = <KeeperMode waiting={waiting} messages={messages} />;
  return (
    <Screen
      header={<Header variant="band" title={t("keepers.tab.title")} right={<SyncBadge dark />} />}
    >
      {modeFirst && mode}
      <BookingList
        title={t("keepers.tab.toDo")}
        right={debtCents > 0 && <Pill text={debt} tone="warn" />}
        details={toDo}
      />
      <BookingList title={t("keepers.tab.unread")} details={unread} />
      <WeeklyList side="group" />
      {games.length > 0 && <SectionTitle title={t("keepers.tab.games")} />}
      {games.map((keepers) => (
        <Card key={keepers.game.id} outline="green">
          <View>
            <Text variant="heading">
              {withTime(longDate(keepers.game.date), keepers.game.startTime)}
            </Text>
            <Text variant="caption">{`${keepers.group.name} · ${keepers.game.venueName}`}</Text>
          </View>
          <KeeperSlots keepers={keepers} />
        </Card>
      ))}
      {games.length === 0 && loading && <Loading />}
      {games.length === 0 && !loading && (
        <EmptyState
          picture="keeper"
          title={t(runsAGroup ? "keepers.tab.noGames" : "keepers.tab.noGroup")}
          text={t(runsAGroup ? "keepers.tab.noGamesText" : "keepers.tab.noGroupText")}
        />
      )}
      <BookingList title={t("keepers.tab.underWay")} details={underWay} />
      <BookingList title={t("keepers.tab.past")} details={without(past, unread)} />
      <BookingList
        title={t("invite.pastChats")}
        details={without(chats, [...unread, ...blocked])}
      />
      <BookingList title={t("keepers.tab.blocked")} details={blocked} />
      {!modeFirst && mode}
    </Screen>
  );
}
