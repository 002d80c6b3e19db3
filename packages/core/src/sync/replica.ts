import { PROTOCOL } from "../engine/protocol";
import type { Reader } from "../engine/query";
import type { Refusal } from "../engine/refusal";
import { RowSet } from "../engine/row-set";
import type { TableRow } from "../engine/table";
import { isLong, nextBatch, nextSeq, NO_PROGRESS, settle } from "./outbox";
import type { KeptOp, Progress, QueuedOp, Sending } from "./outbox";
import type { Cursor, Op, Page, ScopeChanged, SyncRequest, SyncResponse } from "./protocol";
import { scopeFor } from "./scopes";
import { asSeenBy, commandOf, runStep, stepOf } from "./step";

export interface SavedReplica {
  rows: TableRow[];
  cursors: Cursor[];
  outbox: QueuedOp[];
  kept?: KeptOp[];
  progress?: Progress;
}

/** What a device knows: the server's rows, with its unconfirmed ops replayed on top. */
export class Replica implements Sending {
  private readonly rowSet = new RowSet();
  private readonly cursors = new Map<string, Cursor>();
  private readonly putAside: { forgotten: string[]; pages: Page[] }[] = [];
  private queue: readonly QueuedOp[];
  kept: readonly KeptOp[];
  progress: Progress;

  constructor(
    readonly userId: string,
    saved: SavedReplica,
    /** Hears of a rule that threw while guessing. The op is still sent. */
    private readonly report: (error: unknown) => void,
  ) {
    for (const cursor of saved.cursors) this.cursors.set(cursor.scope, cursor);
    this.queue = saved.outbox;
    this.kept = saved.kept ?? [];
    this.progress = saved.progress ?? NO_PROGRESS;
    this.restore(saved.rows);
  }

  get rows(): Reader {
    return this.rowSet;
  }

  get outbox(): readonly QueuedOp[] {
    return this.queue;
  }

  /** Whether the server has ever answered, so that missing rows mean that there are none. */
  get hasPulled(): boolean {
    return this.cursors.has(this.userId);
  }

  isBehind({ scope, version }: ScopeChanged): boolean {
    return (this.cursors.get(scope)?.version ?? -1) < version;
  }

  /** Queues an op and shows its effect, unless the rules refuse it already. */
  dispatch(tapped: Op): Refusal | null {
    const actedAt = Math.max(tapped.actedAt, this.progress.heardAt ?? 0);
    const op = asSeenBy({ db: this.rowSet, userId: this.userId }, { ...tapped, actedAt });
    const refusal = this.guess(op, true);
    if (!refusal) this.queue = [...this.queue, this.waiting(op)];
    return refusal;
  }

  /** Sends a refused op again, as made when it first was, under a new id. */
  retry(opId: string, newId: string): void {
    const op = this.queue.find(({ id, state }) => id === opId && state === "refused");
    if (!op) return;
    const again = this.waiting({ ...op, id: newId });
    this.queue = [...this.queue.filter((each) => each !== op), again];
    this.guess(again);
  }

  discard(opId: string): void {
    this.queue = this.queue.filter(({ id, state }) => id !== opId || state !== "refused");
  }

  request(): SyncRequest {
    return {
      protocol: PROTOCOL,
      userId: this.userId,
      device: this.progress.device,
      ops: nextBatch(this.queue),
      since: [...this.cursors.values()],
    };
  }

  /**
   * Taking an answer's rows means replaying every op that still waits. So while a long queue
   * drains they are put aside, and the guesses go on standing for them.
   */
  receive(response: SyncResponse): void {
    ({ outbox: this.queue, kept: this.kept, progress: this.progress } = settle(this, response));
    const { pages, dropped } = response;
    const cleared = [
      ...dropped,
      ...pages.flatMap((page) => (page.reload ? page.cursor.scope : [])),
    ];
    this.putAside.push({ forgotten: cleared.filter((scope) => this.cursors.delete(scope)), pages });
    for (const { cursor } of pages) this.cursors.set(cursor.scope, cursor);
    if (cleared.length > 0 || !isLong(this.queue)) this.takeAnswers();
  }

  /** Shows what was put aside, as when the line drops halfway through a queue. False if nothing was. */
  takeAnswers(): boolean {
    if (this.putAside.length === 0) return false;
    this.rebase(() => {
      for (const { forgotten, pages } of this.putAside.splice(0)) {
        this.forget(forgotten);
        for (const { gone, rows } of pages) {
          for (const { table, id } of gone) this.rowSet.put(table, id, undefined);
          this.put(rows);
        }
      }
    });
    return true;
  }

  /** Takes more of the rows that the device had stored. */
  restore(rows: TableRow[]): void {
    this.takeAnswers();
    this.rebase(() => this.put(rows));
  }

  private waiting(op: Op): QueuedOp {
    return { ...op, seq: nextSeq(this), state: "waiting", refusal: null };
  }

  private put(rows: TableRow[]): void {
    for (const { table, row } of rows) this.rowSet.put(table, row.id, row);
  }

  private forget(scopes: string[]): void {
    if (scopes.length === 0) return;
    for (const entry of this.rowSet.all()) {
      if (scopes.some((scope) => scope === scopeFor(this.userId, entry))) {
        this.rowSet.put(entry.table, entry.row.id, undefined);
      }
    }
  }

  private rebase(learn: () => void): void {
    this.rowSet.undo();
    learn();
    for (const op of this.queue) if (op.state !== "refused") this.guess(op);
  }

  private guess(op: Op, atTap = false): Refusal | null {
    const command = commandOf(op);
    if (command?.serverOnly) {
      return command.input.safeParse(op.input).success ? null : { code: "invalid" };
    }
    try {
      const step = stepOf(op, this.userId);
      return runStep(step, this.rowSet, () => true, { now: op.actedAt, guessing: true, atTap });
    } catch (error) {
      this.report(error);
      return null;
    }
  }
}
