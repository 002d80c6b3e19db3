import { derivedId } from "../engine/ids";
import type { Table } from "../engine/table";
import type { GameType } from "../people/rows";
import type { OwnerRecord } from "./profile-rows";

export const BOOKINGS = [
  "sent",
  "accepted",
  "declined",
  "expired",
  "cancelled",
  "completed",
  "withdrawn",
  "noShow",
] as const;
export type Booking = (typeof BOOKINGS)[number];

export const PAYMENTS = [
  "open",
  "claimed",
  "paid",
  "disputed",
  "waived",
  "refundDue",
  "refunded",
] as const;
export type Payment = (typeof PAYMENTS)[number];

export const KEEPER_SLOTS = [1, 2] as const;
export type KeeperSlot = (typeof KEEPER_SLOTS)[number];

export type InviteSide = "keeper" | "group";

/** Why a booking is "cancelled". */
export type CancelReason =
  | "filled"
  | "unavailable"
  | "cancelled"
  | "gameCancelled"
  | "changeRefused"
  | "changeUnanswered"
  | "postponed"
  | "replaced"
  | "weeklyEnded";

export type InviteEvent =
  | Booking
  | CancelReason
  | "countered"
  | "counterAccepted"
  | "bookedWeekly"
  | "repriced"
  | "changed"
  | "acceptedChange"
  | "contested"
  | "noShowStands"
  | "noShowUpheld"
  | "claimed"
  | "claimTakenBack"
  | "received"
  | "notReceived"
  | "conceded"
  | "waived"
  | "refunded"
  | "overdue"
  | "chased"
  | "rated"
  | "replied";

export interface InviteStep {
  event: InviteEvent;
  at: number;
  cents: number | null;
}

/** What a keeper agrees to, and is asked about again if it changes. */
export interface Engagement {
  date: string;
  startTime: string;
  durationMin: number;
  venueName: string;
}

export interface Invite {
  id: string;
  groupId: string;
  keeperId: string;
  sessionId: string;
  slot: KeeperSlot;
  /** Who owned the group when it was sent, and so whose record it goes on. */
  ownerId: string;
  /** Shown to the keeper only, and kept fresh until they answer. */
  ownerRecord: Omit<OwnerRecord, "id"> | null;

  /** Copied, since neither side can read the other's rows. The name is null once erased. */
  keeperName: string | null;
  organizerName: string | null;
  groupName: string;
  city: string;
  gameType: GameType;
  date: string;
  startTime: string;
  zone: string;
  startsAt: number;
  endsAt: number;
  venueName: string;
  lat: number | null;
  lng: number | null;
  /** Counts the changes that the keeper must have seen to accept. */
  revision: number;
  /** The game as the keeper accepted it, while a change waits for their answer. */
  was: Engagement | null;

  /** The weekly booking that it offers, if that is its own id, or is one game of. */
  weeklyId: string | null;
  /** Paid together with the weekly booking's other games of its month. */
  monthly: boolean;

  /** Frozen when it was sent. */
  priceCents: number;
  lateCancelPercent: number;
  payBefore: boolean;
  sentAt: number;
  /** The price that the keeper asks instead. */
  counterCents: number | null;

  booking: Booking;
  reason: CancelReason | null;
  acceptedAt: number | null;
  /** For a stranger who took a call: until when the group can release them at no cost. */
  freeUntil: number | null;
  /** When the booking left "sent" or "accepted" for good. */
  endedAt: number | null;
  /** Withdrawn or cancelled under 3 h before the start. */
  late: boolean;
  /** Set while the keeper has yet to accept a change: whether that change came late. */
  change: "early" | "late" | null;
  checkedIn: boolean;
  noShowReport: "contestable" | "contested" | "stands" | "upheld" | null;

  /** Follows from the figures below it. */
  payment: Payment;
  owedCents: number;
  claimedCents: number;
  /** Confirmed by the keeper, less refunds. */
  paidCents: number;
  refundedCents: number;
  /** Outlasts a fresh claim: only the money, or one side giving way, ends a dispute. */
  inDispute: boolean;
  waived: boolean;
  pastDue: boolean;
  /** Null until the keeper accepts, and has given a key. */
  pix: { key: string; name: string; city: string; changed: boolean } | null;

  stars: number | null;
  comment: string | null;
  ratedAt: number | null;
  ratedBy: string | null;
  reply: string | null;

  /** The WhatsApp numbers that each side chose to show the other, and which admin gave the group's. */
  keeperPhone: string | null;
  groupPhone: string | null;
  groupPhoneBy: string | null;

  blockedByKeeper: boolean;
  blockedByGroup: boolean;
  history: InviteStep[];
  /** History: the booking is over and no money is outstanding. */
  closed: boolean;
}

declare module "../engine/table" {
  interface Rows {
    invites: Invite;
  }
}

export const invites: Table<Invite> = {
  scopes: ["groupId", "keeperId"],
  lookups: [
    ["sessionId"],
    ["keeperId"],
    ["keeperId", "booking"],
    ["keeperId", "closed"],
    ["keeperId", "groupId"],
    ["keeperId", "ownerId"],
    ["ownerId", "booking"],
    ["ownerId"],
    ["ratedBy"],
    ["groupPhoneBy"],
    ["weeklyId", "closed"],
  ],
  current: { closed: false },
  show(invite, viewer) {
    if (viewer.access === "self") return { ...invite, ratedBy: null, groupPhoneBy: null };
    return viewer.access === "admin" ? { ...invite, ownerRecord: null } : null;
  },
};

/** Who the keeper is on the group's check-in list, in its draw and in its statistics. */
export function hiredMembershipIdOf(groupId: string, keeperId: string): string {
  return derivedId("hired keeper", groupId, keeperId);
}

/** Whether either side has blocked the other: no more invites or messages. */
export function isBlocked(invite: Invite): boolean {
  return invite.blockedByKeeper || invite.blockedByGroup;
}
