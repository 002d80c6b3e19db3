import {
  occasionOf,
  ownOccasionsView,
  phoneNoticesView,
  phoneRemindersView,
  stillStandsView,
} from "@pelada/core";
import type { PhoneSubject } from "@pelada/core";
import { currentLanguage } from "@/locales";
import { keepShownOnly, readPermission, scheduleOnly, showNow } from "@/services/notifications";
import type { Device } from "./device";
import { useStatus } from "./status";
import { readView } from "./views";

/** After a long silence, the rest are for the inbox. */
const MOST_AT_ONCE = 5;

/** The ids of the notices, and the occasions of the reminders, that need no notification. */
let told: { device: Device; keys: Set<string> } | null = null;

/** While the app is in front, it shows what is new itself. */
export const stopAnnouncing = () => void (told = null);

function takeNews(device: Device) {
  const notices = readView(phoneNoticesView, currentLanguage());
  const isFirstLook = told?.device !== device;
  const keys = (!isFirstLook && told?.keys) || new Set<string>();
  const news = notices.filter(
    ({ about }) => !isFirstLook && !keys.has(about.noticeId) && !keys.has(occasionOf(about)),
  );
  for (const { about } of notices) keys.add(about.noticeId);
  const heardAt = device.replica.progress.heardAt ?? device.now();
  for (const occasion of readView(ownOccasionsView, heardAt)) keys.add(occasion);
  told = { device, keys };
  return news.slice(-MOST_AT_ONCE);
}

const stands = (about: PhoneSubject) =>
  !!useStatus.getState().device && readView(stillStandsView, about);

export const withdrawStale = () => keepShownOnly(stands);

/** Shows what has come since the last call, and takes back what no longer holds. */
export async function announce(): Promise<void> {
  const { device, hasPulled } = useStatus.getState();
  if (!device || !hasPulled) return;
  const news = takeNews(device);
  if ((await readPermission()) !== "granted" || useStatus.getState().device !== device) return;
  const reminders = readView(phoneRemindersView, currentLanguage());
  await Promise.all([showNow(news), withdrawStale(), scheduleOnly(reminders)]);
}
