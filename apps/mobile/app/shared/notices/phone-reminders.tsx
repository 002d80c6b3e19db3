import { phoneRemindersView, unseenCountView } from "@pelada/core";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { withdrawStale } from "@/data/phone-notices";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { languageOf } from "@/locales";
import { reportCrash } from "@/services/crash-reports";
import { keepShownOnly, scheduleOnly } from "@/services/notifications";
import { usePermission } from "./use-permission";

const WITHDRAW_AFTER_MS = 1000;

// Not on unmounting, which Android also does when it closes the app's window.
useStatus.subscribe(({ phase }, before) => {
  if (phase !== "signedOut" || before.phase === phase) return;
  Promise.all([scheduleOnly([]), keepShownOnly(() => false)]).catch(reportCrash);
});

/** Mounted only where the phone allows it, so that no one else pays for working them out. */
function ScheduledReminders() {
  const { i18n } = useTranslation();
  const reminders = useView(phoneRemindersView, languageOf(i18n));
  useEffect(() => {
    scheduleOnly(reminders).catch(reportCrash);
  }, [reminders]);
  const unseen = useView(unseenCountView);
  useEffect(() => {
    // Later than the tap that may have started the app, which needs its notification still up.
    const later = setTimeout(() => void withdrawStale().catch(reportCrash), WITHDRAW_AFTER_MS);
    return () => clearTimeout(later);
  }, [reminders, unseen]);
  return null;
}

/** Keeps the phone's notifications equal to those that still hold. */
export function PhoneReminders() {
  return usePermission() === "granted" ? <ScheduledReminders /> : null;
}
