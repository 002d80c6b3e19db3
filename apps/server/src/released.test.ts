import { readdirSync, readFileSync } from "node:fs";
import { mkdir } from "node:fs/promises";
import { PGlite } from "@electric-sql/pglite";
import { DAY, HOUR, Replica, upgradeOutbox, upgradeRows } from "@pelada/core";
import { readMigrationFiles } from "drizzle-orm/migrator";
import pg from "pg";
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import manifest from "../package.json" with { type: "json" };
import { openDatabase } from "./database/database";
import { clusterIn } from "./database/embedded";
import { MIGRATIONS_DIR } from "./paths";
import { readSettings } from "./settings";
import { NEW_SEAL } from "./sync/epoch";
import { LAYOUTS } from "./sync/tables";
import { createTestClock } from "./testing/test-clock";
import { createTestDatabase } from "./testing/test-database";
import { startTestServer } from "./testing/test-server";

const FIXTURES = new URL("../../../fixtures/", import.meta.url);
const versions = readdirSync(FIXTURES).filter((name) => /^\d/.test(name));

/**
 * What a migration does on purpose and `upgrades` does not tell, such as to a server's own table
 * or a due time. By table: what an old row becomes, or null if it goes.
 */
const REWRITTEN = {
  // A row that a migration adds takes its scope's next version.
  scopes: (row) => ({ ...row, version: expect.toSatisfy((version) => version >= row.version) }),
  series: (row) => ({ ...row, dueAt: row.makeAt }),
  noticeClaims: () => null,
};

/** A connection that runs no migration. */
async function connect({ DATABASE_URL, DATA_DIR }) {
  if (DATABASE_URL) {
    const client = new pg.Client(DATABASE_URL);
    await client.connect();
    const query = (sql) => client.query(sql);
    return { query, exec: query, close: () => client.end() };
  }
  await mkdir(DATA_DIR, { recursive: true });
  return PGlite.create(clusterIn(DATA_DIR));
}

/** Each table's rows by primary key, so that a migration may add columns and rows. */
async function contentsOf(query) {
  const tables = await query(`
    select conrelid::regclass::text as name, pg_get_constraintdef(oid) as key
    from pg_constraint where contype = 'p' and connamespace = 'public'::regnamespace`);
  const contents = {};
  for (const { name, key } of tables) {
    const [{ rows }] = await query(`
      select json_object_agg(${key.replace("PRIMARY KEY ", "")}::text, t) as rows from ${name} t`);
    contents[name.replaceAll('"', "")] = rows ?? {};
  }
  return contents;
}

/** The old fields that remain, as the phone's upgrade and REWRITTEN leave them. */
function expectedOf(released, protocol) {
  const all = Object.entries(released).flatMap(([table, rows]) =>
    Object.values(rows).flatMap((row) => (row.id ? { table, row } : [])),
  );
  const upgraded = new Map(
    upgradeRows(protocol, all).map(({ table, row }) => [table + row.id, row]),
  );
  const expected = {};
  for (const [table, rows] of Object.entries(released)) {
    for (const [key, old] of Object.entries(rows)) {
      const synced = table in LAYOUTS ? upgraded.get(table + old.id) : old;
      const row = synced && table in REWRITTEN ? REWRITTEN[table](synced) : synced;
      if (!row) continue;
      const kept = Object.entries(row).filter(([name]) => name in old);
      (expected[table] ??= {})[key] = Object.fromEntries(kept);
    }
  }
  return expected;
}

