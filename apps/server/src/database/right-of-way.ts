/** Lets the people who wait for an answer use the database, and the thread, before other work. */
export function createRightOfWay() {
  const waiting = new Set<() => void>();
  let requests = 0;
  let looking = false;

  /** One a turn of the event loop, in which a request can arrive or make its next query. */
  function letOneGo(): void {
    if (looking || waiting.size === 0) return;
    looking = true;
    setImmediate(() => {
      looking = false;
      if (requests > 0) return;
      const [go] = waiting;
      go?.();
      letOneGo();
    });
  }

  return {
    /** Wraps each query or transaction that somebody waits for. */
    first: async <T>(use: () => Promise<T>): Promise<T> => {
      requests++;
      try {
        return await use();
      } finally {
        requests--;
        letOneGo();
      }
    },
    anyUnderWay: () => requests > 0,
    /** Resolves when there is none, or after `atMostMs` of unbroken traffic. */
    giveWay: (atMostMs: number) =>
      new Promise<void>((resolve) => {
        const timer = setTimeout(go, atMostMs);
        function go() {
          clearTimeout(timer);
          waiting.delete(go);
          resolve();
        }
        waiting.add(go);
        letOneGo();
      }),
  };
}
