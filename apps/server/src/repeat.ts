import { logFailure } from "./log";

/** Runs at intervals, never twice at once. Stopping waits for the run under way. */
export function repeat(
  what: string,
  everyMs: number,
  work: () => Promise<unknown>,
  { firstAfterMs = 0 } = {},
) {
  let running: Promise<unknown> | null = null;
  const run = () => {
    running ??= work()
      .catch((error: unknown) => logFailure(what, error))
      .finally(() => (running = null));
  };
  const interval = setInterval(run, everyMs);
  const first = setTimeout(run, firstAfterMs);
  return async (): Promise<void> => {
    clearTimeout(first);
    clearInterval(interval);
    await running;
  };
}
