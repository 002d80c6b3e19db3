import { t } from "i18next";
import { askToConfirm } from "@/component/dialog";
import { signOut } from "@/data/account";
import { isUnsent } from "@/data/ops";
import { useStatus, type Status } from "@/data/status";
import { reportCrash } from "@/services/crash-reports";
import { forgetLink } from "@/services/links";

/** How many changes exist only on this device. */
export const countAtStake = ({ outbox }: Status) =>
  outbox.filter((op) => isUnsent(op) || op.state === "refused").length;

/** Signing out clears the device, so whatever the server does not have would be lost. */
export async function askToSignOut(): Promise<void> {
  const count = countAtStake(useStatus.getState());
  const confirmed = await askToConfirm({
    title: t("settings.signOut.title"),
    text: count ? t("settings.signOut.unsent", { count }) : t("settings.signOut.text"),
    confirm: t(count ? "settings.signOut.anyway" : "settings.signOut.confirm"),
    danger: count > 0,
  });
  if (!confirmed) return;
  forgetLink();
  await signOut().catch(reportCrash);
}
