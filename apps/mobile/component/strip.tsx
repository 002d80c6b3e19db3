import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";

/** A line of news across the top of the app, beside the button that deals with it. */
export function Strip({ text, children }: { text: string; children?: ReactNode }) {
  useAnnouncement(text);
  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <Text role="alert" variant="caption" color="ink" className="flex-1">
        {text}
      </Text>
      {children}
    </View>
  );
}
