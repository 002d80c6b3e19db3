import { mayAnswerFor } from "@pelada/core";
import type { GameList, Listed } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { Icon } from "@/component/icon";
import { Pill } from "@/component/pill";
import { Text } from "@/component/text";
import { useScreenfulFirst } from "@/component/use-screenful";
import { ListFilter, type Filter } from "./list-filter";
import { Nudge } from "./nudge";
import { PersonRow, ROW } from "./person-row";
import { momentText } from "./words";

type Props = { list: GameList; onChoose: (membershipId: string) => void };

export function TheList({ list, onChoose }: Props) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<Filter>("confirmed");
  const { game, me, can } = list;
  const confirmed = filter === "confirmed";
  const rows = confirmed
    ? [...list.confirmed, ...list.sending, ...list.hired, ...list.walkIns]
    : list[filter];
  const apart = game.keeperPlaces > 0 && (confirmed || filter === "waitlist");
  const isInGoal = ({ side, status }: Listed) => apart && (side === "goal" || status === "hired");
  const inGoal = rows.filter(isInGoal);
  const onLine = useScreenfulFirst(rows.filter((each) => !isInGoal(each)));
  const counting = confirmed && !list.over;
  const rowOf = (listed: Listed) => (
    <PersonRow
      key={listed.person.id}
      listed={listed}
      own={listed.person.id === me.id}
      onChoose={mayAnswerFor(list, listed.person) ? onChoose : undefined}
    />
  );

  return (
    <>
      <ListFilter list={list} value={filter} onChange={setFilter} />
      {filter === "waitlist" && list.monthlyFirstUntil !== null && (
        <Banner
          text={t("attendance.list.monthlyFirst", {
            when: momentText(list.monthlyFirstUntil, game.zone),
          })}
        />
      )}
      {filter === "silent" && can.nudge && rows.length > 0 && <Nudge list={list} />}
      {apart && (inGoal.length > 0 || counting) && (
        <Card flush outline={confirmed ? "green" : "plain"}>
          <Heading title={t("attendance.list.inGoal")} />
          {inGoal.map(rowOf)}
          {counting && list.freeInGoal > 0 && <EmptyGoal list={list} />}
        </Card>
      )}
      {(onLine.length > 0 || inGoal.length === 0 || counting) && (
        <Card flush outline={confirmed ? "green" : "plain"}>
          {apart ? (
            <Heading title={t("attendance.list.onLine")}>
              {counting && (
                <Text variant="caption">
                  {t("attendance.list.places", { count: list.freePlaces })}
                </Text>
              )}
            </Heading>
          ) : (
            counting && (
              <Heading title={t("attendance.list.places", { count: list.freePlaces })}>
                <Pill
                  icon="hand-left"
                  tone={list.shortOfKeepers ? "warn" : "going"}
                  text={t("attendance.list.keepers", { count: list.keepers })}
                />
              </Heading>
            )
          )}
          {onLine.map(rowOf)}
          {onLine.length === 0 && (
            <Text variant="caption" className="px-4 py-6 text-center">
              {t(`attendance.list.empty.${filter}`)}
            </Text>
          )}
        </Card>
      )}
    </>
  );
}

function Heading({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 px-3 py-2">
      <Text variant="label" color="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}

function EmptyGoal({ list: { game, can, freeInGoal } }: { list: GameList }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className={ROW}>
      <Icon name="hand-left-outline" color="warn" size={22} />
      <Text variant="caption" className="flex-1">
        {t("attendance.list.places", { count: freeInGoal })}
      </Text>
      {can.hire && (
        <Button
          small
          variant="text"
          color="action"
          title={t("attendance.list.fillGoal")}
          onPress={() =>
            navigation.navigate("FindKeeper", { groupId: game.groupId, sessionId: game.id })
          }
        />
      )}
    </View>
  );
}
