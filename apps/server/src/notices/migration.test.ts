import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { upgradeRows } from "@pelada/core";
import { foundQuinta, withKeepers } from "@pelada/core/testing";
import { expect, onTestFinished, test } from "vitest";
import { MIGRATIONS_DIR } from "../paths";
import { startTestServer } from "../testing/test-server";

const file = readdirSync(MIGRATIONS_DIR).find((name) => name.endsWith("_deliveries.sql"));
const backfills = readFileSync(join(MIGRATIONS_DIR, file), "utf8")
  .split("--> statement-breakpoint")
  .filter((statement) => statement.includes("UPDATE notices"));

const isAboutNotices = ({ table }) => ["notices", "sessions", "invites"].includes(table);

test("a notice of 0.1.0 gains its game's date only if the game cannot have moved since", async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const fc = await foundQuinta(server.backend, { players: 3 });
  await fc.at("10/05 09:00");
  const { k1, invite, tap } = await withKeepers(fc);
  await fc.p(1).do("cancelGame", { sessionId: fc.weekly(2) });
  await fc.p(1).do("cancelGame");
  await fc.p(1).do("restoreGame");
  const inviteId = await invite(k1);
  await tap(k1, "acceptInvite", inviteId);
  await fc.at("10/05 10:00");
  await fc.p(1).do("changeGame", { changes: { date: "2027-05-14" } });
  await fc.at("10/05 11:00");
  await tap(k1, "refuseChange", inviteId);
  await server.database.query(`update notices set details = (
    select jsonb_object_agg(key, value) from jsonb_each(details)
    where key in ('groupId', 'sessionId', 'inviteId', 'cents'))`);

  const stored = async () => (await fc.p(2).phone()).rows.all();
  const dates = (rows) =>
    rows
      .filter(({ table }) => table === "notices")
      .map(({ row }) => `${row.kind} ${row.details.date}`)
      .sort();
  const onThePhone = dates(upgradeRows(1, (await stored()).filter(isAboutNotices)));
  for (const statement of backfills) await server.database.query(statement);
  expect(dates(await stored())).toEqual([
    "game_cancelled 2027-05-20",
    "game_cancelled undefined",
    "game_changed undefined",
    "game_restored undefined",
    "keeper_accepted undefined",
    "keeper_refused_change 2027-05-14",
  ]);
  expect(onThePhone).toEqual(dates(await stored()));
});
