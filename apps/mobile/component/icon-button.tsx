import { Pressable } from "react-native";
import { takeNextTap } from "@/services/second-tap";
import type { Color } from "./colors";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const VARIANTS = {
  plain: "rounded-full",
  square: "rounded-xl border border-line bg-card",
  filled: "rounded-full bg-primary",
};

type Props = {
  icon: IconName;
  label: string;
  /** A word under the icon, where the icon alone would not be found. */
  caption?: string;
  onPress: () => void;
  /** A finger has landed, which may yet move away. */
  onTouchStart?: () => void;
  variant?: keyof typeof VARIANTS;
  color?: Color;
  /** Every tap counts, however quick, as on a stepper. Others ignore the tail of a double tap. */
  repeats?: boolean;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  caption,
  onPress,
  onTouchStart,
  variant = "plain",
  color,
  repeats,
  disabled,
}: Props) {
  const ink = color ?? (variant === "filled" ? "white" : "ink");
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      // A phone must see both taps land on the same view, and not one on the icon.
      pointerEvents={repeats ? "box-only" : undefined}
      onTouchStart={onTouchStart}
      onPress={() => {
        if (repeats) takeNextTap();
        onPress();
      }}
      className={`h-11 min-w-11 items-center justify-center active:opacity-60 ${VARIANTS[variant]} ${
        disabled ? "opacity-40" : ""
      }`}
    >
      <Icon name={icon} size={22} color={ink} />
      {!!caption && (
        <Text variant="tiny" color={ink} maxFontSizeMultiplier={1.3}>
          {caption}
        </Text>
      )}
    </Pressable>
  );
}
