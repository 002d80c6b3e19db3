import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, View } from "react-native";
import { shortDate } from "@/locales/dates";
import type { Days } from "./calendar-day";
import { FieldFrame, type FrameProps } from "./field-frame";
import { Icon } from "./icon";
import { MonthCalendar } from "./month-calendar";
import { Sheet } from "./sheet";
import { Text } from "./text";

type Props = Omit<FrameProps, "dark"> &
  Omit<Days, "selected" | "onSelect"> & {
    value: string | null | undefined;
    onChange: (date: string) => void;
  };

export function DateField({ value, onChange, today, marks, min, max, ...frame }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const shown = value ? shortDate(value) : t("common.pickDate");

  return (
    <FieldFrame {...frame}>
      <Pressable
        role="button"
        aria-label={`${frame.label}: ${shown}`}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        className={`min-h-[50px] flex-row items-center gap-2.5 rounded-xl border bg-card px-3 active:opacity-70 ${
          frame.error ? "border-danger" : "border-steel"
        }`}
      >
        <Icon name="calendar-outline" color="muted" />
        <Text color={value ? "ink" : "muted"} className="flex-1">
          {shown}
        </Text>
      </Pressable>
      <Sheet flush visible={open} title={frame.label} onClose={() => setOpen(false)}>
        {/* Six weeks tall in every month, so that the arrows stay under the thumb. */}
        <View className="min-h-[356px]">
          <MonthCalendar
            {...{ today, marks, min, max }}
            selected={value}
            onSelect={(date) => {
              setOpen(false);
              onChange(date);
            }}
          />
        </View>
      </Sheet>
    </FieldFrame>
  );
}
