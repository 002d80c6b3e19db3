export * from "./addresses";
export type { Subject } from "./facts";
export { MAX_SEEN_AT_ONCE } from "./inbox";
export { asEmail, asSms } from "./message";
export type { Notice } from "./rows";
