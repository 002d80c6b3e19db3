import { useEffect, useId } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { KeyboardStickyView } from "@/services/keyboard";
import { Button } from "./button";
import { Icon } from "./icon";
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

/** Clears a tab bar. */
const LEAST_LIFT = 84;
const GAP = 12;

/** The footer of each screen or tab that is mounted, oldest first. */
const useFooters = create<{ heights: Record<string, number> }>(() => ({ heights: {} }));

/** Keeps toasts above this footer, home bar included, while its screen is the newest. */
export function useToastsAbove(height: number): void {
  const id = useId();
  useEffect(() => {
    useFooters.setState(({ heights }) => ({ heights: { ...heights, [id]: height } }));
  }, [id, height]);
  useEffect(
    () => () =>
      useFooters.setState(({ heights }) => ({
        heights: Object.fromEntries(Object.entries(heights).filter(([other]) => other !== id)),
      })),
    [id],
  );
}

export function ToastHost({ atTop }: { atTop: boolean }) {
  const toast = useToast((state) => state.toast);
  const insets = useSafeAreaInsets();
  const footer = useFooters(({ heights }) => Object.values(heights).at(-1) ?? 0);
  const bottom = Math.max(insets.bottom + LEAST_LIFT, footer + GAP);
  useAnnouncement(toast?.text);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.until - Date.now());
    return () => clearTimeout(timer);
  }, [toast]);

  const action = toast?.action;
  // The live region stays mounted, or screen readers would miss its first text. Only the action
  // takes touches, so a toast never blocks the row beneath it.
  return (
    <KeyboardStickyView
      enabled={!atTop}
      pointerEvents="box-none"
      style={[
        { position: "absolute", left: 16, right: 16 },
        atTop ? { top: insets.top + 12 } : { bottom },
      ]}
    >
      <View role="status" aria-live="polite" pointerEvents="box-none">
        {toast && (
          <View
            pointerEvents="box-none"
            className={`min-h-12 flex-row items-center rounded-xl border border-white/20 pl-4 pr-2 ${
              toast.tone === "error" ? "bg-danger" : "bg-ink"
            }`}
          >
            <View pointerEvents="none" className="flex-1 flex-row items-center gap-2 py-3 pr-2">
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
          </View>
        )}
      </View>
    </KeyboardStickyView>
  );
}
