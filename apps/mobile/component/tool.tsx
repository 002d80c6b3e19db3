import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import type { Color } from "./colors";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

/** A screen's everyday actions, side by side, so that none needs scrolling. */
export function Toolbar({ children }: { children: ReactNode }) {
  return <View className="flex-row gap-1.5">{children}</View>;
}

type Props = { title: string; icon: IconName; color?: Color; onPress: () => void };

export function Tool({ title, icon, color = "action", onPress }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={title}
      onPress={() => onPress()}
      className="min-h-12 flex-1 items-center rounded-xl border border-line bg-card px-0.5 py-1 active:opacity-70"
    >
      <Icon name={icon} color={color} size={20} />
      <Text
        variant="tiny"
        color={color}
        maxFontSizeMultiplier={1.2}
        className="text-center leading-[14px]"
      >
        {title}
      </Text>
    </Pressable>
  );
}
