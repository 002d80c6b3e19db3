import { v4 } from "uuid";
import { derivedId } from "../engine/ids";
import { createSyncService } from "../service";
import type { SyncService } from "../service";
import { MemoryStore } from "./memory-store";

/** A server as made-up people use it, whether in memory or on a database. */
export interface Backend {
  service: SyncService;
  clock: { now(): number; set(instant: number): void };
  /** Signs the contact up, and gives its user id. */
  account(contact: string): Promise<string>;
  /** A random-looking id, as a device makes them. */
  newId(): string;
}

/** Version 4 ids that are the same in every run, so that a failure can be replayed. */
export function repeatableIds(seed = ""): () => string {
  let count = 0;
  return () => {
    const hex = derivedId(seed, count++).replaceAll("-", "");
    const random = Uint8Array.from({ length: 16 }, (_, at) =>
      parseInt(hex.slice(at * 2, at * 2 + 2), 16),
    );
    return v4({ random });
  };
}

export function memoryBackend({ pageRows }: { pageRows?: number } = {}) {
  const store = new MemoryStore();
  let now = 0;
  const clock = { now: () => now, set: (instant: number) => void (now = instant) };
  const service = createSyncService({
    store,
    clock: clock.now,
    pageRows,
    // A fault in a rule fails the test that met it, instead of passing as a refusal.
    isOutage: () => true,
    report: () => undefined,
  });
  const account = (contact: string) => Promise.resolve(repeatableIds(contact)());
  return { store, service, clock, account, newId: repeatableIds() } satisfies Backend & {
    store: MemoryStore;
  };
}
