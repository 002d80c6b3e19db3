/** `address` is a canonical contact. An SMS has no subject. */
export interface Message {
  address: string;
  subject: string;
  text: string;
  /** For an e-mail: where one POST stops the like of it, as in RFC 8058. */
  unsubscribe?: string;
}

export const channelOf = (address: string) => (address.includes("@") ? "email" : "sms");

export type Send = (message: Message) => Promise<void>;

/** The sender said neither yes nor no. The message may arrive, and be paid for, all the same. */
export class Unconfirmed extends Error {
  constructor(cause: unknown) {
    super("The sender did not say whether it took the message.", { cause });
  }
}
