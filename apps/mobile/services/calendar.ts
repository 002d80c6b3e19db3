import type { Session } from "@pelada/core";
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { t } from "i18next";
import { Platform } from "react-native";
import { showToast } from "@/component/toast";

/** From iOS 17, and on Android, the system's form needs no permission. */
const needsPermission = () => Platform.OS === "ios" && parseInt(Platform.Version, 10) < 17;

/** Opens the system's form for a new event, filled in. The person saves it, or does not. */
export async function addToCalendar(game: Session, title: string): Promise<void> {
  try {
    if (needsPermission() && !(await requestCalendarPermissionsAsync()).granted) {
      showToast({ text: t("calendar.needsPermission") });
      return;
    }
    await createEventInCalendarAsync({
      title,
      startDate: new Date(game.startsAt),
      endDate: new Date(game.endsAt),
      timeZone: game.zone,
      location: game.venueName,
    });
  } catch {
    showToast({ text: t("calendar.addFailed"), tone: "error" });
  }
}
