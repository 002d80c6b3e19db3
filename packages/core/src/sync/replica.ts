import { Boxed } from "../engine/filing";
import type { Box } from "../engine/filing";
import { PROTOCOL } from "../engine/protocol";
import { byId, Unloaded } from "../engine/query";
import type { Query, Reader, Sight } from "../engine/query";
import type { Refusal } from "../engine/refusal";
import { RowSet } from "../engine/row-set";
import type { TableRow } from "../engine/table";
import { ClosedBoxes } from "./boxes";
import { isLong, nextBatch, nextSeq, NO_PROGRESS, settle } from "./outbox";
import type { KeptOp, Progress, QueuedOp, Sending } from "./outbox";
import type { Cursor, Op, Page, ScopeChanged, SyncRequest, SyncResponse } from "./protocol";
import { staysFailed } from "./refusals";
import { standsFor } from "./rehearsal";
import type { Rehearsal } from "./rehearsal";
import { scopeFor } from "./scopes";
import { asSeenBy, commandOf, runStep, stepOf } from "./step";

export interface SavedReplica {
  rows: TableRow[];
  /** The rest of its rows. */
  boxes?: Box[];
  cursors: Cursor[];
  outbox: QueuedOp[];
  kept?: KeptOp[];
  progress?: Progress;
}

const isUnjudged = ({ state, unjudged }: QueuedOp) => state === "waiting" && !!unjudged;

