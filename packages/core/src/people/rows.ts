import { derivedId } from "../engine/ids";
import { isMember, toSelf } from "../engine/table";
import type { Table } from "../engine/table";
import type { StateCode } from "../input";
import type { Language } from "../input/language";

export const POSITIONS = ["GK", "DEF", "MID", "FWD"] as const;
export type Position = (typeof POSITIONS)[number];

export const GAME_TYPES = ["five", "futsal", "field", "court"] as const;
export type GameType = (typeof GAME_TYPES)[number];

export type Role = "owner" | "coadmin" | "player";
export const BILLINGS = ["daily", "monthly", "exempt"] as const;
export type Billing = (typeof BILLINGS)[number];

export interface User {
  id: string;
  name: string;
  nickname: string;
  position: Position | null;
  city: string | null;
  state: StateCode | null;
  lat: number | null;
  lng: number | null;
  isGoalkeeperFreelancer: boolean;
  /** For e-mail, SMS and the calendar feed: the one that the app last showed this person. */
  language: Language;
  /** For the app, on every device. Null until they choose, which leaves each device as it is. */
  chosenLanguage: Language | "device" | null;
  proUntil: number | null;
  createdAt: number;
  /** The row of a deleted account stays, blank, for the rows that point to it. */
  deletedAt: number | null;
}

export interface Group {
  id: string;
  ownerId: string;
  name: string;
  gameType: GameType;
  city: string;
  state: StateCode;
  zone: string;
  playersPerTeam: number;
  monthlyFeeCents: number | null;
  pixKey: string | null;
  payeeName: string | null;
  inviteCode: string;
  /** Whoever is in goal owes no fee for that game. */
  keepersPlayFree: boolean;
  guestsAllowed: boolean;
  /** How many a member may bring to one game, if any. */
  guestsEach: number;
  selfCheckIn: boolean;
  firstToTwo: boolean;
  archived: boolean;
  /** The membership that has been offered the group and has not answered. */
  heirId: string | null;
  createdAt: number;
}

/** Anyone who can step on the court. Only a "member" has an account and access. */
export interface Membership {
  id: string;
  groupId: string;
  kind: "member" | "nameOnly" | "guest" | "keeper";
  userId: string | null;
  /** A hired keeper's account, which gets no access by it. */
  keeperId: string | null;
  /** Null once the account is deleted: shown as "Former player". */
  name: string | null;
  nickname: string;
  /** Set while another goes by the same name: `BY_FULL_NAME`, or the number that tells them apart. */
  namesake: number | null;
  position: Position | null;
  role: Role;
  billing: Billing;
  /** The series in which someone monthly or exempt has a regular's place; null for all. */
  days: string[] | null;
  /** 1 to 5. Hidden (null) from players. */
  rating: number | null;
  /** On the group's roster. Guests and hired keepers never are. */
  active: boolean;
  /** Removed by an admin, so the link does not let them back in. Hidden from other players. */
  barred: boolean;
  /** Kept by the money rules for someone who left. Hidden (false) from other players. */
  leftOwing: boolean;
  /** Who brought this guest. */
  hostId: string | null;
  /** The member that this person turned out to be. Late ops follow it. */
  linkedTo: string | null;
  joinedAt: number;
}

declare module "../engine/table" {
  interface Rows {
    users: User;
    groups: Group;
    memberships: Membership;
  }
}

/** Derived from its founder, so that nobody can make a group in a scope that is someone else's. */
export function groupIdOf(founderId: string, key: string): string {
  return derivedId("group", founderId, key);
}

const NO_ACCOUNT = "name:";

/** Stands for a user's id when a page acts, or looks, for one person of one group. */
export const actorWithNoAccount = (membershipId: string) => NO_ACCOUNT + membershipId;

/** Holds the games for which someone asked a keeper directly. No screen lists it, and no plan counts it. */
export const clientGroupIdOf = (userId: string) => derivedId("client group", userId);

export const isClientGroup = ({ id, ownerId }: Pick<Group, "id" | "ownerId">) =>
  id === clientGroupIdOf(ownerId);

export function membershipIdOf(groupId: string, userId: string): string {
  if (userId.startsWith(NO_ACCOUNT)) return userId.slice(NO_ACCOUNT.length);
  return derivedId("membership", groupId, userId);
}

export const BY_FULL_NAME = 0;

export const DEFAULT_RATING = 3;

/** A daily player of average rating, which is how everyone starts. */
export function newMembership(
  fields: Pick<Membership, "id" | "groupId" | "kind" | "name" | "joinedAt"> & Partial<Membership>,
): Membership {
  return {
    userId: null,
    keeperId: null,
    nickname: "",
    namesake: null,
    position: null,
    role: "player",
    billing: "daily",
    days: null,
    rating: DEFAULT_RATING,
    active: fields.kind === "member" || fields.kind === "nameOnly",
    barred: false,
    leftOwing: false,
    hostId: null,
    linkedTo: null,
    ...fields,
  };
}

export const users: Table<User> = { scopes: ["id"], current: {}, show: toSelf };

export const groups: Table<Group> = {
  scopes: ["id"],
  lookups: [["inviteCode"], ["ownerId"]],
  current: {},
  show: (group, viewer) =>
    isMember(viewer)
      ? group
      : whatADebtorNeeds(viewer.owes ? group : { ...group, pixKey: null, payeeName: null }),
};

/** Lists what is kept rather than what is hidden, so that a new field is hidden by default. */
function whatADebtorNeeds({
  id,
  name,
  city,
  state,
  zone,
  pixKey,
  payeeName,
  archived,
}: Group): Group {
  return {
    ...{ id, name, city, state, zone, pixKey, payeeName, archived },
    ownerId: "",
    gameType: "five",
    playersPerTeam: 0,
    monthlyFeeCents: null,
    inviteCode: "",
    keepersPlayFree: false,
    guestsAllowed: false,
    guestsEach: 0,
    selfCheckIn: false,
    firstToTwo: false,
    heirId: null,
    createdAt: 0,
  };
}

export const memberships: Table<Membership> = {
  scopes: ["groupId"],
  lookups: [
    ["userId"],
    ["keeperId"],
    ["groupId", "active"],
    ["groupId", "kind"],
    ["hostId"],
    ["linkedTo"],
  ],
  current: {},
  show(membership, viewer) {
    if (viewer.access === "admin") return membership;
    const theirs = [membership.id, membership.hostId].includes(viewer.membershipId);
    if (theirs) return { ...membership, rating: null };
    return isMember(viewer)
      ? { ...membership, rating: null, leftOwing: false, barred: false }
      : null;
  },
};
