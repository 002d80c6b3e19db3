import { PROTOCOL } from "../engine/protocol";
import type { Reader } from "../engine/query";
import { RowSet } from "../engine/row-set";
import { tableRow } from "../engine/table";
import type { AnyRow, TableRow } from "../engine/table";
import type { QueuedOp } from "../sync/outbox";
import type { Op } from "../sync/protocol";
import { Replica } from "../sync/replica";
import { TABLE_NAMES } from "../sync/scopes";
import { asSeenBy } from "../sync/step";
import { TO_2 } from "./to-2";
import type { Old, OldRows, Upgrade } from "./upgrade";

/** The first entry leads from protocol 1 to 2. Released entries are never edited. */
const UPGRADES: Upgrade[][] = [TO_2];

const since = (protocol: number) => UPGRADES.slice(protocol - 1);

type RowUpgrade = (row: AnyRow, old: OldRows) => AnyRow | null;

/** Rows stored under an earlier protocol, in today's shapes. */
export function upgradeRows(protocol: number, rows: TableRow[]): TableRow[] {
  for (const topics of since(protocol)) {
    const old = new RowSet();
    for (const { table, row } of rows) old.put(table, row.id, row);
    rows = rows.flatMap(({ table, row }) => {
      const upgraded = topics.reduce<AnyRow | null>((last, topic) => {
        const upgrade = topic.rows?.[table] as RowUpgrade | undefined;
        return last && upgrade ? upgrade(last, old as unknown as OldRows) : last;
      }, row);
      return upgraded ? tableRow(table, upgraded) : [];
    });
    rows.push(...topics.flatMap((topic) => topic.adds?.(old as unknown as OldRows) ?? []));
  }
  return rows.filter(({ table }) => TABLE_NAMES.includes(table));
}

/** An op made under an earlier protocol, as today's app would have made it. */
export function upgradeOp(protocol: number, made: Op, db: Reader, userId: string): Op | null {
  let op = made;
  for (const topics of since(protocol)) {
    for (const { inputs } of topics) {
      const input = inputs?.[op.command]?.(op.input as Old, { db, userId, op });
      if (input) op = { ...op, input };
    }
    for (const topic of topics) {
      const next = topic.op ? topic.op(op, { db, userId, op }) : op;
      if (!next) return null;
      op = next;
    }
  }
  return asSeenBy({ db, userId }, op);
}

/**
 * `rows` are upgraded already. An op whose upgrade throws is left as it was: the server then
 * refuses it in sight of its user, and the store still opens.
 */
export function upgradeOutbox(
  protocol: number,
  { userId, rows, outbox }: { userId: string; rows: TableRow[]; outbox: readonly QueuedOp[] },
  report: (error: unknown) => void,
): QueuedOp[] {
  if (protocol === PROTOCOL) return [...outbox];
  const phone = new Replica(userId, { rows, cursors: [], outbox: [] }, report);
  return outbox.flatMap((stored, index) => {
    // 0.1.0 did not number its ops.
    const queued = protocol === 1 ? { ...stored, seq: index + 1 } : stored;
    try {
      const op = upgradeOp(protocol, queued, phone.rows, userId);
      if (op && queued.state !== "refused") phone.dispatch(op);
      return op ? { ...queued, ...op } : [];
    } catch (error) {
      report(error);
      return queued;
    }
  });
}