/** What a device knows: the server's rows, with its unconfirmed ops replayed on top. */
export class Replica implements Sending {
  private readonly rowSet = new RowSet();
  private readonly cursors = new Map<string, Cursor>();
  private readonly putAside: { forgotten: string[]; pages: Page[] }[] = [];
  private readonly closed: ClosedBoxes;
  /** What the first op that has no guess yet waits for. */
  private lacking: readonly Box[] = [];
  private rehearsal: Rehearsal | null = null;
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
    this.closed = new ClosedBoxes(saved.boxes ?? []);
    this.rebase(() => this.put(saved.rows));
  }

  /** Those in memory. A view reads them through `see`. */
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

  /** Whether the server has yet to send some of the older rows. */
  get lacksHistory(): boolean {
    return [...this.cursors.values()].some(({ history }) => history > 0);
  }

  /** The same, apart from what only an admin sees. */
  get lacksSharedHistory(): boolean {
    return [...this.cursors.values()].some(({ history, promoted }) => history > 0 && !promoted);
  }

  /** Runs a view, or throws `Boxed` if it reads rows that are on the disk. */
  see<Value>(sight: Sight, view: (sight: Sight) => Value): Value {
    return this.closed.see(sight, view);
  }

  /** Queues an op and shows its effect, unless the rules refuse it already. */
  dispatch(tapped: Op): Refusal | null {
    const { rehearsal } = this;
    const isRehearsed = rehearsal?.tapped === tapped && rehearsal.queue === this.queue;
    const op = isRehearsed ? this.perform(rehearsal) : this.onTap(tapped);
    if (!op.refusal) this.queue = [...this.queue, op];
    return op.refusal;
  }

  /** Does the work of `dispatch`, and takes it back. */
  rehearse(tapped: Op): void {
    if (this.awaitsDisk) return;
    const { mark } = this.rowSet;
    const judged = this.onTap(tapped);
    const changes = this.rowSet.changes(mark);
    this.rehearsal = judged.unjudged ? null : { tapped, judged, changes, queue: this.queue };
    this.rowSet.undo(mark);
    this.lacking = [];
  }

  /** The op to dispatch for this tap: the one just rehearsed if it is the same, so that its work counts. */
  opFor(tap: Op): Op {
    const { rehearsal } = this;
    return rehearsal && standsFor(rehearsal, tap, this.queue) ? rehearsal.tapped : tap;
  }

  private perform({ judged, changes }: Rehearsal): QueuedOp {
    for (const { table, id, after } of changes) this.rowSet.write(table, id, after);
    return judged;
  }

  private onTap(tapped: Op): QueuedOp {
    const actedAt = Math.max(tapped.actedAt, this.progress.heardAt ?? 0);
    return this.atTap(this.waiting({ ...tapped, actedAt }), this.awaitsDisk);
  }

  /** Sends a refused op again, as made when it first was, under a new id. */
  retry(opId: string, newId: string): void {
    const op = this.queue.find(({ id, state }) => id === opId && state === "refused");
    if (!op) return;
    const again = this.waiting({ ...op, id: newId });
    const guessable = !again.unjudged && !this.awaitsDisk;
    this.queue = [...this.queue.filter((each) => each !== op), again];
    if (guessable) this.guess(again);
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

  /** Some op has no guess until boxes are opened. */
  get awaitsDisk(): boolean {
    return this.lacking.length > 0 || this.queue.some(isUnjudged);
  }

  /** They are opened before the answer is taken, so that no row is both in memory and in a closed box. */
  boxesChangedBy({ pages }: SyncResponse): Box[] {
    return pages
      .filter(({ reload }) => !reload)
      .flatMap(({ gone, rows }) => [
        ...gone.map(({ table, id }) => byId(table, id)),
        ...rows.map(({ table, row }) => byId(table, row.id)),
      ])
      .flatMap((query) => this.closed.holding(query));
  }

  /**
   * Opens these boxes, and all that the queued ops turn out to read. Gives the ops whose rules
   * refused them once they could be run, or null if nothing changed.
   */
  async open(
    asked: readonly Box[],
    read: (boxes: Box[]) => Promise<TableRow[]>,
  ): Promise<QueuedOp[] | null> {
    let refused: QueuedOp[] | null = null;
    let boxes = this.closed.among(asked);
    for (; boxes.length > 0 || this.awaitsDisk; boxes = []) {
      const opening = this.closed.among([...boxes, ...this.lacking]);
      const rows = await read(opening);
      this.takeAnswers();
      this.closed.open(opening);
      this.rebase(() => this.put(rows));
      (refused ??= []).push(...this.judge());
    }
    return refused;
  }

  private judge(): QueuedOp[] {
    const judged = new Map<QueuedOp, QueuedOp>();
    const first = this.queue.findIndex(isUnjudged);
    if (first < 0) return [];
    for (const op of this.queue.slice(first)) {
      if (this.lacking.length > 0) break;
      if (isUnjudged(op)) judged.set(op, this.atTap(op, false));
      else if (op.state !== "refused") this.guess(op);
    }
    this.queue = this.queue
      .map((op) => judged.get(op) ?? op)
      .filter((op) => !op.unjudged || op.state !== "refused" || staysFailed(op, []));
    return [...judged.values()].filter(({ refusal }) => refusal);
  }

  /** The op with what its user saw, and its guess made. Or else refused, or left for later. */
  private atTap(tapped: QueuedOp, later: boolean): QueuedOp {
    const unjudged: QueuedOp = { ...tapped, unjudged: true };
    if (later) return unjudged;
    const op = { ...tapped };
    delete op.unjudged;
    try {
      const sight = { db: this.rowSet, userId: this.userId, now: op.actedAt };
      op.input = this.see(sight, (whole) => asSeenBy(whole, op)).input;
    } catch (error) {
      if (!(error instanceof Boxed)) throw error;
      this.lacking = error.boxes;
      return unjudged;
    }
    const refusal = this.guess(op, true);
    if (refusal) return { ...unjudged, state: "refused", refusal };
    return this.lacking.length > 0 ? unjudged : op;
  }

  private waiting(op: Op): QueuedOp {
    return { ...op, seq: nextSeq(this), state: "waiting", refusal: null };
  }

  private put(rows: TableRow[]): void {
    for (const { table, row } of rows) this.rowSet.put(table, row.id, row);
  }

  private forget(scopes: string[]): void {
    if (scopes.length === 0) return;
    this.closed.forget(scopes);
    for (const entry of this.rowSet.all()) {
      if (scopes.some((scope) => scope === scopeFor(this.userId, entry))) {
        this.rowSet.put(entry.table, entry.row.id, undefined);
      }
    }
  }

  private rebase(learn: () => void): void {
    this.rehearsal = null;
    this.rowSet.undo();
    learn();
    this.lacking = [];
    for (const op of this.queue) {
      if (this.lacking.length > 0 || isUnjudged(op)) break;
      if (op.state !== "refused") this.guess(op);
    }
  }

  private guess(op: Op, atTap = false): Refusal | null {
    const command = commandOf(op);
    if (command?.serverOnly) {
      return command.input.safeParse(op.input).success ? null : { code: "invalid" };
    }
    try {
      const step = stepOf(op, this.userId);
      const isLoaded = (query: Query) => this.closed.holding(query).length === 0;
      return runStep(step, this.rowSet, isLoaded, { now: op.actedAt, guessing: true, atTap });
    } catch (error) {
      if (error instanceof Unloaded) {
        this.lacking = error.queries.flatMap((query) => this.closed.holding(query));
      } else this.report(error);
      return null;
    }
  }
}
