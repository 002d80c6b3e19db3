import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
// The package's index would add its agenda, timeline and list libraries to the bundle.
import Calendar from "react-native-calendars/src/calendar";
import { monthTitle, weekdayShort } from "@/locales/dates";
import { CalendarDay, DaysContext, type DayMark, type Days } from "./calendar-day";
import { colors, tones } from "./colors";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { Text } from "./text";

export type { DayMark };

const THEME = { calendarBackground: colors.card, weekVerticalMargin: 1 };
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
// The library's own header is a slider with unlabelled arrows to a screen reader.
const NoHeader = () => null;

const monthOf = (date: string) => date.slice(0, 7);

function addMonths(month: string, count: number): string {
  const first = new Date(`${month}-01T00:00:00Z`);
  first.setUTCMonth(first.getUTCMonth() + count);
  return monthOf(first.toISOString());
}

type Props = Days & { onMonthChange?: (month: string) => void };

export function MonthCalendar({ onMonthChange, ...days }: Props) {
  const { t } = useTranslation();
  const { selected, today, min, max } = days;
  const [month, setMonth] = useState(() =>
    monthOf(selected || today || min || new Date().toISOString()),
  );
  // A day chosen from outside brings its month into view.
  const [followed, setFollowed] = useState(selected);
  if (selected !== followed) {
    setFollowed(selected);
    if (selected) setMonth(monthOf(selected));
  }

  const turn = (count: number) => {
    const next = addMonths(month, count);
    setMonth(next);
    onMonthChange?.(next);
  };

  return (
    <View className="bg-card pb-2">
      <View className="flex-row items-center p-1">
        <IconButton
          repeats
          icon="chevron-back"
          color="primary"
          label={t("common.previousMonth")}
          disabled={!!min && month <= monthOf(min)}
          onPress={() => turn(-1)}
        />
        <Text aria-live="polite" variant="heading" className="flex-1 text-center">
          {monthTitle(month)}
        </Text>
        <IconButton
          repeats
          icon="chevron-forward"
          color="primary"
          label={t("common.nextMonth")}
          disabled={!!max && month >= monthOf(max)}
          onPress={() => turn(1)}
        />
      </View>
      <View aria-hidden className="flex-row px-[5px] pb-1">
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="tiny"
            color="muted"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center"
          >
            {weekdayShort(weekday)}
          </Text>
        ))}
      </View>
      <DaysContext value={days}>
        <Calendar
          key={month}
          current={`${month}-15`}
          hideExtraDays
          theme={THEME}
          customHeader={NoHeader}
          dayComponent={CalendarDay}
        />
      </DaysContext>
    </View>
  );
}

export function CalendarLegend({ marks }: { marks: readonly DayMark[] }) {
  return (
    <View className="flex-row flex-wrap justify-center gap-x-3 gap-y-1 px-3 pb-3">
      {marks.map(({ tone, label, icon = "ellipse" }) => (
        <View key={label} className="flex-row items-center gap-1">
          <Icon name={icon} size={12} color={tones[tone].strong} />
          <Text variant="tiny" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
