import { zodResolver } from "@hookform/resolvers/zod";
import { moneyText } from "@pelada/core";
import type { PublicCall } from "@pelada/core";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/component/button";
import { FormField } from "@/component/form-field";
import { Sheet } from "@/component/sheet";
import { useFormDraft } from "@/data/form-draft";
import { dateAndTime } from "@/locales/dates";
import { typedPrice } from "@/app/shared/market/call-form";
import { offerOn } from "./answer-call";

const offerForm = z.object({ cents: typedPrice });

export function OfferSheet({ call, onClose }: { call: PublicCall; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(offerForm),
    defaultValues: { cents: moneyText(call.priceCents) },
  });
  useFormDraft(`offer ${call.id}`, form);
  const send = form.handleSubmit(({ cents }) => {
    onClose();
    offerOn(call, cents);
  });
  return (
    <Sheet
      title={t("market.board.otherPrice")}
      subtitle={`${dateAndTime(call.date, call.startTime)} · ${call.venueName}`}
      onClose={onClose}
      footer={<Button title={t("market.board.send")} onPress={() => void send()} />}
    >
      <FormField
        control={form.control}
        name="cents"
        label={t("market.board.yourPrice")}
        hint={t("market.board.binding")}
        prefix="R$"
        inputMode="decimal"
        selectTextOnFocus
        maxLength={20}
      />
    </Sheet>
  );
}
