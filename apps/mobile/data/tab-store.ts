import { NO_PROGRESS, PROTOCOL, upgradeOutbox } from "@pelada/core";
import type { Progress, QueuedOp, Sending } from "@pelada/core";
import { reportCrash } from "@/services/crash-reports";
import { readFromTab, writeToTab } from "@/services/tab-storage";
import { LocalStore } from "./local-store";
import type { Answer } from "./local-store";

const KEY = "outbox";

export type Store = Pick<
  LocalStore,
  "loadCurrent" | "rowsIn" | "putAway" | "save" | "wipe" | "close"
>;

interface Held {
  userId: string;
  protocol: number;
  outbox: QueuedOp[];
  progress: Progress;
  clockOffset: number;
}

/** Stands in for the disk in a browser that has none. It keeps no rows, and ops only for a reload. */
export class TabStore implements Store {
  private held: Held;

  constructor(userId: string) {
    const blank = { userId, protocol: PROTOCOL, outbox: [], progress: NO_PROGRESS, clockOffset: 0 };
    const found = readFromTab(KEY) as Held | null;
    const held = found?.userId === userId ? found : blank;
    const outbox = upgradeOutbox(held.protocol, { ...held, rows: [] }, reportCrash);
    this.held = { ...held, outbox, protocol: PROTOCOL };
  }

  get isEmpty(): boolean {
    return this.held.outbox.length === 0;
  }

  loadCurrent() {
    const { outbox, progress, clockOffset } = this.held;
    return Promise.resolve({ rows: [], cursors: [], outbox, progress, clockOffset });
  }

  rowsIn() {
    return Promise.resolve([]);
  }

  async putAway(): Promise<void> {}

  async save({ outbox, progress }: Sending, answer?: Answer): Promise<void> {
    const { clockOffset } = answer ?? this.held;
    this.held = { ...this.held, outbox: [...outbox], progress, clockOffset };
    writeToTab(KEY, this.held);
  }

  async wipe(): Promise<void> {
    writeToTab(KEY, null);
  }

  async close(): Promise<void> {}
}

/** A tab that went without the disk sends what it holds before it tries the disk again. */
export async function openStore(userId: string): Promise<Store> {
  const tab = new TabStore(userId);
  return tab.isEmpty ? ((await LocalStore.open(userId)) ?? tab) : tab;
}
