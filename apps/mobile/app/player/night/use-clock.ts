import { msLeftAt } from "@pelada/core";
import type { MatchClock } from "@pelada/core";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { useEffect, useRef, useSyncExternalStore } from "react";
import { serverNow } from "@/data/ops";
import { reportCrash } from "@/services/crash-reports";

const TICK_MS = 200;

/** One buzz is lost beside a court. */
const BUZZES_AT_MS = [0, 500, 1000];

function everyTick(onTick: () => void) {
  const ticker = setInterval(onTick, TICK_MS);
  return () => clearInterval(ticker);
}

const secondsLeft = (clock: MatchClock) => Math.ceil(msLeftAt(clock, serverNow()) / 1000);

export function useSecondsLeft(clock: MatchClock | null): number | null {
  return useSyncExternalStore(everyTick, () => clock && secondsLeft(clock));
}

/** Whether the time has run out. The phone vibrates as it does, and at regulation's end. */
export function useTimeUp(clock: MatchClock | null): boolean {
  const periodsOver = useSyncExternalStore(everyTick, () => {
    if (!clock) return 0;
    return [{ ...clock, addedSec: 0 }, clock].filter((each) => secondsLeft(each) <= 0).length;
  });
  const before = useRef(periodsOver);
  useEffect(() => {
    if (periodsOver > before.current) {
      for (const delay of BUZZES_AT_MS) {
        const buzz = () => notificationAsync(NotificationFeedbackType.Warning).catch(reportCrash);
        setTimeout(() => void buzz(), delay);
      }
    }
    before.current = periodsOver;
  }, [periodsOver]);
  return periodsOver === 2;
}

/** "09:05" */
export function clockText(seconds: number): string {
  const twoDigits = (value: number) => String(value).padStart(2, "0");
  return `${twoDigits(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`;
}
