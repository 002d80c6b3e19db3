import type { Query } from "../engine/query";
import type { Change } from "../engine/row-set";
import type { AnyRow, Rows, TableName, TableRow } from "../engine/table";
import type { DeviceRecord } from "./devices";
import type { DeviceMark, OpResult } from "./protocol";

/** A scope's latest version, and the latest that touched each table. */
export interface Head {
  id: string;
  version: number;
  tables: Partial<Record<TableName, number>>;
  /** Tombstones up to this version may be gone. */
  forgotten?: number;
}

export interface VersionedChange extends Change {
  /** One for each of the table's scope columns; null where that column is. */
  versions: (number | null)[];
  dueAt: number | null;
  /** Of a deletion: who could see the row. */
  audience?: string[];
  /** `after` as JSON, left by a store that had to encode it. */
  json?: string;
}

export interface Commit {
  changes: VersionedChange[];
  heads: Head[];
  now: number;
  userId: string | null;
  device?: DeviceRecord;
}

/** A user's memberships and the heads of all their scopes, from one snapshot. */
export interface UserStanding {
  epoch: string;
  memberships: Rows["memberships"][];
  heads: Head[];
}

export interface Fetch {
  queries: Query[];
  heads?: string[];
  device?: { userId: string; id: string };
  /** Of ops that 0.1.0 ran, which kept a result for each. */
  results?: { userId: string; opIds: string[] };
  standingOf?: string;
  /** The fetch fails, as in an outage, unless this still signs in the user of `standingOf`. */
  token?: string;
}

export interface Fetched {
  rows: TableRow[];
  heads: Head[];
  results: OpResult[];
  device?: DeviceRecord;
  standing?: UserStanding;
}

/** All that a decision took for granted, when it was made from held rows and with no lock. */
export interface Presumed {
  /** With these unchanged, every held row is as it was... */
  epoch: string;
  head: Head;
  /** ...so if the queries find this many rows in all, they find no others. */
  queries: Query[];
  count: number;
  userId: string;
  /** The device's last op is the one that it has heard of. */
  mark: DeviceMark;
  /** None has a result in the device's record, nor any of the old ones in 0.1.0's. */
  opIds: string[];
  oldOpIds: string[];
  /** It still signs the user in. */
  token?: string;
}

export interface VersionRange {
  scope: string;
  tables: TableName[];
  after: number;
  upTo: number;
  limit: number;
  /** History comes newest first, and needs no deletions. */
  history: boolean;
}

export interface VersionedRow {
  table: TableName;
  id: string;
  version: number;
  /** Null for a deletion. */
  row: AnyRow | null;
  /** Who is told of a deletion. If missing, all who pull the scope. */
  audience?: string[];
}

export interface DueRow {
  table: TableName;
  id: string;
  scope: string;
}

export interface LockedStore {
  /** Whether this work can wait, and someone is waiting for it to let go. */
  inTheWay?: () => boolean;
  fetch(fetch: Fetch): Promise<Fetched>;
  /** Locks these scopes too, if all are free. Waiting for one could deadlock. */
  tryLocks(scopes: string[]): Promise<boolean>;
  /**
   * The work's last act; if it fails, so does the transaction. Removing a group also removes every
   * row that only its scope carries.
   */
  write(commit: Commit): void;
}

/** Where the server's rows live: the database, or memory for the stand-in. */
export interface Store {
  /** The scopes are locked once the first fetch answers. Resolves only after the commit. */
  transaction<T>(scopes: string[], work: (store: LockedStore) => Promise<T>): Promise<T>;
  /**
   * Writes a commit that changes one scope and deletes nothing, under that scope's lock, if all is
   * as presumed. Gives the user's standing from just before, or nothing if it wrote nothing.
   */
  writeIf(presumed: Presumed, commit: Commit): Promise<UserStanding | undefined>;
  fetch(fetch: Fetch): Promise<Fetched>;
  standing(userId: string): Promise<UserStanding>;
  range(range: VersionRange): Promise<VersionedRow[]>;
  /** Earliest first. */
  due(now: number, limit: number, tables: TableName[]): Promise<DueRow[]>;
}
