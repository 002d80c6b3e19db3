import { useLocales } from "expo-localization";
import { useEffect } from "react";
import { usePreferences } from "@/data/preferences";
import { setLanguage } from "@/locales";

/** Android and browsers change language without restarting the app. */
export function useDeviceLanguage(): void {
  const locales = useLocales();
  useEffect(() => {
    if (!usePreferences.getState().language) setLanguage(null);
  }, [locales]);
}
