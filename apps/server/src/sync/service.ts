import { createSyncService } from "@pelada/core";
import type { SyncService } from "@pelada/core";
import type { Clock } from "../clock";
import type { Database } from "../database/database";
import { logFailure } from "../log";
import type { Settings } from "../settings";
import { openStore, Outage } from "./store";

export async function createSync(parts: {
  database: Database;
  clock: Clock;
  settings: Pick<Settings, "localBilling">;
}): Promise<SyncService> {
  return createSyncService({
    store: await openStore(parts.database),
    clock: parts.clock,
    report: (error) => logFailure("A command or timer", error),
    isOutage: (error) => error instanceof Outage,
    disabled: parts.settings.localBilling ? [] : ["grantPro"],
  });
}
