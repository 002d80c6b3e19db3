export { announceCall, callFields } from "./calling";
export type { CallFields } from "./calling";
export { requestFields } from "./clients";
export * from "./public-views";
export { CALL_STATES } from "./rows";
export type * from "./rows";
export * from "./views";
export { callHeadline } from "./words";
