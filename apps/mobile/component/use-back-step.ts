import { useEffect, useEffectEvent } from "react";
import { catchBack } from "@/services/back-button";

/** For a step that no navigator knows of, where the back button would otherwise leave the app. */
export function useBackStep(enabled: boolean, goBack: () => void): void {
  const onBack = useEffectEvent(goBack);
  useEffect(() => (enabled ? catchBack(() => onBack()) : undefined), [enabled]);
}
