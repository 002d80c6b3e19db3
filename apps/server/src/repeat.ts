import { logFailure } from "./log";

/**
 * Runs at intervals, never twice at once. Stopping signals the run under way and waits for it, so
 * that the database can close after it, which is what schedulers such as croner do not offer.
 */
export function repeat(
  what: string,
  everyMs: number,
  work: (stop: AbortSignal) => Promise<unknown>,
  { firstAfterMs = 0 } = {},
) {
  let running: Promise<unknown> | null = null;
  const stopping = new AbortController();
  const run = () => {
    running ??= work(stopping.signal)
      .catch((error: unknown) => stopping.signal.aborted || logFailure(what, error))
      .finally(() => (running = null));
  };
  const interval = setInterval(run, everyMs);
  const first = setTimeout(run, firstAfterMs);
  return async (): Promise<void> => {
    stopping.abort();
    clearTimeout(first);
    clearInterval(interval);
    await running;
  };
}
