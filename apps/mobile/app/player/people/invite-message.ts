import { invitePath } from "@pelada/core";
import type { Group } from "@pelada/core";
import { t } from "i18next";
import { weeklySlot } from "@/locales/dates";
import { serverAddress } from "@/services/server-address";
import { shareText } from "@/services/sharing";

export function shareInvite(group: Group): void {
  const link = serverAddress + invitePath(group.inviteCode);
  void shareText(t("people.inviteMessage", { name: group.name, when: weeklySlot(group), link }));
}
