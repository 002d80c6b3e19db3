import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

type Props = {
  title: string;
  text: string;
  icon: IconName;
  open: boolean;
  onToggle: () => void;
  children: ReactNode;
};

/** A form's options, kept to one line until they are wanted. */
export function Fold({ title, text, icon, open, onToggle, children }: Props) {
  return (
    <Card flush>
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => onToggle()}
        className="min-h-14 flex-row items-center gap-3 px-4 py-2 active:bg-page"
      >
        <Icon name={icon} size={22} color="primary" />
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{text}</Text>
        </View>
        <Icon name={open ? "chevron-up" : "chevron-down"} size={18} color="steel" />
      </Pressable>
      {open && <View className="gap-3 px-4 pb-4 pt-2">{children}</View>}
    </Card>
  );
}
