import { matchReportsView } from "@pelada/core";
import type { Goal, MatchReport } from "@pelada/core";
import { useState } from "react";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { askToConfirm } from "@/component/dialog";
import { IconButton } from "@/component/icon-button";
import { ListRow } from "@/component/list-row";
import { Sheet } from "@/component/sheet";
import { SwitchRow } from "@/component/switch-row";
import { Text } from "@/component/text";
import { useView } from "@/data/views";
import { correct, goalText } from "./correct";
import type { Scorer } from "./correct";
import type { NightIds } from "./ids";
import { playerName } from "./player-name";
import { scoreText } from "./scoreboard";
import { Shirt, teamName } from "./shirt";

/** A scorer with no goal is asked for one that was missed. */
type Question = { ask: "scorer" | "assister"; goalId: string | null };
type Page = ComponentProps<typeof Sheet>;

type ScorersProps = { match: MatchReport; goal?: Goal; onPick: (scorer: Scorer) => void };

function Scorers({ match: { home, away }, goal, onPick }: ScorersProps) {
  const { t } = useTranslation();
  const [own, setOwn] = useState(goal?.own ?? false);
  return (
    <>
      <View className="px-4">
        <SwitchRow label={t("night.live.ownGoal")} value={own} onChange={setOwn} />
      </View>
      {[home, away].map(({ shirt, people }) => (
        <View key={shirt}>
          <Shirt shirt={shirt} className="mx-4 my-2" />
          {people.map((person) => (
            <ListRow
              key={person.id}
              title={playerName(person)}
              subtitle={person.id === goal?.scorer.id ? t("night.correct.asItIs") : undefined}
              onPress={() => onPick({ membershipId: person.id, shirt, own })}
            />
          ))}
        </View>
      ))}
    </>
  );
}

/** One sheet whose page follows the taps: the match, its goals, who scored, who assisted. */
export function CorrectionSheet({ ids, onClose }: { ids: NightIds; onClose: () => void }) {
  const { t } = useTranslation();
  const matches = useView(matchReportsView, ids.sessionId);
  const [number, choose] = useState(matches.length === 1 ? matches[0]?.number : undefined);
  const [question, ask] = useState<Question | null>(null);
  const match = matches.find((each) => each.number === number);

  const matchesPage = (): Page => ({
    title: t("night.correct.open"),
    subtitle: t("night.correct.whichMatch"),
    onClose,
    children: [...matches]
      .reverse()
      .map((each) => (
        <ListRow
          key={each.number}
          title={scoreText(each.home, each.away)}
          subtitle={t("night.match", { number: each.position })}
          onPress={() => choose(each.number)}
        />
      )),
  });

  function goalsPage(match: MatchReport): Page {
    const mend = correct(ids, match);
    async function callOff() {
      const sure = await askToConfirm({
        title: t("night.correct.callOffTitle"),
        text: t("night.correct.callOffText"),
        confirm: t("night.result.callOff"),
        danger: true,
      });
      if (sure && mend.callOff()) onClose();
    }
    const lines = match.goals.map((goal) => (
      <ListRow
        key={goal.id}
        icon="football"
        title={`${goalText(goal)} (${teamName(goal.shirt)})`}
        subtitle={goal.assister ? t("night.event.assist", { name: playerName(goal.assister) }) : ""}
        onPress={() => ask({ ask: "scorer", goalId: goal.id })}
        action={
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t("night.correct.strike", { event: goalText(goal) })}
            onPress={() => mend.strike(goal)}
          />
        }
      />
    ));
    return {
      title: scoreText(match.home, match.away),
      subtitle: t("night.match", { number: match.position }),
      onClose,
      children: (
        <>
          <Text variant="caption" className="px-4 pb-3">
            {t(lines.length > 0 ? "night.correct.hint" : "night.correct.noGoals")}
          </Text>
          {lines}
        </>
      ),
      footer: (
        <>
          <Button
            icon="add"
            title={t("night.correct.add")}
            onPress={() => ask({ ask: "scorer", goalId: null })}
          />
          {lines.length === 0 && (
            <Button
              variant="text"
              color="danger"
              title={t("night.result.callOff")}
              onPress={() => void callOff()}
            />
          )}
        </>
      ),
    };
  }

  function questionPage(match: MatchReport, { ask: what, goalId }: Question): Page {
    const mend = correct(ids, match);
    const goal = match.goals.find(({ id }) => id === goalId);
    const done = () => ask(null);
    if (what === "scorer") {
      const pick = (scorer: Scorer) => {
        const id = goal ? mend.setScorer(goal, scorer) : mend.add(scorer);
        ask(id && !scorer.own ? { ask: "assister", goalId: id } : null);
      };
      return {
        title: t("night.correct.whoScored"),
        onClose: done,
        children: <Scorers match={match} goal={goal} onPick={pick} />,
      };
    }
    if (!goal) return goalsPage(match);
    const pick = (membershipId?: string) => mend.setAssister(goal, membershipId) && done();
    const { people } = goal.shirt === match.home.shirt ? match.home : match.away;
    return {
      title: t("night.live.whoAssisted"),
      subtitle: goalText(goal),
      onClose: done,
      children: people
        .filter(({ id }) => id !== goal.scorer.id)
        .map((person) => (
          <ListRow
            key={person.id}
            title={playerName(person)}
            subtitle={person.id === goal.assister?.id ? t("night.correct.asItIs") : undefined}
            onPress={() => pick(person.id)}
          />
        )),
      footer: <Button variant="outline" title={t("night.live.noAssist")} onPress={() => pick()} />,
    };
  }

  const page = match && (question ? questionPage(match, question) : goalsPage(match));
  return <Sheet flush {...(page ?? matchesPage())} />;
}
