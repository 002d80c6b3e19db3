import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent } from "react";
import { dismissDialog } from "./dialog";

const openSheets: symbol[] = [];

/**
 * Makes a browser's back button close what is on top, as Android's does, and keep the screen. Just
 * after a reload it arrives as a reset, and must leave: the navigator could not restore the address.
 */
export function useBrowserBack(open: boolean, close: () => void): void {
  const navigation = use(NavigationContext);
  const onBack = useEffectEvent(close);
  useEffect(() => {
    if (!open || !navigation) return;
    const sheet = Symbol();
    openSheets.push(sheet);
    const stopListening = navigation.addListener("beforeRemove", (event) => {
      if (openSheets.at(-1) !== sheet || event.data.action.type !== "GO_BACK") return;
      event.preventDefault();
      if (!dismissDialog()) onBack();
    });
    return () => {
      stopListening();
      openSheets.splice(openSheets.indexOf(sheet), 1);
    };
  }, [open, navigation]);
}
