import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "./icon-button";
import { Text } from "./text";

type Props = {
  label: string;
  hint?: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
};

export function Stepper({
  label,
  hint,
  value,
  onChange,
  min,
  max,
  step = 1,
  format = String,
}: Props) {
  const { t } = useTranslation();
  // Rounding keeps steps of 0.1 from drifting.
  const move = (by: number) =>
    onChange(Math.min(max, Math.max(min, Number((value + by).toFixed(4)))));
  return (
    <View className="min-h-12 flex-row items-center gap-1">
      <View className="flex-1 pr-2">
        <Text variant="strong">{label}</Text>
        {!!hint && <Text variant="caption">{hint}</Text>}
      </View>
      <IconButton
        repeats
        icon="remove"
        variant="square"
        color="primary"
        label={t("common.decrease", { label })}
        disabled={value <= min}
        onPress={() => move(-step)}
      />
      <Text aria-live="polite" variant="heading" className="min-w-14 px-1 text-center">
        {format(value)}
      </Text>
      <IconButton
        repeats
        icon="add"
        variant="square"
        color="primary"
        label={t("common.increase", { label })}
        disabled={value >= max}
        onPress={() => move(step)}
      />
    </View>
  );
}
