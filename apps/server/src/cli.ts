#!/usr/bin/env node
import { startServer } from "./server";
import { readSettings } from "./settings";
import { StartupError } from "./startup-error";

const USAGE = `Usage: pelada serve

Runs the server and the browser app. Settings are environment variables: see docs/settings.md.`;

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
}

const command = process.argv.slice(2).join(" ");
try {
  if (command === "serve") await serve();
  else if (["help", "--help", "-h"].includes(command)) console.log(USAGE);
  else throw new StartupError(USAGE);
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
