import type { PlayerNight } from "@pelada/core";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";
import { Card } from "@/component/card";
import { colors } from "@/component/colors";
import { IconButton } from "@/component/icon-button";
import { Text } from "@/component/text";
import { dayAndMonth, fullDate } from "@/locales/dates";

const NIGHTS_A_PAGE = 6;
const HEIGHT = 110;
const SLOT = 50;
const BAR = 16;
const SERIES = [
  { of: "goals", color: "primary" },
  { of: "assists", color: "gold" },
] as const;

const bar = (left: number, share: number) =>
  `M${left} ${HEIGHT}v${-HEIGHT * share}h${BAR - 1}V${HEIGHT}z`;

/** Goals and assists by night, a few nights at a time, with the figures under the bars. */
export function NightChart({ nights }: { nights: PlayerNight[] }) {
  const { t } = useTranslation();
  const [skipped, setSkipped] = useState(0);
  const shown = nights.slice(skipped, skipped + NIGHTS_A_PAGE).reverse();
  const top = Math.max(3, ...shown.flatMap(({ goals, assists }) => [goals, assists]));
  const years = [...new Set(shown.map(({ date }) => date.slice(0, 4)))].join("–");
  const spoken = shown.map(
    ({ date, goals, assists, wins }) =>
      `${fullDate(date)}: ${t("night.goals", { count: goals })}, ${t("night.assists", { count: assists })}, ${t("night.wins", { count: wins })}`,
  );
  const figures = (of: "date" | "goals" | "assists" | "wins") => (
    <View key={of} className="flex-row items-center">
      <Text variant="tiny" color="muted" maxFontSizeMultiplier={1.1} className="w-10">
        {of === "date" ? "" : t(`night.stats.columns.${of}`)}
      </Text>
      <View className="flex-1 flex-row">
        {shown.map((night) => (
          <Text
            key={night.sessionId}
            variant={of === "date" ? "tiny" : "label"}
            color={of === "date" ? "muted" : "ink"}
            maxFontSizeMultiplier={1.1}
            className="w-1/6 text-center"
          >
            {of === "date" ? dayAndMonth(night.date) : night[of]}
          </Text>
        ))}
      </View>
    </View>
  );

  return (
    <Card>
      <View className="flex-row items-center">
        <Text role="heading" variant="heading" className="flex-1">
          {t("night.profile.chart", { years })}
        </Text>
        <IconButton
          repeats
          icon="chevron-back"
          label={t("night.profile.earlier")}
          disabled={skipped + NIGHTS_A_PAGE >= nights.length}
          onPress={() => setSkipped(skipped + NIGHTS_A_PAGE)}
        />
        <IconButton
          repeats
          icon="chevron-forward"
          label={t("night.profile.later")}
          disabled={skipped === 0}
          onPress={() => setSkipped(skipped - NIGHTS_A_PAGE)}
        />
      </View>
      <View accessible role="img" aria-label={spoken.join(". ")} className="gap-1">
        <View className="pl-10">
          <Svg
            width="100%"
            height={HEIGHT}
            viewBox={`0 0 ${SLOT * NIGHTS_A_PAGE} ${HEIGHT}`}
            preserveAspectRatio="none"
          >
            {shown.map((night, slot) => (
              <Fragment key={night.sessionId}>
                {SERIES.map(({ of, color }, index) => (
                  <Path
                    key={of}
                    d={bar((slot + 0.5) * SLOT + (index - 1) * BAR, night[of] / top)}
                    fill={colors[color]}
                  />
                ))}
              </Fragment>
            ))}
            <Line
              x1={0}
              x2={SLOT * NIGHTS_A_PAGE}
              y1={HEIGHT}
              y2={HEIGHT}
              stroke={colors.steel}
              strokeWidth={2}
            />
          </Svg>
        </View>
        {(["date", "goals", "assists", "wins"] as const).map(figures)}
      </View>
      <View className="flex-row justify-center gap-4">
        {SERIES.map(({ of, color }) => (
          <View key={of} className="flex-row items-center gap-1.5">
            <View className="h-3 w-3 rounded-sm" style={{ backgroundColor: colors[color] }} />
            <Text variant="caption">{t(`night.stats.totals.${of}`)}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
