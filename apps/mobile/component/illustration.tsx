import { memo } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import { Keeper, Kick } from "./drawings/people";
import { Coins, List, Pitch } from "./drawings/things";

const DRAWINGS = { kick: Kick, list: List, keeper: Keeper, pitch: Pitch, coins: Coins };
export type Picture = keyof typeof DRAWINGS;

type Props = { name: Picture; height?: number };

export const Illustration = memo(function Illustration({ name, height = 160 }: Props) {
  const Drawing = DRAWINGS[name];
  return (
    <View aria-hidden className="items-center">
      <Svg viewBox="0 0 240 180" width={(height * 4) / 3} height={height}>
        <Drawing />
      </Svg>
    </View>
  );
});
