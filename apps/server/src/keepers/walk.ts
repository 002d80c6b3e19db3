import type { Database } from "../database/database";

/**
 * The planner cannot tell how many of a town's rows will pass, so it would read and sort them all
 * rather than walk an index from the first. The penalty on sorting would in turn set off JIT compiling.
 */
const SETTINGS = `select set_config('enable_sort', 'off', true), set_config('jit', 'off', true)`;

export function walkIndexes<Row extends object>(
  database: Database,
  statement: string,
  values: unknown[],
) {
  return database.transaction([], async (tx) => {
    await tx.query(SETTINGS);
    return tx.query<Row>(statement, values);
  });
}
