// Who may know what, written from docs/privacy.md. It must not call a table's `show` rule, or
// anything that those call: it is what they are checked against.
import type { Reader } from "../engine/query";
import type { Rows, TableName } from "../engine/table";

/** One user, as the page would describe them. */
interface Who {
  is(userId: string | null): boolean;
  member(groupId: string): boolean;
  admin(groupId: string): boolean;
  /** Their membership, kept after they leave. */
  in(groupId: string): Rows["memberships"] | undefined;
  booksAreOpen(groupId: string): boolean;
  /** Whether one of these people is them. */
  among(groupId: string, ...people: (string | null)[]): boolean;
}

/** All of the row, none of it, all but some fields, or only some. */
type Knows<Row> = boolean | { but: (keyof Row)[] } | { only: (keyof Row)[] };

const you = (row: { id: string }, who: Who) => who.is(row.id);
const yours = (row: { userId: string }, who: Who) => who.is(row.userId);
const members = (row: { groupId: string }, who: Who) => who.member(row.groupId);
const admins = (row: { groupId: string }, who: Who) => who.admin(row.groupId);

const thatPersonAndAdmins = (row: { groupId: string; membershipId: string }, who: Who) =>
  admins(row, who) || (members(row, who) && who.among(row.groupId, row.membershipId));

/** Whoever leaves keeps their own and their guests' money. */
const payerHostAndAdmins = (row: Rows["charges" | "shares"], who: Who) =>
  admins(row, who) || who.among(row.groupId, row.membershipId, row.hostId);

const keeperAndAdmins = (row: { groupId: string; keeperId: string | null }, who: Who) =>
  who.is(row.keeperId) || admins(row, who);

/** A new table needs a line here, from what the page says of it. */
const MAY_KNOW: { [T in TableName]: (row: Rows[T], who: Who) => Knows<Rows[T]> } = {
  users: you,
  notices: yours,
  noticeSettings: you,
  chatMarks: yours,

  groups({ id }, who) {
    const me = who.in(id);
    if (!me || me.active) return me !== undefined;
    const pix = me.leftOwing ? (["pixKey", "payeeName"] as const) : [];
    return { only: ["id", "name", "city", "state", "zone", "archived", ...pix] };
  },
  memberships(row, who) {
    if (admins(row, who)) return true;
    if (who.among(row.groupId, row.id, row.hostId)) return { but: ["rating"] };
    return members(row, who) && { but: ["rating", "barred", "leftOwing"] };
  },
  aliases: admins,
  takeovers: (row, who) => thatPersonAndAdmins({ ...row, membershipId: row.memberId }, who),
  listLinks: ({ id }, who) => who.member(id),
  heldNames: (row, who) => admins(row, who) && { but: ["browser"] },
  personLinks: admins,
  edits: () => false,

  schedules: ({ id }, who) => who.member(id),
  series: members,
  sessions: members,
  rollCalls: members,
  attendances: (row, who) =>
    thatPersonAndAdmins(row, who) ||
    (members(row, who) && { but: ["byDefault", "droppedLate", "answeredAt", "confirmedAt"] }),
  absences: thatPersonAndAdmins,
  logLines: thatPersonAndAdmins,

  teams: members,
  matches: members,
  matchEvents: members,

  books({ id }, who) {
    if (who.member(id)) return who.admin(id) || who.booksAreOpen(id) || { but: ["openingCents"] };
    return who.in(id) !== undefined && { only: ["id", "nextPeriod", "chargeAt", "keyVersion"] };
  },
  statements: (row, who) => members(row, who) && who.booksAreOpen(row.groupId),
  billingChanges: (row, who) => admins(row, who) || who.among(row.groupId, row.membershipId),
  charges: payerHostAndAdmins,
  shares: payerHostAndAdmins,
  pixCards: (row, who) => admins(row, who) || who.among(row.groupId, row.payerId),
  payments: admins,
  secondMarks: admins,
  expenses: admins,
  fixedExpenses: admins,
  incomes: admins,

  keeperProfiles: you,
  ownerRecords: you,
  ownerBlocks: ({ keeperId }, who) => who.is(keeperId),
  keeperTies: admins,
  keeperTowns: () => false,
  calls: admins,
  offers: keeperAndAdmins,
  weeklyBookings: keeperAndAdmins,
  outsideBookings: ({ keeperId }, who) => who.is(keeperId),
  invites(row, who) {
    if (who.is(row.keeperId)) return { but: ["ratedBy", "groupPhoneBy"] };
    const pix = row.acceptedAt === null ? (["pix"] as const) : [];
    return admins(row, who) && { but: ["ownerRecord", ...pix] };
  },

  channels: (row, who) => (row.keeperId ? keeperAndAdmins(row, who) : members(row, who)),
  messages: (row, who) =>
    row.keeperId
      ? keeperAndAdmins(row, who)
      : members(row, who) && row.createdAt >= (who.in(row.groupId)?.joinedAt ?? Infinity),
};

function whoIs(userId: string, server: Reader): Who {
  const mine = (groupId: string) => server.where("memberships", { userId, groupId })[0];
  const member = (groupId: string) => mine(groupId)?.active === true;
  return {
    is: (id) => id === userId,
    member,
    admin: (groupId) => member(groupId) && ["owner", "coadmin"].includes(mine(groupId)?.role ?? ""),
    in: mine,
    booksAreOpen: (groupId) => server.get("books", groupId)?.open === true,
    among: (groupId, ...people) => people.some((id) => id !== null && id === mine(groupId)?.id),
  };
}

/** What stands in for a hidden field. A group's game type cannot be empty. */
const isBlank = (value: unknown) => !value || value === "five" || JSON.stringify(value) === "[]";

type Fields = Record<string, unknown>;

/** How a synced phone's rows differ from all, and only, what its user may know. */
export function breachesOfPrivacy(server: Reader, phone: Reader, userId: string): string[] {
  const who = whoIs(userId, server);
  return (Object.keys(MAY_KNOW) as TableName[]).flatMap((table) => {
    const mayKnow = MAY_KNOW[table] as (row: object, who: Who) => Knows<Fields>;
    const phantoms = phone.where(table, {}).filter(({ id }) => !server.get(table, id));
    const faults = server.where(table, {}).flatMap((row) => {
      const knows = mayKnow(row, who);
      const held = phone.get(table, row.id) as Fields | undefined;
      if (!knows || !held)
        return !knows === !held ? [] : `${table} ${held ? "leaks" : "is missing"}`;
      const isOpen = (name: string) =>
        knows === true || ("only" in knows ? knows.only.includes(name) : !knows.but.includes(name));
      return Object.entries(row).flatMap(([name, value]) => {
        if (!isOpen(name)) return isBlank(held[name]) ? [] : `${table}.${name} leaks`;
        return JSON.stringify(held[name]) === JSON.stringify(value)
          ? []
          : `${table}.${name} differs`;
      });
    });
    return [...phantoms.map(() => `${table} outlives its deletion`), ...faults];
  });
}
