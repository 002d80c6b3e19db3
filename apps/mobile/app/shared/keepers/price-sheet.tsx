import { keeperProfileFields, parseMoney } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { Field } from "@/component/field";
import { Sheet } from "@/component/sheet";
import { useDraft } from "@/data/drafts";

interface Props {
  title: string;
  label: string;
  hint: string;
  /** The name that what is typed is kept under. */
  draft: string;
  /** Says whether it was taken. */
  onSend: (cents: number) => boolean;
  onClose: () => void;
}

export const priceIn = (text: string) =>
  keeperProfileFields.shape.priceCents.safeParse(parseMoney(text)).data;

/** Asks for a keeper's price, to propose to the other side. */
export function PriceSheet({ title, label, hint, draft, onSend, onClose }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useDraft(draft, "");
  const [tried, setTried] = useState(false);
  const cents = priceIn(text);
  function send() {
    setTried(true);
    if (cents && onSend(cents)) onClose();
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button title={t("invite.counter.send")} onPress={send} />}
    >
      <Field
        label={label}
        hint={hint}
        error={tried && !cents ? t("keeperMode.form.badPrice") : undefined}
        prefix="R$"
        inputMode="decimal"
        maxLength={20}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
