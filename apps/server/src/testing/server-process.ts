import { fork } from "node:child_process";
import { once } from "node:events";
import { bundleServer } from "../../build";
import type { Environment } from "../settings";
import { callerOf } from "./client";
import { withDataDir } from "./data-dir";
import type { TestDatabase } from "./test-database";

let bundle: Promise<string> | undefined;

/**
 * A real server, bundled as the package's is, in a process of its own and with its clock stopped
 * at `now`: for races, crashes and benchmarks.
 */
export async function startServerProcess(options: {
  database: TestDatabase;
  now: number;
  env?: Environment;
  /** It will not live to gain from optimizing the embedded database, which is most of a start. */
  shortLived?: boolean;
}) {
  bundle ??= bundleServer("src/testing/server-process-entry.ts", ".cache/server-process.js");
  const child = fork(await bundle, [String(options.now)], {
    cwd: import.meta.dirname,
    execArgv: options.shortLived ? ["--liftoff-only"] : [],
    env: { PORT: "0", ...withDataDir(options.database.env), ...options.env },
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
  const exited = once(child, "exit");
  const nextMessage = () =>
    Promise.race([
      once(child, "message").then(([message]) => String(message)),
      exited.then(() => Promise.reject(new Error("The server process ended."))),
    ]);
  const url = await nextMessage();
  async function order(what: number | string): Promise<void> {
    child.send(what);
    await nextMessage();
  }

  return {
    url,
    pid: child.pid,
    call: callerOf(url),
    setClock: (now: number) => order(now),
    /** These two do at once what the server does at intervals. */
    sweep: () => order("sweep"),
    snapshot: () => order("snapshot"),
    /** `kill -9`. */
    async kill() {
      child.kill("SIGKILL");
      await exited;
    },
    async close() {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
}
