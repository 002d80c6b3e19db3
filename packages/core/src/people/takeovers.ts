import type { Reader } from "../engine/query";
import { isMember } from "../engine/table";
import type { Table } from "../engine/table";
import type { Membership } from "./rows";

/** The answer that a name had for a game when it was taken over. */
export interface PassedAnswer {
  sessionId: string;
  going: boolean;
  /** It became the member's, rather than giving way to one of theirs. */
  lent: boolean;
}

/**
 * A member's word that a name with no account is theirs, until an admin links the two. It has the
 * name's id. The name keeps its history and money meanwhile, so that all of this can be undone.
 */
export interface Takeover {
  id: string;
  groupId: string;
  memberId: string;
  /** The name is off the roster, and the member has its places and standing. */
  moved: boolean;
  /** The member's own, from before. */
  was: Pick<Membership, "billing" | "days" | "position">;
  answers: PassedAnswer[];
}

declare module "../engine/table" {
  interface Rows {
    takeovers: Takeover;
  }
}

export const takeovers: Table<Takeover> = {
  scopes: ["groupId"],
  lookups: [["groupId"]],
  current: {},
  show(row, viewer) {
    const theirs = isMember(viewer) && row.memberId === viewer.membershipId;
    return theirs || viewer.access === "admin" ? row : null;
  },
};

export const takeoverBy = (db: Reader, { id, groupId }: Membership) =>
  db.where("takeovers", { groupId }).find(({ memberId }) => memberId === id);

/** The member who has taken this name over, or else the person themself. */
export function bearerOf(db: Reader, person: Membership): Membership {
  const takeover = person.kind === "nameOnly" && !person.active && db.get("takeovers", person.id);
  return (takeover && takeover.moved && db.get("memberships", takeover.memberId)) || person;
}
