import type { Match, MatchEvent } from "@pelada/core";
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { byVersion, instant, oneOf, partOf, version } from "../columns";
import { groups, memberships } from "./people";
import { sessions } from "./schedule";

const ofANight = () => ({
  id: uuid().primaryKey(),
  groupId: partOf(() => groups.id).notNull(),
  sessionId: partOf(() => sessions.id).notNull(),
  version: version().notNull(),
});

const playerIds = () => jsonb().$type<string[]>().notNull();

export const teams = pgTable(
  "teams",
  {
    ...ofANight(),
    shirt: integer().notNull(),
    playerIds: playerIds(),
    queuePos: integer().notNull(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    uniqueIndex().on(table.sessionId, table.shirt),
  ],
);

export const matches = pgTable(
  "matches",
  {
    ...ofANight(),
    number: integer().notNull(),
    kickOffIds: uuid().array().notNull().default([]),
    rivalId: uuid(),
    homeShirt: integer().notNull(),
    awayShirt: integer().notNull(),
    homePlayerIds: playerIds(),
    awayPlayerIds: playerIds(),
    offIds: playerIds().default([]),
    regulationSec: integer().notNull(),
    addedSec: integer().notNull(),
    state: text().$type<Match["state"]>().notNull(),
    startedAt: instant().notNull(),
    endedAt: instant(),
    playedMs: integer().notNull(),
    clockAt: instant().notNull(),
    scorerId: uuid(),
    scorerPhoneId: uuid(),
    calledOffAt: instant(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    uniqueIndex().on(table.sessionId, table.number),
    oneOf("matches_state", table.state, ["running", "paused", "ended"]),
  ],
);

export const matchEvents = pgTable(
  "match_events",
  {
    ...ofANight(),
    matchId: partOf(() => matches.id).notNull(),
    type: text().$type<MatchEvent["type"]>().notNull(),
    playerId: partOf(() => memberships.id).notNull(),
    shirt: integer().notNull(),
    clockSec: integer().notNull(),
    linkedGoalId: uuid(),
    twinOf: uuid(),
    recordedBy: uuid(),
    deleted: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    index().on(table.sessionId),
    index().on(table.matchId),
    index().on(table.playerId),
    oneOf("match_events_type", table.type, ["goal", "assist", "own_goal"]),
  ],
);
