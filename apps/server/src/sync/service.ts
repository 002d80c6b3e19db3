import { createSyncService, hashNamesWith, SetAside } from "@pelada/core";
import type { Gate, SyncRequest, SyncResponse, SyncService } from "@pelada/core";
import journal from "../../migrations/meta/_journal.json" with { type: "json" };
import manifest from "../../package.json" with { type: "json" };
import type { Clock } from "../clock";
import type { Database } from "../database/database";
import { isUnavailable } from "../database/unavailable";
import { logFailure } from "../log";
import type { Settings } from "../settings";
import { watchEpoch } from "./epoch";
import { nativeV5In } from "./native-ids";
import { Outage, Restored } from "./outage";
import { openStore, storeOver } from "./store";
import type { BeforeCommit } from "./store";

/** Any release may change a `show` rule, and any migration may fill rows in without a version. */
const EDITION = `${manifest.version}+${journal.entries.length}`;

hashNamesWith(nativeV5In);

function report(error: unknown): void {
  if (error instanceof SetAside) {
    logFailure(
      `The timer of ${error.row}, now set aside for ${error.waitMs / 1000} s,`,
      error.cause,
    );
  } else logFailure("A command", error);
}

const shuffled = <T>(items: T[]) =>
  items
    .map((item) => ({ item, place: Math.random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);

export async function createSync(parts: {
  database: Database;
  clock: Clock;
  settings: Pick<Settings, "localBilling">;
  /** Undoes what a restore by PostgreSQL's own tools brought back, before any device is served. */
  afterRestore?: (sync: SyncService) => Promise<void>;
  beforeCommit?: BeforeCommit;
}): Promise<SyncService & { onNewEpoch(listener: () => void): void }> {
  const { database, beforeCommit } = parts;
  const service = createSyncService({
    store: await openStore(database, beforeCommit),
    clock: parts.clock,
    report,
    isOutage: (error) => error instanceof Outage,
    isDown: isUnavailable,
    unhurried: (work) => database.unhurried((session) => work(storeOver(session, beforeCommit))),
    sweepBatch: database.sweepBatch,
    sweepLanes: database.lanes,
    shuffled,
    disabled: parts.settings.localBilling ? [] : ["grantPro"],
    edition: EDITION,
  });
  const epoch = watchEpoch({ ...parts, afterRestore: async () => parts.afterRestore?.(service) });
  await epoch.check();

  /** The request that shows a restore gets no answer: its own sign-in may have just ended. */
  async function sync(request: SyncRequest, gate?: Gate): Promise<SyncResponse> {
    const response = await service.sync(request, gate).catch(async (error: unknown) => {
      if (error instanceof Restored) await epoch.check();
      throw error;
    });
    const [sent, { device }] = [request.device, response];
    if (sent && device?.id === sent.id && device.seq < sent.seq) {
      if (await epoch.heedLoss(request.userId, sent)) throw new Restored("The database went back");
    } else if (device && response.results.length > 0) {
      response.device = epoch.withReceipt(request.userId, device);
    }
    return response;
  }

  return {
    ...service,
    sync,
    onNewEpoch: epoch.onNewEpoch,
    async sweep(...args) {
      if (await epoch.check()) await service.sweep(...args);
    },
  };
}
