import type { z } from "zod";
import { derivedId } from "../engine/ids";
import { toAdmins, toBothSides } from "../engine/table";
import type { Table } from "../engine/table";
import type { KeeperProfile, WeekSpan } from "../keepers/profile-rows";
import type { KeeperSlot } from "../keepers/rows";
import { publicKeeper } from "../keepers/search";

export const CALL_STATES = ["open", "filled", "closed"] as const;
export type CallState = (typeof CALL_STATES)[number];

/** A slot that is offered to whoever gets its link. Its id, which is random, is the secret. */
export interface Call {
  id: string;
  groupId: string;
  sessionId: string;
  slot: KeeperSlot;
  priceCents: number;
  /** The admins choose among those who offer. Otherwise the first to take it is booked. */
  choosing: boolean;
  /** On the board of its town's keepers. */
  listed: boolean;
  /** Whether those keepers have been told of it. */
  announced: boolean;
  state: CallState;
  openedAt: number;
  closesAt: number;
  /** Copied from the group and the game, for the board's index. */
  town: string;
  date: string;
  startsAt: number;
  endsAt: number;
  span: WeekSpan;
}

/** What an offer tells of its keeper. Their terms hold as they were when they offered. */
export const offerer = publicKeeper.pick({
  name: true,
  lateCancelPercent: true,
  payBefore: true,
  ratingCount: true,
  ratingSum: true,
  gamesPlayed: true,
  lateWithdrawals: true,
  noShows: true,
});

/** A keeper's price for a call. It is removed once it is answered or no longer holds. */
export interface Offer {
  id: string;
  callId: string;
  groupId: string;
  keeperId: string;
  cents: number;
  offeredAt: number;
  /** Copied, since neither side can read the other's rows. */
  keeper: z.output<typeof offerer>;
  groupName: string;
  date: string;
  startTime: string;
  venueName: string;
  startsAt: number;
  endsAt: number;
}

/** One of a keeper's other cities, with what the search sorts by. No device gets it. */
export interface KeeperTown extends Pick<KeeperProfile, "score" | "priceCents" | "lat" | "lng"> {
  id: string;
  keeperId: string;
  town: string;
}

declare module "../engine/table" {
  interface Rows {
    calls: Call;
    offers: Offer;
    keeperTowns: KeeperTown;
  }
}

export const calls: Table<Call> = {
  scopes: ["groupId"],
  lookups: [["sessionId"], ["groupId", "state"]],
  current: { state: "open" },
  show: toAdmins,
};

export const offers: Table<Offer> = {
  scopes: ["groupId", "keeperId"],
  lookups: [["callId"], ["keeperId"]],
  current: {},
  show: toBothSides,
};

export const keeperTowns: Table<KeeperTown> = {
  scopes: ["keeperId"],
  lookups: [["keeperId"]],
  show: () => null,
};

export const offerIdOf = (callId: string, keeperId: string) => derivedId("offer", callId, keeperId);

/** Whether or not the sweep has run. */
export const stateOf = ({ state, closesAt }: Call, now: number): CallState =>
  state === "open" && now >= closesAt ? "closed" : state;
