import { MINUTE } from "@pelada/core";

const RELOADED_AT = "reloaded-to-update";
/** A cache in between may go on serving the old release, and the page must not loop on it. */
const RELOAD_AT_MOST_EVERY = 10 * MINUTE;

/** Loads the server's release. Unsent ops are on disk, and typed text is kept as a draft. */
export function updateApp({ asked }: { asked: boolean }): void {
  void takeOverWithNewWorker().then(
    (found) => {
      if (!found) reload(asked);
    },
    // Some in-app and private browsers have no service worker, and so no old copy to replace.
    () => reload(asked),
  );
}

/** The page reloads when a new worker takes over: see offline-shell.web.ts. */
async function takeOverWithNewWorker(): Promise<boolean> {
  const registration = await navigator.serviceWorker.getRegistration();
  if (!registration?.active) return false;
  await registration.update();
  const worker = registration.installing ?? registration.waiting;
  // A worker that is still installing takes over as soon as it has all its files.
  worker?.postMessage({ type: "SKIP_WAITING" });
  return worker !== null;
}

function reload(asked: boolean): void {
  const sinceLast = Date.now() - Number(sessionStorage.getItem(RELOADED_AT));
  if (!asked && sinceLast < RELOAD_AT_MOST_EVERY) return;
  sessionStorage.setItem(RELOADED_AT, String(Date.now()));
  location.reload();
}
