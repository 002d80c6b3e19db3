import { guestChoicesView, wouldWaitView } from "@pelada/core";
import type { GameList, Listed } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { askToConfirm } from "@/component/dialog";
import { Sheet } from "@/component/sheet";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { readView } from "@/data/views";
import { nameOf } from "@/locales/names";
import { CallButtons } from "../links/call-buttons";
import { LinkPerson } from "../lists/link-person";
import { WentHomeRow } from "../night/went-home";
import { AttendanceRecord } from "./attendance-record";
import { AwaySheet } from "./away-sheet";
import { dropOut } from "./drop-out";
import { HostChips } from "./host-chips";
import { InGoalSwitch } from "./in-goal-switch";
import { Reorder } from "./reorder";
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
  const night = { groupId: group.id, sessionId: game.id };
  if (markingAway) return <AwaySheet group={group} person={person} onClose={onClose} />;

  const answer = (going: boolean) => {
    if (!act("answer", { ...ids, sessionId: game.id, going })) return false;
    onClose();
    const waits = status !== "confirmed" && readView(wouldWaitView, game.id, person, listed.inGoal);
    const said = !going ? "answeredNotGoing" : waits ? "answeredWaiting" : "answeredGoing";
    showToast({ text: t(`attendance.person.${said}`, { name }) });
    return true;
  };
  async function takeOut() {
    const theirs = { ...ids, sessionId: game.id };
    if (!listed.checkedIn || !can.answerForAll) {
      dropOut(theirs, () => answer(false), name);
      return;
    }
    const sure = await askToConfirm({
      title: t("attendance.dropOut.present.title", { name }),
      text: t("attendance.dropOut.present.text"),
      confirm: t("attendance.person.takeOff"),
      cancel: t("common.back"),
      danger: true,
    });
    if (sure && act("checkIn", { ...theirs, checkedIn: false })) answer(false);
  }
  const hosts = person.kind === "guest" && readView(guestChoicesView, group.id, game.id).hosts;
  const footer = (
    <View className="flex-row gap-2">
      {(status === "none" || status === "declined" || !!unseen || listed.byDefault) && (
        <Button
          className="flex-1"
          variant="going"
          title={t(unseen ? "attendance.person.told" : "attendance.person.going")}
          onPress={() => answer(true)}
        />
      )}
      {(status !== "declined" || listed.checkedIn) && (
        <Button
          className="flex-1"
          variant="outline"
          color="danger"
          title={t(`attendance.person.${person.kind === "guest" ? "takeOff" : "notGoing"}`)}
          onPress={() => void takeOut()}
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
      {unseen === "promotion" && <CallButtons {...night} only="promoted" />}
      {can.checkIn && !list.over && listed.checkedIn && (
        <Card flush>
          <WentHomeRow ids={night} person={person} onDone={onClose} />
        </Card>
      )}
      {can.answerForAll && !list.over && <Reorder list={list} listed={listed} onDone={onClose} />}
      {hosts && (
        <HostChips
          hosts={hosts}
          value={person.hostId}
          onChange={(hostId) => act("setHost", { ...ids, hostId })}
        />
      )}
      <InGoalSwitch list={list} listed={listed} />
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
