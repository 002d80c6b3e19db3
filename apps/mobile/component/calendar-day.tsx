import { t } from "i18next";
import { createContext, use } from "react";
import { Platform, Pressable, View } from "react-native";
import { fullDate } from "@/locales/dates";
import { colors, tones, type Tone } from "./colors";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

/** Give each kind of mark its own icon, so that it does not rest on colour alone. */
export type DayMark = { tone: Tone; label: string; icon?: IconName };

export type Days = {
  selected?: string | null;
  onSelect: (date: string) => void;
  /** In the group's zone, which need not be the device's. */
  today?: string;
  marks?: Readonly<Record<string, readonly DayMark[] | undefined>>;
  min?: string;
  max?: string;
};

/** Given anew at each render of the month, so its days also follow a change of language. */
export const DaysContext = createContext<Days | null>(null);

export function CalendarDay({ date }: { date?: { dateString: string; day: number } }) {
  const days = use(DaysContext);
  if (!date || !days) return null;

  const day = date.dateString;
  const marks = days.marks?.[day] ?? [];
  const selected = day === days.selected;
  const isToday = day === days.today;
  const disabled = day < (days.min ?? day) || day > (days.max ?? day);
  const tone = marks[0] && tones[marks[0].tone];
  const words = [
    fullDate(day),
    ...(isToday ? [t("common.today")] : []),
    ...marks.map((mark) => mark.label),
  ];

  return (
    <Pressable
      role="button"
      aria-label={words.join(", ")}
      // ARIA has no selected buttons, and phones have no pressed ones.
      {...{ [Platform.OS === "web" ? "aria-pressed" : "aria-selected"]: selected }}
      disabled={disabled}
      onPress={() => days.onSelect(day)}
      className={`h-11 w-11 max-w-full items-center justify-center rounded-xl border-[1.5px] active:opacity-60 ${
        isToday ? "border-primary" : "border-transparent"
      } ${disabled ? "opacity-30" : ""}`}
      style={{ backgroundColor: selected ? colors.primary : tone && colors[tone.soft] }}
    >
      <Text
        variant={selected || isToday || tone ? "strong" : "body"}
        color={selected ? "white" : tone?.strong}
        maxFontSizeMultiplier={1.2}
      >
        {date.day}
      </Text>
      {tone && (
        <View className="-mt-0.5 flex-row gap-px">
          {marks.slice(0, 3).map((mark, index) => (
            <Icon
              key={index}
              name={mark.icon ?? "ellipse"}
              size={12}
              color={selected ? "white" : tones[mark.tone].strong}
            />
          ))}
        </View>
      )}
    </Pressable>
  );
}
