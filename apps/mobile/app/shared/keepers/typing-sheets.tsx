import { formatMoney, formatPhone, parsePhone } from "@pelada/core";
import type { Invite } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { Field } from "@/component/field";
import { Sheet } from "@/component/sheet";
import { useDraft } from "@/data/drafts";
import { act } from "@/data/ops";
import { useStatus } from "@/data/status";
import { PriceSheet } from "./price-sheet";

type Props = { invite: Invite; onClose: () => void };

export function CounterOfferSheet({ invite: { id, revision, priceCents }, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <PriceSheet
      title={t("keepers.action.counterOffer")}
      label={t("invite.counter.price")}
      hint={t("invite.counter.hint", { amount: formatMoney(priceCents) })}
      draft={`counter/${id}`}
      onSend={(cents) => act("counterOffer", { inviteId: id, revision, cents })}
      onClose={onClose}
    />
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
