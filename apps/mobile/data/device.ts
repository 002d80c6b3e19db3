import { ApiError, commandOf, isSendable, pack, Replica, settle } from "@pelada/core";
import type {
  Box,
  Packed,
  TableRow,
  QueuedOp,
  Refusal,
  ScopeChanged,
  Sending,
  SyncResponse,
} from "@pelada/core";
import { reportCrash } from "@/services/crash-reports";
import { newId } from "@/services/ids";
import { openLine, outdatedBy, sendNarrowing } from "./line";
import type { Line } from "./line";
import type { Answer } from "./local-store";
import type { AnyView } from "./looks";
import { Sender } from "./sender";
import { ServerClock } from "./server-clock";
import { openStore, TabStore } from "./tab-store";
import type { Store } from "./tab-store";
import { outboxWith, unsavedOf } from "./unsaved";
import type { Unsaved } from "./unsaved";

export interface Sent {
  id: string;
  /** Set if the rules refuse it already; it is then not queued. */
  refusal: Refusal | null;
  /** The server's verdict, which does not come while offline. */
  verdict: Promise<Refusal | null>;
}

export interface DeviceEvents {
  changed(showFirst?: AnyView): void;
  refused(op: QueuedOp): void;
  saveFailed(): void;
  turnedAway(why: "signed_out" | "account_deleted"): void;
}

interface Running {
  store: Store;
  line: Line;
  sender: Sender;
}

/** One person's replica, kept on disk and in step with the server. */
export class Device {
  replica: Replica;
  /** Whether the last attempt reached the server. */
  online = true;
  /** This tab has no disk, so what the server does not have is lost with it. */
  onlineOnly = false;
  /** Which side must be updated before they can sync, by the last answer. */
  outdated: "app" | "server" | null = null;
  /** Why history could not be read, until the disk next works. */
  unreadable: { error: unknown } | null = null;
  private caughtUp = true;
  private readonly clock = new ServerClock();
  private running: Running | null = null;
  /** Reads of the history that wait for this tab's next turn with the disk. */
  private readonly awaitingStart: (() => void)[] = [];
  private savedOps: readonly QueuedOp[] = [];
  private tasks: Promise<unknown> = Promise.resolve();
  private readonly verdicts = new Map<string, (refusal: Refusal | null) => void>();

  constructor(
    readonly userId: string,
    private readonly on: DeviceEvents,
  ) {
    this.replica = new Replica(userId, { rows: [], cursors: [], outbox: [] }, reportCrash);
  }

  now(): number {
    const { outbox, progress } = this.replica;
    // Neither a fault of the clock nor its correction may put an act before the one that it follows.
    const lastAct = outbox.findLast(({ state }) => state === "waiting");
    return this.clock.now(Math.max(progress.heardAt ?? 0, lastAct?.actedAt ?? 0));
  }

  get loadingHistory(): boolean {
    return !this.caughtUp || this.replica.lacksSharedHistory;
  }

  /** Also true for someone just made an admin, who has all but the money and the others' records. */
  get loadingAdminHistory(): boolean {
    return !this.caughtUp || this.replica.lacksHistory;
  }

  /** Null except for some milliseconds after a tap. */
  get unsaved(): Unsaved | null {
    return unsavedOf(this.replica.outbox, this.savedOps);
  }

  /** Reads the disk afresh, as another tab may have used it. `rescued` is a closed tab's `unsaved`. */
  start(token: string | null, rescued: Unsaved | null = null): Promise<void> {
    return this.inTurn(async () => {
      if (this.running) return;
      const store = await openStore(this.userId);
      const { rows } = await this.load(store, rescued).catch(async (error: unknown) => {
        await store.close();
        throw error;
      });
      const line = openLine(token, {
        up: () => void sender.reconnected(),
        down: () => this.setOnline(false),
        changed: (change) => void this.catchUp(change),
      });
      const sender: Sender = new Sender(() => this.exchange(running));
      const running = (this.running = { store, line, sender });
      for (const resume of this.awaitingStart.splice(0)) resume();
      this.outboxChanged();
      this.inTurn(async () => this.running === running && store.putAway(this.pack(rows))).catch(
        reportCrash,
      );
    });
  }

  private async load(store: Store, rescued: Unsaved | null) {
    const saved = await store.loadCurrent();
    this.onlineOnly = store instanceof TabStore;
    const outbox = outboxWith(this.userId, saved, [this.onlineOnly ? null : rescued, this.unsaved]);
    this.savedOps = saved.outbox;
    this.replica = new Replica(this.userId, { ...saved, outbox }, reportCrash);
    this.clock.offset = saved.clockOffset;
    this.unreadable = null;
    await this.openBoxes(store);
    return saved;
  }

  stop({ wipe = false } = {}): Promise<void> {
    return this.inTurn(async () => {
      const { running } = this;
      if (!running && !wipe) return;
      this.running = null;
      running?.sender.stop();
      running?.line.close();
      const store = running?.store ?? (await openStore(this.userId));
      try {
        await (wipe ? store.wipe() : this.save(store));
      } finally {
        await store.close();
      }
    });
  }

  dispatch(command: string, input: unknown, showFirst?: AnyView): Sent {
    const op = this.replica.opFor({ id: newId(), command, input, actedAt: this.now() });
    const refusal = this.replica.dispatch(op);
    if (refusal) return { id: op.id, refusal, verdict: Promise.resolve(refusal) };
    const verdict = new Promise<Refusal | null>((resolve) => this.verdicts.set(op.id, resolve));
    this.outboxChanged(showFirst);
    return { id: op.id, refusal, verdict };
  }

