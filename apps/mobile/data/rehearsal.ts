import type { CommandName, InputOf } from "@pelada/core";
import { useEffect, useEffectEvent } from "react";
import { newId } from "@/services/ids";
import { afterPaint } from "./looks";
import { useStatus } from "./status";

/**
 * Runs a command and takes it back unseen. Call it as a finger lands: if the same command is made
 * as it lifts, that has only to be shown.
 */
export function rehearse<Name extends CommandName>(command: Name, input: InputOf<Name>): void {
  const { device } = useStatus.getState();
  device?.replica.rehearse({ id: newId(), command, input, actedAt: device.now() });
}

/**
 * Rehearses a screen's commonest command once the screen is painted, so that the first real tap has
 * no rule to load or compile and no rows to index. `input` is null until the command could be made.
 */
export function useRehearsal<Name extends CommandName>(
  command: Name,
  input: (() => InputOf<Name>) | null,
): void {
  const run = useEffectEvent(() => input && rehearse(command, input()));
  const possible = input !== null;
  useEffect(() => {
    if (possible) afterPaint(() => run());
  }, [possible]);
}
