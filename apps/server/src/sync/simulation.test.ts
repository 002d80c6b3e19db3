import { TABLE_NAMES } from "@pelada/core";
import { Dice, memoryBackend, PLAYS, repeatableIds, simulate } from "@pelada/core/testing";
import fc from "fast-check";
import { afterAll, beforeAll, expect, inject, it } from "vitest";
import { createSyncService } from "@pelada/core";
import { openDatabase } from "../database/database";
import { readSettings } from "../settings";
import { createTestDatabase } from "../testing/test-database";
import { LAYOUTS } from "./tables";
import { openStore } from "./store";

const TURNS = 140;
const SEEDS = inject("template").driver === "pglite" ? [1] : [1, 2, 3];

let place, database;
beforeAll(async () => {
  place = await createTestDatabase();
  database = await openDatabase(readSettings(place.env));
});
afterAll(async () => {
  await database.close();
  await place.remove();
});

async function emptyBackend() {
  const names = TABLE_NAMES.map((table) => LAYOUTS[table].name);
  await database.query(`truncate ${names.join()}, scopes, devices, deletions cascade`);
  const { clock, account } = memoryBackend();
  const store = await openStore(database);
  const service = createSyncService({
    store,
    clock: clock.now,
    pageRows: 25,
    isOutage: () => true,
    report() {},
  });
  return { service, clock, account, newId: repeatableIds() };
}

async function rowsAtTheEnd(backend, focus, seed) {
  const [numbers] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), { seed, numRuns: 1 });
  const phones = await simulate(backend, {
    focus,
    turns: TURNS,
    dice: new Dice(() => numbers.next().value),
  });
  return phones.map(({ rows }) =>
    Object.fromEntries(TABLE_NAMES.map((table) => [table, rows.where(table, {})])),
  );
}

it.each(Object.keys(PLAYS))(
  "phones mostly busy with %s end with the same rows on the database as in memory",
  async (focus) => {
    for (const seed of SEEDS) {
      const inMemory = await rowsAtTheEnd(memoryBackend({ pageRows: 25 }), focus, seed);
      expect(await rowsAtTheEnd(await emptyBackend(), focus, seed)).toEqual(inMemory);
    }
  },
  300_000,
);
