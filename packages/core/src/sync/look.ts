import { Context } from "../engine/context";
import { Unloaded } from "../engine/query";
import type { ServerReader } from "../engine/query";
import { QuerySet } from "../engine/query-set";
import { RowSet } from "../engine/row-set";
import { tables } from "../rulebook";
import type { Store } from "./store";

/** Runs a view on the server's rows. No `show` rule hides any, so the view must pick what it gives. */
export async function look<Seen>(
  store: Store,
  now: number,
  view: (db: ServerReader, now: number) => Seen,
): Promise<Seen> {
  const [rows, loaded] = [new RowSet(), new QuerySet()];
  const occasion = { seed: "", userId: null, now, actedAt: now, guessing: false, happened: false };
  const db = new Context(tables, rows, (query) => loaded.has(query), occasion);
  for (;;) {
    try {
      return view(db, now);
    } catch (error) {
      if (!(error instanceof Unloaded)) throw error;
      loaded.add(error.queries);
      const fetched = await store.fetch({ queries: [...error.queries] });
      for (const { table, row } of fetched.rows) rows.put(table, row.id, row);
    }
  }
}
