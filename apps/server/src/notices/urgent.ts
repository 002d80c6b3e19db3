import { noticePath } from "@pelada/core";
import type { Clock } from "../clock";
import type { Database } from "../database/database";
import type { App } from "../http/app";
import { logFailure } from "../log";
import { repeat } from "../repeat";
import { Unconfirmed, type Senders } from "../senders/senders";
import { claimDue, giveBack } from "./claims";
import type { Claim } from "./claims";
import { noticeMessage } from "./message";

const LOOK_EVERY_MS = 10_000;
/** Mail servers turn away a client that opens a connection for each of a group's members at once. */
const MAX_UNDER_WAY = 10;

export interface UrgentParts {
  database: Database;
  clock: Clock;
  senders: Senders;
  dailyNoticeLimit: number;
  /** Where links to this server start. */
  origin: () => string;
}

/** Sends the urgent notices that stay unseen to each person's sign-in contact. */
export function createUrgentNotices(parts: UrgentParts) {
  const { database, clock, senders, dailyNoticeLimit, origin } = parts;
  const underWay = new Set<Promise<void>>();
  const canReach = (address: string) =>
    senders.channels.includes(address.includes("@") ? "email" : "sms");

  async function send(claim: Claim): Promise<void> {
    const { id, kind, language, address } = claim;
    try {
      await senders.send({ address, ...noticeMessage(kind, language, origin() + noticePath(id)) });
    } catch (error) {
      logFailure("Sending an urgent notice", error);
      // A gateway that only answered late may have sent it, and each repeat would be paid for.
      if (error instanceof Unconfirmed) return;
      await giveBack(database, claim, clock());
    }
  }

  function start(claim: Claim): void {
    const sending: Promise<void> = send(claim)
      .catch((error: unknown) => logFailure("Putting back an urgent notice", error))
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
        const claims = await claimDue(database, clock(), { ...room, canReach });
        if (!claims) return;
        claims.forEach(start);
      }
    },
    settled: () => Promise.all(underWay),
  };
}

/** Keeps sending for as long as the server listens. */
export function addUrgentNotices(app: App, parts: UrgentParts): void {
  const { sendDue, settled } = createUrgentNotices(parts);
  const stopping = new AbortController();
  let stop: (() => Promise<void>) | undefined;
  app.addHook("onListen", (done) => {
    stop = repeat("Looking for urgent notices", LOOK_EVERY_MS, () => sendDue(stopping.signal));
    done();
  });
  app.addHook("onClose", async () => {
    stopping.abort();
    await stop?.();
    await settled();
  });
}
