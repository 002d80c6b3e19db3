import { DAY } from "@pelada/core";
import { and, eq, gte, isNotNull } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type { Connection } from "../database/database";
import { invites } from "../database/schema/keepers";
import { groups, memberships } from "../database/schema/people";
import { sessions } from "../database/schema/schedule";

const PAST_KEPT = 30 * DAY;

export interface CalendarEvent {
  id: string;
  /** Grows with every change, which is how a calendar knows to replace its copy. */
  version: number;
  groupName: string;
  asKeeper: boolean;
  startsAt: number;
  endsAt: number;
  venueName: string;
  lat: number | null;
  lng: number | null;
  cancelled: boolean;
  /** The app's screen for it. It is not the invite link, since calendars get shared. */
  path: string;
}

async function gamesOf(sql: Connection, userId: string, which: SQL): Promise<CalendarEvent[]> {
  const rows = await sql.orm
    .select({ game: sessions, groupName: groups.name })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .innerJoin(sessions, eq(sessions.groupId, groups.id))
    .where(and(eq(memberships.userId, userId), eq(memberships.active, true), which));
  return rows.map(({ game, groupName }) => ({
    ...game,
    groupName,
    asKeeper: false,
    cancelled: game.cancelledAt !== null,
    path: `/g/${game.groupId}/game/${game.id}`,
  }));
}

/** A booking that fell through stays, cancelled, so that calendars which had it drop it. */
async function bookingsOf(
  sql: Connection,
  userId: string,
  since: number,
): Promise<CalendarEvent[]> {
  const rows = await sql.orm
    .select()
    .from(invites)
    .where(
      and(eq(invites.keeperId, userId), isNotNull(invites.acceptedAt), gte(invites.endsAt, since)),
    );
  return rows.map((invite) => ({
    ...invite,
    asKeeper: true,
    cancelled: invite.booking !== "accepted" && invite.booking !== "completed",
    path: `/invite/${invite.id}`,
  }));
}

/** The games of a person's groups and their bookings as a keeper, from a month ago on. */
export async function eventsOf(sql: Connection, userId: string, now: number) {
  const since = now - PAST_KEPT;
  const games = await gamesOf(sql, userId, gte(sessions.endsAt, since));
  return [...games, ...(await bookingsOf(sql, userId, since))].sort(
    (a, b) => a.startsAt - b.startsAt,
  );
}

/** Empty unless the person is in the game's group. */
export function oneGame(sql: Connection, userId: string, sessionId: string) {
  return gamesOf(sql, userId, eq(sessions.id, sessionId));
}
