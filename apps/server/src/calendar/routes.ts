import { ApiError } from "@pelada/core";
import { eq } from "drizzle-orm";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import type { Clock } from "../clock";
import type { Database } from "../database/database";
import { noticeSettings } from "../database/schema/notices";
import { users } from "../database/schema/people";
import { digest } from "../digest";
import type { App } from "../http/app";
import { SIGNED_IN } from "../http/openapi";
import { eventsOf, oneGame } from "./events";
import { toICalendar } from "./icalendar";

export interface CalendarParts {
  database: Database;
  clock: Clock;
  origin: () => string;
}

const idSchema = z.uuid();
const isId = (text: string) => idSchema.safeParse(text).success;

const asCalendar = (reply: FastifyReply) =>
  reply.type("text/calendar; charset=utf-8").header("cache-control", "private, no-cache");

export function addCalendarRoutes(app: App, { database, clock, origin }: CalendarParts): void {
  async function findPerson(userId: string) {
    const [person] = await database.orm
      .select({ language: users.language, calendarKey: noticeSettings.calendarKey })
      .from(users)
      .leftJoin(noticeSettings, eq(noticeSettings.id, users.id))
      .where(eq(users.id, userId));
    return person;
  }

  app.get(
    "/calendar/:userId/:key.ics",
    {
      schema: {
        summary: "A person's games and keeper bookings, as iCalendar. The address is the secret",
        params: z.object({ userId: z.string(), key: z.string() }),
      },
    },
    async ({ params: { userId, key } }, reply) => {
      const person = isId(userId) ? await findPerson(userId) : undefined;
      // Comparing digests takes no longer for a nearly right key than for a wrong one.
      if (!person?.calendarKey || digest(person.calendarKey) !== digest(key)) {
        throw new ApiError({ error: "not_found" });
      }
      const edition = { language: person.language, origin: origin(), now: clock(), feed: true };
      const events = await eventsOf(database, userId, edition.now);
      return asCalendar(reply).send(toICalendar(events, edition));
    },
  );

  app.get(
    "/calendar/games/:sessionId.ics",
    {
      onRequest: app.signedIn,
      schema: {
        summary: "One game, as an iCalendar file",
        security: SIGNED_IN,
        params: z.object({ sessionId: z.uuid() }),
      },
    },
    async ({ userId, params }, reply) => {
      const person = await findPerson(userId);
      const events = await oneGame(database, userId, params.sessionId);
      if (!person || events.length === 0) throw new ApiError({ error: "not_found" });
      const edition = { language: person.language, origin: origin(), now: clock(), feed: false };
      return asCalendar(reply).send(toICalendar(events, edition));
    },
  );
}
