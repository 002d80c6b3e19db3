import { createContext, use, useId, useLayoutEffect, type ReactNode } from "react";
import { Platform } from "react-native";
import { create } from "zustand";

const Enclosing = createContext<string | null>(null);

/** Oldest first. `over` is the sheet that holds it, if any. */
const useWanted = create<{ sheets: { id: string; over: string | null }[] }>(() => ({ sheets: [] }));

/**
 * iOS presents one window over another, and drops a second for good. So a sheet that opens by
 * itself, as at the final whistle, waits there until the one on show has closed.
 */
export function SheetTurn({ children }: { children: ReactNode }) {
  return Platform.OS === "ios" ? <WhenFirst>{children}</WhenFirst> : children;
}

function WhenFirst({ children }: { children: ReactNode }) {
  const id = useId();
  const over = use(Enclosing);
  useLayoutEffect(() => {
    useWanted.setState(({ sheets }) => ({ sheets: [...sheets, { id, over }] }));
    return () =>
      useWanted.setState(({ sheets }) => ({ sheets: sheets.filter((each) => each.id !== id) }));
  }, [id, over]);
  const isFirst = useWanted(({ sheets }) => sheets.find((each) => each.over === over)?.id === id);
  return isFirst && <Enclosing value={id}>{children}</Enclosing>;
}
