import { View } from "react-native";
import { Text } from "./text";

/** An unread count; nothing at zero. */
export function Badge({ count }: { count: number }) {
  if (count <= 0) return null;
  return (
    <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-danger px-1.5">
      <Text variant="tiny" color="white" maxFontSizeMultiplier={1.3}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}
