import { BOOKINGS, PAYMENTS } from "@pelada/core";
import type { Invite, KeeperProfile } from "@pelada/core";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { byDueAt, byVersion, dueAt, instant, oneOf, partOf, version } from "../columns";
import { HOME, REACH, townRange } from "../keeper-geometry";
import { groups, users } from "./people";

export const keeperProfiles = pgTable(
  "keeper_profiles",
  {
    id: partOf(() => users.id).primaryKey(),
    name: text().notNull(),
    nickname: text().notNull(),
    priceCents: integer().notNull(),
    city: text().notNull(),
    state: text().$type<KeeperProfile["state"]>().notNull(),
    otherCities: jsonb().$type<KeeperProfile["otherCities"]>().notNull().default([]),
    pageKey: uuid(),
    pixKey: text().notNull(),
    payeeName: text().notNull(),
    slots: jsonb().$type<KeeperProfile["slots"]>().notNull(),
    blockedDates: jsonb().$type<string[]>().notNull(),
    paused: boolean().notNull(),
    gapMin: integer().notNull(),
    lateCancelPercent: integer().notNull(),
    payBefore: boolean().notNull().default(false),
    bio: text().notNull(),
    yearsInGoal: integer(),
    heightCm: integer(),
    pitches: jsonb().$type<KeeperProfile["pitches"]>().notNull().default([]),
    lat: doublePrecision(),
    lng: doublePrecision(),
    radiusKm: integer().notNull(),
    town: text().notNull(),
    hours: jsonb().$type<KeeperProfile["hours"]>().notNull(),
    score: integer().notNull(),
    playedUntil: instant().notNull(),
    ratingCount: integer().notNull(),
    ratingSum: integer().notNull(),
    raters: integer().notNull(),
    gamesPlayed: integer().notNull(),
    lateWithdrawals: integer().notNull(),
    noShows: integer().notNull(),
    contestedNoShows: integer().notNull().default(0),
    version: version().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.pageKey),
    index("keepers_by_best").on(table.town, table.score.desc().nullsFirst(), table.id),
    index("keepers_by_price").on(table.town, table.priceCents, table.id),
    index("keepers_with_no_position")
      .on(table.town, table.id)
      .where(sql`${table.lat} is null`),
    index("keepers_by_home")
      .using("gist", sql.raw(townRange("town")), sql.raw(`(${HOME})`))
      .where(sql`${table.lat} is not null`),
    index("keepers_by_reach")
      .using("gist", sql.raw(townRange("town")), sql.raw(REACH))
      .where(sql`${table.lat} is not null`),
  ],
);

export const ownerRecords = pgTable("owner_records", {
  id: partOf(() => users.id).primaryKey(),
  hired: integer().notNull(),
  paid: integer().notNull(),
  overdue: integer().notNull(),
  disputed: integer().notNull(),
  cancelledLate: integer().notNull(),
  contestedNoShows: integer().notNull().default(0),
  version: version().notNull(),
});

/** No foreign key to the group or its game: a keeper's earnings outlive a deleted group. */
export const invites = pgTable(
  "invites",
  {
    id: uuid().primaryKey(),
    groupId: uuid().notNull(),
    keeperId: partOf(() => users.id).notNull(),
    sessionId: uuid().notNull(),
    slot: integer().$type<Invite["slot"]>().notNull(),
    ownerId: uuid().notNull(),
    ownerRecord: jsonb().$type<Invite["ownerRecord"]>(),
    keeperName: text(),
    organizerName: text(),
    groupName: text().notNull(),
    city: text().notNull().default(""),
    gameType: text().$type<Invite["gameType"]>().notNull(),
    date: date().notNull(),
    startTime: text().notNull(),
    zone: text().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    venueName: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    revision: integer().notNull(),
    was: jsonb().$type<Invite["was"]>(),
    weeklyId: uuid(),
    monthly: boolean().notNull().default(false),
    priceCents: integer().notNull(),
    lateCancelPercent: integer().notNull(),
    payBefore: boolean().notNull().default(false),
    sentAt: instant().notNull(),
    counterCents: integer(),
    booking: text().$type<Invite["booking"]>().notNull(),
    reason: text().$type<Invite["reason"]>(),
    acceptedAt: instant(),
    freeUntil: instant(),
    endedAt: instant(),
    late: boolean().notNull(),
    change: text().$type<Invite["change"]>(),
    checkedIn: boolean().notNull(),
    noShowReport: text().$type<Invite["noShowReport"]>(),
    payment: text().$type<Invite["payment"]>().notNull(),
    owedCents: integer().notNull(),
    claimedCents: integer().notNull(),
    paidCents: integer().notNull(),
    refundedCents: integer().notNull(),
    inDispute: boolean().notNull(),
    waived: boolean().notNull(),
    pastDue: boolean().notNull(),
    pix: jsonb().$type<Invite["pix"]>(),
    stars: integer(),
    comment: text(),
    ratedAt: instant(),
    ratedBy: uuid(),
    reply: text(),
    keeperPhone: text(),
    groupPhone: text(),
    groupPhoneBy: uuid(),
    blockedByKeeper: boolean().notNull(),
    blockedByGroup: boolean().notNull(),
    history: jsonb().$type<Invite["history"]>().notNull(),
    closed: boolean().notNull(),
    version: version().notNull(),
    secondVersion: version().notNull(),
    dueAt: dueAt(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    byVersion(table.keeperId, table.secondVersion),
    byDueAt(table.dueAt),
    index().on(table.sessionId),
    index().on(table.keeperId, table.booking, table.endsAt),
    index().on(table.keeperId, table.closed),
    index().on(table.groupId, table.closed),
    index().on(table.keeperId, table.groupId),
    index().on(table.keeperId, table.ownerId),
    index().on(table.ownerId, table.booking),
    index().on(table.ratedBy),
    index().on(table.groupPhoneBy),
    index().on(table.weeklyId, table.closed),
    index().on(table.keeperId, table.ratedAt),
    // No commit both frees a slot and takes it, so the order of its rows cannot trip this: a held
    // slot has no open invites, and a new one is accepted by someone other than its sender.
    uniqueIndex("invites_one_keeper_a_slot")
      .on(table.sessionId, table.slot)
      .where(sql`${table.booking} in ('accepted', 'completed', 'noShow')`),
    oneOf("invites_booking", table.booking, BOOKINGS),
    oneOf("invites_payment", table.payment, PAYMENTS),
    check("invites_stars", sql`${table.stars} between 1 and 5`),
  ],
);

export const keeperTies = pgTable(
  "keeper_ties",
  {
    id: uuid().primaryKey(),
    groupId: partOf(() => groups.id).notNull(),
    keeperId: partOf(() => users.id).notNull(),
    favourite: boolean().notNull(),
    hired: boolean().notNull(),
    blocked: boolean().notNull(),
    version: version().notNull(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    uniqueIndex().on(table.keeperId, table.groupId),
  ],
);

export const ownerBlocks = pgTable(
  "owner_blocks",
  {
    id: uuid().primaryKey(),
    keeperId: partOf(() => users.id).notNull(),
    ownerId: uuid().notNull(),
    groupId: uuid().notNull(),
    version: version().notNull(),
  },
  (table) => [byVersion(table.keeperId, table.version)],
);
