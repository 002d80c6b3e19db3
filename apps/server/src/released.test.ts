import { readdirSync, readFileSync } from "node:fs";
import { mkdir } from "node:fs/promises";
import { PGlite } from "@electric-sql/pglite";
import { DAY } from "@pelada/core";
import { readMigrationFiles } from "drizzle-orm/migrator";
import pg from "pg";
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { openDatabase } from "./database/database";
import { clusterIn } from "./database/embedded";
import { MIGRATIONS_DIR } from "./paths";
import { readSettings } from "./settings";
import { createTestClock } from "./testing/test-clock";
import { createTestDatabase } from "./testing/test-database";
import { startTestServer } from "./testing/test-server";

const FIXTURES = new URL("../../../fixtures/", import.meta.url);
const versions = readdirSync(FIXTURES).filter((name) => /^\d/.test(name));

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
    contents[name] = rows;
  }
  return contents;
}

describe.each(versions)("a database left by %s", (version) => {
  const read = (name) => readFileSync(new URL(`${version}/${name}`, FIXTURES), "utf8");
  const { now, embeddedMajor, phone } = JSON.parse(read("release.json"));
  let database, released, applied;

  beforeAll(async () => {
    database = await createTestDatabase({ migrated: false });
    const raw = await connect(database.env);
    await raw.exec(`${read("server.sql")}; reset search_path`);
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
      expect(await contentsOf((sql) => opened.query(sql))).toMatchObject(released);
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
      const { token } = JSON.parse(phone.secrets.account);
      const sync = async (body) => (await server.call("POST", "/sync", { token, body })).body;

      const pulled = new Map();
      const cursors = new Map();
      for (let more = true; more;) {
        const answer = await sync({ ...phone.request, ops: [], cursors: [...cursors.values()] });
        for (const { cursor, rows } of answer.pages) {
          cursors.set(cursor.scope, cursor);
          for (const entry of rows) pulled.set(entry.table + entry.row.id, entry);
        }
        more = answer.more;
      }
      for (const entry of JSON.parse(read("phone-rows.json"))) {
        expect(pulled.get(entry.table + entry.row.id)).toMatchObject(entry);
      }

      const { results } = await sync(phone.request);
      expect(results).toEqual(phone.request.ops.map(({ id }) => ({ id, refusal: null })));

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
