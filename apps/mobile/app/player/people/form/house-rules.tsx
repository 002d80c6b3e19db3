import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "@/component/switch-row";
import type { Part } from "./values";

export function HouseRules({ control }: Part) {
  const { t } = useTranslation();
  return (
    <>
      {(["keepersPlayFree", "guestsAllowed", "selfCheckIn", "firstToTwo"] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <SwitchRow
              label={t(`people.form.${name}.label`)}
              hint={t(`people.form.${name}.hint`)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      ))}
    </>
  );
}
