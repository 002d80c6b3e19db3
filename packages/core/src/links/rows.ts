import { idFromName } from "../engine/ids";
import { toAdmins } from "../engine/table";
import type { Table } from "../engine/table";
import type { SeenCharge } from "../money/seen";

/** A name with no account that one browser answers for. It has the person's id. */
export interface HeldName {
  id: string;
  groupId: string;
  /** A digest of the browser's cookie. No device gets it. */
  browser: string;
  /** Chosen from the list, typed in, or opened from a personal link. */
  how: "picked" | "added" | "sent";
  since: number;
}

/** What was sent to one person. Its id is a hash of the secret, which only its sender ever had. */
export interface PersonLink {
  id: string;
  groupId: string;
  membershipId: string;
  /** A lapsed one opens nothing: it says that its person lost their link, and needs another. */
  kind: "answer" | "pay" | "lapsed";
  /** The admin's membership. Null for an e-mail's. */
  sentBy: string | null;
  /** What the message with a payment link asked for, until they say that they paid. */
  asked: AskedCharge[];
  expiresAt: number | null;
}

export interface AskedCharge extends Pick<SeenCharge, "chargeId" | "cents"> {
  /** How many payments it had. */
  payments: number;
}

declare module "../engine/table" {
  interface Rows {
    heldNames: HeldName;
    personLinks: PersonLink;
  }
}

export const linkIdOf = (secretId: string) => idFromName(`link/${secretId}`);

export const heldNames: Table<HeldName> = {
  scopes: ["groupId"],
  lookups: [["groupId"], ["browser"]],
  current: {},
  show: (row, viewer) => toAdmins({ ...row, browser: "" }, viewer),
};

export const personLinks: Table<PersonLink> = {
  scopes: ["groupId"],
  lookups: [["membershipId"], ["groupId", "kind"], ["sentBy"]],
  current: {},
  show: toAdmins,
};
