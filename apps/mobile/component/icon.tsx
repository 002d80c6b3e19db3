import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { memo } from "react";
import { StyleSheet, Text } from "react-native";
import { INKS, type Color } from "./colors";

export type IconName = keyof typeof Ionicons.glyphMap;

const { glyph } = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), flexShrink: 0, userSelect: "none" as const },
});

type Props = { name: IconName; size?: number; color?: Color };

/**
 * Decoration only: the control or text beside it carries the meaning. It is one text of a fixed
 * size, since the icon set's own component takes no room until its font has loaded.
 */
export const Icon = memo(function Icon({ name, size = 20, color = "ink" }: Props) {
  const [loaded] = useFonts(Ionicons.font);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[glyph, INKS[color], { width: size, height: size, fontSize: size, lineHeight: size }]}
    >
      {loaded && String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});
