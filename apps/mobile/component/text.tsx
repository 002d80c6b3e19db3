import { Text as NativeText, type TextProps } from "react-native";
import { INKS, type Color } from "./colors";

const VARIANTS = {
  display: "text-3xl font-bold",
  headline: "text-2xl font-bold",
  title: "text-xl font-bold",
  heading: "text-lg font-bold leading-6",
  strong: "text-base font-semibold",
  body: "text-base",
  label: "text-sm font-semibold",
  caption: "text-sm",
  tiny: "text-xs font-semibold",
};

type Props = TextProps & { variant?: keyof typeof VARIANTS; color?: Color };

export function Text({ variant = "body", color, className = "", style, ...rest }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${VARIANTS[variant]} ${className}`}
      style={[INKS[color ?? (variant === "caption" ? "muted" : "ink")], style]}
      {...rest}
    />
  );
}
