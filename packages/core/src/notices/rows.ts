import { toSelf } from "../engine/table";
import type { Table } from "../engine/table";

/**
 * What each kind of notice holds: ids and figures, never a name, so that deleting an account
 * reaches it. Each topic adds its own kinds.
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface NoticeDetails {}

export type NoticeKind = keyof NoticeDetails;

export interface Notice<Kind extends NoticeKind = NoticeKind> {
  id: string;
  userId: string;
  kind: Kind;
  details: NoticeDetails[Kind];
  /** Also goes to the person's sign-in contact if it stays unseen. */
  urgent: boolean;
  createdAt: number;
  seenAt: number | null;
}

declare module "../engine/table" {
  interface Rows {
    notices: Notice;
  }
}

export const notices: Table<Notice> = { scopes: ["userId"], current: {}, show: toSelf };
