import type { Group } from "@pelada/core";
import { t } from "i18next";
import { weekdayName } from "@/locales/dates";
import { serverAddress } from "@/services/server-address";
import { shareText } from "@/services/sharing";

export function weeklySlot({ weekday, startTime }: Pick<Group, "weekday" | "startTime">): string {
  return t("groups.weekly", { weekday: weekdayName(weekday), time: startTime });
}

export function shareInvite(group: Group): void {
  const link = `${serverAddress}/j/${group.inviteCode}`;
  void shareText(t("groups.inviteMessage", { name: group.name, when: weeklySlot(group), link }));
}
