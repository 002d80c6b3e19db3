import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/component/icon";
import { Text } from "@/component/text";
import { isUnsent } from "@/data/ops";
import { useStatus } from "@/data/status";
import { askBeforeClosing } from "@/services/tab-storage";
import { useSlow } from "./use-slow";

/** In a tab with no disk a tap is saved only once the server has it, and this says when it is not. */
export function OnlineOnlyNotice() {
  return useStatus((status) => status.onlineOnly) && <Strip />;
}

function Strip() {
  const { t } = useTranslation();
  const count = useStatus(({ outbox }) => outbox.filter(isUnsent).length);
  const online = useStatus((status) => status.online);
  const unsaved = count > 0;
  const stuck = useSlow(unsaved) || (unsaved && !online);
  useEffect(() => (stuck ? askBeforeClosing() : undefined), [stuck]);

  const state = stuck ? "unsaved" : unsaved ? "saving" : "idle";
  const color = stuck ? "white" : "ink";
  // One line whatever it says, so that nothing moves under a thumb.
  return (
    <View
      className={`h-8 flex-row items-center justify-center gap-1.5 px-2 ${stuck ? "bg-danger" : "bg-warn-soft"}`}
    >
      <Icon name={stuck ? "alert-circle" : "cloud-outline"} size={16} color={color} />
      <Text role={stuck ? "alert" : undefined} variant="caption" color={color} numberOfLines={1}>
        {t(`sync.onlineOnly.${state}`, { count })}
      </Text>
    </View>
  );
}
