import { gameKeepers, listView } from "@pelada/core";
import type { GameList, Sight } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/component/card";
import { ListRow } from "@/component/list-row";
import { Pane } from "@/component/screen";
import { useView } from "@/data/views";
import { GameKeepers } from "@/app/shared/keepers/game-keepers";
import { CallButtons } from "../links/call-buttons";
import { ListActions } from "../lists/list-actions";
import { NightActions } from "../night/night-actions";
import { GameGlance } from "../schedule/game-glance";
import { AwaySheet } from "../attendance/away-sheet";
import { GameFooter } from "../attendance/game-footer";
import { GuestSheet } from "../attendance/guest-sheet";
import { LogSheet } from "../attendance/log-sheet";
import { MissingGame } from "../attendance/missing-game";
import { TheList } from "../attendance/the-list";
import { useSeen } from "../attendance/use-seen";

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

/** A keeper's withdrawal needs an answer in minutes, so it goes above the list. */
const keeperLostView = (sight: Sight, sessionId: string) =>
  gameKeepers(sight, sessionId)?.slots.some(({ lost }) => lost) ?? false;

function Game({ list }: { list: GameList }) {
  const ids = { groupId: list.group.id, sessionId: list.game.id };
  const keeperLost = useView(keeperLostView, ids.sessionId);
  // Once people are at the court, the draw and the match matter more than the list.
  const night = <NightActions {...ids} />;
  return (
    <Pane footer={!list.group.archived && <GameFooter list={list} />}>
      <GameGlance {...ids} />
      {list.underWay && night}
      {keeperLost && <GameKeepers {...ids} />}
      <TheList list={list} />
      {!list.over && <ListActions {...ids} />}
      {list.can.nudge && <CallButtons {...ids} />}
      {!keeperLost && <GameKeepers {...ids} />}
      {!list.underWay && night}
      <MoreActions list={list} />
    </Pane>
  );
}

function MoreActions({ list }: { list: GameList }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<"guest" | "away" | "log" | null>(null);
  const { group, game, me, can } = list;
  const close = () => setSheet(null);
  return (
    <>
      <Card flush>
        {can.addGuest && (
          <ListRow
            icon="person-add-outline"
            title={t(can.answerForAll ? "attendance.guest.add" : "attendance.guest.bring")}
            onPress={() => setSheet("guest")}
          />
        )}
        {!group.archived && (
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
