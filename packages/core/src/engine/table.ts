/** Row types by table name. Each topic adds its own, by declaration merging. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Rows {}

export type TableName = keyof Rows;

export type TableRow = { [T in TableName]: { table: T; row: Rows[T] } }[TableName];

/** Columns and the values that they must equal. */
export type Match<Row> = { [K in keyof Row]?: Extract<Row[K], string | number | boolean> };

/** Who is looking at a scope: its own user, or someone who is or was in its group. */
export interface Viewer {
  userId: string;
  access: "self" | "former" | "player" | "admin";
  membershipId: string | null;
  joinedAt: number;
  /** Of a former member: whether they still have something to pay. */
  owes: boolean;
}

export interface Table<Row> {
  /**
   * The columns that hold the id of the group or user whose scope carries the row. A row that a
   * group shares with an outsider names both; a null column is skipped.
   */
  scopes: readonly [keyof Row & string, (keyof Row & string)?];
  /** The column sets that commands may search by. Each has an index in the database. */
  lookups?: readonly (readonly (keyof Row & string)[])[];
  /**
   * What a reload sends before the history: the scope's rows that match, or those whose
   * `sessionId` is a current game. Without it, the whole table is history.
   */
  current?: Match<Row> | "with its game";
  /** The row as this viewer may see it, or null. */
  show(row: Row, viewer: Viewer): Row | null;
}

export type Tables = { [T in TableName]: Table<Rows[T]> };

/** A row of any table, for code that treats all tables alike. */
export type AnyRow = { id: string };

export function column(row: object, name: string): unknown {
  return (row as Record<string, unknown>)[name];
}

export function tableRow(table: TableName, row: AnyRow): TableRow {
  return { table, row } as TableRow;
}

export function selfViewer(userId: string): Viewer {
  return { userId, access: "self", membershipId: null, joinedAt: 0, owes: false };
}

export const isMember = (viewer: Viewer) => viewer.access === "player" || viewer.access === "admin";

/** For `show`: everyone who is in the group sees the row. */
export const toMembers = <Row>(row: Row, viewer: Viewer) => (isMember(viewer) ? row : null);

/** For `show`: only the group's admins see the row. */
export const toAdmins = <Row>(row: Row, viewer: Viewer) => (viewer.access === "admin" ? row : null);

/** For `show`: the group's admins, and the keeper whose scope also carries the row. */
export const toBothSides = <Row>(row: Row, viewer: Viewer) =>
  toSelf(row, viewer) ?? toAdmins(row, viewer);

/** For `show`: only the user whose scope carries the row sees it. */
export const toSelf = <Row>(row: Row, viewer: Viewer) => (viewer.access === "self" ? row : null);
