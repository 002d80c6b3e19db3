import type { AnyRow, TableName } from "../engine/table";
import type { SyncResponse } from "./protocol";
import type { VersionedRow } from "./store";

/** A row that the store has as JSON. It is decoded only if something reads it, and sent as it is. */
export class EncodedRow implements VersionedRow {
  constructor(
    readonly table: TableName,
    readonly version: number,
    /** Of the table's name and the row together, as a page has them. */
    readonly json: string,
    private decoded?: AnyRow,
  ) {}

  get row(): AnyRow {
    return (this.decoded ??= (JSON.parse(this.json) as { row: AnyRow }).row);
  }

  get id(): string {
    return this.row.id;
  }

  toJSON() {
    return { table: this.table, row: this.row };
  }
}

/** The JSON of an object that has fields, up to the opening of one more, which is a list. */
const upToList = (fields: object, name: string) =>
  `${JSON.stringify(fields).slice(0, -1)},"${name}":[`;

/** The pieces of what `JSON.stringify` gives, without decoding rows only to encode them again. */
export function encodeAnswer({ pages, ...answer }: SyncResponse): string[] {
  const pieces = [upToList(answer, "pages")];
  pages.forEach(({ rows, ...page }, at) => {
    pieces.push(at > 0 ? "," : "", upToList(page, "rows"));
    rows.forEach((entry, place) => {
      if (place > 0) pieces.push(",");
      pieces.push(entry instanceof EncodedRow ? entry.json : JSON.stringify(entry));
    });
    pieces.push("]}");
  });
  pieces.push("]}");
  return pieces;
}
