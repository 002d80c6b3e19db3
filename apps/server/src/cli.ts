#!/usr/bin/env node
// First, since it compiles only the schemas that are made after it.
import "zod/compile";
import { createInterface } from "node:readline/promises";
import { backUp } from "./backup/backup";
import { restore } from "./backup/restore";
import { startServer } from "./server";
import { readSettings } from "./settings";
import { StartupError } from "./startup-error";

const USAGE = `Usage:
  pelada serve         Run the server and the browser app
  pelada backup FILE   Save the embedded database, whether or not the server is running
  pelada restore FILE  Go back to a backup; with DATABASE_URL, copy it into an empty PostgreSQL

Settings are environment variables: see docs/settings.md.`;

/** Asks at a terminal. A script that names the file has already decided. */
async function confirm(warning: string): Promise<boolean> {
  console.log(warning);
  if (!process.stdin.isTTY) return true;
  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  const answer = await terminal.question("Go on? [y/N] ").finally(() => terminal.close());
  return /^\s*y(es)?\s*$/i.test(answer);
}

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const server = await startServer({ settings });
  // Ctrl-C under npm arrives twice, so a repeated signal must not cut the shutdown short.
  const stopped = new Promise((stop) => process.on("SIGINT", stop).on("SIGTERM", stop));

  console.log(`Pelada is running at ${server.url}`);
  if (settings.publicUrl) console.log(`Its public address is ${settings.publicUrl}`);
  else if (!settings.smtpUrl || !settings.smsWebhookUrl) {
    console.log("Sign-in codes that have no sender are printed here.");
  }
  await stopped;
  await server.close();
  // A frozen database or mail server never hangs up, and its sockets would keep the process alive.
  process.exit();
}

/** Ctrl-C takes the unfinished file with it. */
function backUpUntilStopped(file: string): Promise<string> {
  const stopping = new AbortController();
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => stopping.abort());
  return backUp(readSettings(process.env), file, Date.now(), stopping.signal);
}

const [command = "", file, ...rest] = process.argv.slice(2);
try {
  const withFile = file !== undefined && rest.length === 0;
  if (command === "serve" && file === undefined) await serve();
  else if (command === "backup" && withFile) console.log(await backUpUntilStopped(file));
  else if (command === "restore" && withFile)
    console.log(await restore(readSettings(process.env), file, confirm));
  else if (["help", "--help", "-h"].includes(command)) console.log(USAGE);
  else throw new StartupError(USAGE);
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
