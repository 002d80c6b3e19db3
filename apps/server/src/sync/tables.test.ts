import { definitionOf, scopeColumns, TABLE_NAMES, timers } from "@pelada/core";
import { getTableConfig } from "drizzle-orm/pg-core";
import { expect, it } from "vitest";
import { LAYOUTS, SCHEMA } from "./tables";

function indexesOf(table) {
  return getTableConfig(SCHEMA[table]).indexes.map(({ config }) =>
    config.columns.map(({ name }) => name),
  );
}

const serves = (index, columns) =>
  columns.every((name) => index.slice(0, columns.length).includes(name));

it.each(TABLE_NAMES)("%s has an index for each lookup, pull and timer", (table) => {
  const pulls = scopeColumns(table)
    .map((scope, index) => [scope, ["version", "secondVersion"][index]])
    .filter(([scope]) => scope !== "id");
  const timed = timers.some((timer) => timer.table === table);
  const { lookups = [], current } = definitionOf(table);
  const needed = [
    ...lookups,
    ...pulls,
    ...(timed ? [["dueAt"]] : []),
    ...(current === "with its game" ? [["sessionId"]] : []),
  ];

  expect(
    needed.filter((columns) => !indexesOf(table).some((index) => serves(index, columns))),
  ).toEqual([]);
  expect(LAYOUTS[table].timed).toBe(timed);
});
