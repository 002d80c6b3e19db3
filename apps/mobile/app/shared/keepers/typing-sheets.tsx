import {
  formatMoney,
  formatPhone,
  keeperProfileFields,
  parseMoney,
  parsePhone,
} from "@pelada/core";
import type { Invite } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { Field } from "@/component/field";
import { Sheet } from "@/component/sheet";
import { useDraft } from "@/data/drafts";
import { act } from "@/data/ops";
import { useStatus } from "@/data/status";

type Props = { invite: Invite; onClose: () => void };

export const priceIn = (text: string) =>
  keeperProfileFields.shape.priceCents.safeParse(parseMoney(text)).data;

export function CounterOfferSheet({ invite, onClose }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useDraft(`counter/${invite.id}`, "");
  const [tried, setTried] = useState(false);
  const cents = priceIn(text);
  function send() {
    setTried(true);
    if (cents && act("counterOffer", { inviteId: invite.id, revision: invite.revision, cents }))
      onClose();
  }
  return (
    <Sheet
      title={t("keepers.action.counterOffer")}
      onClose={onClose}
      footer={<Button title={t("invite.counter.send")} onPress={send} />}
    >
      <Field
        label={t("invite.counter.price")}
        hint={t("invite.counter.hint", { amount: formatMoney(invite.priceCents) })}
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

export function WhatsAppSheet({ invite, onClose }: Props) {
  const { t } = useTranslation();
  const own = parsePhone(useStatus(({ account }) => account?.contact) ?? "");
  const [text, setText] = useDraft(`whatsapp/${invite.id}`, own ? formatPhone(own) : "");
  const [tried, setTried] = useState(false);
  const phone = parsePhone(text);
  function send() {
    setTried(true);
    if (phone && act("shareWhatsApp", { inviteId: invite.id, phone })) onClose();
  }
  return (
    <Sheet
      title={t("keepers.action.shareWhatsApp")}
      onClose={onClose}
      footer={<Button title={t("invite.whatsApp.share")} onPress={send} />}
    >
      <Field
        label={t("invite.whatsApp.number")}
        hint={t("invite.whatsApp.hint")}
        error={tried && !phone ? t("invite.whatsApp.bad") : undefined}
        inputMode="tel"
        maxLength={40}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
