import { ApiError, commandOf, PROTOCOL, Replica, settle, upgradeOutbox } from "@pelada/core";
import type { Op, QueuedOp, Refusal, ScopeChanged, Sending, SyncResponse } from "@pelada/core";
import { reportCrash } from "@/services/crash-reports";
import { newId } from "@/services/ids";
import { openLine, outdatedBy, sendNarrowing } from "./line";
import type { Line } from "./line";
import type { Answer } from "./local-store";
import type { AnyView } from "./looks";
import { Sender } from "./sender";
import { openStore, TabStore } from "./tab-store";
import type { Store } from "./tab-store";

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

/** How the outbox on screen differs from the one on disk. */
export interface Unsaved {
  /** Missing if 0.1.0 left them. */
  protocol?: number;
  added: QueuedOp[];
  removed: string[];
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
  private historyOn = { disk: true, server: false };
  private clockOffset = 0;
  private timeLost = 0;
  private running: Running | null = null;
  private savedOps = new Set<string>();
  private tasks: Promise<unknown> = Promise.resolve();
  private readonly verdicts = new Map<string, (refusal: Refusal | null) => void>();

  constructor(
    readonly userId: string,
    private readonly on: DeviceEvents,
  ) {
    this.replica = new Replica(userId, { rows: [], cursors: [], outbox: [] }, reportCrash);
  }

  /** The phone's clock, corrected by its last known distance from the server's. */
  now(): number {
    const time = Date.now() + this.clockOffset;
    const behind = (this.replica.progress.heardAt ?? 0) - time;
    // A clock that was reset, as by a flat battery, runs on from the server's last answer.
    this.timeLost = behind > 0 ? Math.max(this.timeLost, behind) : 0;
    return time + this.timeLost;
  }

  get loadingHistory(): boolean {
    return this.historyOn.disk || this.historyOn.server;
  }

  /** Null except for some milliseconds after a tap. */
  get unsaved(): Unsaved | null {
    const { outbox } = this.replica;
    const shown = new Set(outbox.map(({ id }) => id));
    const added = outbox.filter(({ id }) => !this.savedOps.has(id));
    const removed = [...this.savedOps].filter((id) => !shown.has(id));
    return added.length + removed.length > 0 ? { protocol: PROTOCOL, added, removed } : null;
  }

  /** Reads the disk afresh, as another tab may have used it. `rescued` is a closed tab's `unsaved`. */
  start(token: string | null, rescued: Unsaved | null = null): Promise<void> {
    return this.inTurn(async () => {
      if (this.running) return;
      const store = await openStore(this.userId);
      const saved = await store.loadCurrent().catch(async (error: unknown) => {
        await store.close();
        throw error;
      });
      const ops = new Map(saved.outbox.map((op) => [op.id, op]));
      this.onlineOnly = store instanceof TabStore;
      for (const unsaved of [this.onlineOnly ? null : rescued, this.unsaved]) {
        if (!unsaved) continue;
        const held = { userId: this.userId, rows: saved.rows, outbox: unsaved.added };
        const added = upgradeOutbox(unsaved.protocol ?? 1, held, reportCrash);
        for (const op of added) if (!ops.has(op.id)) ops.set(op.id, op);
        for (const id of unsaved.removed) ops.delete(id);
      }
      this.savedOps = new Set(saved.outbox.map(({ id }) => id));
      this.replica = new Replica(this.userId, { ...saved, outbox: [...ops.values()] }, reportCrash);
      this.clockOffset = saved.clockOffset;
      const line = openLine(token, {
        up: () => void sender.reconnected(),
        down: () => this.setOnline(false),
        changed: (change) => void this.catchUp(change),
      });
      const sender: Sender = new Sender(() => this.exchange(running));
      const running = (this.running = { store, line, sender });
      this.historyOn.disk = true;
      this.readHistory(running, 0).catch(reportCrash);
      this.outboxChanged();
    });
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
    // A correction of the clock must not put an act before the one that it follows.
    const waiting = this.replica.outbox.findLast(({ state }) => state === "waiting");
    const op: Op = {
      id: newId(),
      command,
      input,
      actedAt: Math.max(this.now(), waiting?.actedAt ?? 0),
    };
    const refusal = this.replica.dispatch(op);
    if (refusal) return { id: op.id, refusal, verdict: Promise.resolve(refusal) };
    const verdict = new Promise<Refusal | null>((resolve) => this.verdicts.set(op.id, resolve));
    this.outboxChanged(showFirst);
    return { id: op.id, refusal, verdict };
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
    this.savedOps = new Set(outbox.map(({ id }) => id));
  }

  private outboxChanged(showFirst?: AnyView): void {
    this.on.changed(showFirst);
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
    const clockOffset = this.offsetAfter(askedAt, response);
    await this.inTurn(async () => {
      if (this.running === running) await this.take(running.store, { response, clockOffset });
    });
    return response.more || this.replica.outbox.some(({ state }) => state === "waiting");
  }

  /**
   * The server read its clock between the asking and now, which may be days later if the phone was
   * locked meanwhile. The offset moves only as far as that proves it wrong.
   */
  private offsetAfter(askedAt: number, { now }: SyncResponse): number {
    return Math.max(now - Date.now(), Math.min(this.clockOffset, now - askedAt));
  }

  /** Disk first: were memory ahead of it, a later cursor would be saved over missing rows. */
  private async take(store: Store, answer: Answer): Promise<void> {
    const { response, clockOffset } = answer;
    try {
      await this.save(store, settle(this.replica, response), answer);
    } catch (error) {
      this.saveFailed(error);
      throw error;
    }
    this.clockOffset = clockOffset;
    const sent = this.replica.outbox;
    this.replica.receive(response);
    this.historyOn.server = response.more;
    this.online = true;
    this.outdated = null;
    this.on.changed();
    for (const { id, refusal } of response.results) {
      const op = refusal && sent.find((each) => each.id === id);
      if (op && !commandOf(op)?.quiet) this.on.refused({ ...op, state: "refused", refusal });
      this.verdicts.get(id)?.(refusal);
      this.verdicts.delete(id);
    }
  }

  private async readHistory(running: Running, after: number): Promise<void> {
    const next = await this.inTurn(async () => {
      if (this.running !== running) return null;
      const chunk = await running.store.loadHistory(after);
      this.replica.restore(chunk.rows);
      // Screens hear of the history once, not once a chunk.
      this.historyOn.disk = chunk.next !== null;
      if (!this.historyOn.disk) this.on.changed();
      return chunk.next;
    });
    if (next !== null) await this.readHistory(running, next);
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
