import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "@/component/icon";
import { Text } from "@/component/text";
import { isUnsent } from "@/data/ops";
import { useHeldUp, useStatus } from "@/data/status";
import { OutboxSheet } from "./outbox-sheet";
import { useSlow } from "./use-slow";

/** Shows only when there is something to say: no signal, unsent ops, or refused ones. */
export function SyncBadge({ dark }: { dark?: boolean }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const online = useStatus((status) => status.online);
  const heldUp = useHeldUp();
  // Every tap changes the count, and each screen beneath has a badge of its own.
  const shown = useIsFocused();
  const unsent = useStatus(({ outbox }) => (shown ? outbox.filter(isUnsent).length : 0));
  const failed = useStatus(({ outbox }) => outbox.filter((op) => op.state === "refused").length);
  const slow = useSlow(unsent > 0);

  const words = [
    !online && t(heldUp ? `sync.${heldUp}` : "sync.offline"),
    unsent > 0 && (slow || !online) && t("sync.unsent", { count: unsent }),
    failed > 0 && t("sync.failed", { count: failed }),
  ].filter(Boolean);
  const icon = failed
    ? "alert-circle"
    : online
      ? "cloud-upload"
      : heldUp === "expired"
        ? "lock-closed"
        : "cloud-offline";
  const color = failed ? "danger" : "warn";
  const ground = dark ? "bg-card" : failed ? "bg-danger-soft" : "bg-warn-soft";

  return (
    <>
      {words.length > 0 && (
        <Pressable
          role="button"
          aria-label={words.join(", ")}
          onPress={() => setOpen(true)}
          className="h-11 min-w-11 items-center justify-center active:opacity-60"
        >
          <View className={`h-8 flex-row items-center gap-1 rounded-full px-2.5 ${ground}`}>
            <Icon name={icon} size={18} color={color} />
            {failed + unsent > 0 && (
              <Text variant="label" color={color} maxFontSizeMultiplier={1.3}>
                {failed || unsent}
              </Text>
            )}
          </View>
        </Pressable>
      )}
      {open && <OutboxSheet onClose={() => setOpen(false)} />}
    </>
  );
}
