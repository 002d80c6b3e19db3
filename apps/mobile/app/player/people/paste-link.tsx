import { LIST_PAGE, PAGES_ROOT, parseInviteLink } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { Field } from "@/component/field";
import { Sheet } from "@/component/sheet";
import { prefer } from "@/data/preferences";

export function PasteLink({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [unreadable, setUnreadable] = useState(false);

  function join() {
    const invite = parseInviteLink(text);
    setUnreadable(!invite);
    if (!invite) return;
    onClose();
    prefer({ invite });
  }

  return (
    <Sheet
      title={t("people.join.title")}
      onClose={onClose}
      footer={<Button title={t("people.join.action")} onPress={join} />}
    >
      <Field
        autoFocus
        label={t("people.join.label")}
        hint={t("people.join.hint")}
        error={
          unreadable
            ? t(
                text.includes(PAGES_ROOT + LIST_PAGE)
                  ? "links.notAnInvite"
                  : "people.join.unreadable",
              )
            : undefined
        }
        icon="link"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          setUnreadable(false);
        }}
        onSubmitEditing={join}
      />
    </Sheet>
  );
}
