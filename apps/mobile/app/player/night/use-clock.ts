import { msLeftAt } from "@pelada/core";
import type { MatchClock } from "@pelada/core";
import { useSyncExternalStore } from "react";
import { serverNow } from "@/data/ops";

const TICK_MS = 200;

function everyTick(onTick: () => void) {
  const ticker = setInterval(onTick, TICK_MS);
  return () => clearInterval(ticker);
}

const secondsLeft = (clock: MatchClock) => Math.ceil(msLeftAt(clock, serverNow()) / 1000);

export function useSecondsLeft(clock: MatchClock | null): number | null {
  return useSyncExternalStore(everyTick, () => clock && secondsLeft(clock));
}

/** 1 once regulation has run out, and 2 once the added time has too. */
export function usePeriodsOver(clock: MatchClock | null): number {
  return useSyncExternalStore(everyTick, () => {
    if (!clock) return 0;
    return [{ ...clock, addedSec: 0 }, clock].filter((each) => secondsLeft(each) <= 0).length;
  });
}

/** "09:05" */
export function clockText(seconds: number): string {
  const twoDigits = (value: number) => String(value).padStart(2, "0");
  return `${twoDigits(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`;
}
