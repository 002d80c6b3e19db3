import type { Refusal } from "../engine/refusal";
import type { Op } from "./protocol";

declare module "../engine/refusal" {
  interface Refusals {
    too_many_links: true;
    too_much_today: true;
  }
}

/** A server's limits on one request. They refuse single ops, so the rest of the queue goes on. */
export interface Gate {
  /** Names the sender's sign-in, if the store must check it with the request's first read. */
  token?: string;
  refusalOf(op: Op): Refusal | undefined;
  /** Hears how many rows the ops added. */
  added(rows: number): void;
}
