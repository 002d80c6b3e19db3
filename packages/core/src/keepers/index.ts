export type { InviteAction } from "./actions";
export { citiesOf, distanceKm, pinOf, townOf, weekSpanOf } from "./availability";
export { gameCancellationFee, gameCancellationRefund } from "./game-fees";
export * from "./group-views";
export { inviteDetail } from "./invite-views";
export type { InviteDetail, InviteState } from "./invite-views";
export * from "./keeper-views";
export {
  KEEPER_DEFAULTS,
  keeperProfileChanges,
  keeperProfileFields,
  LATE_CANCEL_PERCENTS,
  MAX_OTHER_CITIES,
  pixOf,
} from "./profile";
export type { KeeperProfileFields } from "./profile";
export { MAX_RATING_TEXT } from "./rating";
export { NEW_OWNER_RECORD } from "./records";
export { BOOKINGS, isBlocked, KEEPER_SLOTS, PAYMENTS } from "./rows";
export type * from "./profile-rows";
export type * from "./rows";
export type * from "./tie-rows";
export * from "./search";
export { sideOf } from "./side";
export { outsideFields } from "./outside";
export {
  outsideAgenda,
  outsideAhead,
  outsideDebts,
  outsideGame,
  recentClients,
} from "./outside-views";
export type { OutsideDebt, OutsideGame } from "./outside-views";
export type { WeeklyBooking } from "./weekly-rows";
export * from "./weekly-views";
export { nextOnWeekday } from "./weeks";
