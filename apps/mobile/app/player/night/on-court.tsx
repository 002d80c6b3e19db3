import type { Goal, Lineup, Membership, Side } from "@pelada/core";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { colors } from "@/component/colors";
import { Icon } from "@/component/icon";
import { SectionTitle } from "@/component/section-title";
import { Text } from "@/component/text";
import { goalText } from "./correct";
import { Shirt, shirtLook, teamName } from "./shirt";
import { clockText } from "./use-clock";
import { playerName } from "./player-name";

type PlayerProps = {
  person: Membership;
  shirt: number;
  keeper: boolean;
  /** How many goals they have in this match. */
  count: number;
  /** Left out for those who only watch. */
  onPress?: (playerId: string) => void;
};

// Each row is memoized, so that a goal redraws its scorer and adds one line to the log.
const Player = memo(function Player({ person, shirt, keeper, count, onPress }: PlayerProps) {
  const { t } = useTranslation();
  const Row = onPress ? Pressable : View;
  const notes = [keeper && t("night.keeper"), count && t("night.goals", { count })];
  const label = [playerName(person), ...notes].filter(Boolean).join(", ");
  return (
    <Row
      {...(onPress && { role: "button", "aria-label": label, onPress: () => onPress(person.id) })}
      className={`min-h-12 flex-row items-center gap-1 rounded-xl border-l-4 bg-slate px-2 ${onPress ? "active:opacity-60" : ""}`}
      style={{ borderLeftColor: colors[shirtLook(shirt).fill] }}
    >
      {keeper && <Icon name="hand-left" size={14} color="mist" />}
      <Text variant="strong" color="white" numberOfLines={2} className="flex-1 leading-5">
        {playerName(person)}
      </Text>
      {count > 0 && <Icon name="football" size={14} color="sky" />}
      {count > 0 && (
        <Text variant="label" color="sky">
          {count}
        </Text>
      )}
    </Row>
  );
});

type PlayersProps = { side: Side; goals: Goal[]; keeperIds: string[] } & Pick<
  PlayerProps,
  "onPress"
>;

export function Players({ side: { shirt, people }, goals, keeperIds, onPress }: PlayersProps) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t("night.team", { team: teamName(shirt) })} className="gap-1.5">
      {people.map((person) => {
        const count = goals.filter(({ own, scorer }) => !own && scorer.id === person.id).length;
        const keeper = keeperIds.includes(person.id);
        return <Player key={person.id} {...{ person, shirt, keeper, count, onPress }} />;
      })}
    </View>
  );
}

export const NextUp = memo(function NextUp({
  waiting,
  playersPerTeam,
}: {
  waiting: Lineup[];
  playersPerTeam: number;
}) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t("night.live.queue")} className="gap-2">
      <SectionTitle dark title={t("night.live.queue")} />
      {waiting.length === 0 && (
        <Text variant="caption" color="mist">
          {t("night.live.noQueue")}
        </Text>
      )}
      {waiting.map(({ shirt, people }, index) => (
        <View key={shirt} className="flex-row items-center gap-2">
          <Text variant="label" color="mist">{`${index + 1}.`}</Text>
          <Shirt shirt={shirt} className="w-24" />
          <Text variant="caption" color="mist" className="flex-1">
            {people.map(playerName).join(", ")}
            {people.length < playersPerTeam &&
              ` · ${t("night.short", { count: playersPerTeam - people.length })}`}
          </Text>
        </View>
      ))}
    </View>
  );
});

const GoalLine = memo(function GoalLine({ own, shirt, clockSec, scorer, assister }: Goal) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      <Text variant="label" color="sky">
        {clockText(clockSec)}
      </Text>
      <Text variant="caption" color="white" className="flex-1">
        {goalText({ own, scorer })}
        {` (${teamName(shirt)})`}
        {assister && ` · ${t("night.event.assist", { name: playerName(assister) })}`}
      </Text>
    </View>
  );
});

export const GoalLog = memo(function GoalLog({ goals }: { goals: Goal[] }) {
  const { t } = useTranslation();
  if (goals.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionTitle dark title={t("night.live.events")} />
      {[...goals].reverse().map((goal) => (
        <GoalLine key={goal.id} {...goal} />
      ))}
    </View>
  );
});
