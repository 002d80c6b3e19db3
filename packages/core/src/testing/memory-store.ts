import { RowSet } from "../engine/row-set";
import type { TableName } from "../engine/table";
import { tableRow } from "../engine/table";
import type { DeviceRecord } from "../sync/devices";
import { scopesOf } from "../sync/scopes";
import type {
  Commit,
  DueRow,
  Fetch,
  Fetched,
  Head,
  LockedStore,
  Presumed,
  UserStanding,
  Store,
  VersionedRow,
  VersionRange,
} from "../sync/store";
import { scopesOfChange } from "../sync/versions";

/** The server's store in memory. Like the embedded database, it runs one transaction at a time. */
export class MemoryStore implements Store, LockedStore {
  readonly rows = new RowSet();
  epoch = "1";
  private readonly heads = new Map<string, Head>();
  private readonly devices = new Map<string, DeviceRecord>();
  private readonly versions = new Map<string, Map<string, VersionedRow>>();
  private readonly timed = new Map<string, DueRow & { dueAt: number }>();
  private turn: Promise<unknown> = Promise.resolve();

  transaction<T>(_scopes: string[], work: (store: LockedStore) => Promise<T>): Promise<T> {
    const done = this.turn.then(() => work(this));
    this.turn = done.catch(() => null);
    return done;
  }

  fetch({ queries, heads = [], device, standingOf }: Fetch): Promise<Fetched> {
    return Promise.resolve({
      rows: queries.flatMap(({ table, match }) =>
        this.rows.where(table, match).map((row) => tableRow(table, row)),
      ),
      heads: heads.flatMap((id) => this.heads.get(id) ?? []),
      results: [],
      device: device && this.devices.get(device.userId + device.id),
      standing: standingOf ? this.standingOf(standingOf) : undefined,
    });
  }

  tryLocks(): Promise<boolean> {
    return Promise.resolve(true);
  }

  write({ changes, heads, userId, device }: Commit): void {
    for (const change of changes) {
      const { table, id, after, versions, dueAt, audience } = change;
      this.rows.put(table, id, after);
      this.timed.delete(table + id);
      scopesOfChange(change).forEach((scope, index) => {
        if (!scope) return;
        const log = this.versions.get(scope) ?? new Map<string, VersionedRow>();
        const version = versions[index] ?? 0;
        log.set(table + id, { table, id, version, row: after ?? null, audience });
        this.versions.set(scope, log);
        if (dueAt !== null && !this.timed.has(table + id)) {
          this.timed.set(table + id, { table, id, scope, dueAt });
        }
      });
    }
    for (const { table, id, after } of changes) if (table === "groups" && !after) this.cascade(id);
    for (const head of heads) this.heads.set(head.id, head);
    if (userId && device) this.devices.set(userId + device.id, device);
  }

  writeIf(presumed: Presumed, commit: Commit): Promise<UserStanding | undefined> {
    const { epoch, head, queries, count, userId, mark, opIds } = presumed;
    return this.transaction([head.id], async () => {
      const asked = { queries, device: { userId, id: mark.id }, standingOf: userId };
      const { rows, device, standing } = await this.fetch(asked);
      const holds =
        epoch === this.epoch &&
        head.version === this.heads.get(head.id)?.version &&
        count === rows.length &&
        mark.seq === (device?.seq ?? 0) &&
        !device?.recent.some(({ id }) => opIds.includes(id));
      if (holds) this.write(commit);
      return holds ? standing : undefined;
    });
  }

  standing(userId: string): Promise<UserStanding> {
    return Promise.resolve(this.standingOf(userId));
  }

  private standingOf(userId: string): UserStanding {
    const memberships = [...this.rows.where("memberships", { userId })];
    const scopes = [userId, ...memberships.map(({ groupId }) => groupId)];
    const heads = scopes.flatMap((id) => this.heads.get(id) ?? []);
    return { epoch: this.epoch, memberships, heads };
  }

  range({ scope, tables, after, upTo, limit, history }: VersionRange): Promise<VersionedRow[]> {
    const found = [...(this.versions.get(scope)?.values() ?? [])]
      .filter(({ table, version }) => tables.includes(table) && version > after && version <= upTo)
      .filter(({ row }) => row !== null || !history)
      .sort((a, b) => (history ? b.version - a.version : a.version - b.version));
    return Promise.resolve(found.slice(0, limit));
  }

  due(now: number, limit: number, tables: TableName[]): Promise<DueRow[]> {
    const due = [...this.timed.values()].filter(
      ({ dueAt, table }) => dueAt <= now && tables.includes(table),
    );
    due.sort((a, b) => a.dueAt - b.dueAt || (a.id < b.id ? -1 : 1));
    return Promise.resolve(due.slice(0, limit));
  }

  /** Gives the way to put this copy back, as `pelada restore` does. */
  backUp(): () => void {
    const rows = this.rows.all();
    const logs = [...this.versions].map(([scope, log]) => [scope, [...log]] as const);
    const others: Map<string, unknown>[] = [this.heads, this.devices, this.timed];
    const copies = others.map((map) => [map, [...map]] as const);
    return () => {
      this.epoch += "'";
      for (const { table, row } of this.rows.all()) this.rows.put(table, row.id, undefined);
      for (const { table, row } of rows) this.rows.put(table, row.id, row);
      for (const map of [this.versions, ...others]) map.clear();
      for (const [scope, log] of logs) this.versions.set(scope, new Map(log));
      for (const [map, entries] of copies) for (const entry of entries) map.set(...entry);
    };
  }

  private cascade(groupId: string): void {
    const onlyHere = (table: TableName, row: { id: string }) =>
      scopesOf(table, row).every((scope) => scope === groupId || scope === null);
    for (const { table, row } of this.rows.all()) {
      if (!onlyHere(table, row)) continue;
      this.rows.put(table, row.id, undefined);
      this.timed.delete(table + row.id);
    }
  }
}
