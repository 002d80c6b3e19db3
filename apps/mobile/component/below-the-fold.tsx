import { useDeferredValue } from "react";
import type { ReactNode } from "react";

/** The end of a scrolling screen, added just after the screen has painted. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
