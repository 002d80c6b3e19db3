import { phoneRemindersView } from "@pelada/core";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { languageOf } from "@/locales";
import { reportCrash } from "@/services/crash-reports";
import { scheduleOnly } from "@/services/notifications";
import { usePermission } from "./use-permission";

// Not on unmounting, which Android also does when it closes the app's window.
useStatus.subscribe(({ phase }, before) => {
  if (phase === "signedOut" && before.phase !== phase) scheduleOnly([]).catch(reportCrash);
});

/** Mounted only where the phone allows it, so that no one else pays for working them out. */
function ScheduledReminders() {
  const { i18n } = useTranslation();
  const reminders = useView(phoneRemindersView, languageOf(i18n));
  useEffect(() => {
    scheduleOnly(reminders).catch(reportCrash);
  }, [reminders]);
  return null;
}

/** Keeps the phone's scheduled reminders equal to those that still hold. */
export function PhoneReminders() {
  return usePermission() === "granted" ? <ScheduledReminders /> : null;
}
