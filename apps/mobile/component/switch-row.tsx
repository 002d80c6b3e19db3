import { Pressable, Switch, View } from "react-native";
import { dropTail } from "@/services/second-tap";
import { colors } from "./colors";
import { Text } from "./text";

type Props = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  dark?: boolean;
};

// react-native-web colours the thumb of a switch that is on by a prop of its own.
const THUMB = { thumbColor: colors.white, activeThumbColor: colors.white };

export function SwitchRow({ label, hint, value, onChange, disabled, dark }: Props) {
  return (
    <View className="flex-row items-center gap-3">
      {/* The words widen the target for a thumb; a screen reader needs only the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => disabled || onChange(!value)}
        className="min-h-12 flex-1 justify-center py-1"
      >
        <Text variant="strong" color={dark ? "white" : "ink"}>
          {label}
        </Text>
        {!!hint && (
          <Text variant="caption" color={dark ? "mist" : "muted"}>
            {hint}
          </Text>
        )}
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        // A phone's switch takes its touches from the system, past the guard.
        onValueChange={(on) => (dropTail() ? undefined : onChange(on))}
        disabled={disabled}
        trackColor={{ false: colors.steel, true: colors.primary }}
        ios_backgroundColor={colors.steel}
        className="web:h-6 web:w-11"
        {...THUMB}
      />
    </View>
  );
}
