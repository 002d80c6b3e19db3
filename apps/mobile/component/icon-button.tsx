import { Pressable } from "react-native";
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
  variant?: keyof typeof VARIANTS;
  color?: Color;
  disabled?: boolean;
};

export function IconButton({
  icon,
  label,
  caption,
  onPress,
  variant = "plain",
  color,
  disabled,
}: Props) {
  const ink = color ?? (variant === "filled" ? "white" : "ink");
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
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
