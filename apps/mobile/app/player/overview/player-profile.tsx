import { CATEGORIES, playerHistoryView } from "@pelada/core";
import type { StaticScreenProps } from "@react-navigation/native";
import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar } from "@/component/avatar";
import { Banner } from "@/component/banner";
import { EmptyState } from "@/component/empty-state";
import { Header } from "@/component/header";
import { Loading } from "@/component/loading";
import { Screen } from "@/component/screen";
import { Text } from "@/component/text";
import { UntilRead } from "@/component/until-read";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { AttendanceRecord } from "../attendance/attendance-record";
import { NightChart } from "../night/stats/night-chart";
import { playerName } from "../night/player-name";

type Props = StaticScreenProps<{ groupId: string; membershipId: string }>;

export function PlayerProfileScreen({ route }: Props) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t("night.profile.title")} />}>
      <UntilRead>
        <Profile {...route.params} />
      </UntilRead>
    </Screen>
  );
}

function Profile({ groupId, membershipId }: Props["route"]["params"]) {
  const { t } = useTranslation();
  // The latest season is painted while the earlier ones come from the disk.
  const seasons = useDeferredValue<"all" | "latest">("all", "latest");
  const history = useView(playerHistoryView, groupId, membershipId, seasons);
  const partial = useStatus((status) => status.loadingHistory);
  const online = useStatus((status) => status.online);

  if (!history) {
    if (partial && online) return <Loading />;
    return <EmptyState title={t("night.profile.missing")} text={t("night.profile.missingText")} />;
  }
  const { person, totals, nights } = history;
  return (
    <>
      {partial && <Banner text={t("night.stats.partial")} />}
      <View className="gap-3 rounded-2xl bg-navy p-4">
        <View className="flex-row items-center gap-3">
          <Avatar name={playerName(person)} size={48} />
          <View className="flex-1">
            <Text role="heading" variant="title" color="white">
              {playerName(person)}
            </Text>
            <Text variant="caption" color="mist">
              {totals
                ? t("night.profile.played", {
                    matches: t("night.matches", { count: totals.matches }),
                    nights: t("night.nights", { count: totals.nights }),
                  })
                : t("common.loading")}
            </Text>
          </View>
        </View>
        <View className="flex-row gap-2">
          {CATEGORIES.map((category) => (
            <View
              key={category}
              accessible
              aria-hidden={!totals}
              role="group"
              aria-label={totals ? t(`night.${category}`, { count: totals[category] }) : undefined}
              className="flex-1 items-center rounded-xl bg-slate py-2"
            >
              <Text variant="headline" color="white">
                {totals?.[category] ?? "…"}
              </Text>
              <Text variant="tiny" color="sky" maxFontSizeMultiplier={1.2}>
                {t(`night.stats.totals.${category}`)}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {nights.length > 0 && <NightChart nights={nights} />}
      {totals?.nights === 0 && (
        <Text variant="caption" className="text-center">
          {t("night.profile.noNights")}
        </Text>
      )}
      {totals && (
        <UntilRead>
          <AttendanceRecord groupId={groupId} membershipId={person.id} />
        </UntilRead>
      )}
    </>
  );
}
