import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { upgradeOutbox, upgradeRows } from "@pelada/core";
import { screen } from "@testing-library/react-native";
import { quitApp, renderApp } from "@/testing/app";
import { setOnline } from "@/testing/device";
import { secrets } from "@/testing/secure-store";
import { startStandIn } from "@/testing/server";
import { importDatabase } from "@/testing/sqlite";
import { startApp } from "./account";
import { createDevice } from "./create-device";
import { LocalStore } from "./local-store";
import { currentDevice } from "./status";

const FIXTURES = join(__dirname, "../../../fixtures");
const versions = readdirSync(FIXTURES).filter((name) => /^\d/.test(name));

// The server's released.test.ts takes over where this ends: it has the same ops accepted.
test.each(versions)(
  "a phone left by %s opens whole, and sends what it had not",
  async (version) => {
    const read = (name) => readFileSync(join(FIXTURES, version, name));
    const { phone, protocol = 1 } = JSON.parse(read("release.json"));
    await importDatabase("pelada.db", read("phone.db"));
    for (const entry of Object.entries(phone.secrets)) secrets.set(...entry);
    jest.spyOn(Date, "now").mockReturnValue(phone.now);
    const sent = [];
    startStandIn().intercept = (_path, request) => {
      sent.push(request);
      return { status: 503, body: { error: "unavailable" } };
    };

    setOnline(false);
    await startApp(async () => createDevice);
    const device = currentDevice();
    const rows = upgradeRows(protocol, JSON.parse(read("phone-rows.json")));
    for (const { table, row } of rows) {
      expect({ table, row: device.replica.rows.get(table, row.id) }).toMatchObject({ table, row });
    }
    const { userId, outbox } = device.replica;
    // The recorded rows leave out those that an unsent op had changed, which its upgrade reads.
    const stored = await (await LocalStore.open(userId)).loadCurrent();
    const held = { userId, rows: [...rows, ...stored.rows], outbox: phone.outbox };
    const upgraded = upgradeOutbox(protocol, held, () => {});
    expect(outbox).toMatchObject(upgraded);
    const { ops } = device.replica.request();
    expect(ops.map(({ id }) => id)).toEqual(phone.request.ops.map(({ id }) => id));

    await quitApp();
    setOnline(true);
    await renderApp(null, null);
    expect(await screen.findAllByText(/Quinta FC/)).not.toHaveLength(0);
    const { token } = JSON.parse(phone.secrets.account);
    expect(sent[0].token).toBe(token);
    // Showing a screen may queue more behind them.
    expect(sent[0].body.ops.slice(0, ops.length)).toEqual(ops);
  },
);
