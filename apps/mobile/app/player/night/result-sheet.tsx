import { MAX_ADDED_MIN } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { ChoiceChips } from "@/component/chip";
import { Sheet } from "@/component/sheet";
import { Text } from "@/component/text";
import { serverNow } from "@/data/ops";
import { scoreText } from "./scoreboard";
import { teamName } from "./shirt";
import { useEndNight } from "./use-end-night";
import type { MatchInHand } from "./use-match";

export const canAddTime = ({ clock }: MatchInHand) => (clock?.addedSec ?? 0) < MAX_ADDED_MIN * 60;

type Props = { match: MatchInHand; timeUp: boolean; endsAt: number; onPlayOn: () => void };

export function ResultSheet({ match, timeUp, endsAt, onPlayOn }: Props) {
  const { t } = useTranslation();
  const { home, away, waiting } = match;
  const [chosen, setChosen] = useState<number | null>(null);
  const endNight = useEndNight(match.ids);
  const noTimeForAnother = serverNow() + match.regulationMin * 60_000 > endsAt;
  const mustChoose = match.leaving === null && waiting.length > 0;
  const leaving = mustChoose ? chosen : (match.leaving ?? away.shirt);
  const queue = leaving === null ? null : match.queueAfter(leaving);
  const [nextHome = "", nextAway = ""] = queue?.map(teamName) ?? [];

  function verdict() {
    if (home.score !== away.score) {
      const { shirt } = home.score > away.score ? home : away;
      return t("night.result.won", { team: teamName(shirt) });
    }
    if (mustChoose) return t("night.result.tieTogether");
    if (waiting.length === 0 || leaving === null) return t("night.result.tie");
    return t("night.result.tieLonger", { team: teamName(leaving) });
  }

  function addMinute() {
    match.addMinute();
    onPlayOn();
  }

  return (
    <Sheet
      title={t(timeUp ? "night.result.timeUp" : "night.result.title")}
      onClose={onPlayOn}
      footer={
        <>
          <Button
            variant="going"
            title={t("night.result.confirm")}
            disabled={!queue}
            onPress={() => queue && match.end(queue)}
          />
          <View className="flex-row gap-2">
            <Button
              variant="text"
              title={t("night.result.playOn")}
              onPress={onPlayOn}
              className="grow"
            />
            {timeUp && canAddTime(match) && (
              <Button
                variant="text"
                title={t("night.live.addMinute")}
                onPress={addMinute}
                className="grow"
              />
            )}
          </View>
        </>
      }
    >
      <Text variant="headline" className="text-center">
        {scoreText(home, away)}
      </Text>
      <Text className="text-center">{verdict()}</Text>
      {mustChoose && (
        <ChoiceChips
          wrap
          label={t("night.result.whoLeaves")}
          options={[home, away].map(({ shirt }) => ({ value: shirt, label: teamName(shirt) }))}
          value={chosen}
          onChange={setChosen}
        />
      )}
      {queue && (
        <Text variant="strong" color="done" className="text-center">
          {t("night.result.next", { home: nextHome, away: nextAway })}
        </Text>
      )}
      {noTimeForAnother && (
        <Button
          small
          variant="outline"
          icon="flag-outline"
          title={t("night.result.lastOne")}
          onPress={() => void endNight()}
        />
      )}
      {match.goals.length === 0 && (
        <View className="flex-row items-center gap-2 border-t border-line pt-3">
          <Text variant="caption" className="flex-1">
            {t("night.result.falseStart")}
          </Text>
          <Button
            small
            variant="outline"
            color="danger"
            title={t("night.result.callOff")}
            onPress={match.callOff}
          />
        </View>
      )}
    </Sheet>
  );
}
