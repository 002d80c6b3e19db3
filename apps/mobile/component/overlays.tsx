import { useEffect, useId } from "react";
import { create } from "zustand";
import { DialogHost } from "./dialog";
import { useDeviceLanguage } from "./use-device-language";

const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Where dialogs appear. The root mounts one; so does each sheet, because a sheet is a
 * window of its own that covers the root's. Only the topmost shows anything.
 */
export function Overlays({ inSheet = false }: { inSheet?: boolean }) {
  useDeviceLanguage();
  const id = useId();
  const topmost = useOpenSheets(({ ids }) => ids.at(-1) === (inSheet ? id : undefined));
  useEffect(() => {
    if (!inSheet) return;
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((open) => open !== id) }));
  }, [id, inSheet]);

  return topmost && <DialogHost />;
}
