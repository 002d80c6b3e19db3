import { breakOnView } from "@pelada/core";
import { t } from "i18next";
import { breakDates } from "@/app/shared/schedule/wording";
import { askToConfirm } from "@/component/dialog";
import { readView } from "@/data/views";

/** A game can be put inside a break, but not by mistake. */
export async function mayPlayOn(groupId: string, date: string): Promise<boolean> {
  const onBreak = readView(breakOnView, groupId, date);
  if (!onBreak) return true;
  return askToConfirm({
    title: t("schedule.pause.playAnyway"),
    text: t("schedule.pause.playAnywayText", breakDates(onBreak)),
    confirm: t("schedule.pause.play"),
    cancel: t("common.back"),
  });
}
