import { newsView } from "@pelada/core";
import { useIsFocused } from "@react-navigation/native";
import { t } from "i18next";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { showToast } from "@/component/toast";
import { dispatch } from "@/data/ops";
import { useView } from "@/data/views";

function watchAppState(changed: () => void) {
  const subscription = AppState.addEventListener("change", changed);
  return () => subscription.remove();
}

const isInFront = () => AppState.currentState !== "background";

/** Tells the admins that a promotion or a change was seen. A phone in a pocket sees nothing. */
export function useSeen(groupId: string, sessionId: string): void {
  const news = useView(newsView, groupId, sessionId);
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(watchAppState, isInFront);
  useEffect(() => {
    if (!news || !focused || !inFront) return;
    const { ownPromotion, ...seen } = news;
    dispatch("seeGame", { groupId, sessionId, ...seen });
    if (ownPromotion) showToast({ text: t("attendance.own.promoted"), tone: "success" });
  }, [news, focused, inFront, groupId, sessionId]);
}
