import { cleanMultilineText, MAX_MESSAGE_LENGTH } from "@pelada/core";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { Chip, ChipRow } from "@/component/chip";
import { colors } from "@/component/colors";
import { IconButton } from "@/component/icon-button";
import { Text } from "@/component/text";
import { useLastingDraft } from "@/data/drafts";
import { act } from "@/data/ops";
import { rehearse, useRehearsal } from "@/data/rehearsal";
import { newId } from "@/services/ids";

export interface ChannelProps {
  groupId: string;
  channelId: string;
  quickReplies?: string[];
}

type Props = ChannelProps & { onSent: () => void };

export function Composer({ groupId, channelId, quickReplies = [], onSent }: Props) {
  const { t } = useTranslation();
  const [draft, write] = useLastingDraft(`message/${channelId}`, "");
  const text = cleanMultilineText(draft);
  const excess = text.length - MAX_MESSAGE_LENGTH;

  // It has its id already, so that the message rehearsed as the finger lands is the one sent.
  const typed = useMemo(
    () => ({ id: newId(), groupId, channelId, text }),
    [groupId, channelId, text],
  );
  useRehearsal("sendMessage", text ? () => typed : null);

  function send(message: typeof typed): boolean {
    onSent();
    return act("sendMessage", message);
  }

  return (
    <>
      {draft === "" && quickReplies.length > 0 && (
        <ChipRow>
          {quickReplies.map((reply) => (
            <Chip
              key={reply}
              tone="done"
              label={reply}
              onPress={() => send({ ...typed, id: newId(), text: reply })}
            />
          ))}
        </ChipRow>
      )}
      {excess > 0 && (
        <Text role="alert" variant="label" color="danger">
          {t("chat.tooLong", { count: excess })}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <TextInput
          multiline
          aria-label={t("chat.message")}
          placeholder={t("chat.message")}
          placeholderTextColor={colors.muted}
          value={draft}
          onChangeText={write}
          maxFontSizeMultiplier={2}
          // A phone's field grows with its text; a browser's has to be told.
          className={`max-h-32 min-h-11 min-w-0 flex-1 rounded-3xl border border-steel px-4 py-2.5 text-[16px] text-ink web:placeholder:text-muted ${
            draft.length > 26 || draft.includes("\n") ? "web:h-24" : "web:h-11"
          }`}
        />
        <IconButton
          variant="filled"
          icon="send"
          label={t("chat.send")}
          disabled={text === "" || excess > 0}
          onTouchStart={() => rehearse("sendMessage", typed)}
          onPress={() => send(typed) && write("")}
        />
      </View>
    </>
  );
}
