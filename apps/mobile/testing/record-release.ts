// The phone's half of `npm run fixtures`. Jest runs it, since only Jest can run the app here.
import { writeFileSync } from "node:fs";
import { request as httpRequest } from "node:http";
import { json } from "node:stream/consumers";
import { TABLE_NAMES } from "@pelada/core";
import { signIn, startApp } from "@/data/account";
import { createDevice } from "@/data/create-device";
import { prefer } from "@/data/preferences";
import { currentDevice } from "@/data/status";
import { quitApp } from "./app";
import { setOnline } from "./device";
import { secrets } from "./secure-store";
import { startStandIn } from "./server";
import { exportDatabase } from "./sqlite";

const { url, contact, code, refused, unsent, file, report } = JSON.parse(process.env.RECORD);

async function askRealServer(path, { token, body }) {
  const headers = { "content-type": "application/json" };
  if (token) headers.authorization = `Bearer ${token}`;
  const answer = await new Promise((resolve, reject) => {
    const sent = httpRequest(url + path, { method: "POST", headers }, resolve);
    sent.on("error", reject).end(JSON.stringify(body));
  });
  return { status: answer.statusCode, body: await json(answer) };
}

const rowsOf = ({ replica }) =>
  TABLE_NAMES.flatMap((table) => replica.rows.where(table, {}).map((row) => ({ table, row })));

test("records the phone", async () => {
  startStandIn().intercept = askRealServer;
  await startApp(async () => createDevice);
  prefer({ introSeen: true, language: "pt" });
  await signIn(contact, code);
  const device = currentDevice();
  for (const tap of refused) device.dispatch(...tap);
  await device.syncNow();

  const synced = new Set(rowsOf(device).map((entry) => JSON.stringify(entry)));
  setOnline(false);
  for (const tap of unsent) device.dispatch(...tap);
  const { outbox } = device.replica;
  expect(outbox.map(({ state }) => state)).toEqual([
    ...refused.map(() => "refused"),
    ...unsent.map(() => "waiting"),
  ]);

  // Without the guesses, which a later version may make differently.
  const rows = rowsOf(device).filter((entry) => synced.has(JSON.stringify(entry)));
  const facts = { now: Date.now(), outbox, request: device.replica.request(), rows };
  await quitApp();
  writeFileSync(file, exportDatabase("pelada.db"));
  writeFileSync(report, JSON.stringify({ secrets: Object.fromEntries(secrets), ...facts }));
});
