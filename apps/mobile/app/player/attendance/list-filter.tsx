import type { GameList } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { colors, tones } from "@/component/colors";
import { Text } from "@/component/text";

const FILTERS = [
  ["confirmed", "going"],
  ["waitlist", "warn"],
  ["declined", "danger"],
  ["silent", "pending"],
] as const;
export type Filter = (typeof FILTERS)[number][0];

type Props = { list: GameList; value: Filter; onChange: (filter: Filter) => void };

/** Each count sits above its name, so that all four fit a small phone without scrolling. */
export function ListFilter({ list, value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t("attendance.list.filter")}
      className="flex-row flex-wrap gap-1.5"
    >
      {FILTERS.map(([filter, tone]) => {
        const { strong } = tones[tone];
        const chosen = filter === value;
        const ink = chosen ? "white" : strong;
        const [label, count] = [t(`attendance.list.${filter}`), list[filter].length];
        return (
          <Pressable
            key={filter}
            role="radio"
            aria-label={`${label} ${count}`}
            aria-checked={chosen}
            onPress={() => onChange(filter)}
            className="min-h-12 grow items-center justify-center rounded-2xl border-[1.5px] px-1 py-1 active:opacity-70"
            style={{
              borderColor: colors[strong],
              backgroundColor: colors[chosen ? strong : "card"],
            }}
          >
            <Text variant="strong" color={ink}>
              {count}
            </Text>
            <Text variant="tiny" color={ink} style={{ fontWeight: "normal" }}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
