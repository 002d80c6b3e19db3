import { byId, Unloaded } from "./query";
import type { Query, Reader } from "./query";
import { QuerySet } from "./query-set";
import { RowSet } from "./row-set";
import type { TableRow } from "./table";

export interface Source {
  fetch: (queries: Query[]) => Promise<TableRow[]>;
  /** Hears of a rule that throws. Its answer is null, and the others go on. */
  report: (error: unknown) => void;
}

/** Runs rules that only read, fetching the rows that they turn out to need for all at once. */
export async function readEach<Answer>(
  { fetch, report }: Source,
  expected: Query[],
  rules: readonly ((db: Reader) => Answer)[],
): Promise<(Answer | null)[]> {
  const rows = new RowSet();
  const loaded = new QuerySet();
  function need(query: Query): RowSet {
    if (!loaded.has(query)) throw new Unloaded([query]);
    return rows;
  }
  const db: Reader = {
    get: (table, id) => rows.get(table, id) ?? need(byId(table, id)).get(table, id),
    where: (table, match) => need({ table, match }).where(table, match),
  };
  for (let wanted = expected; ;) {
    loaded.add(wanted);
    for (const { table, row } of await fetch(wanted)) rows.put(table, row.id, row);
    const missing = new QuerySet();
    const faults: unknown[] = [];
    const answers = rules.map((rule) => {
      try {
        return rule(db);
      } catch (error) {
        if (error instanceof Unloaded) missing.add(error.queries);
        else faults.push(error);
        return null;
      }
    });
    wanted = missing.all;
    if (wanted.length > 0) continue;
    for (const fault of faults) report(fault);
    return answers;
  }
}
