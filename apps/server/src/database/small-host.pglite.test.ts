import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { readSettings } from "../settings";
import { treasurerIn } from "../testing/treasurer";
import { peladaCommand } from "../testing/cli-process";
import { startServerProcess } from "../testing/server-process";
import { createTestDatabase } from "../testing/test-database";
import { openDatabase } from "./database";

const KB = 1024;
const MB = 1024 * KB;

async function freshPlace(options) {
  const place = await createTestDatabase(options);
  onTestFinished(place.remove);
  return place;
}

async function opened(place) {
  const database = await openDatabase(readSettings(place.env));
  onTestFinished(() => database.close());
  return database;
}

/** Serves from a disk that has `free` bytes left. */
async function serveOnSmallDisk(place, free) {
  const { DATA_DIR } = place.env;
  const DISK_SIZE_FILE = `${DATA_DIR}.size`;
  function leaveFree(bytes) {
    const sizes = readdirSync(DATA_DIR, { recursive: true })
      .map((name) => statSync(join(DATA_DIR, name)))
      .map((stats) => (stats.isFile() ? stats.size : 0));
    writeFileSync(DISK_SIZE_FILE, String(sizes.reduce((a, b) => a + b, bytes)));
  }
  leaveFree(500 * MB);
  const NODE_OPTIONS = `--require "${join(import.meta.dirname, "../testing/small-disk.cjs")}"`;
  const server = await (await peladaCommand()).serve({ DATA_DIR, DISK_SIZE_FILE, NODE_OPTIONS });
  leaveFree(free);
  const health = async () => (await server.call("GET", "/health")).status;
  return { ...server, leaveFree, health };
}

async function writeUntilRefused(treasurer, server) {
  let status = 200;
  while (status === 200) status = await treasurer.send(server.call, 100);
  return status;
}

test("a disk that fills gives 503 and a log line; with room again, it serves and has lost nothing", async () => {
  const place = await freshPlace();
  const treasurer = await treasurerIn(place);
  const server = await serveOnSmallDisk(place, 12 * MB);
  expect(await server.health()).toBe(200);
  expect(await treasurer.send(server.call, 100)).toBe(200);

  // Less than a piece of log takes, and to PostgreSQL a log that cannot grow is a panic.
  server.leaveFree(900 * KB);
  expect(await writeUntilRefused(treasurer, server)).toBe(503);
  expect(await server.health()).toBe(503);
  await server.printed(/stopped, and will start again: .*No space left on device/);

  server.leaveFree(500 * MB);
  await expect.poll(() => treasurer.send(server.call)).toBe(200);
  expect(await server.health()).toBe(200);
  server.child.kill("SIGTERM");
  expect((await server.child).exitCode).toBe(0);
  expect(await treasurer.missingFrom(await opened(place))).toEqual([]);
});

test("with 300 KB free it is unhealthy, and it stops on SIGTERM while the disk is full", async () => {
  const place = await freshPlace();
  const treasurer = await treasurerIn(place);
  const server = await serveOnSmallDisk(place, 300 * KB);
  expect(await server.health()).toBe(503);
  expect(await writeUntilRefused(treasurer, server)).toBe(503);
  server.child.kill("SIGTERM");
  expect((await server.child).exitCode).toBe(0);
  expect(await treasurer.missingFrom(await opened(place))).toEqual([]);
});

test("the event loop turns while a statement runs", async () => {
  const database = await opened(await freshPlace());
  let turns = 0;
  const turning = setInterval(() => turns++, 1);
  await database.query("select count(*) from generate_series(1, 1000000)");
  clearInterval(turning);
  expect(turns).toBeGreaterThan(1);
});

test("a frozen server keeps its folder, and a killed one frees it at once", async () => {
  const database = await freshPlace();
  const server = await startServerProcess({ database, now: Date.now() });
  onTestFinished(server.kill);
  process.kill(server.pid, "SIGSTOP");
  await expect(opened(database)).rejects.toThrow("Another Pelada server is using");
  await server.kill();
  expect(await (await opened(database)).query("select 1 as up")).toEqual([{ up: 1 }]);
});

// Only Linux keeps a process's peak.
test.runIf(process.platform === "linux")("a first start and a snapshot fit in 512 MB", async () => {
  const database = await freshPlace({ migrated: false });
  const server = await startServerProcess({ database, now: Date.now() });
  onTestFinished(server.kill);
  await server.snapshot();
  expect(readdirSync(join(database.env.DATA_DIR, "snapshots"))).toHaveLength(1);
  const [, peak] = /VmHWM:\s+(\d+) kB/.exec(readFileSync(`/proc/${server.pid}/status`, "utf8"));
  expect(peak * KB).toBeLessThan(512 * MB);
});
