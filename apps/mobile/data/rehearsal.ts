import type { CommandName, InputOf } from "@pelada/core";
import { useEffect, useEffectEvent } from "react";
import { newId } from "@/services/ids";
import { afterPaint } from "./looks";
import { useStatus } from "./status";

/**
 * Runs a screen's commonest command once the screen is painted, and takes it back unseen. The first
 * real tap then has no rule to load or compile, and no rows to index. `input` is null until the
 * command could be made.
 */
export function useRehearsal<Name extends CommandName>(
  command: Name,
  input: (() => InputOf<Name>) | null,
): void {
  const rehearse = useEffectEvent(() => {
    const { device } = useStatus.getState();
    if (!device || !input) return;
    device.replica.rehearse({ id: newId(), command, input: input(), actedAt: device.now() });
  });
  const possible = input !== null;
  useEffect(() => {
    if (possible) afterPaint(() => rehearse());
  }, [possible]);
}
