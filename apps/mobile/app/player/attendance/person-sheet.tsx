import { wouldWaitView } from "@pelada/core";
import type { GameList, Listed } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Sheet } from "@/component/sheet";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { readView } from "@/data/views";
import { nameOf } from "@/locales/names";
import { LinkPerson } from "../lists/link-person";
import { AttendanceRecord } from "./attendance-record";
import { AwaySheet } from "./away-sheet";
import { dropOut } from "./drop-out";
import { traitsOf } from "./words";

type Props = { list: GameList; listed: Listed; onClose: () => void };

/** Where an admin answers for anyone, and a host for their guest. */
export function PersonSheet({ list, listed, onClose }: Props) {
  const { t } = useTranslation();
  const [markingAway, setMarkingAway] = useState(false);
  const { group, game, can } = list;
  const { person, status, unseen } = listed;
  const name = nameOf(person);
  const ids = { groupId: group.id, membershipId: person.id };
  if (markingAway) return <AwaySheet group={group} person={person} onClose={onClose} />;

  const answer = (going: boolean) => {
    if (!act("answer", { ...ids, sessionId: game.id, going })) return;
    onClose();
    const waits = status !== "confirmed" && readView(wouldWaitView, game.id, person, listed.inGoal);
    const said = !going ? "answeredNotGoing" : waits ? "answeredWaiting" : "answeredGoing";
    showToast({ text: t(`attendance.person.${said}`, { name }) });
  };
  const footer = (
    <View className="flex-row gap-2">
      {(status === "none" || status === "declined" || !!unseen) && (
        <Button
          className="flex-1"
          variant="going"
          title={t(unseen ? "attendance.person.told" : "attendance.person.going")}
          onPress={() => answer(true)}
        />
      )}
      {status !== "declined" && (
        <Button
          className="flex-1"
          variant="outline"
          color="danger"
          title={t(`attendance.person.${person.kind === "guest" ? "takeOff" : "notGoing"}`)}
          onPress={() => dropOut({ ...ids, sessionId: game.id }, () => answer(false), name)}
        />
      )}
    </View>
  );
  return (
    <Sheet
      title={name}
      subtitle={[t(`attendance.person.status.${status}`), ...traitsOf(listed)].join(" · ")}
      footer={footer}
      onClose={onClose}
    >
      {unseen && <Banner tone="warn" text={t(`attendance.person.unseen.${unseen}`)} />}
      <AttendanceRecord {...ids} />
      {can.answerForAll && person.kind !== "member" && <LinkPerson {...ids} />}
      {can.answerForAll && person.active && (
        <Button
          variant="text"
          icon="airplane-outline"
          title={t("attendance.away.title")}
          onPress={() => setMarkingAway(true)}
        />
      )}
    </Sheet>
  );
}
