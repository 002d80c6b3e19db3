import { t } from "i18next";
import { showToast } from "@/component/toast";
import { Device } from "./device";
import type { DeviceEvents } from "./device";
import { refusalText } from "./ops";
import { useStatus } from "./status";
import { refreshViews } from "./views";

/** A device whose events reach the screens. */
export function createDevice(userId: string, turnedAway: DeviceEvents["turnedAway"]): Device {
  const device: Device = new Device(userId, {
    changed() {
      if (useStatus.getState().device !== device) return;
      const { online, loadingHistory, replica } = device;
      refreshViews();
      useStatus.setState({
        online,
        loadingHistory,
        hasPulled: replica.hasPulled,
        outbox: replica.outbox,
      });
    },
    refused({ command, refusal }) {
      // A link and a chat message that fail each say so in their own place.
      if (refusal && command !== "joinGroup" && command !== "sendMessage")
        showToast({ text: refusalText(refusal), tone: "error" });
    },
    saveFailed: () => showToast({ text: t("sync.saveFailed"), tone: "error" }),
    turnedAway,
  });
  return device;
}
