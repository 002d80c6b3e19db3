import { groupFields, PLACE_RULES } from "@pelada/core";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ChoiceChips } from "@/component/chip";
import { FormField } from "@/component/form-field";
import { Stepper } from "@/component/stepper";
import { SwitchRow } from "@/component/switch-row";
import { weekdayShort } from "@/locales/dates";
import { WEEK } from "./values";
import type { Part } from "./values";

/** How many days before the game each moment starts out, once it is turned on. */
const DAYS_BEFORE = { opens: 3, deadline: 1 };
const THURSDAY = 4;

function Moment({ control, name, usual }: Part & { name: "opens" | "deadline"; usual: string }) {
  const { t } = useTranslation();
  const { field: day } = useController({ control, name: `${name}Day` });
  const weekday = useWatch({ control, name: "weekday" });
  const suggested = ((Number.isInteger(weekday) ? weekday : THURSDAY) + 7 - DAYS_BEFORE[name]) % 7;
  return (
    <>
      <SwitchRow
        label={t(`people.form.${name}.label`)}
        hint={day.value === null ? usual : undefined}
        value={day.value !== null}
        onChange={(on) => day.onChange(on ? suggested : null)}
      />
      {day.value !== null && (
        <>
          <ChoiceChips
            wrap
            hideLabel
            tone="done"
            label={t(`people.form.${name}.day`)}
            options={WEEK.map((value) => ({ value, label: weekdayShort(value) }))}
            value={day.value}
            onChange={day.onChange}
          />
          <FormField
            control={control}
            name={`${name}Time`}
            label={t(`people.form.${name}.time`)}
            icon="time-outline"
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            selectTextOnFocus
          />
        </>
      )}
    </>
  );
}

/** Who has a place. */
export function ListRules({ control }: Part) {
  const { t } = useTranslation();
  const { field: rule } = useController({ control, name: "placeRule" });
  const { field: keepers } = useController({ control, name: "keeperPlaces" });
  return (
    <>
      <ChoiceChips
        wrap
        label={t("people.form.placeRule.label")}
        hint={t(`people.form.placeRule.${rule.value}.hint`)}
        options={PLACE_RULES.map((value) => ({
          value,
          label: t(`people.form.placeRule.${value}.label`),
        }))}
        value={rule.value}
        onChange={rule.onChange}
      />
      <Stepper
        label={t("people.form.keeperPlaces.label")}
        hint={t(`people.form.keeperPlaces.${keepers.value > 0 ? "apart" : "none"}`)}
        value={keepers.value}
        onChange={keepers.onChange}
        min={0}
        max={groupFields.shape.keeperPlaces.maxValue ?? 0}
      />
    </>
  );
}

/** From when to when people answer. */
export function ListTimes({ control }: Part) {
  const { t } = useTranslation();
  const { field: deadline } = useController({ control, name: "deadlineDay" });
  const { field: firm } = useController({ control, name: "firmDeadline" });
  const needsDeadline = useWatch({ control, name: "placeRule" }) === "monthlyFirst";
  return (
    <>
      <Moment control={control} name="opens" usual={t("people.form.opens.usual")} />
      <Moment
        control={control}
        name="deadline"
        usual={t(`people.form.deadline.${needsDeadline ? "dayBefore" : "none"}`)}
      />
      {(deadline.value !== null || needsDeadline) && (
        <SwitchRow
          label={t("people.form.firmDeadline.label")}
          hint={t("people.form.firmDeadline.hint")}
          value={firm.value}
          onChange={firm.onChange}
        />
      )}
    </>
  );
}
