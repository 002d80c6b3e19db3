import { Circle, G, Path } from "react-native-svg";
import { colors } from "../colors";
import { Backdrop, Ball, Box, Line, paint, Turf } from "./parts";

export function List() {
  return (
    <>
      <Backdrop />
      <Turf />
      <Box x={62} y={20} width={108} height={144} rx={12} fill={colors.primary} />
      <Box x={70} y={30} width={92} height={126} rx={6} fill={colors.white} />
      <Box x={95} y={12} width={42} height={22} rx={7} fill={paint.yellow} />
      <Circle cx={116} cy={21} r={3} fill={paint.amber} />
      {[44, 34, 40].map((length, row) => (
        <G key={length} transform={`translate(88 ${56 + row * 27})`}>
          <Circle r={9.5} fill={paint.grass} />
          <Line d="M-4 0-1 3.5 4.5-3" color={colors.white} width={2.5} />
          <Line d={`M19 0h${length}`} color={colors.mist} width={6} />
        </G>
      ))}
      <Circle cx={88} cy={137} r={8.5} fill="none" stroke={colors.mist} strokeWidth={2} />
      <Line d="M107 137h26" color={colors.mist} width={6} />
      <Ball x={176} y={143} radius={23} />
      <Line d="M186 44 196 34M191 60H204M44 92 34 87M45 108 35 112" color={paint.amber} width={4} />
    </>
  );
}

export function Pitch() {
  return (
    <>
      <Backdrop />
      <Box x={20} y={42} width={200} height={112} rx={12} fill={paint.grass} />
      <Path
        d="M48 42h24v112H48ZM96 42h24v112H96ZM144 42h24v112h-24ZM192 42h16v112h-16Z"
        fill={paint.stripe}
      />
      <Line
        d="M30 52H210V144H30ZM120 52V144M30 74H56V122H30M210 74H184V122H210"
        color={colors.white}
        width={2.5}
      />
      <Circle cx={120} cy={98} r={20} fill="none" stroke={colors.white} strokeWidth={2.5} />
      <Path d="M210 16 232 24 210 33Z" fill={colors.brand} />
      <Line d="M210 52V15" color={paint.amber} width={3} />
      <Ball x={78} y={143} radius={23} />
    </>
  );
}

function Stack({ x, coins }: { x: number; coins: number }) {
  return Array.from({ length: coins }, (_, level) => (
    <Box
      key={level}
      x={x + (level % 3) * 2}
      y={152 - level * 12}
      width={46}
      height={12}
      rx={5}
      fill={level % 2 ? paint.amber : paint.yellow}
    />
  ));
}

export function Coins() {
  return (
    <>
      <Backdrop />
      <Turf />
      <Stack x={42} coins={3} />
      <Stack x={96} coins={6} />
      <Circle cx={121} cy={52} r={30} fill={paint.amber} />
      <Circle cx={121} cy={52} r={24} fill={paint.yellow} />
      <Line
        d="M129 44C126 38 113 39 113 46 113 54 129 50 129 58 129 65 116 66 113 60M121 36V68"
        color={colors.warn}
        width={3.5}
      />
      <Ball x={176} y={141} radius={24} />
      <Line d="M166 40 176 32M169 57 181 58M76 50 65 45" color={paint.amber} width={4} />
    </>
  );
}
