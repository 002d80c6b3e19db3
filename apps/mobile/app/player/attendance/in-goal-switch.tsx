import { wouldWaitView } from "@pelada/core";
import type { GameList, Listed } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { askToConfirm } from "@/component/dialog";
import { SwitchRow } from "@/component/switch-row";
import { act } from "@/data/ops";
import { readView } from "@/data/views";

export function InGoalSwitch({ list: { game, me }, listed }: { list: GameList; listed: Listed }) {
  const { t } = useTranslation();
  const { person, status } = listed;

  async function change(inGoal: boolean) {
    const holdsPlace = game.keeperPlaces > 0 && status === "confirmed";
    if (holdsPlace && readView(wouldWaitView, game.id, person, inGoal)) {
      const sure = await askToConfirm({
        title: t("attendance.sides.full"),
        text: t("attendance.sides.fullText"),
        confirm: t("attendance.sides.wait"),
        cancel: t("common.back"),
        danger: true,
      });
      if (!sure) return;
    }
    act("playInGoal", {
      groupId: game.groupId,
      sessionId: game.id,
      membershipId: person.id,
      inGoal,
    });
  }

  return (
    <SwitchRow
      label={t(person.id === me.id ? "attendance.sides.own" : "attendance.sides.theirs")}
      value={listed.inGoal}
      onChange={(inGoal) => void change(inGoal)}
    />
  );
}
