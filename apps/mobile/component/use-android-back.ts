import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** For a step that no navigator knows of, where the button would otherwise leave the app. */
export function useAndroidBack(enabled: boolean, goBack: () => void): void {
  const onBack = useEffectEvent(goBack);
  useEffect(() => {
    if (!enabled) return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [enabled]);
}
