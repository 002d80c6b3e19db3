import { localDate, localTime } from "@pelada/core";
import type { ChatLine } from "@pelada/core";
import type { TFunction } from "i18next";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Button } from "@/component/button";
import { askToConfirm } from "@/component/dialog";
import { Icon } from "@/component/icon";
import { IconButton } from "@/component/icon-button";
import { Text } from "@/component/text";
import { act, discardOps, refusalText, retryOps } from "@/data/ops";
import type { OpOf } from "@/data/ops";
import { longDate } from "@/locales/dates";
import type { Shown } from "./shown";

/** Each row is handed its list's `t`, which costs less than a hook and changes with the language. */
type Worded = { t: TFunction; zone: string };

type DayProps = Worded & { at: number; after: number | undefined };

/** The date, where it differs from that of the entry above. */
export const NewDay = memo(function NewDay({ at, after, zone }: DayProps) {
  const day = localDate(at, zone);
  if (after !== undefined && localDate(after, zone) === day) return null;
  return (
    <Text variant="caption" className="text-center">
      {longDate(day)}
    </Text>
  );
});

/** Room above the line, for the end of what came before. */
const CONTEXT = 48;

export function UnreadLine({ onPlaced }: { onPlaced: (y: number) => void }) {
  const { t } = useTranslation();
  return (
    <View
      onLayout={({ nativeEvent }) => onPlaced(nativeEvent.layout.y - CONTEXT)}
      className="flex-row items-center gap-2"
    >
      <View className="h-px flex-1 bg-outline" />
      <Text variant="label" color="done">
        {t("chat.fromHere")}
      </Text>
      <View className="h-px flex-1 bg-outline" />
    </View>
  );
}

/** A browser then moves the other rows without painting them again. The padding holds a focus ring. */
const PAINTED_ALONE = "-m-1 p-1 web:[contain:content]";

interface Props extends ChatLine, Worded {
  groupId: string;
  channelId: string;
  shown: Shown;
  unsent: boolean;
  deletable: boolean;
}

/** A tap on one that may be deleted brings out the bin. */
export const Bubble = memo(function Bubble({
  groupId,
  channelId,
  shown,
  deletable,
  t,
  ...line
}: Props) {
  const { id, number, mine, author, text, createdAt, unsent, zone } = line;
  const [picked, pick] = useState(false);
  const Frame = deletable ? Pressable : View;

  async function remove() {
    const sure = await askToConfirm({
      title: t("chat.delete.title"),
      text: t("chat.delete.text"),
      confirm: t("chat.delete.confirm"),
      danger: true,
    });
    pick(false);
    if (sure) act("deleteMessage", { groupId, channelId, id });
  }

  return (
    <View
      ref={mine ? undefined : (view) => shown.hold(number, view)}
      collapsable={false}
      className={`items-center ${PAINTED_ALONE} ${mine ? "flex-row-reverse" : "flex-row"}`}
    >
      <Frame
        {...(deletable && {
          role: "button",
          "aria-expanded": picked,
          onPress: () => pick(!picked),
        })}
        testID="message"
        className={`max-w-[85%] rounded-2xl border px-3 py-1.5 ${mine ? "rounded-br-md border-outline bg-primary-soft" : "rounded-tl-md border-line bg-card"} ${deletable ? "active:opacity-70" : ""}`}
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
      </Frame>
      {picked && deletable && (
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t("chat.delete.open")}
          onPress={() => void remove()}
        />
      )}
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
