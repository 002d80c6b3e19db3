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

/** The JSON of an object that has fields, up to the opening of one more, which is a list. */
const upToList = (fields: object, name: string) =>
  `${JSON.stringify(fields).slice(0, -1)},"${name}":[`;

/** What `JSON.stringify` gives, without decoding rows only to encode them again. */
export function encodeAnswer({ pages, ...answer }: SyncResponse): string {
  // Joined once, since each join copies every row.
  const pieces = [upToList(answer, "pages")];
  pages.forEach(({ rows, ...page }, at) => {
    pieces.push(at > 0 ? "," : "", upToList(page, "rows"));
    rows.forEach((entry, place) => {
      if (place > 0) pieces.push(",");
      if (entry instanceof EncodedRow)
        pieces.push('{"table":"', entry.table, '","row":', entry.json, "}");
      else pieces.push(JSON.stringify(entry));
    });
    pieces.push("]}");
  });
  pieces.push("]}");
  return pieces.join("");
}
