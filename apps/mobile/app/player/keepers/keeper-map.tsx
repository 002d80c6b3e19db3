import { formatMoney, pinOf } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import { colors } from "@/component/colors";
import { Icon } from "@/component/icon";
import { Text } from "@/component/text";
import { hasMap, PinMap } from "@/services/pin-map";
import type { Position } from "@/services/position";
import type { Candidate } from "./keeper-card";

const KM_PER_DEGREE = 111;
const HEIGHT = 300;
const MIN_REACH_KM = 2;
/** How far from the middle, as a share of the plot, the furthest keeper is drawn. */
const EDGE = 38;

type Placed = Position & { keeper: Candidate; east: number; north: number };

type Props = {
  keepers: readonly Candidate[];
  /** The venue, or else the phone. Without either, the plot centres on the keepers. */
  center: (Position & { name: string }) | null;
  onOpen: (keeper: Candidate) => void;
};

const mean = (values: number[]) => values.reduce((sum, each) => sum + each, 0) / values.length;

function Plot({
  placed,
  reachKm,
  center,
  onOpen,
}: Omit<Props, "keepers"> & { placed: Placed[]; reachKm: number }) {
  const { t } = useTranslation();
  const at = (km: number) => `${50 + (EDGE * km) / reachKm}%` as const;
  return (
    <View
      role="group"
      aria-label={t("keepers.find.map")}
      className="aspect-square w-full max-w-md self-center overflow-hidden rounded-2xl border border-line bg-mint"
    >
      <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100">
        <Line x1={50} y1={0} x2={50} y2={100} stroke={colors.line} strokeWidth={0.3} />
        <Line x1={0} y1={50} x2={100} y2={50} stroke={colors.line} strokeWidth={0.3} />
        {[1, 2, 3].map((ring) => (
          <Circle
            key={ring}
            cx={50}
            cy={50}
            r={(EDGE * ring) / 3}
            fill="none"
            stroke={colors.steel}
            strokeWidth={0.3}
          />
        ))}
      </Svg>
      {center && (
        <View className="absolute left-1/2 top-1/2 -ml-16 -mt-6 w-32 items-center">
          <Icon name="location" size={26} color="danger" />
          <Text variant="tiny" numberOfLines={1}>
            {center.name}
          </Text>
        </View>
      )}
      {/* Drawn last to first, so that the best are on top where they overlap. */}
      {[...placed].reverse().map(({ keeper, east, north }) => (
        <Pressable
          key={keeper.id}
          role="button"
          aria-label={`${keeper.name}, ${formatMoney(keeper.priceCents)}`}
          onPress={() => onOpen(keeper)}
          className="absolute -ml-9 -mt-[22px] h-11 w-[72px] items-center justify-center active:opacity-60"
          style={{ left: at(east), top: at(-north) }}
        >
          <View
            className={`rounded-full border border-white px-1.5 py-0.5 ${keeper.chosen ? "bg-going" : "bg-navy"}`}
          >
            <Text variant="tiny" color="white" numberOfLines={1}>
              {formatMoney(keeper.priceCents)}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}

export function KeeperMap({ keepers, center, onOpen }: Props) {
  const { t } = useTranslation();
  const homes = keepers.flatMap((keeper) => {
    const home = pinOf(keeper);
    return home ? [{ ...home, keeper }] : [];
  });
  const middle = center ?? {
    lat: mean(homes.map(({ lat }) => lat)),
    lng: mean(homes.map(({ lng }) => lng)),
  };
  const placed = homes.map((home) => ({
    ...home,
    east: (home.lng - middle.lng) * KM_PER_DEGREE * Math.cos((middle.lat * Math.PI) / 180),
    north: (home.lat - middle.lat) * KM_PER_DEGREE,
  }));
  const reachKm = Math.max(
    MIN_REACH_KM,
    ...placed.map(({ east, north }) => Math.hypot(east, north)),
  );
  const pins = placed.map(({ keeper, lat, lng }) => ({
    id: keeper.id,
    lat,
    lng,
    title: keeper.name,
    description: formatMoney(keeper.priceCents),
    color: keeper.chosen ? ("going" as const) : ("primary" as const),
  }));
  const offMap = keepers.length - placed.length;
  return (
    <View className="gap-2">
      {placed.length > 0 &&
        (hasMap ? (
          <PinMap
            label={t("keepers.find.map")}
            center={middle}
            spanKm={2.4 * reachKm}
            height={HEIGHT}
            pins={center ? [{ ...center, id: "center", title: center.name }, ...pins] : pins}
            onPinPress={(id) => keepers.filter((each) => each.id === id).forEach(onOpen)}
          />
        ) : (
          <Plot placed={placed} reachKm={reachKm} center={center} onOpen={onOpen} />
        ))}
      <Text variant="caption">
        {t("keepers.find.mapNote")} {offMap > 0 && t("keepers.find.offMap", { count: offMap })}
      </Text>
    </View>
  );
}
