import { groupFields } from "@pelada/core";
import { Controller, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Stepper } from "@/component/stepper";
import { SwitchRow } from "@/component/switch-row";
import type { Part } from "./values";

export function HouseRules({ control }: Part) {
  const { t } = useTranslation();
  const guestsAllowed = useWatch({ control, name: "guestsAllowed" });
  const { field: guests } = useController({ control, name: "guestsEach" });
  return (
    <>
      {(["keepersPlayFree", "selfCheckIn", "firstToTwo", "guestsAllowed"] as const).map((name) => (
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
      {guestsAllowed && (
        <Stepper
          label={t("people.form.guestsAllowed.each")}
          value={guests.value}
          onChange={guests.onChange}
          min={1}
          max={groupFields.shape.guestsEach.maxValue ?? 1}
        />
      )}
    </>
  );
}
