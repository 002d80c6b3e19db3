import { dequal } from "dequal/lite";
import type { Context } from "../engine/context";
import { derivedId } from "../engine/ids";
import { byId } from "../engine/query";
import { column } from "../engine/table";
import type { Table, TableName } from "../engine/table";
import { whenErased } from "./erasure";

/** When each field of one row was last edited. No device needs it. */
export interface Edits {
  id: string;
  groupId: string | null;
  userId: string | null;
  editedAt: Record<string, number>;
}

declare module "../engine/table" {
  interface Rows {
    edits: Edits;
  }
}

export const edits: Table<Edits> = {
  scopes: ["groupId", "userId"],
  lookups: [["userId"]],
  show: () => null,
};

/** A row of a group, or else of the user who acts. */
interface Edited {
  table: TableName;
  id: string;
  groupId?: string;
  /** Fields that make sense only as one, such as a venue and its pin. */
  together?: readonly string[];
}

/** More than any row has. A reminder's name is a field too, and a sender can make those up. */
const MAX_FIELDS = 60;

const editsIdOf = (table: TableName, id: string) => derivedId("edits", table, id);

export const editsRead = (table: TableName, id: string) => byId("edits", editsIdOf(table, id));

/** An older act never overrides a newer one: gives the changes that no later edit has overtaken. */
export function notOvertaken<Changes extends object>(
  ctx: Context,
  { table, id: rowId, groupId, together = [] }: Edited,
  changes: Changes,
): Partial<Changes> {
  const id = editsIdOf(table, rowId);
  const owner = groupId ? { groupId, userId: null } : { groupId: null, userId: ctx.userId };
  const known = ctx.get("edits", id) ?? ctx.insert("edits", { id, ...owner, editedAt: {} });
  const keyOf = (field: string) => (together.includes(field) ? together.join() : field);
  const standing = Object.entries(changes).filter(
    ([field, value]) => value !== undefined && (known.editedAt[keyOf(field)] ?? 0) <= ctx.actedAt,
  );
  const stamps = Object.fromEntries(standing.map(([field]) => [keyOf(field), ctx.actedAt]));
  const editedAt = Object.entries({ ...known.editedAt, ...stamps }).sort(([, a], [, b]) => b - a);
  ctx.update("edits", id, { editedAt: Object.fromEntries(editedAt.slice(0, MAX_FIELDS)) });
  return Object.fromEntries(standing) as Partial<Changes>;
}

/** For an act that sets one thing. */
export function isOvertaken(ctx: Context, edited: Edited, what: string): boolean {
  return !(what in notOvertaken(ctx, edited, { [what]: true }));
}

/** What an edit sends: the fields that differ from those shown, and any that go with them. */
export function changesOf<Fields extends object>(
  shown: object,
  typed: Fields,
  together: readonly string[] = [],
): Partial<Fields> {
  const differs = (field: string) => !dequal(column(shown, field), column(typed, field));
  const sent = (field: string) => (together.includes(field) ? together : [field]).some(differs);
  return Object.fromEntries(
    Object.entries(typed).filter(([field]) => sent(field)),
  ) as Partial<Fields>;
}

export const eraseEdits = whenErased((ctx, userId) => {
  for (const { id } of ctx.where("edits", { userId })) ctx.remove("edits", id);
});
