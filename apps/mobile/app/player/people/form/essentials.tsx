import { cleanText, parseTime } from "@pelada/core";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card } from "@/component/card";
import { ChoiceChips } from "@/component/chip";
import { FormField } from "@/component/form-field";
import { weekdayShort } from "@/locales/dates";
import { CityField } from "@/app/shared/input/city-field";
import { WEEK } from "./values";
import type { Part } from "./values";

/** The hours at which most games start. Any other is typed. */
const HOURS = ["19:00", "20:00", "21:00", "22:00", "08:00", "09:00", "10:00", "16:00", "18:00"];

/** The five things that a group cannot do without. */
export function Essentials({ control, onlyDay }: Part) {
  const { t } = useTranslation();
  return (
    <Card className="gap-4">
      {!onlyDay && (
        <FormField
          control={control}
          name="name"
          label={t("people.form.name")}
          placeholder={t("people.form.nameExample")}
          autoCapitalize="words"
          maxLength={60}
        />
      )}
      <Controller
        control={control}
        name="weekday"
        render={({ field, fieldState }) => (
          <ChoiceChips
            wrap
            label={t("people.form.weekday")}
            options={WEEK.map((value) => ({ value, label: weekdayShort(value) }))}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error && t("people.form.errors.weekday")}
          />
        )}
      />
      <FormField
        control={control}
        name="startTime"
        label={t("people.form.time")}
        placeholder={t("people.form.timeExample")}
        icon="time-outline"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="startTime"
        render={({ field }) => (
          <ChoiceChips
            hideLabel
            label={t("people.form.usualHours")}
            options={HOURS.map((value) => ({ value, label: value }))}
            value={parseTime(field.value)}
            onChange={field.onChange}
          />
        )}
      />
      <FormField
        control={control}
        name="venueName"
        label={t("people.form.venue")}
        placeholder={t("people.form.venueExample")}
        icon="location-outline"
        autoCapitalize="words"
        maxLength={80}
      />
      {!onlyDay && (
        <Controller
          control={control}
          name="town"
          render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
            <CityField
              {...{ ref, value, onChange }}
              error={
                error &&
                t(cleanText(value.city) ? "people.city.needsState" : "people.city.required")
              }
            />
          )}
        />
      )}
    </Card>
  );
}
