import { Controller, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Stepper } from "@/component/stepper";
import { SwitchRow } from "@/component/switch-row";
import type { Part } from "./values";

const MONTHLY_FIRST_HOURS = 24;

export function HouseRules({ control }: Part) {
  const { t } = useTranslation();
  const { field: hours } = useController({ control, name: "monthlyFirstHours" });
  return (
    <>
      <SwitchRow
        label={t("people.form.monthlyFirst.label")}
        hint={t("people.form.monthlyFirst.hint")}
        value={hours.value !== null}
        onChange={(on) => hours.onChange(on ? MONTHLY_FIRST_HOURS : null)}
      />
      {hours.value !== null && (
        <Stepper
          label={t("people.form.monthlyFirst.hours")}
          value={hours.value}
          onChange={hours.onChange}
          min={1}
          max={71}
          format={(value) => `${value} h`}
        />
      )}
      {(["guestsAllowed", "selfCheckIn", "firstToTwo"] as const).map((name) => (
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
