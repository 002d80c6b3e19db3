import { localTime, mayAnswerFor } from "@pelada/core";
import type { GameList, Listed } from "@pelada/core";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar } from "@/component/avatar";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { Icon } from "@/component/icon";
import { ListRow } from "@/component/list-row";
import { Pill } from "@/component/pill";
import { Text } from "@/component/text";
import { showToast } from "@/component/toast";
import { useScreenfulFirst } from "@/component/use-screenful";
import { act } from "@/data/ops";
import { nameOf } from "@/locales/names";
import { ListFilter, type Filter } from "./list-filter";
import { PersonSheet } from "./person-sheet";
import { momentText, traitsOf } from "./words";

export function TheList({ list }: { list: GameList }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<Filter>("confirmed");
  const [chosenId, setChosenId] = useState<string | null>(null);
  const { game, me, can } = list;
  const rows =
    filter === "confirmed"
      ? [...list.confirmed, ...list.sending, ...list.hired, ...list.walkIns]
      : list[filter];
  const drawn = useScreenfulFirst(rows);
  const chosen = rows.find(({ person }) => person.id === chosenId);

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
      <Card flush outline={filter === "confirmed" ? "green" : "plain"}>
        {filter === "confirmed" && !list.over && (
          <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 py-2.5">
            <Text variant="label" color="muted">
              {t("attendance.list.places", { count: list.freePlaces })}
            </Text>
            <Pill
              icon="hand-left"
              tone={list.shortOfKeepers ? "warn" : "going"}
              text={t("attendance.list.keepers", { count: list.keepers })}
            />
          </View>
        )}
        {drawn.map((listed) => (
          <PersonRow
            key={listed.person.id}
            listed={listed}
            own={listed.person.id === me.id}
            onChoose={mayAnswerFor(list, listed.person) ? setChosenId : undefined}
          />
        ))}
        {rows.length === 0 && (
          <Text variant="caption" className="px-4 py-6 text-center">
            {t(`attendance.list.empty.${filter}`)}
          </Text>
        )}
      </Card>
      {chosen && <PersonSheet list={list} listed={chosen} onClose={() => setChosenId(null)} />}
    </>
  );
}

function Nudge({ list: { game, nudgeRestsUntil } }: { list: GameList }) {
  const { t } = useTranslation();
  if (nudgeRestsUntil !== null) {
    const time = localTime(nudgeRestsUntil, game.zone);
    return <Banner tone="success" text={t("attendance.list.nudgeAgain", { time })} />;
  }
  const nudge = () => {
    if (!act("nudgeSilent", { groupId: game.groupId, sessionId: game.id })) return;
    showToast({ text: t("attendance.list.nudged"), tone: "success" });
  };
  return (
    <Button
      small
      variant="outline"
      color="action"
      icon="notifications-outline"
      title={t("attendance.list.nudge")}
      onPress={nudge}
    />
  );
}

type RowProps = { listed: Listed; own: boolean; onChoose?: (membershipId: string) => void };

const PersonRow = memo(function PersonRow({ listed, own, onChoose }: RowProps) {
  const { t } = useTranslation();
  const { person, position, status, unseen } = listed;
  const notes = [
    own && t("attendance.person.you"),
    ...traitsOf(listed),
    person.kind === "nameOnly" && !!onChoose && t("attendance.person.nameOnly"),
    status === "sending" && t("attendance.person.status.sending"),
    listed.away && t("attendance.person.away"),
    unseen && t(`attendance.person.unseen.${unseen}`),
  ];
  const flag = listed.checkedIn ? (
    <Pill tone="going" icon="checkmark" text={t("attendance.person.present")} />
  ) : status === "sending" ? (
    <Icon name="cloud-upload" color="pending" />
  ) : (
    unseen && <Icon name="eye-off" color="warn" />
  );
  return (
    <ListRow
      title={nameOf(person)}
      subtitle={notes.filter(Boolean).join(" · ")}
      left={
        position === null ? (
          <Avatar name={nameOf(person)} size={28} />
        ) : (
          <Text
            variant="strong"
            color={status === "waitlist" ? "warn" : "going"}
            className="min-w-7 text-center"
          >
            {position}
          </Text>
        )
      }
      right={flag}
      onPress={onChoose && (() => onChoose(person.id))}
    />
  );
});
