import { isNews, opSubjectView } from "@pelada/core";
import type { CommandName } from "@pelada/core";
import { t } from "i18next";
import { showToast } from "@/component/toast";
import { askNotToEvict } from "@/services/database";
import { Device } from "./device";
import type { DeviceEvents } from "./device";
import { subjectText } from "./op-subject";
import { isUnsent, refusalText } from "./ops";
import { reopenDisk } from "./reopen";
import { useStatus } from "./status";
import { afterPaint, refreshViews } from "./looks";

/** The screens of these commands show a refusal themselves. */
const EXPLAINED_IN_PLACE: string[] = [
  "joinGroup",
  "sendMessage",
  "grantPro",
] satisfies CommandName[];

function showChange(): void {
  const { device } = useStatus.getState();
  if (!device) return;
  refreshViews();
  const { online, onlineOnly, outdated, loadingHistory, loadingAdminHistory, replica } = device;
  const { hasPulled, outbox } = replica;
  const { wentBack } = replica.progress;
  useStatus.setState({
    online,
    onlineOnly,
    outdated,
    wentBack,
    loadingHistory,
    loadingAdminHistory,
    hasPulled,
    outbox,
  });
  if (!online && !onlineOnly && outbox.some(isUnsent)) askNotToEvict();
}

/** A device whose events reach the screens. */
export function createDevice(userId: string, turnedAway: DeviceEvents["turnedAway"]): Device {
  const device: Device = new Device(userId, {
    changed(showFirst) {
      if (useStatus.getState().device !== device) return;
      if (showFirst) {
        refreshViews(showFirst);
        afterPaint(showChange);
      } else showChange();
    },
    refused(op) {
      if (!op.refusal || EXPLAINED_IN_PLACE.includes(op.command)) return;
      const sight = { db: device.replica.rows, userId, now: device.now() };
      const subject = subjectText(opSubjectView(sight, op.input as object));
      const text = [refusalText(op.refusal), subject].filter(Boolean).join("\n");
      showToast(isNews(op) ? { text } : { text, tone: "error" });
    },
    saveFailed() {
      if (!reopenDisk(device)) showToast({ text: t("sync.saveFailed"), tone: "error" });
    },
    turnedAway,
  });
  return device;
}
