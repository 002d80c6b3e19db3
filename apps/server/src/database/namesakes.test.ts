import { foundQuinta } from "@pelada/core/testing";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { expect, it, onTestFinished } from "vitest";
import { MIGRATIONS_DIR } from "../paths";
import { startTestServer } from "../testing/test-server";

const PEOPLE = [
  ["Beto", ""],
  ["José Silva", "Zé"],
  ["José Souza", "ZÉ"],
  ["Ze", ""],
  ["José Silva", "Zé"],
  ["Leonardo da Silva Dias", "Léo"],
  ["Leonardo da Silva Reis", "Léo"],
];

it("the migration marks the namesakes of an older database as the rule does", async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const profile = (n) => ({ name: PEOPLE[n - 1][0], nickname: PEOPLE[n - 1][1] });
  const fc = await foundQuinta(server.backend, { players: PEOPLE.length, profile });
  for (const n of [5, 7]) await fc.p(n).do("leaveGroup");
  const marks = () => server.database.query("select id, namesake from memberships order by id");
  const byRule = await marks();
  expect(byRule.filter(({ namesake }) => namesake !== null)).toHaveLength(5);

  await server.database.query("update memberships set namesake = null");
  const backfill = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR })
    .flatMap(({ sql }) => sql)
    .find((statement) => statement.includes('SET "namesake"'));
  await server.database.query(backfill);
  expect(await marks()).toEqual(byRule);
});
