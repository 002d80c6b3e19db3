import { mkdtemp, readdir, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { DAY, TABLE_NAMES } from "@pelada/core";
import { foundQuinta, withKeepers } from "@pelada/core/testing";
import { afterAll, beforeAll, expect, it } from "vitest";
import { createTestDatabase } from "../testing/test-database";
import { startTestServer } from "../testing/test-server";
import { backUp } from "./backup";
import { restore } from "./restore";
import { keepDailySnapshot } from "./snapshots";

// The embedded database is made here; PostgreSQL is where it moves to.
let folder, dataDir, file, server, fc, phone, asBackedUp;
const rowsOf = ({ rows }) => TABLE_NAMES.map((table) => rows.where(table, {}));
const yes = async () => true;

async function start(database = { env: { DATA_DIR: dataDir } }) {
  const started = await startTestServer({ database, clock: server?.clock });
  if (fc) fc.backend.service = started.sync;
  return (server = started);
}

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), "pelada-backup-"));
  [dataDir, file] = [join(folder, "data"), join(folder, "backup.tar.gz")];
  fc = await foundQuinta((await start()).backend, { players: 4 });
  await fc.at("11/05 09:00");
  await fc.confirm(fc.p(3));
  const { k1, book } = await withKeepers(fc);
  await book(k1);
  phone = await fc.p(1).phone();
  asBackedUp = rowsOf(phone);
  await server.close();
  await backUp({ dataDir }, file, server.clock());
}, 180_000);

afterAll(async () => {
  await server.close();
  await rm(folder, { recursive: true, force: true });
});

it("says what a restore undoes; afterwards a device ends equal to the server and keeps its outbox", async () => {
  await start();
  await fc.confirm(fc.p(4));
  await phone.sync();
  phone.tap("setRating", { membershipId: fc.p(3).id, rating: 5 });
  await server.close();

  const warnings = [];
  await restore({ dataDir }, file, async (warning) => warnings.push(warning) > 0);
  await start();
  await fc.confirm(fc.p(2), fc.p(1));
  await phone.sync();

  expect(warnings).toEqual([expect.stringContaining("undoes everything since 2027-05-11T12:00")]);
  expect(phone.rows.where("attendances", { membershipId: fc.p(4).id })).toEqual([]);
  expect(phone.rows.get("memberships", fc.p(3).id).rating).toBe(5);
  expect(rowsOf(phone)).toEqual(rowsOf(await fc.p(1).phone()));
}, 180_000);

it("keeps the last seven daily snapshots of a running server", async () => {
  const snapshots = join(dataDir, "snapshots");
  await keepDailySnapshot({ dataDir }, server.clock());
  for (let day = 1; day <= 6; day++) await writeFile(join(snapshots, `2027-05-0${day}.tar.gz`), "");
  await keepDailySnapshot({ dataDir }, server.clock() + DAY);
  const kept = await readdir(snapshots);
  expect([kept.length, kept[0], kept[6]]).toEqual([7, "2027-05-02.tar.gz", "2027-05-12.tar.gz"]);

  const before = rowsOf(await fc.p(1).phone());
  await server.close();
  await restore({ dataDir }, join(snapshots, kept[6]), yes);
  await start();
  expect(rowsOf(await fc.p(1).phone())).toEqual(before);
  await server.close();
}, 180_000);

it("overwrites no file, and restores nothing that is not a backup", async () => {
  await expect(backUp({ dataDir }, file, 0)).rejects.toThrow("exists already");
  await writeFile(join(folder, "notes.txt"), "1. Caio");
  await expect(restore({ dataDir }, join(folder, "notes.txt"), yes)).rejects.toThrow(
    "Nothing was changed",
  );
});

it("leaves no half-written backup to keep a disk full", async () => {
  const full = Object.assign(new Error("No space"), { code: "ENOSPC" });
  const signal = AbortSignal.abort(full);
  const big = join(folder, "big.tar.gz");
  await expect(backUp({ dataDir }, big, 0, signal)).rejects.toThrow("Cannot write");
  expect((await readdir(folder)).filter((name) => name.startsWith("big"))).toEqual([]);
});

it("moves to an empty PostgreSQL, and never over one in use", async () => {
  const target = await createTestDatabase({ migrated: false });
  const place = { dataDir, databaseUrl: target.env.DATABASE_URL };
  await restore(place, file, yes);
  await start(target);

  expect(rowsOf(await phone.sync())).toEqual(asBackedUp);
  await expect(restore(place, file, yes)).rejects.toThrow("is in use");
  await server.close();
  await target.remove();
}, 180_000);
