import type { User } from "@pelada/core";
import { useLayoutEffect } from "react";
import { prefer, usePreferences } from "@/data/preferences";

/** The choice is the account's, so it follows its person. The device keeps a copy for sign-in. */
export function useAccountLanguage(profile: User | null): void {
  const chosen = profile?.chosenLanguage;
  useLayoutEffect(() => {
    if (!chosen) return;
    const language = chosen === "device" ? null : chosen;
    if (language !== usePreferences.getState().language) prefer({ language });
  }, [chosen]);
}
