import { QuerySet, TABLE_NAMES, tableRow } from "@pelada/core";
import type {
  AnyRow,
  DeviceRecord,
  DueRow,
  Fetch,
  Fetched,
  Head,
  OpResult,
  Query,
  TableName,
  UserStanding,
  VersionedRow,
  VersionRange,
} from "@pelada/core";
import type { Connection } from "../database/database";
import { SEALED_EPOCH } from "./epoch";
import { Restored } from "./outage";
import { LAYOUTS, quoted } from "./tables";

// Only names from the schema go into these statements' text. Every value is a parameter.

type Sql = Pick<Connection, "query">;

/** An array for each row, all in one JSON value: far less work for the driver than a message each. */
async function inOnePiece<Row extends unknown[]>(
  sql: Sql,
  columns: string,
  select: string,
  values: unknown[],
): Promise<Row[]> {
  const text = `select json_agg(json_build_array(${columns})) as rows from (${select}) piece`;
  const [answer] = await sql.query<{ rows: Row[] | null }>(text, values);
  return answer?.rows ?? [];
}

/** Rows, heads, a device and a standing, in one round trip. */
export async function fetchRows(sql: Sql, fetch: Fetch): Promise<Fetched> {
  const { queries, heads, device, results, standingOf } = fetch;
  const values: unknown[] = [];
  const bind = (value: unknown) => `$${values.push(value)}`;
  const parts = alike(queries).map(({ table, columns, matches }) => {
    const { name, fields } = LAYOUTS[table];
    const same = columns.map(quoted).map((column) => `t.${column} = wanted.${column}`);
    // OFFSET 0 keeps this one index probe for each match, whatever the planner thinks of the sizes.
    return `select '${table}' as source, to_json(found) as row
      from json_populate_recordset(null::${name}, ${bind(JSON.stringify(matches))}::text::json) wanted,
      lateral (select ${fields} from ${name} t where ${same.join(" and ")} offset 0) found`;
  });
  if (heads) {
    parts.push(`select '#head' as source, to_json(found) as row from unnest(${bind(heads)}::uuid[]) wanted,
      lateral (select * from scopes where id = wanted offset 0) found`);
  }
  if (device) {
    parts.push(`select '#device' as source, to_json(found) as row from (select id, seq, recent
      from devices where "userId" = ${bind(device.userId)}::uuid and id = ${bind(device.id)}::uuid) found`);
  }
  if (results) {
    parts.push(`select '#result' as source, to_json(found) as row from unnest(${bind(results.opIds)}::uuid[]) wanted,
      lateral (select id, refusal from ops where "userId" = ${bind(results.userId)}::uuid and id = wanted offset 0) found`);
  }
  if (standingOf) {
    parts.push(
      `select '#standing' as source, to_json(found) as row from (${selectStanding(bind(standingOf))}) found`,
    );
  }
  const fetched: Fetched = { rows: [], heads: [], results: [] };
  if (parts.length === 0) return fetched;
  type Found = [source: TableName | "#head" | "#device" | "#result" | "#standing", row: unknown];
  const found = await inOnePiece<Found>(
    sql,
    "source, piece.row",
    parts.join(" union all "),
    values,
  );
  for (const [source, row] of found) {
    if (source === "#head") fetched.heads.push(row as Head);
    else if (source === "#device") fetched.device = row as DeviceRecord;
    else if (source === "#result") fetched.results.push(row as OpResult);
    else if (source === "#standing") fetched.standing = sealed(row as UserStanding);
    else fetched.rows.push(tableRow(source, row as AnyRow));
  }
  return fetched;
}

/** Queries of one table by the same columns, in a fixed order so that statements repeat. */
function alike(queries: Query[]) {
  const shapes = new QuerySet().add(queries).alike();
  const keyed = shapes.map((shape) => ({ shape, key: `${shape.table} ${shape.columns.join()}` }));
  return keyed.sort((a, b) => (a.key < b.key ? -1 : 1)).map(({ shape }) => shape);
}

const selectStanding = (userId: string) => `
  with mine as (select ${LAYOUTS.memberships.fields} from memberships where "userId" = ${userId}::uuid)
  select ${SEALED_EPOCH} as epoch,
    (select coalesce(json_agg(mine), '[]') from mine) as memberships,
    (select coalesce(json_agg(found), '[]')
      from (select "groupId" as id from mine union all select ${userId}::uuid) wanted,
      lateral (select * from scopes where id = wanted.id offset 0) found) as heads`;

const STANDING = selectStanding("$1");

export async function readStanding(sql: Sql, userId: string): Promise<UserStanding> {
  return sealed((await sql.query<UserStanding>(STANDING, [userId]))[0]);
}

function sealed(standing: UserStanding | undefined): UserStanding {
  if (!standing?.epoch) throw new Restored("The database has been restored");
  return standing;
}

export async function readRange(sql: Sql, range: VersionRange): Promise<VersionedRow[]> {
  const { scope, tables, after, upTo, limit, history } = range;
  const order = `order by version ${history ? "desc" : "asc"} limit $4::int`;
  const within = (scopeColumn: string, version: string) =>
    `where ${scopeColumn} = $1::uuid and ${version} > $2::bigint and ${version} <= $3::bigint`;
  const parts = tables.flatMap((table) => {
    const { name, fields, scopes } = LAYOUTS[table];
    return scopes.map(
      (columns) => `(select '${table}' as "table", ${columns.version} as version,
        (select to_json(fields) from (select ${fields}) fields) as row
        from ${name} ${within(columns.scope, columns.version)} ${order})`,
    );
  });
  if (!history) {
    parts.push(`(select "table", version, json_build_array(id, audience) as row
      from deletions ${within("scope", "version")} ${order})`);
  }
  const found = await inOnePiece<
    [
      table: TableName,
      version: number,
      row: AnyRow | [deletedId: string, audience: string[] | null],
    ]
  >(
    sql,
    '"table", version, piece.row',
    `select * from (${parts.join(" union all ")}) found ${order}`,
    [scope, after, upTo, limit],
  );
  return found.map(([table, version, row]) =>
    Array.isArray(row)
      ? { table, id: row[0], version, row: null, audience: row[1] ?? undefined }
      : { table, id: row.id, version, row },
  );
}

const DUE = `select * from (${TABLE_NAMES.filter((table) => LAYOUTS[table].timed)
  .map((table) => {
    const { name, scopes } = LAYOUTS[table];
    return `(select '${table}' as "table", id, coalesce(${scopes.map(({ scope }) => scope).join()}) as scope, "dueAt"
      from ${name} where '${table}' = any($3::text[]) and "dueAt" <= $1::bigint
      order by "dueAt" limit $2::int)`;
  })
  .join(" union all ")}) due order by "dueAt", id limit $2::int`;

export function readDue(
  sql: Sql,
  now: number,
  limit: number,
  tables: TableName[],
): Promise<DueRow[]> {
  return sql.query(DUE, [now, limit, tables]);
}
