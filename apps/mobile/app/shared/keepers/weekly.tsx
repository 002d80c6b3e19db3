import { weeklyDetail } from "@pelada/core";
import type { WeeklyBooking } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { askToConfirm } from "@/component/dialog";
import { EmptyState } from "@/component/empty-state";
import { Header } from "@/component/header";
import { Loading } from "@/component/loading";
import { Pill } from "@/component/pill";
import { Screen } from "@/component/screen";
import { SectionTitle } from "@/component/section-title";
import { Text } from "@/component/text";
import { act, useOps } from "@/data/ops";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { SyncBadge } from "../sync/sync-badge";
import { BookingRow } from "./booking-list";
import { MonthPayment } from "./month-payment";
import { WeeklyTerms } from "./weekly-list";
import { ChangePrice, PriceProposal } from "./weekly-price";

export function WeeklyBookingScreen({ route }: StaticScreenProps<{ weeklyId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const detail = useView(weeklyDetail, route.params.weeklyId);
  const loading = useStatus((status) => status.loadingAdminHistory && status.online);
  const header = <Header title={t("bookings.weekly.title")} right={<SyncBadge />} />;
  if (!detail) {
    return (
      <Screen header={header}>
        {loading ? <Loading /> : <EmptyState picture="keeper" title={t("invite.missing")} />}
      </Screen>
    );
  }
  const { weekly, months, games } = detail;
  // The games of a later month are not all made yet.
  const payable = months.filter(({ state, due }, index) => index === 0 || due || state !== "open");
  return (
    <Screen header={header}>
      <Card outline="blue">
        <WeeklyTerms detail={detail} />
      </Card>
      <PriceProposal detail={detail} />
      {payable.map((month) => (
        <MonthPayment key={month.month} month={month} />
      ))}
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          className="grow"
          variant="outline"
          icon="chatbubble-outline"
          title={t("invite.chat")}
          onPress={() => navigation.navigate("Invite", { inviteId: weekly.id, tab: "chat" })}
        />
        {weekly.active && <ChangePrice weekly={weekly} />}
      </View>
      {games.length > 0 && (
        <>
          <SectionTitle title={t("bookings.weekly.games")} />
          {weekly.active && <Text variant="caption">{t("bookings.weekly.skipHint")}</Text>}
          <Card>
            {games.map((game, index) => (
              <View key={game.invite.id} className={index > 0 ? "border-t border-line pt-2" : ""}>
                <BookingRow detail={game} byDate />
              </View>
            ))}
          </Card>
        </>
      )}
      {weekly.active && <End weekly={weekly} />}
    </Screen>
  );
}

function End({ weekly: { groupId, id: weeklyId } }: { weekly: WeeklyBooking }) {
  const { t } = useTranslation();
  const sending = useOps("endWeeklyBooking").some(
    ({ input, state }) => input.weeklyId === weeklyId && state !== "refused",
  );
  const title = t("bookings.weekly.end");

  async function end() {
    const question = { title: `${title}?`, text: t("bookings.weekly.endText"), danger: true };
    if (await askToConfirm({ ...question, confirm: title, cancel: t("common.back") }))
      act("endWeeklyBooking", { groupId, weeklyId });
  }

  if (sending) return <Pill icon="cloud-upload-outline" text={t("chat.unsent")} />;
  return <Button variant="text" color="danger" title={title} onPress={() => void end()} />;
}
