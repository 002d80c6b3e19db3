import { CALL_STATES } from "@pelada/core";
import type { Call, Offer } from "@pelada/core";
import { sql } from "drizzle-orm";
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { byDueAt, byVersion, dueAt, instant, oneOf, partOf, version } from "../columns";
import { HOME, townRange } from "../keeper-geometry";
import { groups, users } from "./people";

export const calls = pgTable(
  "calls",
  {
    id: uuid().primaryKey(),
    groupId: partOf(() => groups.id).notNull(),
    sessionId: uuid().notNull(),
    slot: integer().$type<Call["slot"]>().notNull(),
    priceCents: integer().notNull(),
    choosing: boolean().notNull(),
    listed: boolean().notNull(),
    announced: boolean().notNull(),
    state: text().$type<Call["state"]>().notNull(),
    openedAt: instant().notNull(),
    closesAt: instant().notNull(),
    town: text().notNull(),
    date: date().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    span: jsonb().$type<Call["span"]>().notNull(),
    version: version().notNull(),
    dueAt: dueAt(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    byDueAt(table.dueAt),
    index().on(table.sessionId),
    index().on(table.groupId, table.state),
    index("calls_on_the_board")
      .on(table.town, table.startsAt, table.id)
      .where(sql`${table.state} = 'open' and ${table.listed}`),
    index("calls_to_announce")
      .on(table.startsAt)
      .where(sql`${table.state} = 'open' and ${table.listed} and not ${table.announced}`),
    oneOf("calls_state", table.state, CALL_STATES),
  ],
);

/** No foreign key to the group: a keeper's phone must hear that the offer has gone. */
export const offers = pgTable(
  "offers",
  {
    id: uuid().primaryKey(),
    callId: uuid().notNull(),
    groupId: uuid().notNull(),
    keeperId: partOf(() => users.id).notNull(),
    cents: integer().notNull(),
    offeredAt: instant().notNull(),
    keeper: jsonb().$type<Offer["keeper"]>().notNull(),
    groupName: text().notNull(),
    date: date().notNull(),
    startTime: text().notNull(),
    venueName: text().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    version: version().notNull(),
    secondVersion: version().notNull(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    byVersion(table.keeperId, table.secondVersion),
    index().on(table.callId),
  ],
);

/** Indexed as `keeper_profiles` is for a keeper's first city. */
export const keeperTowns = pgTable(
  "keeper_towns",
  {
    id: uuid().primaryKey(),
    keeperId: partOf(() => users.id).notNull(),
    town: text().notNull(),
    score: integer().notNull(),
    priceCents: integer().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    version: version().notNull(),
  },
  (table) => [
    byVersion(table.keeperId, table.version),
    index("visitors_by_best").on(table.town, table.score.desc().nullsFirst(), table.keeperId),
    index("visitors_by_price").on(table.town, table.priceCents, table.keeperId),
    index("visitors_with_no_position")
      .on(table.town, table.keeperId)
      .where(sql`${table.lat} is null`),
    index("visitors_by_home")
      .using("gist", sql.raw(townRange("town")), sql.raw(`(${HOME})`))
      .where(sql`${table.lat} is not null`),
  ],
);
