import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent } from "react";
import { catchBack, isFirstPage } from "@/services/back-button";
import { dismissDialog } from "./dialog";

const openSheets: symbol[] = [];

/**
 * Back into a page from before a reload reaches the navigator as a reset, and it cannot restore the
 * address if that is prevented. The returned function does, and says whether this was such a move.
 */
function rememberAddress(): () => boolean {
  const { href } = location;
  const state: unknown = history.state;
  return () => {
    // Each page that the app has shown has a state.
    const moved = location.href !== href && history.state !== null;
    if (moved) history.pushState(state, "", href);
    return moved;
  };
}

/** Makes a browser's back button close what is on top, as Android's does, and keep the screen. */
export function useBrowserBack(open: boolean, close: () => void): void {
  const navigation = use(NavigationContext);
  const onBack = useEffectEvent(() => {
    if (!dismissDialog()) close();
  });
  useEffect(() => {
    if (!open) return;
    const sheet = Symbol();
    openSheets.push(sheet);
    const stopCatching = isFirstPage() ? catchBack(() => onBack()) : null;
    const restoreAddress = rememberAddress();
    const stopListening = navigation?.addListener("beforeRemove", (event) => {
      if (openSheets.at(-1) !== sheet) return;
      const { type } = event.data.action;
      if (type !== "GO_BACK" && !(type === "RESET" && restoreAddress())) return;
      event.preventDefault();
      onBack();
    });
    return () => {
      stopCatching?.();
      stopListening?.();
      openSheets.splice(openSheets.indexOf(sheet), 1);
    };
  }, [open, navigation]);
}

/** For a screen that asks before it is left: a browser's back button must ask too, and stay put. */
export function useBrowserStays(asking: boolean): void {
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (!asking || !navigation) return;
    const stopCatching = isFirstPage() ? catchBack(() => navigation.goBack()) : null;
    const restoreAddress = rememberAddress();
    const stopListening = navigation.addListener("beforeRemove", ({ data }) => {
      if (data.action.type === "RESET") restoreAddress();
    });
    return () => {
      stopCatching?.();
      stopListening();
    };
  }, [asking, navigation]);
}
