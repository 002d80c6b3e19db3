import fs from "node:fs";
import { join } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest";
import { durableOptions } from "../../embedded/durable";
import { readSettings } from "../settings";
import { createTestDatabase } from "../testing/test-database";
import { openDatabase } from "./database";

let place, database;
beforeAll(async () => {
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  place = await createTestDatabase();
  database = await openDatabase(readSettings(place.env));
  await database.query("create table goals (minute int)");
});
afterAll(async () => {
  await database.close();
  await place.remove();
  vi.useRealTimers();
});

test("each commit syncs the write-ahead log before it resolves", async () => {
  // Opened in this thread, where its calls can be seen.
  const copy = await createTestDatabase();
  const database = await PGlite.create(durableOptions(join(copy.env.DATA_DIR, "database")));
  onTestFinished(() => database.close().then(copy.remove));
  await database.query("create table goals (minute int)");
  const log = join(copy.env.DATA_DIR, "database", "pg_wal");
  const fsync = vi.spyOn(fs, "fsyncSync");
  onTestFinished(() => fsync.mockRestore());
  for (let minute = 0; minute < 5; minute++) {
    await database.transaction(async (tx) => {
      await tx.query("insert into goals values ($1)", [minute]);
      fsync.mockClear();
    });
    const synced = fsync.mock.calls.map(([descriptor]) => fs.fstatSync(descriptor).ino);
    const logFiles = fs.readdirSync(log).map((name) => fs.statSync(join(log, name)).ino);
    expect(synced.filter((inode) => logFiles.includes(inode))).not.toEqual([]);
  }
});

test("a second server is kept out of the folder", async () => {
  await expect(openDatabase(readSettings(place.env))).rejects.toThrow(
    /Another Pelada server is using/,
  );
});

test("using the database inside its own transaction fails rather than hangs", async () => {
  for (const misuse of [
    () => database.query("select 1"),
    () => database.orm.execute("select 1"),
    () => database.transaction([], async () => undefined),
  ]) {
    await expect(database.transaction([], misuse)).rejects.toThrow();
  }
  expect(await database.query("select 1 as up")).toEqual([{ up: 1 }]);
});

test("it is vacuumed and checkpointed as it runs", async () => {
  const checkpoint = () =>
    database.query("select checkpoint_lsn::text from pg_control_checkpoint()");
  await database.query("insert into goals select generate_series(1, 5000)");
  await database.query("delete from goals");
  const before = await checkpoint();
  vi.advanceTimersByTime(30 * 60_000);
  await vi.waitFor(async () => expect(await checkpoint()).not.toEqual(before), 20_000);
  expect(await database.query("select pg_relation_size('goals') as bytes")).toEqual([{ bytes: 0 }]);
});

test("a first start that was cut short is begun again", async () => {
  const fresh = await createTestDatabase({ migrated: false });
  fs.mkdirSync(join(fresh.env.DATA_DIR, "database.new"), { recursive: true });
  fs.writeFileSync(join(fresh.env.DATA_DIR, "database.new", "PG_VERSION"), "18");
  const opened = await openDatabase(readSettings(fresh.env));
  expect(await opened.query("select count(*) from accounts")).toEqual([{ count: 0 }]);
  await opened.close();
  await fresh.remove();
});
