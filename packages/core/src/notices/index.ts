export type { Notice, NoticeDetails, NoticeKind } from "./rows";
