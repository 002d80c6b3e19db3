import { rivalMatchesView, twinGoalsView } from "@pelada/core";
import type { LiveMatch, Rival, TwinGoals } from "@pelada/core";
import { t } from "i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { askToConfirm } from "@/component/dialog";
import { Text } from "@/component/text";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { nameOf } from "@/locales/names";
import type { NightIds } from "./ids";
import { playerName } from "./player-name";
import { scoreText } from "./scoreboard";
import { teamName } from "./shirt";
import { thisPhone } from "./this-phone";
import { clockText } from "./use-clock";

type KeptBy = NonNullable<LiveMatch["keptBy"]>;

/** Stands in for the clock's buttons while another phone keeps the score. */
export function TakeOver({
  ids,
  keptBy: { person, own, number },
}: {
  ids: NightIds;
  keptBy: KeptBy;
}) {
  const name = own ? t("night.twoPhones.ownOther") : nameOf(person);
  const keeping = t("night.twoPhones.keeping");
  async function takeOver() {
    const sure = await askToConfirm({
      title: t("night.twoPhones.takeOverTitle"),
      text: t("night.twoPhones.takeOverText", { name }),
      confirm: t("night.twoPhones.takeOver"),
    });
    if (sure) act("takeOverScore", { ...ids, ...thisPhone(), number });
  }
  return (
    <View className="flex-row items-center gap-3">
      <View
        accessible
        role="group"
        aria-label={`${name} ${keeping}`}
        aria-live="polite"
        className="flex-1"
      >
        <Text variant="strong" color="white" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="mist">
          {keeping}
        </Text>
      </View>
      <Button
        variant="outline"
        color="white"
        title={t("night.twoPhones.takeOver")}
        onPress={() => void takeOver()}
      />
    </View>
  );
}

const lineOf = ({ type, clockSec, person }: TwinGoals["first"]) =>
  `${clockText(clockSec)} ${t(`night.event.${type}`, { name: nameOf(person) })}`;

/** Asks about one pair at a time, so that the players stay in sight. */
export function SameGoal({ ids }: { ids: NightIds }) {
  const [twins, ...others] = useView(twinGoalsView, ids.sessionId);
  if (!twins) return null;
  const { position: number, first, second } = twins;
  const judge = (same: boolean) => act("judgeTwinGoal", { ...ids, eventId: second.id, same });
  return (
    <Card key={second.id} outline="blue">
      <View>
        <Text role="heading" variant="heading">
          {t("night.twoPhones.sameGoal")}
        </Text>
        <Text variant="caption">{t("night.twoPhones.sameGoalText", { number })}</Text>
      </View>
      <View>
        {[first, second].map((goal) => (
          <Text key={goal.id} variant="strong" numberOfLines={1}>
            {lineOf(goal)}
          </Text>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button className="grow" title={t("night.twoPhones.same")} onPress={() => judge(true)} />
        <Button
          className="grow"
          variant="outline"
          title={t("night.twoPhones.two")}
          onPress={() => judge(false)}
        />
      </View>
      {others.length > 0 && (
        <Text variant="caption">{t("night.twoPhones.more", { count: others.length })}</Text>
      )}
    </Card>
  );
}

function Version({ match, onKeep }: { match: Rival; onKeep: () => void }) {
  const { home, away, scorer } = match;
  const score = scoreText(home, away);
  return (
    <View className="gap-1 border-t border-line pt-2">
      <Text variant="strong">{score}</Text>
      {[home, away].map(({ shirt, people }) => (
        <Text key={shirt} variant="caption">
          {`${teamName(shirt)}: ${people.map(playerName).join(", ")}`}
        </Text>
      ))}
      <Button
        small
        variant="outline"
        title={t("night.twoPhones.keep", { name: nameOf(scorer) })}
        label={`${t("night.twoPhones.keep", { name: nameOf(scorer) })}: ${score}`}
        onPress={onKeep}
      />
    </View>
  );
}

/** Two phones made different draws, and each recorded a match of its own at one time. */
export function WhichMatch({ ids }: { ids: NightIds }) {
  const [rivals, ...others] = useView(rivalMatchesView, ids.sessionId);
  if (!rivals) return null;
  const { number } = rivals.second;
  async function keep(played: "first" | "second", other: Rival) {
    const sure = await askToConfirm({
      title: t("night.twoPhones.discardTitle", { score: scoreText(other.home, other.away) }),
      text: t("night.twoPhones.discardText"),
      confirm: t("night.result.callOff"),
      danger: true,
    });
    if (sure) act("judgeRivalMatch", { ...ids, number, played });
  }
  return (
    <Card key={number} outline="blue">
      <View>
        <Text role="heading" variant="heading">
          {t("night.twoPhones.whichMatch")}
        </Text>
        <Text variant="caption">{t("night.twoPhones.whichMatchText")}</Text>
      </View>
      <Version match={rivals.first} onKeep={() => void keep("first", rivals.second)} />
      <Version match={rivals.second} onKeep={() => void keep("second", rivals.first)} />
      <Button
        small
        variant="text"
        title={t("night.twoPhones.bothPlayed")}
        onPress={() => act("judgeRivalMatch", { ...ids, number, played: "both" })}
      />
      {others.length > 0 && (
        <Text variant="caption">{t("night.twoPhones.more", { count: others.length })}</Text>
      )}
    </Card>
  );
}
