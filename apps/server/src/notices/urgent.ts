import { noticePath } from "@pelada/core";
import type { Clock } from "../clock";
import type { Database } from "../database/database";
import type { App } from "../http/app";
import { logFailure } from "../log";
import { repeat } from "../repeat";
import type { Senders } from "../senders/senders";
import { claimDue, giveBack } from "./claims";
import type { Claim } from "./claims";
import { noticeMessage } from "./message";

const LOOK_EVERY_MS = 10_000;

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
      await giveBack(database, claim, clock());
    }
  }

  return {
    /** Does not wait for the senders, so a slow one holds up no other message. */
    sendDue: async (): Promise<void> => {
      for (const claim of await claimDue(database, clock(), dailyNoticeLimit, canReach)) {
        const sending: Promise<void> = send(claim)
          .catch((error: unknown) => logFailure("Putting back an urgent notice", error))
          .finally(() => underWay.delete(sending));
        underWay.add(sending);
      }
    },
    settled: () => Promise.all(underWay),
  };
}

/** Keeps sending for as long as the server listens. */
export function addUrgentNotices(app: App, parts: UrgentParts): void {
  const { sendDue, settled } = createUrgentNotices(parts);
  let stop: (() => Promise<void>) | undefined;
  app.addHook("onListen", (done) => {
    stop = repeat("Looking for urgent notices", LOOK_EVERY_MS, sendDue);
    done();
  });
  app.addHook("onClose", async () => {
    await stop?.();
    await settled();
  });
}
