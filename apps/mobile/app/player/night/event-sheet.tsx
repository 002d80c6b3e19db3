import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { ListRow } from "@/component/list-row";
import { Sheet } from "@/component/sheet";
import { showToast } from "@/component/toast";
import { afterPaint } from "@/data/looks";
import { scoreText } from "./scoreboard";
import { teamName } from "./shirt";
import { clockText } from "./use-clock";
import type { CourtSheet } from "./use-court";
import type { MatchInHand } from "./use-match";
import { playerName } from "./player-name";
import { sendHome } from "./went-home";

type Props = {
  match: MatchInHand;
  sheet: Extract<CourtSheet, { playerId: string } | { goalId: string }>;
};

/** One sheet whose content follows the taps, so that a goal does not wait for a second to open. */
export function EventSheet({ match, sheet }: Props) {
  const { t } = useTranslation();
  const scoring = useRef(false);
  const { home, away, goals, lastEvent } = match;
  const show = (next: CourtSheet | null) => match.court.change({ sheet: next });
  const close = () => show(null);

  const goal = sheet.kind === "assister" ? goals.find(({ id }) => id === sheet.goalId) : undefined;
  const playerId = sheet.kind === "assister" ? goal?.scorer.id : sheet.playerId;
  const side = home.people.some(({ id }) => id === playerId) ? home : away;
  const player = side.people.find(({ id }) => id === playerId);
  if (!player) return null;
  const name = playerName(player);
  const teammates = side.people.filter((person) => person !== player);

  if (goal) {
    return (
      <Sheet
        flush
        title={t("night.live.whoAssisted")}
        subtitle={`${t("night.event.goal", { name })} · ${scoreText(home, away)}`}
        onClose={close}
        footer={<Button variant="outline" title={t("night.live.noAssist")} onPress={close} />}
      >
        {teammates.map((person) => (
          <ListRow
            key={person.id}
            title={playerName(person)}
            onPress={() => match.assist(goal, person.id) && close()}
          />
        ))}
      </Sheet>
    );
  }

  const assistable = goals.filter(
    ({ own, shirt, scorer }) => !own && shirt === side.shirt && scorer.id !== player.id,
  );
  if (sheet.kind === "assisted") {
    return (
      <Sheet
        flush
        title={t("night.live.whichGoal")}
        subtitle={t("night.event.assist", { name })}
        onClose={close}
      >
        {assistable.reverse().map((each) => (
          <ListRow
            key={each.id}
            icon="football"
            title={`${clockText(each.clockSec)} ${t("night.event.goal", { name: playerName(each.scorer) })}`}
            subtitle={
              each.assister ? t("night.live.replaces", { name: playerName(each.assister) }) : ""
            }
            onPress={() => match.assist(each, player.id) && close()}
          />
        ))}
      </Sheet>
    );
  }

  const score = (own: boolean) => {
    // The button outlives the goal by a frame.
    if (scoring.current) return;
    scoring.current = true;
    const goalId = match.score(player.id, side.shirt, own);
    afterPaint(() => {
      scoring.current = false;
      show(goalId && !own && teammates.length > 0 ? { kind: "assister", goalId } : null);
    });
  };
  const last =
    lastEvent && t(`night.event.${lastEvent.type}`, { name: playerName(lastEvent.person) });
  const undo = () => {
    if (!lastEvent || !match.undo(lastEvent.id)) return;
    close();
    showToast({ text: t("night.live.undone", { event: last }) });
  };

  return (
    <Sheet
      flush
      title={name}
      subtitle={t("night.team", { team: teamName(side.shirt) })}
      onClose={close}
      footer={
        <Button
          variant="going"
          icon="football"
          title={t("night.live.goal")}
          onPress={() => score(false)}
        />
      }
    >
      <ListRow
        icon="exit-outline"
        title={t("night.teams.wentHome")}
        subtitle={t("night.teams.keeps")}
        onPress={() => sendHome(match.ids, player, side.shirt) && close()}
      />
      <ListRow
        icon="arrow-undo"
        title={t("night.live.undo")}
        subtitle={last ?? t("night.live.noEvents")}
        disabled={!lastEvent}
        onPress={undo}
      />
      <ListRow
        icon="sad-outline"
        title={t("night.live.ownGoal")}
        subtitle={t("night.live.countsFor", {
          team: teamName((side === home ? away : home).shirt),
        })}
        onPress={() => score(true)}
      />
      <ListRow
        icon="footsteps"
        title={t("night.live.assist")}
        subtitle={t(assistable.length > 0 ? "night.live.pickGoal" : "night.live.needsGoal")}
        disabled={assistable.length === 0}
        onPress={() => show({ kind: "assisted", playerId: player.id })}
      />
    </Sheet>
  );
}
