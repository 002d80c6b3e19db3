import { expect, it } from "vitest";
import { tableRow } from "../engine";
import { BusyScopes } from "./busy-scopes";

const headOf = (id: string, version: number) => ({ id, version, tables: {} });
const rowOf = (groupId: string, id: string) => ({ id, groupId });
const heldOf = (busy: BusyScopes, scope: string) =>
  busy.using(scope, (held) => Promise.resolve(held?.rows.all().map(({ row }) => row.id)));

function load(busy: BusyScopes, scope: string, ids: string[], from = scope) {
  const rows = ids.map((id) => tableRow("absences", rowOf(from, id)));
  const reading = { epoch: "1", head: headOf(scope, 1), tables: ["absences" as const], rows };
  for (let times = 0; times < 2; times++) busy.learn(reading);
}

function follow(busy: BusyScopes, version: number, id: string, after?: { id: string }) {
  const change = { table: "absences" as const, id, before: rowOf("a", id), after };
  const changes = [{ ...change, versions: [version], dueAt: null }];
  busy.follow({ changes, heads: [headOf("a", version)], now: 0, userId: null });
}

it("holds no more rows than it has room for, and lets the longest unused go", async () => {
  const busy = new BusyScopes(7);
  load(busy, "a", ["1", "2"]);
  load(busy, "b", ["3", "4"]);
  follow(busy, 2, "5", rowOf("a", "5"));
  load(busy, "c", ["6"]);
  expect(await heldOf(busy, "a")).toEqual(["1", "2", "5"]);
  expect(await heldOf(busy, "b")).toBeUndefined();
  load(busy, "d", [..."1234567"]);
  expect(await heldOf(busy, "d")).toBeUndefined();
});

it("counts a long row as several", async () => {
  const busy = new BusyScopes(7);
  const long = (id: string) => ({ ...rowOf("a", id), text: "x".repeat(2000) });
  load(busy, "a", []);
  for (const version of [2, 3]) follow(busy, version, `${version}`, long(`${version}`));
  expect(await heldOf(busy, "a")).toEqual(["2", "3"]);
  follow(busy, 4, "4", long("4"));
  expect(await heldOf(busy, "a")).toBeUndefined();
});

it("holds no row of another scope, whose changes its version would not show", async () => {
  const busy = new BusyScopes();
  load(busy, "a", ["1"], "b");
  expect(await heldOf(busy, "a")).toEqual([]);
});

it("forgets a scope at a deletion, and at a commit that does not follow the last", async () => {
  const busy = new BusyScopes();
  load(busy, "a", ["1", "2"]);
  follow(busy, 2, "1");
  expect(await heldOf(busy, "a")).toBeUndefined();
  load(busy, "a", ["1", "2"]);
  follow(busy, 3, "1", rowOf("a", "1"));
  expect(await heldOf(busy, "a")).toBeUndefined();
});
