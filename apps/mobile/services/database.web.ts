import { openDatabaseAsync } from "expo-sqlite";
import type { OpenDatabase, Turns } from "./database";

const NAME = "pelada.db";
const LOCK_WAIT_MS = 10_000;
const OPEN_TRIES = 15;
const OPEN_PAUSE_MS = 200;

/** The browser's private file system exists only on HTTPS or localhost. */
export const canStore = window.isSecureContext;

const RealWorker = Worker;
let running: Worker | null = null;

/**
 * expo-sqlite keeps one worker for good, and that worker holds the files even after the database
 * is closed. It is handed this one instead, which can be ended and starts afresh when next used.
 */
class RestartableWorker extends EventTarget {
  private readonly source: ConstructorParameters<typeof Worker>;

  constructor(...source: ConstructorParameters<typeof Worker>) {
    super();
    this.source = source;
    window.Worker = RealWorker;
  }

  postMessage(message: unknown): void {
    if (!running) {
      running = new RealWorker(...this.source);
      running.onmessage = ({ data }: MessageEvent<unknown>) =>
        this.dispatchEvent(new MessageEvent("message", { data }));
      running.onerror = () => workerFailed();
    }
    running.postMessage(message);
  }
}
window.Worker = RestartableWorker as unknown as typeof Worker;

let workerFailed = (): void => undefined;

function endWorker(): void {
  running?.terminate();
  running = null;
}

const tabs = canStore ? new BroadcastChannel(NAME) : null;

/** Asks the tab that has the database to let go, and waits until it has. */
function takeLock(): Promise<() => void> {
  return new Promise((granted, failed) => {
    navigator.locks
      .request(
        NAME,
        { signal: AbortSignal.timeout(LOCK_WAIT_MS) },
        () => new Promise<void>((release) => granted(release)),
      )
      .catch(failed);
    tabs?.postMessage("wanted");
  });
}

/** Without the race, a worker whose script cannot be fetched would leave this waiting for ever. */
function openOnce() {
  const failure = new Promise<never>((_, reject) => {
    workerFailed = () => reject(new Error("The database's worker did not start"));
  });
  return Promise.race([openDatabaseAsync(NAME), failure]);
}

export async function openDatabase(): Promise<OpenDatabase> {
  const release = await takeLock();
  for (let tries = 1; ; tries++) {
    try {
      const sql = await openOnce();
      return { sql, close: () => sql.closeAsync().finally(endWorker).finally(release) };
    } catch (error) {
      // The files of a worker that has just been ended stay busy for a moment.
      endWorker();
      if (tries === OPEN_TRIES) {
        release();
        throw error;
      }
      await new Promise((resume) => setTimeout(resume, OPEN_PAUSE_MS));
    }
  }
}

export const isHidden = (): boolean => document.hidden;

/** A hidden tab lets go by itself, since it may be frozen by the time that a new one asks. */
export function watchTurns(turns: Turns): void {
  tabs?.addEventListener("message", () => turns.leave(isHidden() ? "hidden" : "taken"));
  document.addEventListener("visibilitychange", () =>
    isHidden() ? turns.leave("hidden") : turns.comeBack(),
  );
}
