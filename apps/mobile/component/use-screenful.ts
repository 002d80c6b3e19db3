import { useDeferredValue } from "react";

/** Enough rows to fill a tall phone. */
const SCREENFUL = 12;

/** The rows to draw: a screenful as the screen opens, and all of them just after it has painted. */
export function useScreenfulFirst<Row>(rows: readonly Row[]): readonly Row[] {
  const opened = useDeferredValue(true, false);
  return opened ? rows : rows.slice(0, SCREENFUL);
}
