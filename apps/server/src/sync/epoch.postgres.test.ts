import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { promisify } from "node:util";
import { attendanceIdOf, MINUTE, TABLE_NAMES } from "@pelada/core";
import { foundQuinta } from "@pelada/core/testing";
import type { Backend, Phone } from "@pelada/core/testing";
import { expect, it, onTestFinished, vi } from "vitest";
import { openDatabase } from "../database/database";
import { readSettings } from "../settings";
import { createTestClock } from "../testing/test-clock";
import { createTestDatabase } from "../testing/test-database";
import type { TestDatabase } from "../testing/test-database";
import { Outage } from "./outage";
import { createSync } from "./service";

const run = promisify(execFile);
const urlOf = (place: TestDatabase) => place.env.DATABASE_URL ?? "";
const rowsOn = ({ rows }: Phone) => TABLE_NAMES.map((table) => rows.where(table, {}));

function psql(url: string, script: string) {
  const running = run("psql", ["--set=ON_ERROR_STOP=1", "--quiet", url]);
  running.child.stdin?.end(script);
  return running;
}

/** Quinta FC at the court, with the phones of its owner and of a player, on a server to replace. */
async function atTheCourt() {
  vi.spyOn(console, "warn").mockImplementation(() => undefined);
  const clock = createTestClock();
  const afterRestore = vi.fn(() => Promise.resolve());
  async function start(place: TestDatabase) {
    const settings = readSettings(place.env);
    const database = await openDatabase(settings);
    onTestFinished(() => database.close());
    return { database, service: await createSync({ database, clock, settings, afterRestore }) };
  }
  const place = await createTestDatabase();
  onTestFinished(() => place.remove());
  clock.set("2027-05-01");
  const { service, database } = await start(place);
  const backend: Backend = {
    service,
    clock: { now: clock, set: (instant) => clock.set(instant) },
    account: () => Promise.resolve(randomUUID()),
    newId: randomUUID,
  };
  const fc = await foundQuinta(backend, { players: 5 });
  await fc.at("13/05 19:45");
  const [owner, player] = [await fc.p(1).phone(), await fc.p(5).phone()];
  return {
    ...fc,
    place,
    database,
    afterRestore,
    owner,
    player,
    restartOn: async (other: TestDatabase) => (backend.service = (await start(other)).service),
    async checkIn(n: number) {
      clock.advance(MINUTE);
      owner.tap("checkIn", { membershipId: fc.p(n).id, checkedIn: true });
      await owner.sync();
      await player.sync();
    },
    isIn: (n: number) =>
      player.rows.get("attendances", attendanceIdOf(fc.sessionId, fc.p(n).id))?.checkedIn ?? false,
  };
}

it("notices a dump that psql loads under it, once it has all loaded", async () => {
  const { place, checkIn, isIn, owner, player, afterRestore, backend, p } = await atTheCourt();
  const dump = async (...parts: string[]) =>
    (await run("pg_dump", [...parts.map((part) => `--section=${part}`), urlOf(place)])).stdout;
  const [rows, keys] = [await dump("pre-data", "data"), await dump("post-data")];
  await checkIn(3);

  await psql(urlOf(place), `drop schema public, drizzle cascade; create schema public; ${rows}`);
  await expect(player.sync()).rejects.toThrow(Outage);
  await backend.service.sweep();
  expect(afterRestore).not.toHaveBeenCalled();

  await psql(urlOf(place), keys);
  await backend.service.sweep();
  expect(afterRestore).toHaveBeenCalledOnce();
  // The versions climb past the phone's cursor again, with other rows.
  for (const n of [2, 4]) await p(2).do("checkIn", { membershipId: p(n).id, checkedIn: true });
  await player.sync();
  expect([isIn(2), isIn(3), player.progress.wentBack]).toEqual([true, false, true]);
  expect(rowsOn(player)).toEqual(rowsOn(await p(5).phone()));

  await owner.sync();
  await player.sync();
  expect(isIn(3)).toBe(true);
  expect(afterRestore).toHaveBeenCalledOnce();
});

it("notices at its start a dump that was loaded into a new database", async () => {
  const { place, checkIn, isIn, player, afterRestore, restartOn } = await atTheCourt();
  const { stdout } = await run("pg_dump", [urlOf(place)]);
  await checkIn(3);
  const fresh = await createTestDatabase({ migrated: false });
  onTestFinished(() => fresh.remove());
  await psql(urlOf(fresh), stdout);

  await restartOn(fresh);
  expect(afterRestore).toHaveBeenCalledOnce();
  await player.sync();
  expect([isIn(3), player.progress.wentBack]).toEqual([false, true]);
});

it("notices a copy of the database's files when a phone shows a receipt for what is gone", async () => {
  const { place, checkIn, isIn, owner, player, afterRestore, restartOn } = await atTheCourt();
  await checkIn(2);
  const url = new URL(urlOf(place));
  const name = url.pathname.slice(1);
  await psql(
    new URL("/postgres", url).href,
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}';
     create database ${name}_copy template ${name}`,
  );
  await checkIn(3);

  await restartOn({ ...place, env: { DATABASE_URL: `${url.href}_copy` } });
  expect(afterRestore).not.toHaveBeenCalled();
  await expect(owner.sync()).rejects.toThrow(Outage);
  expect(afterRestore).toHaveBeenCalledOnce();
  await player.sync();
  expect([isIn(2), isIn(3), player.progress.wentBack]).toEqual([true, false, true]);

  await owner.sync();
  await player.sync();
  expect(isIn(3)).toBe(true);
  expect(afterRestore).toHaveBeenCalledOnce();
});

it("takes no restart, vacuum or phone's own claim for a restore", async () => {
  const { place, database, checkIn, owner, player, afterRestore, restartOn, backend } =
    await atTheCourt();
  await checkIn(3);
  await database.query("vacuum (full, freeze) seal");
  await restartOn(place);

  const { device, ...request } = owner.request();
  for (const claim of [
    { seq: 99 },
    { id: randomUUID() },
    { seq: 99, receipt: "9999999999999.x" },
  ]) {
    await backend.service.sync({ ...request, device: device && { ...device, ...claim } });
  }
  await player.sync();
  expect(afterRestore).not.toHaveBeenCalled();
  expect(player.progress.wentBack).toBe(false);
});
