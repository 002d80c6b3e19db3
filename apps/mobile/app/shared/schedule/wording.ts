import { addDays, zoneOffset } from "@pelada/core";
import type { Break, Membership, Session } from "@pelada/core";
import { t } from "i18next";
import { dayAndMonth, duration, longDate, shortDate } from "@/locales/dates";
import { nameOf } from "@/locales/names";
import { zoneName } from "@/locales/zones";

export function dayTitle(date: string, today: string): string {
  if (date === today) return t("schedule.glance.today", { date: dayAndMonth(date) });
  if (date !== addDays(today, 1)) return longDate(date);
  return t("schedule.glance.tomorrow", { date: dayAndMonth(date) });
}

/** "qui., 13/05 · 20:00 · Arena Lapa", of whichever details are given. */
export function detailsText({ date, startTime, durationMin, venueName, capacity }: Session["was"]) {
  return [
    date && shortDate(date),
    startTime,
    durationMin && duration(durationMin),
    venueName,
    capacity && t("schedule.glance.places", { count: capacity }),
  ]
    .filter(Boolean)
    .join(" · ");
}

export function cancelledText({ cancelCause, cancelReason }: Session): string {
  const automatic = cancelCause !== null && cancelCause !== "admin";
  const reason = automatic ? t(`schedule.glance.causes.${cancelCause}`) : cancelReason;
  return reason ? t("schedule.glance.cancelledFor", { reason }) : t("schedule.glance.cancelled");
}

/** Null when the phone's clock shows the same hour at that moment. */
export function zoneText({ startsAt, zone }: Pick<Session, "startsAt" | "zone">): string | null {
  const { minutes, name: offset } = zoneOffset(startsAt, zone);
  if (minutes + new Date(startsAt).getTimezoneOffset() === 0) return null;
  return t("schedule.glance.zone", { place: zoneName(zone), offset });
}

export const whenText = ({ date, startTime }: Session) => detailsText({ date, startTime });

export const breakDates = ({ from, to }: Break) => ({
  from: dayAndMonth(from),
  to: dayAndMonth(to),
});

/** These of the game's details, as text. */
export function someDetails(game: Session, details: readonly (keyof Session["was"])[]): string {
  return detailsText(Object.fromEntries(details.map((detail) => [detail, game[detail]])));
}

export function displacedText(people: Membership[]): string {
  return t("schedule.change.displaced", {
    count: people.length,
    names: people.map(nameOf).join(", "),
  });
}
