import { formatMoney } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import Svg, { Circle, G, Line } from "react-native-svg";
import { colors } from "@/component/colors";
import { Icon } from "@/component/icon";
import { ListRow } from "@/component/list-row";
import { Sheet } from "@/component/sheet";
import { Text } from "@/component/text";
import type { Candidate } from "./keeper-card";
import { EDGE, layOut, RINGS } from "./plot-layout";
import type { Label } from "./plot-layout";

interface Props {
  placed: Parameters<typeof layOut<Candidate>>[0];
  venueName: string;
  onOpen: (keeper: Candidate) => void;
}

const RING_RADII = Array.from({ length: RINGS }, (_, ring) => (EDGE * (ring + 1)) / RINGS);

function Tag({
  label: { x, y, keepers },
  onPress,
}: {
  label: Label<Candidate>;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const count = keepers.length;
  const amount = formatMoney(Math.min(...keepers.map(({ priceCents }) => priceCents)));
  const fill = keepers.some(({ chosen }) => chosen)
    ? "bg-going"
    : count > 1
      ? "bg-primary"
      : "bg-navy";
  return (
    <Pressable
      role="button"
      aria-label={
        count > 1 ? t("market.search.spotFrom", { count, amount }) : `${keepers[0].name}, ${amount}`
      }
      onPress={onPress}
      className="absolute -ml-9 -mt-[22px] h-11 w-[72px] items-center justify-center active:opacity-60"
      style={{ left: `${x}%`, top: `${y}%` }}
    >
      <View
        className={`max-w-full flex-row items-center gap-1 rounded-full border border-white px-1 py-0.5 ${fill}`}
      >
        {count > 1 && <Icon name="people" size={14} color="white" />}
        <Text variant="tiny" color="white" numberOfLines={1} className="shrink">
          {count > 1 ? count : amount}
        </Text>
      </View>
    </Pressable>
  );
}

/** What a browser shows in place of a map: the keepers round the venue, to scale. */
export function KeeperPlot({ placed, venueName, onOpen }: Props) {
  const { t, i18n } = useTranslation();
  const [crowd, setCrowd] = useState<Candidate[] | null>(null);
  const { labels, ringKm } = layOut(placed);
  const km = ringKm.toLocaleString(i18n.language);

  function open(keeper: Candidate) {
    setCrowd(null);
    onOpen(keeper);
  }

  return (
    <View
      role="group"
      aria-label={t("keepers.find.map")}
      className="w-full max-w-md gap-1 self-center"
    >
      <View className="flex-row items-center gap-2">
        <View className="h-2 border-x border-b border-ink" style={{ width: `${EDGE / RINGS}%` }} />
        <Text variant="caption" color="ink" numberOfLines={1} className="flex-1">
          {t("market.search.scale", { km, venue: venueName })}
        </Text>
      </View>
      <View className="aspect-square overflow-hidden rounded-2xl border border-line bg-mint">
        <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100">
          <G fill="none" stroke={colors.steel} strokeWidth={0.3}>
            {RING_RADII.map((radius) => (
              <Circle key={radius} cx={50} cy={50} r={radius} />
            ))}
          </G>
          {labels.map(({ x, y, home, keepers }) => (
            <G key={keepers[0].id} fill={colors.navy} stroke={colors.navy} strokeWidth={0.4}>
              <Line x1={home.x} y1={home.y} x2={x} y2={y} />
              <Circle cx={home.x} cy={home.y} r={0.8} />
            </G>
          ))}
        </Svg>
        <View className="absolute left-1/2 top-1/2 -ml-[13px] -mt-[22px]">
          <Icon name="location" size={26} color="danger" />
        </View>
        {labels.map((label) => (
          <Tag
            key={label.keepers[0].id}
            label={label}
            onPress={() =>
              label.keepers.length > 1 ? setCrowd(label.keepers) : open(label.keepers[0])
            }
          />
        ))}
      </View>
      {crowd && (
        <Sheet flush title={t("market.search.spotTitle")} onClose={() => setCrowd(null)}>
          {crowd.map((keeper) => (
            <ListRow
              key={keeper.id}
              title={keeper.name}
              subtitle={formatMoney(keeper.priceCents)}
              onPress={() => open(keeper)}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
}
