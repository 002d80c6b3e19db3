import { msLeftAt } from "@pelada/core";
import type { MatchClock } from "@pelada/core";
import { useEffect, useEffectEvent, useRef } from "react";
import { usePermission } from "@/app/shared/notices/use-permission";
import { serverNow } from "@/data/ops";
import { reportCrash } from "@/services/crash-reports";
import { notifyOfMatchEnd } from "@/services/notifications";
import { vibrateHard } from "@/services/vibration";
import { useWhistle } from "@/services/whistle";
import { usePeriodsOver } from "./use-clock";

/**
 * Signals the end of regulation and of added time, and says whether both are over. Every phone
 * vibrates; only a referee's whistles, and is notified if it is locked by then.
 */
export function useFinalWhistle(clock: MatchClock | null, referee: boolean): boolean {
  const whistle = useWhistle();
  const periodsOver = usePeriodsOver(clock);
  const before = useRef(periodsOver);
  const signal = useEffectEvent(() => {
    vibrateHard();
    if (referee) whistle();
  });
  useEffect(() => {
    if (periodsOver > before.current) signal();
    before.current = periodsOver;
  }, [periodsOver]);

  const notifies = usePermission() === "granted" && referee;
  const endsAt = clock?.state === "running" ? clock.clockAt + msLeftAt(clock, clock.clockAt) : null;
  useEffect(() => {
    if (notifies) notifyOfMatchEnd(endsAt && endsAt - serverNow()).catch(reportCrash);
  }, [notifies, endsAt]);

  return periodsOver === 2;
}
