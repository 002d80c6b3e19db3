import { useRef, useState, type ReactNode } from "react";
import { Pressable, ScrollView, View, type LayoutChangeEvent } from "react-native";
import { colors, tones, type Tone } from "./colors";
import { FieldFrame } from "./field-frame";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

type ChipProps = {
  label: string;
  onPress: () => void;
  /** Leave out for a chip that only acts, such as a quick reply. */
  selected?: boolean;
  role?: "radio" | "checkbox";
  count?: number;
  icon?: IconName;
  tone?: Tone;
  dark?: boolean;
  disabled?: boolean;
  onLayout?: (event: LayoutChangeEvent) => void;
};

export function Chip({
  label,
  onPress,
  selected,
  role = "checkbox",
  count,
  icon,
  tone = "going",
  dark,
  disabled,
  onLayout,
}: ChipProps) {
  const { strong } = tones[tone];
  const ink = selected || dark ? "white" : strong;
  return (
    <Pressable
      role={selected === undefined ? "button" : role}
      aria-label={count === undefined ? label : `${label} ${count}`}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      onLayout={onLayout}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border-[1.5px] px-3.5 active:opacity-70 ${
        disabled ? "opacity-40" : ""
      }`}
      style={{
        borderColor: colors[dark ? (selected ? "white" : "steel") : strong],
        backgroundColor: selected ? colors[strong] : dark ? "transparent" : colors.card,
      }}
    >
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text variant="label" color={ink} className="shrink">
        {count === undefined ? label : `${label} ${count}`}
      </Text>
    </Pressable>
  );
}

/** Sideways chips that run to the edges of a parent with the usual 16 points of padding. */
const SIDEWAYS = {
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: "handled",
  style: { flexGrow: 0, flexShrink: 0, marginHorizontal: -16 },
  contentContainerStyle: { gap: 8, paddingHorizontal: 16 },
} as const;

export function ChipRow({ children, wrap }: { children: ReactNode; wrap?: boolean }) {
  if (wrap) return <View className="flex-row flex-wrap gap-2">{children}</View>;
  return <ScrollView {...SIDEWAYS}>{children}</ScrollView>;
}

type ChoiceProps<Value> = {
  label: string;
  /** For filters, whose label is only read aloud. */
  hideLabel?: boolean;
  options: readonly ({ value: Value } & Pick<
    ChipProps,
    "label" | "count" | "icon" | "tone" | "disabled"
  >)[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  wrap?: boolean;
  tone?: Tone;
  dark?: boolean;
  hint?: string;
  error?: string;
};

export function ChoiceChips<Value extends string | number>({
  options,
  value,
  onChange,
  wrap,
  tone,
  ...frame
}: ChoiceProps<Value>) {
  const row = useRef<ScrollView>(null);
  // A long row, such as the hours, opens with its choice in view, and then stays put.
  const [tapped, setTapped] = useState(false);
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    row.current?.scrollTo({ x: Math.max(0, layout.x - 140), animated: false });

  const chips = options.map(({ value: option, ...chip }) => (
    <Chip
      key={option}
      role="radio"
      tone={tone}
      dark={frame.dark}
      selected={option === value}
      onPress={() => {
        setTapped(true);
        onChange(option);
      }}
      onLayout={option === value && !tapped ? reveal : undefined}
      {...chip}
    />
  ));

  return (
    <FieldFrame {...frame}>
      <View role="radiogroup" aria-label={frame.label}>
        {wrap ? (
          <ChipRow wrap>{chips}</ChipRow>
        ) : (
          <ScrollView ref={row} {...SIDEWAYS}>
            {chips}
          </ScrollView>
        )}
      </View>
    </FieldFrame>
  );
}
