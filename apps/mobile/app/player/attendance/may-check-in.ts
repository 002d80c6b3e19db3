import { checkInDoubtsView } from "@pelada/core";
import type { Arriving } from "@pelada/core";
import { t } from "i18next";
import { askToConfirm } from "@/component/dialog";
import { readView } from "@/data/views";
import { momentText } from "./words";

/** Asks first when it is hours early, or when these people would pass the places of their side. */
export async function mayCheckIn(sessionId: string, arriving: Arriving[]): Promise<boolean> {
  const doubts = readView(checkInDoubtsView, sessionId, arriving);
  if (!doubts) return true;
  const { game, early, over } = doubts;
  const reasons = [
    early && t("attendance.door.early", { when: momentText(game.startsAt, game.zone) }),
    over && t("attendance.door.over"),
  ];
  const overTitle =
    over === "goal"
      ? t("attendance.door.overGoalTitle")
      : t("attendance.door.overTitle", { capacity: game.capacity });
  return askToConfirm({
    title: early ? t("attendance.door.earlyTitle") : overTitle,
    text: reasons.filter(Boolean).join(" "),
    confirm: t("attendance.door.anyway"),
  });
}
