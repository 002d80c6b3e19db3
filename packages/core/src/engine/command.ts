import type { z } from "zod";
import type { Context } from "./context";
import type { Query, Sight } from "./query";
import type { RefusalCode } from "./refusal";

/** The chat's Socket.IO events, which carry ops to the same handler as `POST /sync`. */
export const OP_EVENTS = ["message:send", "pixcard:claim", "pixcard:confirm"] as const;
export type OpEvent = (typeof OP_EVENTS)[number];

export interface Delivery {
  /** The device makes no guess: the op shows as waiting to send until the server answers. */
  serverOnly?: boolean;
  /** Travels by this socket event while the socket is up. */
  event?: OpEvent;
  /** Housekeeping that the person did not ask for: never counted as unsent or shown as failed. */
  quiet?: boolean;
  /** Refusals that only say that someone else was quicker: told once, and never shown as failed. */
  news?: readonly RefusalCode[];
  /**
   * It writes to every member's scope, so the server tries it once with no lock, to learn all that
   * it must lock and fetch.
   */
  tellsEveryone?: boolean;
}

export interface Nature<Input> {
  /**
   * A request asks for something, and is judged when it arrives. A record says what happened: it is
   * judged at the tap (see `Context.object`), and afterwards refused only if it is malformed or its
   * sender lacks the right.
   */
  kind: "record" | "request";
  /**
   * What the user had before them, which the device adds to the input at the tap. An op that leaves
   * it out is taken to have seen the server's rows as they are.
   */
  sees?(sight: Sight, input: Input, opId: string): Partial<Input>;
}

export interface Command<Schema extends z.ZodType = z.ZodType>
  extends Delivery, Nature<z.output<Schema>> {
  input: Schema;
  /**
   * The scopes to lock before reading; by default the user's own. Scopes that the command turns
   * out to write to are locked as well.
   */
  scopes?(input: z.output<Schema>, userId: string): string[];
  /** What to fetch together with the lock. Any other read costs one more round trip. */
  reads?(input: z.output<Schema>, userId: string): Query[];
  run(ctx: Context<string>, input: z.output<Schema>): void;
}

export function command<Schema extends z.ZodType>(definition: Command<Schema>): Command<Schema> {
  return definition;
}
