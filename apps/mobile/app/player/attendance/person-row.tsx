import type { Listed } from "@pelada/core";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Avatar } from "@/component/avatar";
import { Icon } from "@/component/icon";
import { Pill } from "@/component/pill";
import { Text } from "@/component/text";
import { nameOf } from "@/locales/names";
import { traitsOf } from "./words";

export const ROW =
  "-mt-px min-h-11 flex-row items-center gap-2.5 border-t border-pending-soft px-3 py-1";

type Props = { listed: Listed; own: boolean; onChoose?: (membershipId: string) => void };

/** One line wherever the notes fit beside the name, so that a list of 22 stays short. */
export const PersonRow = memo(function PersonRow({ listed, own, onChoose }: Props) {
  const { t } = useTranslation();
  const { person, position, status, unseen } = listed;
  const notes = [
    own && t("attendance.person.you"),
    ...traitsOf(listed),
    listed.byDefault && t("attendance.person.byDefault"),
    person.kind === "nameOnly" && !!onChoose && t("attendance.person.nameOnly"),
    status === "sending" && t("attendance.person.status.sending"),
    listed.away && t("attendance.person.away"),
    unseen && t(`attendance.person.unseen.${unseen}`),
  ].filter(Boolean);
  const content = (
    <>
      {position === null ? (
        <Avatar name={nameOf(person)} size={24} />
      ) : (
        <Text
          variant="strong"
          color={status === "waitlist" ? "warn" : "going"}
          className="min-w-6 text-center"
        >
          {position}
        </Text>
      )}
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="strong" numberOfLines={2} className="max-w-full">
          {nameOf(person)}
        </Text>
        {notes.length > 0 && (
          <Text variant="caption" className="max-w-full text-xs">
            {notes.join(" · ")}
          </Text>
        )}
      </View>
      {listed.checkedIn ? (
        <Pill tone="going" icon="checkmark" text={t("attendance.person.present")} />
      ) : status === "sending" ? (
        <Icon name="cloud-upload" color="pending" />
      ) : (
        unseen && <Icon name="eye-off" color="warn" />
      )}
    </>
  );
  return onChoose ? (
    <Pressable
      role="button"
      onPress={() => onChoose(person.id)}
      className={`active:bg-page ${ROW}`}
    >
      {content}
    </Pressable>
  ) : (
    <View className={ROW}>{content}</View>
  );
});
