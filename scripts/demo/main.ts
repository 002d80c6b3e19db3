import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { openDatabase } from "../../apps/server/src/database/database";
import { startServer } from "../../apps/server/src/server";
import { readSettings } from "../../apps/server/src/settings";
import { openSession } from "../../apps/server/src/sign-in/accounts";
import { createSync } from "../../apps/server/src/sync/service";
import { buildWebApp } from "../lib/web-build";
import { fail } from "../lib/workspace";
import { seedDemo } from "./seed";

// Of the environment it takes only the port: never a real database, nor a sender.
const settings = readSettings({
  PORT: process.env.PORT ?? "3001",
  DATA_DIR: fileURLToPath(new URL("../../.demo", import.meta.url)),
});

async function seed() {
  // Opening first fails if another demo is using the folder.
  await (await openDatabase(settings)).close();
  await rm(settings.dataDir, { recursive: true });
  const database = await openDatabase(settings);
  let now = 0;
  const clock = { now: () => now, set: (instant: number) => void (now = instant) };
  const service = await createSync({ database, clock: clock.now, settings });
  const account = async (contact: string) => (await openSession(database, contact, now)).userId;
  return seedDemo({ service, clock, account, newId: randomUUID }, Date.now()).finally(() =>
    database.close(),
  );
}

console.log("Making up a group with four months of games…");
const [{ group, keeper }] = await Promise.all([seed(), buildWebApp()]).catch(fail);
const server = await startServer({ settings }).catch(fail);
console.log(`
The demo is at ${server.url}. Everyone in it is made up, and it starts afresh each time.
Sign in by e-mail; the code is printed here.

  Organizer   ${group.p(1).contact}
  Co-admin    ${group.p(2).contact}
  Player      ${group.p(13).contact}
  Goalkeeper  ${keeper.contact}
  Newcomer    any other address, at ${server.url}/j/${group.inviteCode}
`);
await new Promise((stop) => process.on("SIGINT", stop).on("SIGTERM", stop));
await server.close();
