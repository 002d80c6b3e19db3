import { setImmediate } from "node:timers/promises";
import pLimit from "p-limit";

/** Under unbroken traffic, work that can wait still gets a turn this often. */
const LONGEST_WAIT_MS = 25;

/** Lets the people who wait for an answer use the database, and the thread, before other work. */
export function createRightOfWay(lanes: number) {
  const inLane = pLimit(lanes);
  const waiting = new Set<() => void>();
  let uses = 0;
  let unhurriedUses = 0;
  const isQuiet = () => uses <= unhurriedUses;

  function quiet(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(go, LONGEST_WAIT_MS);
      function go() {
        clearTimeout(timer);
        waiting.delete(go);
        resolve();
      }
      waiting.add(go);
      void wake();
    });
  }

  /** Waits a turn of the event loop, in which a request arrives or makes its next query. */
  async function wake(): Promise<void> {
    await setImmediate();
    if (isQuiet()) for (const go of waiting) go();
  }

  return {
    /** Wraps each query or transaction. */
    async using<T>(use: () => Promise<T>): Promise<T> {
      uses++;
      try {
        return await use();
      } finally {
        uses--;
        if (waiting.size > 0) void wake();
      }
    },
    unhurried: <T>(work: () => Promise<T>): Promise<T> =>
      inLane(async () => {
        await quiet();
        unhurriedUses++;
        return work().finally(() => unhurriedUses--);
      }),
  };
}
