import { addCalendarRoutes } from "./calendar/routes";
import { beginRevocations, rememberIn, revokedBy } from "./backup/revocations";
import { afterForeignRestore, revokingInEachEpoch } from "./backup/revoke-again";
import { discardSnapshotDrafts, keepDailySnapshot } from "./backup/snapshots";
import type { Clock } from "./clock";
import { openDatabase, type Database } from "./database/database";
import { isUnavailable } from "./database/unavailable";
import { addDownloadRoutes } from "./downloads/routes";
import { createApp } from "./http/app";
import { addHealthRoute } from "./http/health";
import { listen, stopListening } from "./http/listen";
import { ANNOUNCE_EVERY_MS, announceCalls } from "./keepers/announcing";
import { addKeeperRoutes } from "./keepers/routes";
import { addDeliveries } from "./notices/sending";
import { keepNames } from "./pages/game/keep-names";
import { PAGE_ROUTES } from "./pages/routes";
import { addPages } from "./pages/site";
import { repeat } from "./repeat";
import { createSenders, type Senders } from "./senders/senders";
import type { Settings } from "./settings";
import { forgetExpired } from "./sign-in/accounts";
import { createAuthentication } from "./sign-in/authentication";
import { createCredentials } from "./sign-in/credentials";
import { addSignInRoutes } from "./sign-in/routes";
import { StartupError } from "./startup-error";
import { forgetOldSyncing } from "./sync/forgetting";
import { createPace } from "./sync/pace";
import { addSyncRoute } from "./sync/route";
import { createSync } from "./sync/service";
import { addSockets } from "./sync/sockets";
import { addAppLinkRoutes } from "./web/app-links";
import { addBrowserBuild } from "./web/browser-build";
import { addInviteRoutes } from "./web/invites";

const FORGET_EVERY_MS = 3_600_000;
const SNAPSHOT_CHECK_EVERY_MS = 3_600_000;
/** A start has catching up to do, so the snapshot is kept away from it. */
const FIRST_SNAPSHOT_AFTER_MS = 600_000;
const SWEEP_EVERY_MS = 5_000;

export interface ServerOptions {
  settings: Settings;
  clock?: Clock;
  senders?: Senders;
}

export type RunningServer = Awaited<ReturnType<typeof serve>>;

async function serve(database: Database, options: ServerOptions) {
  const { settings, clock = Date.now, senders = createSenders(settings) } = options;
  const { dailyCodeLimit, webDir, dataDir } = settings;
  const origin = (): string => settings.publicUrl ?? url;

  await discardSnapshotDrafts(settings);
  if (!settings.databaseUrl) await beginRevocations(dataDir, database);
  const remember = rememberIn(settings);
  const credentials = createCredentials(settings);
  const { authenticate, ...hooks } = createAuthentication(database, clock, credentials);
  const app = await createApp(settings, { ...hooks, cookieName: credentials.cookieName });
  const sync = await createSync({
    ...{ database, clock, settings },
    beforeCommit(commit) {
      const revoked = revokedBy(commit);
      return revoked.length > 0 ? () => remember(revoked) : undefined;
    },
    afterRestore: (sync) => afterForeignRestore({ database, sync, clock }, dataDir),
  });
  const revokeAgain = revokingInEachEpoch({ database, sync, clock }, dataDir);
  await revokeAgain();

  const syncing = { sync, database, clock, pace: createPace(clock) };
  const { onSignedOut, reconnectAll } = addSockets(app, { ...syncing, authenticate, settings });
  sync.onNewEpoch(reconnectAll);

  addHealthRoute(app, database);
  addSyncRoute(app, syncing, (request, headers) =>
    keepNames(sync, request, credentials.browserKey(headers)),
  );
  addSignInRoutes(app, {
    database,
    clock,
    senders,
    credentials,
    dailyCodeLimit,
    game: sync,
    remember,
    onSignedOut,
  });
  addInviteRoutes(app, { database, clock, webDir, origin, game: sync });
  addCalendarRoutes(app, { database, clock, origin });
  addDeliveries(app, { ...settings, database, clock, senders, sync, origin });
  addDownloadRoutes(app, database, clock);
  addKeeperRoutes(app, database, clock);
  addAppLinkRoutes(app, settings);
  const pageParts = { database, clock, senders, credentials, dailyCodeLimit, sync, origin };
  await addPages(app, pageParts, PAGE_ROUTES);
  await addBrowserBuild(app, webDir);

  const url = await listen(app, settings).catch(async (error: unknown) => {
    await app.close();
    throw error;
  });
  const stopForgetting = repeat("Forgetting what has expired", FORGET_EVERY_MS, async () => {
    await forgetExpired(database, clock());
    await forgetOldSyncing(database, clock());
  });
  const stopSweeping = repeat("The sweep", SWEEP_EVERY_MS, sync.sweep);
  const stopAnnouncing = repeat("Announcing calls", ANNOUNCE_EVERY_MS, () =>
    announceCalls(database, sync, clock()),
  );
  const stopRevoking = repeat("Revoking again after a restore", SWEEP_EVERY_MS, revokeAgain);
  const stopSnapshots = repeat(
    "The daily snapshot",
    SNAPSHOT_CHECK_EVERY_MS,
    (stop) => keepDailySnapshot(settings, clock(), stop),
    { firstAfterMs: FIRST_SNAPSHOT_AFTER_MS },
  );

  async function shutDown(): Promise<void> {
    await Promise.all([
      stopSnapshots(),
      stopSweeping(),
      stopAnnouncing(),
      stopRevoking(),
      stopForgetting(),
    ]);
    // A request whose caller has hung up, or that came by socket, outlasts the listener.
    await stopListening(app).finally(() => database.whenIdle().then(() => database.close()));
  }
  let closing: Promise<void> | undefined;
  return { url, database, sync, authenticate, close: () => (closing ??= shutDown()) };
}

/** Opens the database and listens. `close` finishes the requests under way, then lets go of both. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const database = await openDatabase(options.settings);
  return serve(database, options).catch(async (error: unknown) => {
    await database.close();
    if (!isUnavailable(error)) throw error;
    throw new StartupError("The database failed as the server started.", { cause: error });
  });
}
