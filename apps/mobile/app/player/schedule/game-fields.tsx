import { cleanText, gameFields, parseTime } from "@pelada/core";
import type { ScheduleFrame } from "@pelada/core";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ChoiceChips } from "@/component/chip";
import { DateField } from "@/component/date-field";
import { FormField } from "@/component/form-field";
import { Stepper } from "@/component/stepper";
import type { GameForm, Shown } from "./game-form";

const HOURS = Array.from({ length: 17 }, (_, n) => `${String(n + 7).padStart(2, "0")}:00`);
const PLACES = gameFields.shape.capacity;

type Props = { form: GameForm; frame: ScheduleFrame; shown: Shown; dateLabel: string };

export function GameFields({ form: { control, clearErrors }, frame, shown, dateLabel }: Props) {
  const { t } = useTranslation();
  const date = useController({ control, name: "date" });
  const { field: time } = useController({ control, name: "startTime" });
  const { field: capacity } = useController({ control, name: "capacity" });
  const venue = useWatch({ control, name: "venueName" });
  // With the game's own time among them, the row opens there and not at seven in the morning.
  const hours = [...new Set([...HOURS, shown.startTime])].sort();

  return (
    <>
      <DateField
        label={dateLabel}
        today={frame.today}
        min={frame.today}
        max={frame.lastDate}
        value={date.field.value}
        error={date.fieldState.error?.message}
        onChange={(day) => {
          clearErrors("startTime");
          date.field.onChange(day);
        }}
      />
      <View className="flex-row gap-3">
        <FormField
          className="flex-1"
          control={control}
          name="startTime"
          label={t("schedule.form.time")}
          icon="time-outline"
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          selectTextOnFocus
        />
        <FormField
          className="flex-1"
          control={control}
          name="durationMin"
          label={t("schedule.form.duration")}
          icon="hourglass-outline"
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          selectTextOnFocus
        />
      </View>
      <ChoiceChips
        hideLabel
        label={t("people.form.usualHours")}
        options={hours.map((value) => ({ value, label: value }))}
        value={parseTime(time.value)}
        onChange={time.onChange}
      />
      <FormField
        control={control}
        name="venueName"
        label={t("schedule.form.venue")}
        icon="location-outline"
        autoCapitalize="words"
        maxLength={80}
      />
      {cleanText(venue) !== shown.venueName && (
        <FormField
          control={control}
          name="pin"
          label={t("schedule.form.pin")}
          hint={t("schedule.form.pinHint")}
          placeholder={t("common.optional")}
          icon="pin-outline"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <Stepper
        label={t("schedule.form.capacity")}
        value={capacity.value}
        onChange={capacity.onChange}
        min={PLACES.minValue ?? 0}
        max={PLACES.maxValue ?? 0}
      />
    </>
  );
}