describe.each(versions)("a database left by %s", (version) => {
  const read = (name) => readFileSync(new URL(`${version}/${name}`, FIXTURES), "utf8");
  const { now, embeddedMajor, phone, protocol = 1 } = JSON.parse(read("release.json"));
  let database, released, applied;

  beforeAll(async () => {
    database = await createTestDatabase({ migrated: false });
    const raw = await connect(database.env);
    await raw.exec(`${read("server.sql")}; reset search_path`);
    // It stands for the database itself, which the server must not take for a restored dump.
    if (protocol > 1) await raw.exec(`update seal set "writtenBy" = ${NEW_SEAL}`);
    const query = async (sql) => (await raw.query(sql)).rows;
    released = await contentsOf(query);
    applied = await query(
      'select hash, created_at::float as "folderMillis" from drizzle.__drizzle_migrations order by id',
    );
    await raw.close();
  }, 180_000);
  afterAll(() => database.remove());

  test("had migrations that are still as released", () => {
    const current = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
    expect(current.slice(0, applied.length)).toMatchObject(applied);
  });

  test("keeps every row through the later migrations", async () => {
    const opened = await openDatabase(readSettings(database.env));
    try {
      const contents = await contentsOf((sql) => opened.query(sql));
      expect(contents).toMatchObject(expectedOf(released, protocol));
      if (!database.env.DATA_DIR) return;
      // Another major version of PostgreSQL cannot open the folders that hosts already have.
      const [{ server_version_num }] = await opened.query("show server_version_num");
      expect(Math.floor(server_version_num / 10_000)).toBe(embeddedMajor);
    } finally {
      await opened.close();
    }
  });

  test("serves that version's phone, accepts its unsent ops and carries on", async () => {
    const logged = vi.spyOn(console, "error").mockClear();
    onTestFinished(() => logged.mockRestore());
    const server = await startTestServer({ database, clock: createTestClock(now) });
    try {
      const { token, userId } = JSON.parse(phone.secrets.account);
      async function synced(saved) {
        const replica = new Replica(userId, saved, expect.unreachable);
        for (let more = true; more;) {
          const { body } = await server.call("POST", "/sync", { token, body: replica.request() });
          expect(body.results.filter(({ refusal }) => refusal)).toEqual([]);
          replica.receive(body);
          more = body.more;
        }
        return replica;
      }

      const held = JSON.parse(read("phone-rows.json"));
      const rows = upgradeRows(protocol, held);
      const cursors = phone.request.since ?? phone.request.cursors;
      // A later version takes none of its cursors, and this version takes them all.
      const stale = version === manifest.version ? [] : cursors;
      const reloaded = await synced({ rows: [], cursors: stale, outbox: [] });
      for (const { table, row } of rows) {
        const sent = reloaded.rows.get(table, row.id);
        const old = held.find((each) => each.table === table && each.row.id === row.id)?.row ?? row;
        const hint = `${table} needs an upgrade`;
        expect(Object.keys(row).sort(), hint).toEqual(Object.keys(sent ?? {}).sort());
        for (const name of Object.keys(row).filter((each) => each in old)) {
          // The server also dates the notices of games that the phone does not hold.
          const knowsMore = table === "notices" && name === "details";
          const expected = knowsMore ? expect.objectContaining(row[name]) : row[name];
          expect(sent[name], `${hint} of ${name}`).toEqual(expected);
        }
      }

      const unsent = { userId, rows, outbox: phone.outbox };
      const outbox = upgradeOutbox(protocol, unsent, expect.unreachable);
      const refused = outbox.filter(({ state }) => state === "refused");
      expect((await synced({ rows, cursors, outbox })).outbox).toEqual(refused);

      const charged = async () => (await server.database.query("select from charges")).length;
      const before = await charged();
      server.clock.advance(31 * DAY);
      await server.sync.sweep();
      expect(await charged()).toBeGreaterThan(before);
      expect(logged).not.toHaveBeenCalled();
    } finally {
      await server.close();
    }
  });
});

test("a 0.1.0 group whose monthly members came first keeps that rule, on the server and the phone", async () => {
  const database = await createTestDatabase({ migrated: false });
  onTestFinished(() => database.remove());
  const raw = await connect(database.env);
  await raw.exec(`${readFileSync(new URL("0.1.0/server.sql", FIXTURES), "utf8")};
    reset search_path; update groups set "monthlyFirstHours" = 30`);
  const released = await contentsOf(async (sql) => (await raw.query(sql)).rows);
  await raw.close();
  const opened = await openDatabase(readSettings(database.env));
  const migrated = await contentsOf((sql) => opened.query(sql)).finally(() => opened.close());

  const rowsOf = (contents) =>
    ["groups", "series", "sessions"].flatMap((table) =>
      Object.values(contents[table]).map((row) => ({ table, row })),
    );
  const rule = { placeRule: "monthlyFirst", firmDeadline: false, keeperPlaces: 0, opensOn: null };
  for (const rows of [rowsOf(migrated), upgradeRows(1, rowsOf(released))]) {
    const of = (name) => rows.flatMap(({ table, row }) => (table === name ? row : []));
    const games = of("sessions");
    expect(games.length).toBeGreaterThan(8);
    for (const game of games) expect(game.deadlineAt).toBe(game.startsAt - 30 * HOUR);
    for (const each of [...games, ...of("series").map(({ pattern }) => pattern)]) {
      const [hours, minutes] = each.startTime.split(":").map(Number);
      expect(each).toMatchObject({ ...rule, deadlineOn: (hours - 30) * 60 + minutes });
    }
  }
}, 180_000);
