import type { Attendance } from "@pelada/core";
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { byVersion, instant, oneOf, partOf, version } from "../columns";
import { groups, memberships } from "./people";
import { sessions } from "./schedule";

export const attendances = pgTable(
  "attendances",
  {
    id: uuid().primaryKey(),
    groupId: partOf(() => groups.id).notNull(),
    sessionId: partOf(() => sessions.id).notNull(),
    membershipId: partOf(() => memberships.id).notNull(),
    status: text().$type<Attendance["status"]>().notNull(),
    place: integer(),
    confirmedAt: instant(),
    checkedIn: boolean().notNull(),
    checkInAt: instant(),
    checkInBy: uuid(),
    version: version().notNull(),
  },
  (table) => [
    byVersion(table.groupId, table.version),
    uniqueIndex().on(table.sessionId, table.membershipId),
    index().on(table.membershipId),
    oneOf("attendances_status", table.status, ["none", "confirmed", "waitlist", "declined"]),
  ],
);
