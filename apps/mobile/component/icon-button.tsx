import { Pressable } from "react-native";
import type { Color } from "./colors";
import { Icon, type IconName } from "./icon";

const VARIANTS = {
  plain: "rounded-full",
  square: "rounded-xl border border-line bg-card",
  filled: "rounded-full bg-primary",
};

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: Color;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, variant = "plain", color, disabled }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center active:opacity-60 ${VARIANTS[variant]} ${
        disabled ? "opacity-40" : ""
      }`}
    >
      <Icon name={icon} size={22} color={color ?? (variant === "filled" ? "white" : "ink")} />
    </Pressable>
  );
}
