import type { AnyRow, TableName } from "../engine/table";
import type { SyncResponse } from "./protocol";
import type { VersionedRow } from "./store";

/** A row that the store has as JSON. It is decoded only if something reads it, and sent as it is. */
export class EncodedRow implements VersionedRow {
  constructor(
    readonly table: TableName,
    readonly version: number,
    readonly json: string,
    private decoded?: AnyRow,
  ) {}

  get row(): AnyRow {
    return (this.decoded ??= JSON.parse(this.json) as AnyRow);
  }

  get id(): string {
    return this.row.id;
  }

  toJSON() {
    return { table: this.table, row: this.row };
  }
}

const encodeRow = (entry: object) =>
  entry instanceof EncodedRow
    ? `{"table":"${entry.table}","row":${entry.json}}`
    : JSON.stringify(entry);

/** The JSON of an object that has fields, with one more: a list whose items are JSON already. */
const withList = (fields: object, name: string, items: string[]) =>
  `${JSON.stringify(fields).slice(0, -1)},"${name}":[${items.join()}]}`;

/** What `JSON.stringify` gives, without decoding rows only to encode them again. */
export function encodeAnswer({ pages, ...answer }: SyncResponse): string {
  const encoded = pages.map(({ rows, ...page }) => withList(page, "rows", rows.map(encodeRow)));
  return withList(answer, "pages", encoded);
}
