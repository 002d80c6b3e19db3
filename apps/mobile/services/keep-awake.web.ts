import { useEffect } from "react";

/** A browser takes the lock away whenever the tab is hidden, and Safari gives it only on a tap. */
export function useScreenAwake(): void {
  useEffect(() => {
    if (!("wakeLock" in navigator)) return;
    let lock: Promise<WakeLockSentinel | null> = Promise.resolve(null);
    const hold = () => {
      lock = lock.then((held) =>
        // A phone that is saving its battery refuses.
        held?.released === false ? held : navigator.wakeLock.request("screen").catch(() => null),
      );
    };
    const leaving = new AbortController();
    const { signal } = leaving;
    hold();
    addEventListener("click", hold, { capture: true, signal });
    document.addEventListener("visibilitychange", hold, { signal });
    return () => {
      leaving.abort();
      void lock.then((held) => held?.release());
    };
  }, []);
}
