import { useEffect, useState } from "react";

/** With a signal an op is gone well before this, and no warning should blink at every tap. */
const PATIENCE_MS = 1_500;

export function useSlow(sending: boolean): boolean {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!sending) return;
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [sending]);
  return slow;
}
