import { groupView, hasRank, MAX_DAYS, playingDaysView } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { SyncBadge } from "@/app/shared/sync/sync-badge";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { Header } from "@/component/header";
import { ListRow } from "@/component/list-row";
import { Screen } from "@/component/screen";
import { Text } from "@/component/text";
import { useView } from "@/data/views";
import { weeklySlots } from "@/locales/dates";
import { NoGroup } from "../people/no-group";

export function PlayingDaysScreen({ route }: StaticScreenProps<{ groupId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groupId } = route.params;
  const place = useView(groupView, groupId);
  const days = useView(playingDaysView, groupId);
  if (!place?.me.active) return <NoGroup />;
  const mayEdit = hasRank(place.me, "owner") && !place.group.archived;
  const open = (seriesId: string) => navigation.navigate("PlayingDay", { groupId, seriesId });

  return (
    <Screen
      header={
        <Header
          title={t("schedule.days.title")}
          subtitle={place.group.name}
          right={<SyncBadge />}
        />
      }
      footer={
        mayEdit && days.length < MAX_DAYS ? (
          <Button icon="add" title={t("schedule.days.add")} onPress={() => open("new")} />
        ) : undefined
      }
    >
      <Card flush>
        {days.map((day) => (
          <ListRow
            key={day.id}
            icon="football-outline"
            title={weeklySlots([day])}
            subtitle={[day.venueName, day.everyWeeks > 1 && t("people.form.everyOtherWeek")]
              .filter(Boolean)
              .join(" · ")}
            onPress={mayEdit ? () => open(day.id) : undefined}
          />
        ))}
      </Card>
      <Text variant="caption">{t("schedule.days.shared")}</Text>
    </Screen>
  );
}
