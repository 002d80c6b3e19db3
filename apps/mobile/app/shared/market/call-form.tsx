import { zodResolver } from "@hookform/resolvers/zod";
import { callFields, moneyText, parseMoney, usualCall } from "@pelada/core";
import type { Call, Session } from "@pelada/core";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "@/component/form-field";
import { SwitchRow } from "@/component/switch-row";
import { useFormDraft } from "@/data/form-draft";
import { readView } from "@/data/views";
import { typed } from "../input/typed";

export const typedPrice = typed(
  callFields.shape.priceCents,
  "keeperMode.form.badPrice",
  parseMoney,
);

const callForm = callFields.extend({ priceCents: typedPrice });

export function useCallForm(game: Session, call?: Call) {
  const [{ priceCents, choosing, listed }] = useState(
    () => call ?? readView(usualCall, game.groupId),
  );
  const form = useForm({
    resolver: zodResolver(callForm),
    defaultValues: { priceCents: moneyText(priceCents), choosing, listed },
  });
  useFormDraft(`call ${game.id}`, form);
  return form;
}

export function CallInputs({ form, city }: { form: ReturnType<typeof useCallForm>; city: string }) {
  const { t } = useTranslation();
  const { control } = form;
  const { field: choosing } = useController({ control, name: "choosing" });
  const { field: listed } = useController({ control, name: "listed" });
  return (
    <>
      <FormField
        control={control}
        name="priceCents"
        label={t("market.call.price")}
        prefix="R$"
        inputMode="decimal"
        selectTextOnFocus
        maxLength={20}
      />
      <SwitchRow
        label={t("market.call.listed", { city })}
        hint={t("market.call.listedHint")}
        value={listed.value}
        onChange={listed.onChange}
      />
      <SwitchRow
        label={t("market.call.choosing")}
        hint={t("market.call.choosingHint")}
        value={choosing.value}
        onChange={choosing.onChange}
      />
    </>
  );
}
