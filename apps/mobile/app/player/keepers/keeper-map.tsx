import { formatMoney, pinOf } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/component/text";
import { hasMap, PinMap } from "@/services/pin-map";
import type { Position } from "@/services/position";
import type { Candidate } from "./keeper-card";
import { KeeperPlot } from "./keeper-plot";

const KM_PER_DEGREE = 111;
const HEIGHT = 300;
const MIN_REACH_KM = 2;

type Props = {
  keepers: readonly Candidate[];
  /** The venue, or else the phone. Without either, the map centres on the keepers. */
  center: (Position & { name: string }) | null;
  onOpen: (keeper: Candidate) => void;
};

const mean = (values: number[]) => values.reduce((sum, each) => sum + each, 0) / values.length;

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
          <KeeperPlot placed={placed} venueName={center?.name ?? ""} onOpen={onOpen} />
        ))}
      <Text variant="caption">
        {t("keepers.find.mapNote")} {offMap > 0 && t("keepers.find.offMap", { count: offMap })}
      </Text>
    </View>
  );
}
