import { existsSync, mkdirSync, readdirSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { openDatabase } from "../database/database";
import { treasurerIn } from "../testing/treasurer";
import { peladaCommand } from "../testing/cli-process";
import { startServerProcess } from "../testing/server-process";
import { createTestDatabase } from "../testing/test-database";
import { startTestServer } from "../testing/test-server";
import { backUp } from "./backup";
import { restore } from "./restore";

async function freshPlace(options) {
  const place = await createTestDatabase(options);
  onTestFinished(place.remove);
  return { ...place, dataDir: place.env.DATA_DIR };
}

async function restored(file) {
  const { dataDir } = await freshPlace({ migrated: false });
  await restore({ dataDir }, file, async () => true);
  const database = await openDatabase({ dataDir });
  onTestFinished(() => database.close());
  return database;
}

test("pelada backup saves a server that is busy writing, and neither loses a commit", async () => {
  const database = await freshPlace();
  const treasurer = await treasurerIn(database);
  const server = await startTestServer({ database });
  onTestFinished(() => server.close());
  await treasurer.send(server.call, 100);
  const before = [...treasurer.acknowledged];

  const file = join(database.dataDir, "backup.tar.gz");
  let saved;
  const { run } = await peladaCommand();
  void run(["backup", file], database.env).then((result) => (saved = result));
  while (!saved) expect(await treasurer.send(server.call, 5)).toBe(200);

  expect(saved).toMatchObject({ exitCode: 0, stderr: "" });
  expect(await treasurer.missingFrom(server.database)).toEqual([]);
  const copy = await restored(file);
  expect(await treasurer.missingFrom(copy, before)).toEqual([]);
  // Each commit added five, so a copy that tore one would not divide.
  expect(await copy.query("select count(*) % 5 as torn from expenses")).toEqual([{ torn: 0 }]);
});

test("a backup that a vacuum and a checkpoint overtake begins again", async () => {
  const { dataDir } = await freshPlace();
  const database = await openDatabase({ dataDir });
  onTestFinished(() => database.close());
  await database.query("create table goals as select generate_series(1, 50000) as minute");
  const file = join(dataDir, "backup.tar.gz");

  const saving = backUp({ dataDir }, file, 0);
  await vi.waitUntil(() => existsSync(`${file}.pelada-partial`), { interval: 1, timeout: 30_000 });
  await database.query("delete from goals where minute > 90");
  await database.query("vacuum goals");
  await database.query("checkpoint");
  await saving;

  const [{ count }] = await (await restored(file)).query("select count(*) from goals");
  expect([90, 50_000]).toContain(count);
});

test("a backup that is interrupted leaves no file", async () => {
  const { dataDir, env } = await freshPlace();
  const folder = join(dataDir, "backups");
  mkdirSync(folder);
  const child = (await peladaCommand()).run(["backup", join(folder, "backup.tar.gz")], env);
  await vi.waitUntil(() => readdirSync(folder).length > 0, { interval: 1, timeout: 60_000 });
  child.kill("SIGINT");
  expect((await child).exitCode).toBe(1);
  expect(readdirSync(folder)).toEqual([]);
});

test("what a killed backup had written goes with the next, unlike a running one's", async () => {
  const { dataDir, env } = await freshPlace();
  const folder = join(dataDir, "backups");
  mkdirSync(folder);
  const child = (await peladaCommand()).run(["backup", join(folder, "monday.tar.gz")], env);
  const written = () => readdirSync(folder).some((name) => statSync(join(folder, name)).size > 0);
  await vi.waitUntil(written, { interval: 1, timeout: 60_000 });
  child.kill("SIGSTOP");
  writeFileSync(join(folder, "film.partial"), "");
  await backUp({ dataDir }, join(folder, "tuesday.tar.gz"), 0);
  expect(readdirSync(folder)).toContain("monday.tar.gz.pelada-partial");

  child.kill("SIGKILL");
  await child;
  await backUp({ dataDir }, join(folder, "wednesday.tar.gz"), 0);
  expect(readdirSync(folder)).toEqual(["film.partial", "tuesday.tar.gz", "wednesday.tar.gz"]);
});

test("what a killed snapshot had written is gone once the server is back", async () => {
  const database = await freshPlace();
  const folder = join(database.dataDir, "snapshots");
  mkdirSync(folder);
  writeFileSync(join(folder, "2027-05-01.tar.gz"), "");
  const killed = await startServerProcess({ database, now: Date.now() });
  killed.snapshot().catch(() => {});
  await vi.waitUntil(() => readdirSync(folder).length > 1, { interval: 1, timeout: 30_000 });
  await killed.kill();

  await (await startTestServer({ database })).close();
  expect(readdirSync(folder)).toEqual(["2027-05-01.tar.gz"]);
});