  /** Brings history from the disk. After a failure it throws, so that no screen asks for ever. */
  open(boxes: readonly Box[]): Promise<void> {
    if (this.unreadable) throw this.unreadable.error;
    if (!this.running) return new Promise((resume) => this.awaitingStart.push(resume));
    return this.inTurn(async () => {
      if (this.running && (await this.openBoxes(this.running.store, boxes))) this.on.changed();
    }).catch((error: unknown) => {
      this.unreadable = { error };
      this.on.changed();
    });
  }

  retry(opIds: string[]): void {
    for (const id of opIds) this.replica.retry(id, newId());
    this.outboxChanged();
  }

  discard(opIds: string[]): void {
    for (const id of opIds) this.replica.discard(id);
    this.outboxChanged();
  }

  /** The person has read that the server went back. */
  acknowledgeRestore(): void {
    this.replica.progress = { ...this.replica.progress, wentBack: false };
    this.outboxChanged();
  }

  /** Resolves when there is nothing left to send or fetch, or the attempt has failed. */
  async sync(): Promise<void> {
    await this.running?.sender.reconnected();
  }

  /** Tries even if the system reports no signal. */
  syncNow(): Promise<void> {
    this.running?.line.assumeSignal();
    return this.sync();
  }

  private async save(store: Store, sending: Sending = this.replica, answer?: Answer) {
    const { outbox } = sending;
    await store.save(sending, answer);
    this.savedOps = outbox;
  }

  private outboxChanged(showFirst?: AnyView): void {
    this.on.changed(showFirst);
    if (this.replica.awaitsDisk && !this.unreadable) void this.open([]);
    this.inTurn(async () => this.running && this.save(this.running.store)).catch((error: unknown) =>
      this.saveFailed(error),
    );
    void this.running?.sender.wake();
  }

  private saveFailed(error: unknown): void {
    reportCrash(error);
    this.on.saveFailed();
  }

  /** The answer under way may already hold the change, above all if it is this device's own. */
  private async catchUp(change: ScopeChanged): Promise<void> {
    await this.running?.sender.idle;
    if (this.replica.isBehind(change)) await this.running?.sender.wake();
  }

  private async exchange(running: Running): Promise<boolean> {
    // An op is on disk before it is sent.
    const request = await this.inTurn(() => Promise.resolve(this.replica.request()));
    const askedAt = Date.now();
    let response: SyncResponse;
    try {
      if (!running.line.hasSignal) throw new Error("No signal");
      response = await sendNarrowing(running.line, request);
    } catch (error) {
      const code = error instanceof ApiError ? error.body.error : null;
      if (this.running !== running) return false;
      if (code === "signed_out" || code === "account_deleted") this.on.turnedAway(code);
      if (error instanceof ApiError) this.setOutdated(outdatedBy(error) ?? this.outdated);
      if (this.replica.takeAnswers()) this.on.changed();
      this.setOnline(false);
      throw error;
    }
    const clockOffset = this.clock.offsetAfter(askedAt, response.now);
    await this.inTurn(async () => {
      if (this.running !== running) return;
      const history = this.replica.lacksHistory ? response.pages.flatMap(({ rows }) => rows) : [];
      await this.take(running.store, { response, clockOffset, packed: this.pack(history) });
    });
    const next = this.replica.outbox.find(({ state }) => state === "waiting");
    return response.more || (!!next && isSendable(next));
  }

  /** Disk first: were memory ahead of it, a later cursor would be saved over missing rows. */
  private async take(store: Store, answer: Answer): Promise<void> {
    const { response, clockOffset } = answer;
    try {
      await this.openBoxes(store, this.replica.boxesChangedBy(response));
      await this.save(store, settle(this.replica, response), answer);
    } catch (error) {
      this.saveFailed(error);
      throw error;
    }
    this.clock.offset = clockOffset;
    const sent = this.replica.outbox;
    this.replica.receive(response);
    if (this.replica.awaitsDisk) await this.openBoxes(store).catch(reportCrash);
    this.caughtUp = response.caughtUp;
    this.unreadable = null;
    this.online = true;
    this.outdated = null;
    this.on.changed();
    for (const { id, refusal } of response.results) {
      const op = refusal && sent.find((each) => each.id === id);
      this.tell(id, op && { ...op, state: "refused", refusal });
    }
  }

  private tell(opId: string, refused: QueuedOp | null | undefined): void {
    if (refused && !commandOf(refused)?.quiet) this.on.refused(refused);
    this.verdicts.get(opId)?.(refused?.refusal ?? null);
    this.verdicts.delete(opId);
  }

  /** False if there was nothing to open. */
  private async openBoxes(store: Store, asked: readonly Box[] = []): Promise<boolean> {
    const refused = await this.replica.open(asked, (boxes) => store.rowsIn(boxes));
    for (const op of refused ?? []) this.tell(op.id, op);
    return refused !== null;
  }

  /** They stay in memory until the next start. */
  private pack(rows: readonly TableRow[]): Packed[] {
    const { userId, replica } = this;
    return rows.length > 0 ? pack(rows, { db: replica.rows, userId, now: this.now() }, newId) : [];
  }

  private setOutdated(outdated: Device["outdated"]): void {
    if (this.outdated === outdated) return;
    this.outdated = outdated;
    this.on.changed();
  }

  /** As the system reports it, whether or not the server answers. */
  get hasSignal(): boolean {
    return this.running?.line.hasSignal ?? false;
  }

  private setOnline(online: boolean): void {
    if (this.online === online) return;
    this.online = online;
    this.on.changed();
  }

  /** Work on the disk and the replica happens one piece at a time. */
  private inTurn<T>(task: () => Promise<T>): Promise<T> {
    const done = this.tasks.then(task);
    this.tasks = done.catch(() => null);
    return done;
  }
}
