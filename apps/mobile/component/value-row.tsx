import { View } from "react-native";
import type { Color } from "./colors";
import { Text } from "./text";

type Props = { label: string; value: string; color?: Color; total?: boolean };

export function ValueRow({ label, value, color, total = false }: Props) {
  return (
    <View
      accessible
      className={`flex-row items-center justify-between gap-4 ${total ? "mt-1 border-t border-line pt-3" : ""}`}
    >
      <Text variant={total ? "heading" : "body"} color={total ? "ink" : "muted"} className="shrink">
        {label}
      </Text>
      <Text
        variant={total ? "title" : "strong"}
        color={color}
        className="max-w-[65%] shrink-0 text-right"
      >
        {value}
      </Text>
    </View>
  );
}
