import { useEffect, useId } from "react";
import { create } from "zustand";
import { DialogHost } from "./dialog";
import { ToastHost } from "./toast";
import { useDeviceLanguage } from "./use-device-language";

const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Where toasts and dialogs appear. The root mounts one; so does each sheet, because a sheet is a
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

  if (!topmost) return null;
  return (
    <>
      <ToastHost atTop={inSheet} />
      <DialogHost />
    </>
  );
}
