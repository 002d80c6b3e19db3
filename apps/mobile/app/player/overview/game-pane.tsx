import { gameKeepers, listView, openCalls } from "@pelada/core";
import type { GameList, Sight } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/component/card";
import { ListRow } from "@/component/list-row";
import { Pane } from "@/component/screen";
import { Tool, Toolbar } from "@/component/tool";
import { useView } from "@/data/views";
import { GameKeepers } from "@/app/shared/keepers/game-keepers";
import { CallButtons } from "../links/call-buttons";
import { ListActions } from "../lists/list-actions";
import { NightActions } from "../night/night-actions";
import { GameGlance } from "../schedule/game-glance";
import { NearbyGames } from "../schedule/nearby-games";
import { AwaySheet } from "../attendance/away-sheet";
import { GameFooter } from "../attendance/game-footer";
import { GuestSheet } from "../attendance/guest-sheet";
import { InGoalSwitch } from "../attendance/in-goal-switch";
import { LogSheet } from "../attendance/log-sheet";
import { MissingGame } from "../attendance/missing-game";
import { PersonSheet } from "../attendance/person-sheet";
import { TheList } from "../attendance/the-list";
import { useSeen } from "../attendance/use-seen";
import { ToDoCard } from "./to-do";

type Props = { groupId: string; sessionId: string };

export function GamePane({ groupId, sessionId }: Props) {
  const list = useView(listView, groupId, sessionId);
  useSeen(groupId, sessionId);
  return list ? (
    <Game list={list} />
  ) : (
    <Pane>
      <MissingGame />
    </Pane>
  );
}

/** Invites and bookings go above the list, since a keeper's withdrawal needs an answer in minutes. */
const isHiringView = (sight: Sight, sessionId: string) =>
  openCalls(sight, sessionId).length > 0 ||
  !!gameKeepers(sight, sessionId)?.slots.some(
    ({ booked, waiting, lost, calledOff, nobodyCame }) =>
      !!(booked ?? lost) || waiting.length + calledOff.length > 0 || nobodyCame,
  );

/** Not drawn again when another screen opens over it, or closes. */
const Game = memo(function Game({ list }: { list: GameList }) {
  const [chosenId, setChosenId] = useState<string | null>(null);
  const { game } = list;
  const ids = { groupId: game.groupId, sessionId: game.id };
  const hiring = useView(isHiringView, game.id);
  const chosen = findListed(list, chosenId);
  // Once people are at the court, the draw and the match matter more than the list.
  const night = <NightActions {...ids} />;
  return (
    <Pane footer={!list.group.archived && <GameFooter list={list} />}>
      <GameGlance {...ids} />
      {list.underWay && night}
      <ToDoCard game={game} onChoose={setChosenId} />
      {!list.over && <Tools list={list} hiring={hiring} />}
      {!list.underWay && <NearbyGames {...ids} />}
      {hiring && <GameKeepers {...ids} />}
      <TheList list={list} onChoose={setChosenId} />
      {list.can.nudge && <CallButtons {...ids} />}
      {!list.underWay && night}
      <MoreActions list={list} />
      {chosen && <PersonSheet list={list} listed={chosen} onClose={() => setChosenId(null)} />}
    </Pane>
  );
});

function findListed(list: GameList, membershipId: string | null) {
  const { confirmed, waitlist, sending, declined, silent } = list;
  return [confirmed, waitlist, sending, declined, silent]
    .flat()
    .find(({ person }) => person.id === membershipId);
}

function Tools({ list: { group, game, me, can }, hiring }: { list: GameList; hiring: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<"guest" | "away" | null>(null);
  const ids = { groupId: game.groupId, sessionId: game.id };
  const close = () => setSheet(null);
  return (
    <Toolbar>
      <ListActions game={game} />
      {can.addGuest && (
        <Tool
          icon="person-add-outline"
          title={t(can.answerForAll ? "attendance.guest.add" : "attendance.guest.bring")}
          onPress={() => setSheet("guest")}
        />
      )}
      {can.hire && !hiring && (
        <Tool
          icon="hand-left-outline"
          title={t("keepers.game.find")}
          onPress={() => navigation.navigate("FindKeeper", ids)}
        />
      )}
      {!can.answerForAll && !group.archived && (
        <Tool
          icon="airplane-outline"
          title={t("attendance.away.open")}
          onPress={() => setSheet("away")}
        />
      )}
      {sheet === "guest" && <GuestSheet {...ids} onClose={close} />}
      {sheet === "away" && <AwaySheet group={group} person={me} onClose={close} />}
    </Toolbar>
  );
}

function MoreActions({ list }: { list: GameList }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<"guest" | "away" | "log" | null>(null);
  const { group, game, me, can } = list;
  const own = findListed(list, me.id);
  const close = () => setSheet(null);
  return (
    <>
      <Card flush>
        {own && can.answerForGuests && !own.checkedIn && (
          <View className="px-4">
            <InGoalSwitch list={list} listed={own} />
          </View>
        )}
        {can.addGuest && list.over && (
          <ListRow
            icon="person-add-outline"
            title={t(can.answerForAll ? "attendance.guest.add" : "attendance.guest.bring")}
            onPress={() => setSheet("guest")}
          />
        )}
        {!group.archived && (can.answerForAll || list.over) && (
          <ListRow
            icon="airplane-outline"
            title={t("attendance.away.open")}
            onPress={() => setSheet("away")}
          />
        )}
        <ListRow
          icon="time-outline"
          title={t("attendance.log.title")}
          onPress={() => setSheet("log")}
        />
      </Card>
      {sheet === "guest" && <GuestSheet groupId={group.id} sessionId={game.id} onClose={close} />}
      {sheet === "away" && <AwaySheet group={group} person={me} onClose={close} />}
      {sheet === "log" && <LogSheet game={game} me={me} onClose={close} />}
    </>
  );
}
