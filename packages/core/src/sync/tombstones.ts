import type { AnyRow, TableName, Viewer } from "../engine/table";
import { definitionOf } from "./scopes";

const ACCESSES = ["self", "admin", "player", "former"] as const;
const ID = /^[\da-f]{8}-[\da-f-]{27}$/;

/**
 * Who could see a row that is being deleted, since its tombstone keeps none of its content: an
 * access, or an access and the id of someone that the row names.
 */
export function audienceOf(table: TableName, row: AnyRow): string[] {
  const sees = (access: Viewer["access"], id: string | null) =>
    definitionOf(table).show(row, {
      access,
      userId: id ?? "",
      membershipId: id,
      joinedAt: 0,
      owes: false,
    }) !== null;
  const named = Object.values(row)
    .flat()
    .filter((value) => typeof value === "string" && ID.test(value));
  return ACCESSES.flatMap((access) =>
    sees(access, null)
      ? access
      : named.filter((id) => sees(access, id)).map((id) => `${access} ${id}`),
  );
}

export function isAmong({ access, userId, membershipId }: Viewer, audience: string[]): boolean {
  const names = [access, `${access} ${userId}`, `${access} ${membershipId ?? ""}`];
  return names.some((name) => audience.includes(name));
}
