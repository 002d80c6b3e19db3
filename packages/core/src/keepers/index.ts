export { BOOKINGS, isBlocked, KEEPER_SLOTS, PAYMENTS } from "./rows";
export type * from "./rows";
export { sideOf } from "./side";
