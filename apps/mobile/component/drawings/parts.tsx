import { Circle, Ellipse, G, Path, Rect, type RectProps } from "react-native-svg";
import { colors } from "../colors";

/** Brighter than the palette, since no text has to be read against these. */
export const paint = {
  yellow: "#FACC15",
  amber: "#EAA308",
  grass: "#22B24C",
  stripe: "#1A9C40",
  skin: "#B9744A",
  darkSkin: "#8A5232",
  hair: "#3A2418",
};

/** A glow that works on navy and on grey alike. */
export function Backdrop() {
  return <Circle cx={120} cy={90} r={84} fill={colors.outline} opacity={0.18} />;
}

export function Turf() {
  return <Ellipse cx={120} cy={165} rx={96} ry={11} fill={paint.grass} />;
}

type LineProps = { d: string; color: string; width: number; square?: boolean };

export function Line({ d, color, width, square }: LineProps) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap={square ? "butt" : "round"}
      strokeLinejoin="round"
    />
  );
}

export function Ball({ x, y, radius }: { x: number; y: number; radius: number }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${radius / 20}) rotate(14)`}>
      <Circle r={20} fill={colors.white} />
      <Path d="M0-7.5 7.1-2.3 4.4 6.1H-4.4L-7.1-2.3Z" fill={colors.slate} />
      {[0, 72, 144, 216, 288].map((angle) => (
        <G key={angle} transform={`rotate(${angle})`}>
          <Path d="M0-14.5-6.5-18.9A20 20 0 0 1 6.5-18.9Z" fill={colors.slate} />
          <Line d="M0-7V-15" color={colors.slate} width={1.2} />
        </G>
      ))}
      <Circle r={20} fill="none" stroke={colors.mist} strokeWidth={1.2} />
    </G>
  );
}

/** `Rect`'s own `x` and `y` share their names with deprecated transform props. */
export function Box({ x, y, ...rect }: Omit<RectProps, "x" | "y"> & { x: number; y: number }) {
  return <Rect transform={`translate(${x} ${y})`} {...rect} />;
}
