import { EncodedRow, isBy, TABLE_NAMES, tableRow } from "@pelada/core";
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
import { tokenStands } from "../sign-in/accounts";
import { SEALED_EPOCH } from "./epoch";
import { Restored, TokenEnded } from "./outage";
import { LAYOUTS, quoted } from "./tables";

// Only names from the schema go into these statements' text. Every value is a parameter.

type Sql = Pick<Connection, "query">;

export type Bind = (value: unknown) => string;

/** For each table and set of columns, a FROM clause in which `found` is each row that matches. */
export function matching(queries: Query[], bind: Bind) {
  return alike(queries).map(({ table, columns, matches }) => {
    const { name, fields } = LAYOUTS[table];
    const same = columns.map(quoted).map((column) => `t.${column} = wanted.${column}`);
    // OFFSET 0 keeps this one index probe for each match, whatever the planner thinks of the sizes.
    const from = `from json_populate_recordset(null::${name}, ${bind(JSON.stringify(matches))}::text::json) wanted,
      lateral (select ${fields} from ${name} t where ${same.join(" and ")} offset 0) found`;
    return { table, from };
  });
}

/** Rows, heads, a device and a standing, in one round trip. */
export async function fetchRows(sql: Sql, fetch: Fetch): Promise<Fetched> {
  const { queries, heads, device, results, standingOf, token } = fetch;
  const values: unknown[] = [];
  const bind: Bind = (value) => `$${values.push(value)}`;
  const parts = matching(queries, bind).map(
    ({ table, from }) => `select '${table}' as source, to_json(found) as row ${from}`,
  );
  if (standingOf && token) {
    parts.push(
      `select '#ended' as source, null::json as row where not ${tokenStands(bind(token), bind(standingOf))}`,
    );
  }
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
  type Found = [
    source: TableName | `#${"ended" | "head" | "device" | "result" | "standing"}`,
    row: unknown,
  ];
  // All in one JSON value: far less work for the driver than a message a row.
  const [answer] = await sql.query<{ rows: Found[] | null }>(
    `select json_agg(json_build_array(source, piece.row)) as rows from (${parts.join(" union all ")}) piece`,
    values,
  );
  for (const [source, row] of answer?.rows ?? []) {
    if (source === "#ended") throw new TokenEnded();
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
  const shapes: { key: string; table: TableName; columns: string[]; matches: object[] }[] = [];
  for (const { table, match } of queries) {
    let shape = shapes.find((each) => each.table === table && isBy(match, each.columns));
    if (!shape) {
      const columns = Object.keys(match).sort();
      shapes.push((shape = { key: `${table} ${columns.join()}`, table, columns, matches: [] }));
    }
    shape.matches.push(match);
  }
  return shapes.sort((a, b) => (a.key < b.key ? -1 : 1));
}

export const selectStanding = (userId: string) => `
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
  // No JSON holds this separator.
  const [answer] = await sql.query<{ text: string | null }>(
    `select string_agg("table" || E'\\x1e' || version
       || E'\\x1e{"table":"' || "table" || '","row":' || piece.row || '}', E'\\x1e') as text
     from (select * from (${parts.join(" union all ")}) found ${order}) piece`,
    [scope, after, upTo, limit],
  );
  const pieces = answer?.text?.split("\x1e") ?? [];
  const found: VersionedRow[] = [];
  for (let at = 0; at < pieces.length; at += 3) {
    const [table, version, json] = [
      pieces[at] as TableName,
      Number(pieces[at + 1]),
      pieces[at + 2] as string,
    ];
    // A deletion has a list in place of its row.
    found.push(
      json.endsWith("]}") ? deletionOf(table, version, json) : new EncodedRow(table, version, json),
    );
  }
  return found;
}

function deletionOf(table: TableName, version: number, json: string): VersionedRow {
  const [id, audience] = (JSON.parse(json) as { row: [string, string[] | null] }).row;
  return { table, id, version, row: null, audience: audience ?? undefined };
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
