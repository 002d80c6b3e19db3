import type { Connection, Database } from "../database/database";
import { StartupError } from "../startup-error";

interface Table {
  name: string;
  columns: string;
  parents: string[];
}

const TABLES = `
  select oid::regclass::text as name,
    (select string_agg(quote_ident(attname), ',') from pg_attribute
      where attrelid = t.oid and attnum > 0 and not attisdropped and attgenerated = '') as columns,
    (select coalesce(json_agg(confrelid::regclass::text), '[]') from pg_constraint
      where conrelid = t.oid and contype = 'f' and confrelid <> t.oid) as parents
  from pg_class t where relkind = 'r' and relnamespace = 'public'::regnamespace`;

/** Copies every table, each after those that it points to, in one transaction. */
export function copyDatabase(
  source: Connection,
  target: Database,
  finish: (tx: Connection) => Promise<void>,
): Promise<void> {
  return target.transaction([], async (tx) => {
    if ((await tx.query("select from accounts limit 1")).length > 0) {
      throw new StartupError("The database at DATABASE_URL is in use. Restore into an empty one.");
    }
    const waiting = new Map(
      (await source.query<Table>(TABLES)).map((table) => [table.name, table]),
    );
    await tx.query(`truncate ${[...waiting.keys()].join()}`);
    async function copy(name: string): Promise<void> {
      const table = waiting.get(name);
      if (!table) return;
      waiting.delete(name);
      for (const parent of table.parents) await copy(parent);
      const [all] = await source.query<{ json: string }>(
        `select coalesce(json_agg(t), '[]')::text as json from ${name} t`,
      );
      await tx.query(
        `insert into ${name} (${table.columns})
         select ${table.columns} from json_populate_recordset(null::${name}, $1::text::json)`,
        [all?.json],
      );
    }
    for (const name of waiting.keys()) await copy(name);
    await finish(tx);
  });
}
