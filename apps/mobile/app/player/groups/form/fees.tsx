import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "@/component/form-field";
import { PixKeyField } from "../pix-key-field";
import type { Part } from "./values";

export function Fees({ control }: Part) {
  const { t } = useTranslation();
  const pixKey = useWatch({ control, name: "pixKey" });
  return (
    <>
      {(["monthlyFeeCents", "dailyFeeCents"] as const).map((name) => (
        <FormField
          key={name}
          control={control}
          name={name}
          label={t(`groups.form.${name}`)}
          placeholder={t("groups.form.noFee")}
          prefix="R$"
          inputMode="decimal"
        />
      ))}
      <PixKeyField control={control} name="pixKey" />
      {!!pixKey.trim() && (
        <FormField
          control={control}
          name="payeeName"
          label={t("groups.form.payee")}
          autoCapitalize="words"
          maxLength={60}
        />
      )}
    </>
  );
}
