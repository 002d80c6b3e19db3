import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";

type Props = { title: string; right?: ReactNode; dark?: boolean };

export function SectionTitle({ title, right, dark }: Props) {
  return (
    <View className="mt-2 flex-row items-center gap-3">
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        color={dark ? "white" : "ink"}
        className="flex-1"
      >
        {title}
      </Text>
      {right}
    </View>
  );
}
