import type { Clock } from "./clock";
import { openDatabase, type Database } from "./database/database";
import { createApp } from "./http/app";
import { addHealthRoute } from "./http/health";
import { listen, stopListening } from "./http/listen";
import { logFailure } from "./log";
import { createSenders, type Senders } from "./senders/senders";
import type { Settings } from "./settings";
import { forgetExpired } from "./sign-in/accounts";
import { createAuthentication } from "./sign-in/authentication";
import { createCredentials } from "./sign-in/credentials";
import { addSignInRoutes, type SignInParts } from "./sign-in/routes";
import { addAppLinkRoutes } from "./web/app-links";
import { addBrowserBuild } from "./web/browser-build";
import { addInviteRoutes, type InviteParts } from "./web/invites";

const FORGET_EVERY_MS = 3_600_000;

/** What sign-in and invite links ask of the game. */
export type Game = Pick<SignInParts, "hasProfile" | "eraseAccount"> &
  Pick<InviteParts, "previewInvite">;

/** The answers of a server that holds accounts and no game tables. */
const NO_GAME: Game = {
  hasProfile: () => Promise.resolve(false),
  eraseAccount: () => Promise.resolve(),
  previewInvite: () => Promise.resolve(null),
};

export interface ServerOptions {
  settings: Settings;
  clock?: Clock;
  senders?: Senders;
  /** Answers in place of the game's, to test sign-in and invite links alone. */
  game?: Partial<Game>;
}

export type RunningServer = Awaited<ReturnType<typeof serve>>;

async function serve(database: Database, options: ServerOptions) {
  const { settings, clock = Date.now, senders = createSenders(settings) } = options;
  const { dailyCodeLimit, webDir } = settings;
  const origin = (): string => settings.publicUrl ?? url;

  const credentials = createCredentials(settings);
  const { signedIn, authenticate } = createAuthentication(database, clock, credentials);
  const app = await createApp(settings, { signedIn, cookieName: credentials.cookieName });
  const game = { ...NO_GAME, ...options.game };

  addHealthRoute(app, database);
  addSignInRoutes(app, { database, clock, senders, credentials, dailyCodeLimit, ...game });
  addInviteRoutes(app, { database, clock, webDir, origin, ...game });
  addAppLinkRoutes(app, settings);
  await addBrowserBuild(app, webDir);

  const url = await listen(app, settings).catch(async (error: unknown) => {
    await app.close();
    throw error;
  });
  const forgetting = setInterval(() => {
    forgetExpired(database, clock()).catch((error: unknown) =>
      logFailure("Forgetting expired sign-ins", error),
    );
  }, FORGET_EVERY_MS);

  let closing: Promise<void> | undefined;
  function close(): Promise<void> {
    clearInterval(forgetting);
    return (closing ??= stopListening(app).finally(() => database.close()));
  }
  return { url, database, authenticate, close };
}

/** Opens the database and listens. `close` finishes the requests under way, then lets go of both. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const database = await openDatabase(options.settings);
  return serve(database, options).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });
}
