import { glanceView, nextGameIdView } from "@pelada/core";
import type { GameList, Sight } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { useView } from "@/data/views";
import { shortDate } from "@/locales/dates";
import { AnswerButtons } from "./answer-buttons";

function nextGameView(sight: Sight, groupId: string) {
  const id = nextGameIdView(sight, groupId);
  return (id && glanceView(sight, id)?.game) || null;
}

export function GameFooter({ list }: { list: GameList }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ids = { groupId: list.group.id, sessionId: list.game.id };
  const checkIn = list.can.checkIn && (
    <Button
      className="grow"
      variant={list.early || list.over ? "outline" : "primary"}
      title={t("attendance.door.title")}
      onPress={() => navigation.navigate("CheckIn", ids)}
    />
  );
  if (!list.over) return <AnswerButtons {...ids}>{checkIn}</AnswerButtons>;
  return (
    <View className="flex-row flex-wrap gap-2">
      {checkIn}
      <ToNextGame groupId={ids.groupId} />
    </View>
  );
}

/** Last week's link, or a tab left open since then, shows a game that is over. */
function ToNextGame({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const next = useView(nextGameView, groupId);
  return (
    <Button
      className="grow"
      title={
        next ? t("attendance.toNext", { date: shortDate(next.date) }) : t("attendance.toGroup")
      }
      onPress={() => navigation.navigate("GroupHome", { groupId, tab: "game" }, { pop: true })}
    />
  );
}
