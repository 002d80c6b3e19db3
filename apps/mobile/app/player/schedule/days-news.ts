import { groupView, playingDaysView } from "@pelada/core";
import type { GroupFields } from "@pelada/core";
import { t } from "i18next";
import { showToast } from "@/component/toast";
import { readView } from "@/data/views";
import { weeklySlots } from "@/locales/dates";
import { shareText } from "@/services/sharing";

function shareDays(groupId: string): void {
  const days = readView(playingDaysView, groupId).map((day) =>
    [weeklySlots([day]), day.venueName, day.everyWeeks > 1 && t("people.form.everyOtherWeek")]
      .filter(Boolean)
      .join(" · "),
  );
  const name = readView(groupView, groupId)?.group.name ?? "";
  void shareText([`*${name}*`, t("schedule.message.days"), ...days].join("\n"));
}

/** After a change to the weekly days, which people with no account hear of only on WhatsApp. */
export function offerDaysNews(groupId: string, text: string): void {
  const action = { label: t("schedule.days.tell"), onPress: () => shareDays(groupId) };
  showToast({ text, tone: "success", action });
}

export function toastSaved(groupId: string, changes: Partial<GroupFields>): void {
  const text = t("common.saved");
  const moves = ["weekday", "startTime", "venueName", "everyWeeks"].some((key) => key in changes);
  if (moves) offerDaysNews(groupId, text);
  else showToast({ text, tone: "success" });
}
