import { randomUUID } from "node:crypto";
import {
  asEmail,
  asSms,
  ownPayLinkErrand,
  PAGES_ROOT,
  personPathOf,
  unsentPayLinkErrand,
} from "@pelada/core";
import type { SyncService } from "@pelada/core";
import type { Clock } from "../clock";
import type { Database } from "../database/database";
import type { App } from "../http/app";
import { logFailure } from "../log";
import { repeat } from "../repeat";
import { channelOf, Unconfirmed, type Message, type Senders } from "../senders/senders";
import { MESSAGE_PAGES } from "./message-links";
import { putBack, takeDue } from "./queue";
import type { Delivery } from "./queue";

const LOOK_EVERY_MS = 10_000;
/** Mail servers turn away a client that opens a connection for each of a group's members at once. */
const MAX_UNDER_WAY = 10;

export interface DeliveryParts {
  database: Database;
  clock: Clock;
  senders: Senders;
  sync: Pick<SyncService, "attempt" | "push">;
  dailyNoticeLimit: number;
  /** Where links to this server start. */
  origin: () => string;
}

/** Drains the queue of deliveries to each person's contacts. Core says what each holds. */
export function createDeliveries(parts: DeliveryParts) {
  const { database, clock, senders, sync, dailyNoticeLimit, origin } = parts;
  // Not p-limit or p-queue: what waits must stay in the database, where any process can take it.
  const underWay = new Set<Promise<void>>();

  /** Gives its secret, for an e-mail that asks for money. */
  async function makePayLink({ source, userId, dispatch }: Delivery): Promise<string | undefined> {
    if (!dispatch.lines.some(({ action }) => action === "pay")) return undefined;
    const secret = randomUUID();
    return (await sync.attempt(ownPayLinkErrand(source, userId, secret))) ? undefined : secret;
  }

  function messageOf({ address, dispatch, secret }: Delivery, paySecret?: string): Message {
    const link = (page: keyof typeof MESSAGE_PAGES) =>
      `${origin()}${PAGES_ROOT}${MESSAGE_PAGES[page]}/${secret}`;
    if (channelOf(address) === "sms") {
      return { address, subject: "", text: asSms(dispatch, link("read")) };
    }
    const pay = paySecret && origin() + personPathOf("pay", paySecret);
    const links = { read: link("read"), stop: link("stop"), pay };
    return { address, ...asEmail(dispatch, links), unsubscribe: link("stopAtOnce") };
  }

  async function send(delivery: Delivery): Promise<void> {
    let paySecret: string | undefined;
    try {
      paySecret = await makePayLink(delivery);
      await senders.send(messageOf(delivery, paySecret));
    } catch (error) {
      logFailure("Sending a notice", error);
      // A gateway that only answered late may have sent it, and each repeat would be paid for.
      if (error instanceof Unconfirmed) return;
      await putBack(database, delivery, clock());
      if (paySecret)
        await sync.attempt(unsentPayLinkErrand(delivery.source, delivery.userId, paySecret));
    }
  }

  function start(delivery: Delivery): void {
    const sending: Promise<void> = send(delivery)
      .catch((error: unknown) => logFailure("Putting back a notice", error))
      .finally(() => underWay.delete(sending));
    underWay.add(sending);
  }

  return {
    /** Starts all that is due, several at a time, so that one slow message holds up no other. */
    sendDue: async (stopping?: AbortSignal): Promise<void> => {
      for (;;) {
        if (underWay.size >= MAX_UNDER_WAY) await Promise.race(underWay);
        if (stopping?.aborted) return;
        const room = { most: MAX_UNDER_WAY - underWay.size, dailyLimit: dailyNoticeLimit };
        const deliveries = await takeDue(database, clock(), {
          ...room,
          channels: senders.channels,
        });
        if (!deliveries) return;
        deliveries.forEach(start);
      }
    },
    settled: () => Promise.all(underWay),
  };
}

/** Keeps sending for as long as the server listens. */
export function addDeliveries(app: App, parts: DeliveryParts): void {
  const { sendDue, settled } = createDeliveries(parts);
  const stopping = new AbortController();
  let stop: (() => Promise<void>) | undefined;
  app.addHook("onListen", (done) => {
    stop = repeat("Looking for notices to send", LOOK_EVERY_MS, () => sendDue(stopping.signal));
    done();
  });
  app.addHook("onClose", async () => {
    stopping.abort();
    await stop?.();
    await settled();
  });
}
