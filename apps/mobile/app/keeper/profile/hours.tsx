import { useController, useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { Chip, ChipRow, ChoiceChips } from "@/component/chip";
import { FormField } from "@/component/form-field";
import { FieldFrame } from "@/component/field-frame";
import { weekdayShort } from "@/locales/dates";
import { MAX_STRETCHES } from "./values";
import type { KeeperControl } from "./values";

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const USUAL = {
  allDay: "00:00-00:00",
  evening: "18:00-00:00",
  morning: "06:00-12:00",
  afternoon: "12:00-18:00",
};

export function Hours({ control }: { control: KeeperControl }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: "stretches" });
  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} className={`gap-3 ${index > 0 ? "border-t border-line pt-3" : ""}`}>
          <Stretch control={control} index={index} />
          {fields.length > 1 && (
            <Button
              variant="text"
              color="danger"
              title={t("keeperMode.form.removeHours")}
              onPress={() => remove(index)}
            />
          )}
        </View>
      ))}
      {fields.length < MAX_STRETCHES && (
        <Button
          variant="outline"
          icon="add"
          title={t("keeperMode.form.addHours")}
          onPress={() =>
            append({ weekdays: [], from: "18:00", to: "00:00" }, { shouldFocus: false })
          }
        />
      )}
    </>
  );
}

function Stretch({ control, index }: { control: KeeperControl; index: number }) {
  const { t } = useTranslation();
  const { field: days, fieldState } = useController({
    control,
    name: `stretches.${index}.weekdays`,
  });
  const { field: from } = useController({ control, name: `stretches.${index}.from` });
  const { field: to } = useController({ control, name: `stretches.${index}.to` });
  const toggle = (day: number) =>
    days.onChange(WEEKDAYS.filter((each) => days.value.includes(each) !== (each === day)));
  function choose(hours: string) {
    from.onChange(hours.slice(0, 5));
    to.onChange(hours.slice(6));
  }
  const options = (Object.keys(USUAL) as (keyof typeof USUAL)[]).map((name) => ({
    value: USUAL[name],
    label: t(`keeperMode.form.${name}`),
  }));

  return (
    <>
      <FieldFrame
        label={t("keeperMode.form.days")}
        error={fieldState.error && t("keeperMode.form.needsDay")}
      >
        <ChipRow wrap>
          {WEEKDAYS.map((day) => (
            <Chip
              key={day}
              label={weekdayShort(day)}
              selected={days.value.includes(day)}
              onPress={() => toggle(day)}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      <ChoiceChips
        wrap
        label={t("keeperMode.form.hours")}
        hint={t("keeperMode.form.hoursHint")}
        options={options}
        value={`${from.value}-${to.value}`}
        onChange={choose}
      />
      <View className="flex-row gap-3">
        <FormField
          className="flex-1"
          control={control}
          name={from.name}
          label={t("keeperMode.form.from")}
          maxLength={10}
        />
        <FormField
          className="flex-1"
          control={control}
          name={to.name}
          label={t("keeperMode.form.to")}
          maxLength={10}
        />
      </View>
    </>
  );
}
