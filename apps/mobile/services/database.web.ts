import { openDatabaseAsync } from "expo-sqlite";
import type { OpenDatabase, Turns } from "./database";

const NAME = "pelada.db";
const HAS_DISK = "has-disk";
const LOCK_WAIT_MS = 5_000;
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

/** Private tabs and older browsers have none, and expo-sqlite needs one even for `:memory:`. */
async function hasDisk(): Promise<boolean> {
  if (localStorage.getItem(HAS_DISK)) return true;
  const probe = new RealWorker("/disk-probe.js");
  const works = await new Promise<boolean | null>((answer) => {
    probe.onmessage = ({ data }: MessageEvent<boolean>) => answer(data);
    // With no signal to fetch the probe, the disk is the only hope.
    probe.onerror = () => answer(null);
  });
  probe.terminate();
  if (works) localStorage.setItem(HAS_DISK, "yes");
  return works ?? true;
}

let askedNotToEvict = false;

/** Firefox puts the question to the person, so it waits until there are unsent changes to lose. */
export function askNotToEvict(): void {
  if (askedNotToEvict) return;
  askedNotToEvict = true;
  navigator.storage.persist().catch(() => null);
}

/** Asks the tab that has the database to let go, and waits until it has. Null if it never does. */
function takeLock(): Promise<(() => void) | null> {
  return new Promise((granted) => {
    navigator.locks
      .request(
        NAME,
        { signal: AbortSignal.timeout(LOCK_WAIT_MS) },
        () => new Promise<void>((release) => granted(release)),
      )
      .catch(() => granted(null));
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

export async function openDatabase(): Promise<OpenDatabase | null> {
  const release = (await hasDisk()) && (await takeLock());
  if (!release) return null;
  for (let tries = 1; ; tries++) {
    try {
      const sql = await openOnce();
      // Every commit is on disk already, and a tab may be frozen before the worker could answer.
      const close = async () => {
        endWorker();
        release();
      };
      return { sql, close };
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
