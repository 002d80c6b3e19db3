import { MINUTE } from "@pelada/core";
import { reportCrash } from "@/services/crash-reports";
import { resume } from "./account";
import type { Device } from "./device";

const lastTries = new WeakMap<Device, { at: number; closed: boolean }>();

/**
 * After a failed save. Chrome's private tabs close a site's files after ten idle minutes, and only
 * opening them again mends that. False if that has just been tried.
 */
export function reopenDisk(device: Device): boolean {
  const last = lastTries.get(device);
  if (last && Math.abs(Date.now() - last.at) < MINUTE) return !last.closed;
  const attempt = { at: Date.now(), closed: false };
  lastTries.set(device, attempt);
  void device
    .stop()
    .catch(reportCrash)
    .then(() => {
      attempt.closed = true;
      return resume();
    });
  return true;
}
