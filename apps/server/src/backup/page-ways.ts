import type { Rows } from "@pelada/core";
import type { Connection } from "../database/database";
import { digest } from "../digest";

/** The rows that let someone in through a light page, and what makes each the way in that it is. */
const WAYS = {
  listLinks: ({ key, replaced }: Rows["listLinks"]) => [key, ...Object.values(replaced).sort()],
  heldNames: ({ id, browser, since }: Rows["heldNames"]) => [id, browser, since],
  personLinks: ({ id }: Rows["personLinks"]) => [id],
  calls: ({ id, state }: Rows["calls"]) => [id, state],
};

type WayTable = keyof typeof WAYS;

export const isPageWay = (table: string): table is WayTable => table in WAYS;

/** A digest, since a call's id is its secret. */
export function pageWayOf(table: WayTable, row: object): string {
  const parts = (WAYS[table] as (row: object) => unknown[])(row);
  return digest([table, ...parts].join(" "));
}

export async function pageWays(database: Connection) {
  const ways = [];
  for (const table of Object.keys(WAYS) as WayTable[]) {
    const open = `select * from "${table}" ${table === "calls" ? "where state = 'open'" : ""}`;
    for (const row of await database.query<{ id: string; groupId?: string }>(open)) {
      ways.push({ table, id: row.id, groupId: row.groupId ?? row.id, way: pageWayOf(table, row) });
    }
  }
  return ways;
}
