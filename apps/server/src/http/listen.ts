import { networkInterfaces } from "node:os";
import type { Settings } from "../settings";
import { reasonOf, StartupError } from "../startup-error";
import type { App } from "./app";

const SHUTDOWN_GRACE_MS = 15_000;

/** Gives the server's own address. On every interface, that is the one a phone nearby can reach. */
export async function listen(app: App, { host, port }: Settings): Promise<string> {
  await app.ready();
  await app.listen({ host, port }).catch((cause: unknown) => {
    throw new StartupError(
      (cause as NodeJS.ErrnoException).code === "EADDRINUSE"
        ? `Port ${port} is in use. Stop what uses it, or choose another PORT.`
        : `Cannot listen on HOST ${host} and PORT ${port}: ${reasonOf(cause)}.`,
      { cause },
    );
  });
  const url = new URL(app.listeningOrigin);
  if (host === "0.0.0.0" || host === "::") {
    const interfaces = Object.values(networkInterfaces()).flat();
    const shared = interfaces.find((each) => each?.family === "IPv4" && !each.internal);
    url.hostname = shared?.address ?? "127.0.0.1";
  }
  return url.origin;
}

/** Lets the requests under way finish, but waits neither on their keep-alive nor for ever. */
export async function stopListening(app: App): Promise<void> {
  const idle = setInterval(() => app.server.closeIdleConnections(), 50);
  const grace = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  try {
    await app.close();
  } finally {
    clearInterval(idle);
    clearTimeout(grace);
  }
}
