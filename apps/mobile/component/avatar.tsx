import { Text, View } from "react-native";
import { colors, tones } from "./colors";

const SHADES = [tones.done, tones.going, tones.action, tones.warn];

function initials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  const [first = "?", ...others] = letters;
  return (first + (others.at(-1) ?? "")).toUpperCase();
}

/** Initials on a colour that stays the same for a name. The name itself belongs beside it. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  const { strong, soft } = SHADES[sum % SHADES.length] ?? tones.done;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[soft] }}
    >
      <Text
        allowFontScaling={false}
        style={{ color: colors[strong], fontSize: size * 0.38, fontWeight: "700" }}
      >
        {initials(name)}
      </Text>
    </View>
  );
}
