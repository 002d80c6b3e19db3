import type { Language } from "@pelada/core";
import ical, { ICalEventStatus } from "ical-generator";
import type { CalendarEvent } from "./events";

const REFRESH_SECONDS = 3_600;

const WORDS = {
  pt: { keeper: "Goleiro", cancelled: "Cancelado" },
  en: { keeper: "In goal", cancelled: "Cancelled" },
};

export interface Edition {
  language: Language;
  origin: string;
  now: number;
  /** A feed is subscribed to; a single game's file is imported into the person's own calendar. */
  feed: boolean;
}

/** Times are in UTC, which every calendar shows in its own zone. */
export function toICalendar(events: CalendarEvent[], { language, origin, now, feed }: Edition) {
  const words = WORDS[language];
  const calendar = ical({
    prodId: { company: "Pelada", product: "Pelada", language: language.toUpperCase() },
    ...(feed ? { name: "Pelada", ttl: REFRESH_SECONDS } : {}),
    events: events.map(({ lat, lng, cancelled, ...event }) => ({
      id: `${event.id}@pelada`,
      sequence: event.version,
      stamp: new Date(now),
      start: new Date(event.startsAt),
      end: new Date(event.endsAt),
      // Some calendars ignore the status, so the title says it too.
      summary: [cancelled && words.cancelled, event.asKeeper && words.keeper, event.groupName]
        .filter(Boolean)
        .join(": "),
      status: cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      location: {
        title: event.venueName,
        ...(lat !== null && lng !== null ? { geo: { lat, lon: lng } } : {}),
      },
      url: origin + event.path,
    })),
  });
  // The library leaves out the last line's end, which RFC 5545 asks for.
  return `${calendar.toString()}\r\n`;
}
