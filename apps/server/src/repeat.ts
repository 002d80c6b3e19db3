import { logFailure } from "./log";

/** Runs now and then at intervals, never twice at once. Stopping waits for the run under way. */
export function repeat(what: string, everyMs: number, work: () => Promise<unknown>) {
  let running: Promise<unknown> | null = null;
  const run = () => {
    running ??= work()
      .catch((error: unknown) => logFailure(what, error))
      .finally(() => (running = null));
  };
  const interval = setInterval(run, everyMs);
  run();
  return async (): Promise<void> => {
    clearInterval(interval);
    await running;
  };
}
