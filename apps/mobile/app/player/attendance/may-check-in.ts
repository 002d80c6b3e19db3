import { checkInDoubtsView } from "@pelada/core";
import { t } from "i18next";
import { askToConfirm } from "@/component/dialog";
import { readView } from "@/data/views";
import { momentText } from "./words";

/** Asks first when it is hours early, or when this many more would pass the capacity. */
export async function mayCheckIn(sessionId: string, more: number): Promise<boolean> {
  const doubts = readView(checkInDoubtsView, sessionId, more);
  if (!doubts) return true;
  const { game, early, overCapacity } = doubts;
  const reasons = [
    early && t("attendance.door.early", { when: momentText(game.startsAt, game.zone) }),
    overCapacity && t("attendance.door.over"),
  ];
  return askToConfirm({
    title: early
      ? t("attendance.door.earlyTitle")
      : t("attendance.door.overTitle", { capacity: game.capacity }),
    text: reasons.filter(Boolean).join(" "),
    confirm: t("attendance.door.anyway"),
  });
}
