import { localDate, localTime } from "@pelada/core";
import type { ChatLine } from "@pelada/core";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { Icon } from "@/component/icon";
import { Text } from "@/component/text";
import { discardOps, refusalText, retryOps } from "@/data/ops";
import type { OpOf } from "@/data/ops";
import { longDate } from "@/locales/dates";

type DayProps = { at: number; after: number | undefined; zone: string };

/** The date, where it differs from that of the entry above. */
export const NewDay = memo(function NewDay({ at, after, zone }: DayProps) {
  // Dates are worded in the current language.
  useTranslation();
  const day = localDate(at, zone);
  if (after !== undefined && localDate(after, zone) === day) return null;
  return (
    <Text variant="caption" className="text-center">
      {longDate(day)}
    </Text>
  );
});

type Props = ChatLine & { unsent: boolean; zone: string };

export const Bubble = memo(function Bubble({ mine, author, text, createdAt, unsent, zone }: Props) {
  const { t } = useTranslation();
  return (
    <View
      testID="message"
      className={`max-w-[85%] rounded-2xl border px-3 py-1.5 ${mine ? "self-end rounded-br-md border-outline bg-primary-soft" : "self-start rounded-tl-md border-line bg-card"}`}
    >
      {!mine && (
        <Text variant="label" color="done" numberOfLines={1}>
          {author ?? t("common.formerPlayer")}
        </Text>
      )}
      <Text selectable color={text === null ? "muted" : "ink"}>
        {text ?? t("chat.erased")}
      </Text>
      <View className="flex-row items-center gap-1 self-end">
        <Text variant="tiny" color="muted">
          {unsent ? t("chat.unsent") : localTime(createdAt, zone)}
        </Text>
        {mine && <Icon name={unsent ? "time-outline" : "checkmark"} size={14} color="muted" />}
      </View>
    </View>
  );
});

export function FailedBubble({ op: { id, input, refusal } }: { op: OpOf<"sendMessage"> }) {
  const { t } = useTranslation();
  return (
    <View className="max-w-[85%] gap-1 self-end rounded-2xl bg-danger-soft px-3 py-2">
      <Text selectable>{input.text}</Text>
      {refusal && (
        <Text variant="label" color="danger">
          {refusalText(refusal)}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button small variant="outline" title={t("common.retry")} onPress={() => retryOps([id])} />
        <Button
          small
          variant="text"
          color="danger"
          title={t("common.discard.confirm")}
          onPress={() => discardOps([id])}
        />
      </View>
    </View>
  );
}
