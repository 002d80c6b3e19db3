import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { t } from "i18next";
import { useCallback, useRef } from "react";
import { askToConfirm } from "./dialog";
import { useBrowserStays } from "./use-browser-back";

export function askToDiscard(): Promise<boolean> {
  return askToConfirm({
    title: t("common.discard.title"),
    text: t("common.discard.text"),
    confirm: t("common.discard.confirm"),
    cancel: t("common.discard.cancel"),
    danger: true,
  });
}

/**
 * Asks before a screen with unsaved input is left. Call the returned function once the input is
 * saved, just before navigating away.
 */
export function useDiscardGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  useBrowserStays(dirty);
  usePreventRemove(dirty, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (saved.current) leave();
    else void askToDiscard().then((discard) => discard && leave());
  });
  return useCallback(() => {
    saved.current = true;
  }, []);
}
