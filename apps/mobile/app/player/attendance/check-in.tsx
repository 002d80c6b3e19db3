import { answersTo, checkInDoubtsView, DOOR_SECTIONS, doorView } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Field } from "@/component/field";
import { Header } from "@/component/header";
import { IconButton } from "@/component/icon-button";
import { Screen } from "@/component/screen";
import { Text } from "@/component/text";
import { useScreenfulFirst } from "@/component/use-screenful";
import { useRehearsal } from "@/data/rehearsal";
import { readView, useView } from "@/data/views";
import { shortDate } from "@/locales/dates";
import { SyncBadge } from "@/app/shared/sync/sync-badge";
import { CheckInAll, CheckInFooter } from "./check-in-progress";
import { CheckInRow } from "./check-in-row";
import { GuestSheet } from "./guest-sheet";
import { MissingGame } from "./missing-game";

type Props = StaticScreenProps<{ groupId: string; sessionId: string }>;

export function CheckInScreen({ route: { params } }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ids = { groupId: params.groupId, sessionId: params.sessionId };
  const door = useView(doorView, ids.groupId, ids.sessionId);
  const [search, setSearch] = useState("");
  const [adding, setAdding] = useState(false);
  const typed = search.trim();
  const found = useScreenfulFirst(
    door?.rows.filter(({ person }) => answersTo(person, typed)) ?? [],
  );
  const first = door?.rows[0]?.person;
  const arrivalOf = (membershipId: string) => {
    // A tap asks this before its command, so it is rehearsed too.
    readView(checkInDoubtsView, ids.sessionId, [membershipId]);
    return { ...ids, membershipId, checkedIn: true };
  };
  useRehearsal("checkIn", first ? () => arrivalOf(first.id) : null);
  const header = (
    <Header
      title={t("attendance.door.title")}
      subtitle={door ? `${shortDate(door.game.date)} · ${door.game.startTime}` : undefined}
      right={<SyncBadge />}
    />
  );
  if (door?.game.cancelledAt !== null) {
    return (
      <Screen header={header}>
        {door ? (
          <Banner
            tone="warn"
            text={t("attendance.door.cancelled")}
            action={{
              label: t("schedule.glance.openSchedule"),
              onPress: () => navigation.navigate("Schedule", ids, { pop: true }),
            }}
          />
        ) : (
          <MissingGame text={t("attendance.door.adminsOnly")} />
        )}
      </Screen>
    );
  }

  return (
    <Screen header={header} scroll={false} footer={<CheckInFooter {...ids} />}>
      <View className="flex-row items-center gap-2 px-4 pb-1">
        <Field
          hideLabel
          className="flex-1"
          icon="search"
          label={t("attendance.door.search")}
          placeholder={t("attendance.door.search")}
          value={search}
          onChangeText={setSearch}
          autoCorrect={false}
          returnKeyType="search"
          right={
            !!search && (
              <IconButton
                icon="close-circle"
                color="muted"
                label={t("attendance.door.clear")}
                onPress={() => setSearch("")}
              />
            )
          }
        />
        <IconButton
          variant="filled"
          icon="person-add"
          label={t("attendance.guest.add")}
          onPress={() => setAdding(true)}
        />
      </View>
      <ScrollView
        className="flex-1 web:[contain:strict]"
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      >
        {DOOR_SECTIONS.map((section) => {
          const rows = found.filter((row) => row.section === section);
          if (rows.length === 0) return null;
          return (
            <View key={section} className="web:block">
              <View className="min-h-11 flex-row items-center justify-between border-b border-line pl-4 pr-2">
                <Text role="heading" variant="label" color="muted" className="shrink">
                  {t(`attendance.door.sections.${section}`)}
                </Text>
                {section === "expected" && !typed && <CheckInAll {...ids} />}
              </View>
              {rows.map((row) => (
                <CheckInRow
                  key={row.person.id}
                  row={row}
                  sessionId={ids.sessionId}
                  zone={door.game.zone}
                />
              ))}
            </View>
          );
        })}
        {!!typed && (
          <View className="gap-3 p-4">
            {found.length === 0 && (
              <Text variant="caption" className="text-center">
                {t("attendance.door.nobody")}
              </Text>
            )}
            <Button
              variant="outline"
              icon="person-add-outline"
              title={t("attendance.door.addTyped", { name: typed })}
              onPress={() => setAdding(true)}
            />
          </View>
        )}
      </ScrollView>
      {adding && (
        <GuestSheet
          {...ids}
          walkIn={typed}
          onAdded={() => setSearch("")}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}
