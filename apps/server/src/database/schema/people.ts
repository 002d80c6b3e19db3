import type { Group, Membership, User } from "@pelada/core";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { byVersion, instant, oneOf, partOf, version } from "../columns";

export const users = pgTable("users", {
  id: uuid().primaryKey(),
  name: text().notNull(),
  nickname: text().notNull(),
  position: text().$type<User["position"]>(),
  city: text(),
  state: text().$type<User["state"]>(),
  lat: doublePrecision(),
  lng: doublePrecision(),
  isGoalkeeperFreelancer: boolean().notNull(),
  language: text().$type<User["language"]>().notNull(),
  chosenLanguage: text().$type<User["chosenLanguage"]>(),
  proUntil: instant(),
  createdAt: instant().notNull(),
  deletedAt: instant(),
  version: version().notNull(),
});

export const groups = pgTable(
  "groups",
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    gameType: text().$type<Group["gameType"]>().notNull(),
    city: text().notNull(),
    state: text().$type<Group["state"]>().notNull(),
    zone: text().notNull(),
    playersPerTeam: integer().notNull(),
    monthlyFeeCents: integer(),
    pixKey: text(),
    payeeName: text(),
    inviteCode: text().notNull(),
    keepersPlayFree: boolean().notNull().default(false),
    guestsAllowed: boolean().notNull(),
    selfCheckIn: boolean().notNull(),
    firstToTwo: boolean().notNull(),
    archived: boolean().notNull(),
    heirId: uuid(),
    createdAt: instant().notNull(),
    version: version().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.inviteCode),
    index().on(table.ownerId),
    check("groups_fees", sql`${table.monthlyFeeCents} > 0`),
  ],
);

export const memberships = pgTable(
  "memberships",
  {
    id: uuid().primaryKey(),
    groupId: partOf(() => groups.id).notNull(),
    kind: text().$type<Membership["kind"]>().notNull(),
    userId: uuid().references(() => users.id),
    keeperId: uuid().references(() => users.id),
    name: text(),
    nickname: text().notNull(),
    namesake: integer(),
    position: text().$type<Membership["position"]>(),
    role: text().$type<Membership["role"]>().notNull(),
    billing: text().$type<Membership["billing"]>().notNull(),
    days: json().$type<Membership["days"]>(),
    rating: doublePrecision().notNull(),
    active: boolean().notNull(),
    barred: boolean().notNull(),
    leftOwing: boolean().notNull(),
    hostId: uuid(),
    linkedTo: uuid(),
    joinedAt: instant().notNull(),
    version: version().notNull(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    uniqueIndex().on(table.userId, table.groupId),
    index().on(table.groupId, table.active),
    index().on(table.groupId, table.kind),
    index().on(table.keeperId),
    index().on(table.hostId),
    index().on(table.linkedTo),
    oneOf("memberships_role", table.role, ["owner", "coadmin", "player"]),
    check("memberships_access", sql`(${table.kind} = 'member') = (${table.userId} is not null)`),
    check("memberships_rating", sql`${table.rating} between 1 and 5`),
  ],
);
