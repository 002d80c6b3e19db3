import { toSelf } from "../engine/table";
import type { Table } from "../engine/table";
import type { StateCode } from "../input";
import type { GameType } from "../people/rows";

/** 0 is Sunday. It passes midnight when `to` is not after `from`. */
export interface WeeklySlot {
  weekday: number;
  from: string;
  to: string;
}

/** Minutes since Sunday 00:00. */
export interface WeekSpan {
  from: number;
  to: number;
}

export interface KeeperRecord {
  ratingCount: number;
  ratingSum: number;
  /** How many different owners rated. */
  raters: number;
  gamesPlayed: number;
  lateWithdrawals: number;
  noShows: number;
  /** No-shows on which the keeper and the group still disagree. */
  contestedNoShows: number;
}

export interface City {
  city: string;
  state: StateCode;
}

/** Its id is the keeper's account. */
export interface KeeperProfile extends KeeperRecord {
  id: string;
  name: string;
  nickname: string;
  priceCents: number;
  city: string;
  state: StateCode;
  /** Where else they play. */
  otherCities: City[];
  /** The secret of their own page, which is off without one. */
  pageKey: string | null;
  /** Empty for someone who took a call and has not filled in the rest. */
  pixKey: string;
  payeeName: string;
  slots: WeeklySlot[];
  blockedDates: string[];
  paused: boolean;
  gapMin: number;
  lateCancelPercent: number;
  /** Asks for the Pix before the game. */
  payBefore: boolean;
  bio: string;
  yearsInGoal: number | null;
  heightCm: number | null;
  pitches: GameType[];
  lat: number | null;
  lng: number | null;
  radiusKm: number;
  /** Derived, for the search: the city in one spelling, the slots joined up, and "best". */
  town: string;
  hours: WeekSpan[];
  score: number;
  /** When their latest completed game ends. */
  playedUntil: number;
}

/** How an owner has treated keepers, across all their groups. Its id is the owner's account. */
export interface OwnerRecord {
  id: string;
  hired: number;
  paid: number;
  overdue: number;
  disputed: number;
  cancelledLate: number;
  contestedNoShows: number;
}

declare module "../engine/table" {
  interface Rows {
    keeperProfiles: KeeperProfile;
    ownerRecords: OwnerRecord;
  }
}

export const keeperProfiles: Table<KeeperProfile> = {
  scopes: ["id"],
  lookups: [["pageKey"]],
  current: {},
  show: toSelf,
};

export const ownerRecords: Table<OwnerRecord> = { scopes: ["id"], current: {}, show: toSelf };
