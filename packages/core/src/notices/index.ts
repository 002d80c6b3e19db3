export * from "./addresses";
export { MAX_SEEN_AT_ONCE } from "./inbox";
export { subjectOf } from "./rows";
export type { Notice, NoticeDetails, NoticeKind, Subject } from "./rows";
