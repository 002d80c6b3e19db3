import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

const OUTLINES = {
  plain: "border border-line",
  blue: "border-2 border-outline",
  green: "border-[1.5px] border-going",
};

type Props = {
  children: ReactNode;
  outline?: keyof typeof OUTLINES;
  /** No padding or gap, for a card of `ListRow`s. */
  flush?: boolean;
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void;
  label?: string;
  className?: string;
};

export function Card({
  children,
  outline = "plain",
  flush,
  onPress,
  label,
  className = "",
}: Props) {
  const look = `rounded-2xl bg-card ${OUTLINES[outline]} ${flush ? "overflow-hidden" : "gap-2 p-4"} ${className}`;
  if (!onPress) return <View className={look}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`active:opacity-70 ${look}`}
    >
      {children}
    </Pressable>
  );
}
