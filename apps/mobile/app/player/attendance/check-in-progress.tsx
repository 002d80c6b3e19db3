import { anyAwaitedView, awaitedView, doorProgressView } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { Text } from "@/component/text";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { readView, useView } from "@/data/views";
import { NightActions } from "../night/night-actions";
import { mayCheckIn } from "./may-check-in";

type Props = { groupId: string; sessionId: string };

export function CheckInFooter(ids: Props) {
  return (
    <View className="min-h-[72px] flex-row items-center gap-4">
      <Progress {...ids} />
      <View className="max-w-[60%]">
        <NightActions {...ids} />
      </View>
    </View>
  );
}

function Progress({ groupId, sessionId }: Props) {
  const { t } = useTranslation();
  const { present, needed } = useView(doorProgressView, groupId, sessionId);
  const short = needed - present;
  return (
    <View className="flex-1 gap-1">
      <Text variant="strong" aria-live="polite">
        {t("attendance.door.present", { count: present })}
      </Text>
      <View aria-hidden className="h-1.5 flex-row overflow-hidden rounded-full bg-pending-soft">
        <View className="bg-going" style={{ flex: present }} />
        <View style={{ flex: Math.max(short, 0) }} />
      </View>
    </View>
  );
}

/** Stays on screen with nobody left to check in, or the rows under it would jump. */
export function CheckInAll({ groupId, sessionId }: Props) {
  const { t } = useTranslation();
  const anyAwaited = useView(anyAwaitedView, sessionId);
  const checkInAll = async () => {
    const membershipIds = readView(awaitedView, sessionId);
    const count = membershipIds.length;
    const set = (checkedIn: boolean) =>
      act("checkInMany", { groupId, sessionId, membershipIds, checkedIn });
    if (!(await mayCheckIn(sessionId, membershipIds)) || !set(true)) return;
    const action = { label: t("common.undo"), onPress: () => set(false) };
    showToast({ text: t("attendance.door.allDone", { count }), action });
  };
  return (
    <Button
      small
      variant="text"
      icon="checkmark-done"
      title={t("attendance.door.all")}
      disabled={!anyAwaited}
      onPress={() => void checkInAll()}
    />
  );
}
