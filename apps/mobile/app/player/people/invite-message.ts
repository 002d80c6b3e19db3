import { invitePath, playingDaysView } from "@pelada/core";
import type { Group } from "@pelada/core";
import { t } from "i18next";
import { readView } from "@/data/views";
import { weeklySlots } from "@/locales/dates";
import { serverAddress } from "@/services/server-address";
import { shareText } from "@/services/sharing";

export function shareInvite(group: Group): void {
  const link = serverAddress + invitePath(group.inviteCode);
  const when = weeklySlots(readView(playingDaysView, group.id));
  void shareText(t("people.inviteMessage", { name: group.name, when, link }));
}
