import { t } from "i18next";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { colors } from "@/component/colors";
import { Text } from "@/component/text";

const SHIRTS = [
  { name: "blue", fill: "primary", ink: "white" },
  { name: "red", fill: "danger", ink: "white" },
  { name: "green", fill: "going", ink: "white" },
  { name: "orange", fill: "gold", ink: "navy" },
  { name: "white", fill: "white", ink: "ink" },
  { name: "black", fill: "band", ink: "white" },
  { name: "pink", fill: "rose", ink: "ink" },
  { name: "purple", fill: "tab", ink: "white" },
] as const;

export const shirtLook = (shirt: number) => SHIRTS[shirt % SHIRTS.length] ?? SHIRTS[0];

/** "Azul"; once the colours run out, "Azul 2". */
export function teamName(shirt: number): string {
  const colour = t(`night.shirts.${shirtLook(shirt).name}`);
  return shirt < SHIRTS.length ? colour : `${colour} ${Math.floor(shirt / SHIRTS.length) + 1}`;
}

/** A team's name on its colour. */
export function Shirt({ shirt, className = "" }: { shirt: number; className?: string }) {
  // Its parent may be memoized, and so not hear of a new language.
  useTranslation();
  const { fill, ink } = shirtLook(shirt);
  const plain = fill === "white" || fill === "band";
  return (
    <View
      className={`rounded-lg border py-1 ${className}`}
      style={{ backgroundColor: colors[fill], borderColor: colors[plain ? "steel" : fill] }}
    >
      <Text
        variant="label"
        color={ink}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
        className="text-center"
      >
        {teamName(shirt)}
      </Text>
    </View>
  );
}
