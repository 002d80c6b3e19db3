import { Circle, Path } from "react-native-svg";
import { colors } from "../colors";
import { Backdrop, Ball, Box, Line, paint, Turf } from "./parts";

export function Kick() {
  return (
    <>
      <Backdrop />
      <Turf />
      <Line d="M104 60 129 59 146 45" color={paint.darkSkin} width={9} />
      <Line d="M104 60 119 59.5" color={paint.amber} width={14} />
      <Line d="M105 104 103 131 92 156" color={paint.darkSkin} width={12} />
      <Line d="M100.5 137 92 156" color={colors.white} width={12.5} square />
      <Line d="M90 160 105 162" color={colors.brand} width={10} />
      <Line d="M105 102 104 122" color={colors.done} width={20} square />
      <Line d="M112 103 141 115 167 112" color={paint.skin} width={12} />
      <Line d="M147 114.3 167 112" color={colors.white} width={12.5} square />
      <Line d="M170 113 180 101" color={colors.brand} width={10} />
      <Circle cx={107} cy={101} r={14} fill={colors.primary} />
      <Line d="M109 102 132 111.5" color={colors.primary} width={21} square />
      <Line d="M94 42 97 55" color={paint.skin} width={9} />
      <Path d="M83 66Q81 55 92 52L101 51Q111 51 113 62L121 94 93 101Z" fill={paint.yellow} />
      <Line d="M92 53Q98 59 102 52" color={paint.grass} width={3} />
      <Line d="M88 61 66 72 55 92" color={paint.skin} width={9} />
      <Line d="M89 60.5 76 67" color={paint.yellow} width={14} />
      <Circle cx={94} cy={33} r={13} fill={paint.skin} />
      <Path d="M82 39C72 22 88 11 101 17Q109 21 106 27 96 25 92 29L88 36Z" fill={paint.hair} />
      <Ball x={204} y={72} radius={18} />
      <Line d="M174 84 168 89M196 98 191 104" color={colors.outline} width={3} />
    </>
  );
}

const NET =
  "M52 32V160M79 32V160M106 32V160M133 32V160M160 32V160M187 32V160M26 58H214M26 84H214M26 110H214M26 136H214";

export function Keeper() {
  return (
    <>
      <Box x={26} y={32} width={188} height={130} fill={colors.outline} opacity={0.18} />
      <Path d={NET} stroke={colors.outline} strokeWidth={1} opacity={0.45} />
      <Box x={8} y={158} width={224} height={14} rx={7} fill={paint.grass} />
      <Line d="M26 160V32H214V160" color={colors.mist} width={6} />
      <Line d="M96 112 70 113 52 128" color={paint.darkSkin} width={11} />
      <Line d="M65 117 52 128" color={paint.yellow} width={11.5} square />
      <Line d="M50 128 42 122" color={colors.outline} width={9} />
      <Line d="M101 118 87 138 66 149" color={paint.skin} width={11} />
      <Line d="M82 140.6 66 149" color={paint.yellow} width={11.5} square />
      <Line d="M63 148 67 157" color={colors.outline} width={9} />
      <Line d="M78 112.5 101 112 91 132" color={colors.done} width={19} square />
      <Line d="M126 82 143 60 166 52" color={colors.brand} width={11} />
      <Line d="M136 98 165 97 184 81" color={colors.brand} width={11} />
      <Line d="M136 86 148 79" color={paint.skin} width={9} />
      <Path d="M94 101 120 79Q128 73 134 81L141 92Q145 100 137 105L110 123Z" fill={colors.brand} />
      <Line d="M119 105 125 93 120 93" color={colors.white} width={3} />
      <Circle cx={152} cy={77} r={11.5} fill={paint.skin} />
      <Path d="M146 66C158 58 171 73 162 84 161 75 155 69 146 66Z" fill={paint.hair} />
      <Ball x={190} y={56} radius={16} />
      <Line d="M166 52 172 48M184 81 190 76" color={paint.yellow} width={14} />
    </>
  );
}
