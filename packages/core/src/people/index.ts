export { hasRank, roster } from "./access";
export { canRemove } from "./members";
export { canOwnAnotherGroup, isPro } from "./plan";
export { profileChanges, profileFields, roundCoordinate } from "./profile";
export { BILLINGS, GAME_TYPES, groupIdOf, membershipIdOf, POSITIONS } from "./rows";
export type { GameType, Group, Membership, Position, Role, User } from "./rows";
export { isAdmin, viewerOf } from "./viewer";
export * from "./views";
export type { Edits } from "./edits";
