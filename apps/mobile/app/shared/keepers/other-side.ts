import type { InviteDetail } from "@pelada/core";
import { t } from "i18next";

export function otherSideOf({ side, invite }: InviteDetail): string {
  return side === "keeper" ? invite.groupName : (invite.keeperName ?? t("common.formerPlayer"));
}
