import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "@/component/form-field";
import { PixKeyField } from "@/app/shared/input/pix-key-field";
import type { Part } from "./values";

export function Fees({ control, onlyDay }: Part) {
  const { t } = useTranslation();
  const pixKey = useWatch({ control, name: "pixKey" });
  return (
    <>
      {(onlyDay
        ? (["dailyFeeCents"] as const)
        : (["monthlyFeeCents", "dailyFeeCents"] as const)
      ).map((name) => (
        <FormField
          key={name}
          control={control}
          name={name}
          label={t(`people.form.${name}`)}
          placeholder={t("people.form.noFee")}
          prefix="R$"
          inputMode="decimal"
        />
      ))}
      {!onlyDay && <PixKeyField control={control} name="pixKey" />}
      {!onlyDay && !!pixKey.trim() && (
        <FormField
          control={control}
          name="payeeName"
          label={t("people.form.payee")}
          autoCapitalize="words"
          maxLength={60}
        />
      )}
    </>
  );
}
