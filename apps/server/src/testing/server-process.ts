import { fork } from "node:child_process";
import { once } from "node:events";
import type { Environment } from "../settings";
import { callerOf } from "./client";
import type { TestDatabase } from "./test-database";

/** A real server in a process of its own, with its clock stopped at `now`: for races and crashes. */
export async function startServerProcess(options: {
  database: TestDatabase;
  now: number;
  env?: Environment;
}) {
  const child = fork(new URL("server-process-entry.ts", import.meta.url), [String(options.now)], {
    cwd: import.meta.dirname,
    execArgv: ["--import", "tsx"],
    env: { PORT: "0", ...options.database.env, ...options.env },
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
  const exited = once(child, "exit");
  const nextMessage = () =>
    Promise.race([
      once(child, "message").then(([message]) => String(message)),
      exited.then(() => Promise.reject(new Error("The server process ended."))),
    ]);
  const url = await nextMessage();

  return {
    url,
    pid: child.pid,
    call: callerOf(url),
    async setClock(now: number) {
      child.send(now);
      await nextMessage();
    },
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
