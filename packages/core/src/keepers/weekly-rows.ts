import { toBothSides } from "../engine/table";
import type { Table } from "../engine/table";
import type { Engagement, InviteSide, KeeperSlot } from "./rows";

/** What all the games of a weekly booking are like. 0 is Sunday. */
export type WeeklyEngagement = Omit<Engagement, "date"> & { weekday: number };

/** A "goleiro fixo". Its id is that of the invite that offered it, and each game gets an invite. */
export interface WeeklyBooking {
  id: string;
  groupId: string;
  keeperId: string;
  seriesId: string;
  slot: KeeperSlot;
  /** The first game's place in the series. */
  fromOrdinal: number;
  agreed: WeeklyEngagement;
  priceCents: number;
  /** Another price, which waits for the other side. */
  proposal: { cents: number; by: InviteSide } | null;
  lateCancelPercent: number;
  payBefore: boolean;
  monthly: boolean;
  active: boolean;
}

declare module "../engine/table" {
  interface Rows {
    weeklyBookings: WeeklyBooking;
  }
}

export const weeklyBookings: Table<WeeklyBooking> = {
  scopes: ["groupId", "keeperId"],
  lookups: [
    ["groupId", "active"],
    ["keeperId", "active"],
  ],
  current: {},
  show: toBothSides,
};
