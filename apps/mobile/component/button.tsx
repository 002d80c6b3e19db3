import { ActivityIndicator, Pressable } from "react-native";
import { takeNextTap } from "@/services/second-tap";
import { colors, type Color } from "./colors";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const FILLS = {
  primary: "border-primary bg-primary",
  going: "border-going bg-going",
  danger: "border-danger bg-danger",
  action: "border-action bg-action",
};

type Props = {
  title: string;
  onPress: () => void;
  /** A finger has landed, which may yet move away. */
  onTouchStart?: () => void;
  variant?: keyof typeof FILLS | "outline" | "text";
  /** The colour of an outline or text button; "white" or "sky" on dark grounds. */
  color?: Color;
  /** A pill, for a card's or row's own action. */
  small?: boolean;
  icon?: IconName;
  /** Every tap counts, however quick, as on a stepper. Others ignore the tail of a double tap. */
  repeats?: boolean;
  disabled?: boolean;
  loading?: boolean;
  /** What a screen reader says when the title alone is ambiguous, as in a list. */
  label?: string;
  className?: string;
};

export function Button({
  title,
  onPress,
  onTouchStart,
  variant = "primary",
  color = "primary",
  small = false,
  icon,
  repeats,
  disabled = false,
  loading = false,
  label,
  className = "",
}: Props) {
  const filled = variant !== "outline" && variant !== "text";
  const ink = filled ? "white" : color;
  const shape = small ? "min-h-11 gap-1.5 rounded-full py-1" : "min-h-12 gap-2 rounded-xl py-2";
  const fill = filled ? FILLS[variant] : variant === "text" ? "border-transparent" : "";
  return (
    <Pressable
      role="button"
      aria-label={label ?? title}
      aria-busy={loading}
      disabled={disabled || loading}
      // A phone must see both taps land on the same view, and not one on the icon.
      pointerEvents={repeats ? "box-only" : undefined}
      onTouchStart={onTouchStart}
      onPress={() => {
        if (repeats) takeNextTap();
        onPress();
      }}
      className={`flex-row items-center justify-center border-[1.5px] active:opacity-70 ${shape} ${fill} ${
        variant === "text" ? "px-2" : "px-4"
      } ${disabled ? "opacity-40" : ""} ${className}`}
      style={variant === "outline" ? { borderColor: colors[color] } : undefined}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={small ? 18 : 20} />
      )}
      <Text variant={small ? "label" : "strong"} color={ink} className="shrink text-center">
        {title}
      </Text>
    </Pressable>
  );
}
