import { View } from "react-native";
import { colors, tones, type Tone } from "./colors";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

type Props = { text: string; tone?: Tone; icon?: IconName };

/** A status. It always has words, so that it never rests on colour alone. */
export function Pill({ text, tone = "pending", icon }: Props) {
  const { strong, soft } = tones[tone];
  // The outer row keeps the pill as narrow as its text in a column, and centred in a row.
  return (
    <View className="shrink flex-row">
      <View
        className="shrink flex-row items-center gap-1 rounded-full px-2.5 py-1"
        style={{ backgroundColor: colors[soft] }}
      >
        {icon && <Icon name={icon} size={14} color={strong} />}
        <Text variant="tiny" color={strong} className="shrink">
          {text}
        </Text>
      </View>
    </View>
  );
}
