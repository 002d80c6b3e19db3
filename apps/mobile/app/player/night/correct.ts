import type { Goal, MatchReport } from "@pelada/core";
import { t } from "i18next";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { newId } from "@/services/ids";
import type { NightIds } from "./ids";
import { playerName } from "./player-name";

export type Scorer = { membershipId: string; shirt: number; own: boolean };

export const goalText = ({ own, scorer }: Pick<Goal, "own" | "scorer">) =>
  t(own ? "night.event.own_goal" : "night.event.goal", { name: playerName(scorer) });

/** What an admin can mend in one match. */
export function correct(ids: NightIds, { number, clockSec: latest }: MatchReport) {
  /** Gives the goal's id, or null if it was refused. */
  function add(scorer: Scorer, clockSec = latest): string | null {
    const eventId = newId();
    return act("recordGoal", { ...ids, number, eventId, ...scorer, clockSec }) ? eventId : null;
  }

  function setAssister(goal: Goal, membershipId: string | undefined): boolean {
    const { id: goalId, shirt, assistId } = goal;
    if (membershipId === goal.assister?.id) return true;
    if (!membershipId) return !assistId || act("strikeEvent", { ...ids, eventId: assistId });
    return act("recordAssist", { ...ids, eventId: newId(), goalId, membershipId, shirt });
  }

  function strike(goal: Goal): void {
    const { scorer, shirt, own, clockSec, assister } = goal;
    if (!act("strikeEvent", { ...ids, eventId: goal.id })) return;
    function putBack() {
      const id = add({ membershipId: scorer.id, shirt, own }, clockSec);
      if (id) setAssister({ ...goal, id, assister: null }, assister?.id);
    }
    showToast({
      text: t("night.correct.struck", { event: goalText(goal) }),
      action: { label: t("common.undo"), onPress: putBack },
    });
  }

  return {
    add,
    setAssister,
    strike,
    setScorer: ({ id }: Goal, scorer: Scorer) =>
      act("correctGoal", { ...ids, eventId: id, ...scorer }) ? id : null,
    callOff: () => act("callOffMatch", { ...ids, number }),
  };
}
