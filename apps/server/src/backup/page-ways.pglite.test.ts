import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { callPath } from "@pelada/core";
import { callFor, foundQuinta } from "@pelada/core/testing";
import { expect, onTestFinished, test } from "vitest";
import { makeMessageLink } from "../notices/message-links";
import { Browser } from "../testing/browser";
import { linkedGroup } from "../testing/linked-group";
import { createTestDatabase } from "../testing/test-database";
import { startTestServer } from "../testing/test-server";
import { backUp } from "./backup";
import { restore } from "./restore";

test.each([
  ["its record", true],
  ["no record", false],
])("a restore with %s reopens no ended call or message's link", async (_, recorded) => {
  const folder = mkdtempSync(join(tmpdir(), "pelada-page-ways-"));
  const database = await createTestDatabase();
  let server = await startTestServer({ database });
  onTestFinished(async () => {
    await server.close().then(database.remove);
    rmSync(folder, { recursive: true });
  });
  const { clock, settings } = server;
  const place = { dataDir: settings.dataDir };
  const fc = await foundQuinta(server.backend, { players: 2 });
  const [ended, kept] = [await callFor(fc), await callFor(fc, { slot: 2 })];
  const player = await server.signIn(fc.p(2).contact);
  const sent = { userId: player.userId, noticeIds: [], urgent: false, sentAt: clock() };
  const secret = await makeMessageLink(server.database, sent);
  const file = join(folder, "backup.tar.gz");
  await backUp(place, file, clock());

  await fc.p(1).do("closeCall", { callId: ended.callId });
  const contact = "outro@example.com";
  await server.call("POST", "/auth/code", { body: { contact } });
  await player.call("POST", "/me/contacts", { body: { contact, code: server.lastCode(contact) } });
  await server.close();
  if (!recorded) rmSync(join(place.dataDir, "revoked"));
  await restore(place, file, async () => true, clock);

  server = await startTestServer({ database, clock });
  const open = (path) => new Browser(server.url).open(path);
  const isOpen = async ({ callId }) => (await open(callPath(callId))).text.includes("Arena Lapa");
  expect({
    ended: await isOpen(ended),
    kept: await isOpen(kept),
    message: (await open(`/p/parar/${secret}`)).status,
  }).toEqual({ ended: false, kept: true, message: 404 });
});

test.each([
  ["its record", true],
  ["no record", false],
])("a restore with %s leaves answers by link off, until an admin says", async (_, recorded) => {
  const folder = mkdtempSync(join(tmpdir(), "pelada-page-ways-"));
  const database = await createTestDatabase();
  let server = await startTestServer({ database });
  onTestFinished(async () => {
    await server.close().then(database.remove);
    rmSync(folder, { recursive: true });
  });
  const { clock, settings } = server;
  const place = { dataDir: settings.dataDir };
  const fc = await linkedGroup(server.backend, ["Zé"]);
  const [list, personal] = [await fc.listPath(), await fc.personalPath(fc.ids["Zé"])];
  const file = join(folder, "backup.tar.gz");
  await backUp(place, file, clock());

  await fc.owner.do("setListLinks", { enabled: false });
  await server.close();
  if (!recorded) rmSync(join(place.dataDir, "revoked"));
  await restore(place, file, async () => true, clock);
  server = await startTestServer({ database, clock });
  const status = async (path) => (await new Browser(server.url).open(path)).status;
  expect([await status(list), await status(personal)]).toEqual([404, 404]);

  clock.advance(1000);
  const input = { groupId: fc.groupId, enabled: true };
  const op = { id: randomUUID(), command: "setListLinks", input, actedAt: clock() };
  await server.sync.push(fc.owner.userId, [op]);
  await server.close();
  server = await startTestServer({ database, clock });
  expect([await status(list), await status(personal)]).toEqual([404, 200]);
});

test("a second restore of one backup leaves off what was turned off after the first", async () => {
  const folder = mkdtempSync(join(tmpdir(), "pelada-page-ways-"));
  const database = await createTestDatabase();
  let server = await startTestServer({ database });
  onTestFinished(async () => {
    await server.close().then(database.remove);
    rmSync(folder, { recursive: true });
  });
  const { clock, settings, backend } = server;
  const place = { dataDir: settings.dataDir };
  const fc = await linkedGroup(backend, ["Zé"]);
  const [list, personal] = [await fc.listPath(), await fc.personalPath(fc.ids["Zé"])];
  const file = join(folder, "backup.tar.gz");
  await backUp(place, file, clock());
  async function statusesOnceRestored() {
    await server.close();
    await restore(place, file, async () => true, clock);
    server = await startTestServer({ database, clock });
    backend.service = server.sync;
    const status = async (path) => (await new Browser(server.url).open(path)).status;
    return [await status(list), await status(personal)];
  }

  await fc.owner.do("replaceListLink", { key: randomUUID() });
  expect(await statusesOnceRestored()).toEqual([404, 200]);
  await fc.owner.do("setListLinks", { enabled: false });
  expect(await statusesOnceRestored()).toEqual([404, 404]);
});
