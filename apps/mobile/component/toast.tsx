import { createContext, use, useEffect, useId, useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { create } from "zustand";
import { Button } from "./button";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";

type Toast = {
  text: string;
  action?: { label: string; onPress: () => void };
  tone?: "info" | "success" | "error";
};

const useToast = create<{ toast: (Toast & { until: number }) | null }>(() => ({ toast: null }));

/** Replaces the toast on show, if any. */
export function showToast(toast: Toast): void {
  // The time is kept here, since the toast moves to another host whenever a sheet opens or closes.
  const until = Date.now() + (toast.action || toast.tone === "error" ? 7000 : 3500);
  useToast.setState({ toast: { ...toast, until } });
}

const hideToast = () => useToast.setState({ toast: null });

/** False inside a screen or tab that another covers. */
export const InFront = createContext(true);

type Host = { id: string; inSheet: boolean };

/** Oldest first. */
const useHosts = create<{ hosts: Host[] }>(() => ({ hosts: [] }));

const topmost = (hosts: Host[]) => hosts.findLast(({ inSheet }) => inSheet) ?? hosts.at(-1);

type Props = {
  inSheet?: boolean;
  /** Room to leave beneath a toast, for the home bar. */
  clear?: number;
};

/**
 * The place for toasts in a pane or a sheet. A toast takes its room from the scrolling area, as a
 * footer does, so it lies over nothing and moves no button.
 */
export function ToastHost({ inSheet = false, clear = 0 }: Props) {
  const id = useId();
  const inFront = use(InFront);
  useLayoutEffect(() => {
    if (!inFront) return;
    useHosts.setState(({ hosts }) => ({ hosts: [...hosts, { id, inSheet }] }));
    return () => useHosts.setState(({ hosts }) => ({ hosts: hosts.filter((h) => h.id !== id) }));
  }, [id, inSheet, inFront]);
  return useHosts(({ hosts }) => topmost(hosts)?.id === id) && <Toasts clear={clear} />;
}

function Toasts({ clear }: { clear: number }) {
  const { t } = useTranslation();
  const toast = useToast((state) => state.toast);
  useAnnouncement(toast?.text);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.until - Date.now());
    return () => clearTimeout(timer);
  }, [toast]);

  const action = toast?.action;
  // The live region stays mounted, or screen readers would miss its first text.
  return (
    <View role="status" aria-live="polite">
      {toast && (
        <View
          className={`mx-2 mt-2 flex-row items-center rounded-xl border border-white/20 pl-3 ${
            toast.tone === "error" ? "bg-danger" : "bg-ink"
          }`}
          style={{ marginBottom: clear + 8 }}
        >
          <View className="flex-1 flex-row items-center gap-2 py-2">
            {toast.tone === "success" && <Icon name="checkmark-circle" color="mint" />}
            {toast.tone === "error" && <Icon name="alert-circle" color="white" />}
            <Text variant="caption" color="white" className="flex-1">
              {toast.text}
            </Text>
          </View>
          {action && (
            <Button
              small
              variant="text"
              color={toast.tone === "error" ? "white" : "sky"}
              title={action.label}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          )}
          <IconButton icon="close" color="white" label={t("common.dismiss")} onPress={hideToast} />
        </View>
      )}
    </View>
  );
}
