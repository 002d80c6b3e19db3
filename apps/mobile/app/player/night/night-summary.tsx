import { nightSummaryView } from "@pelada/core";
import type { Leaders } from "@pelada/core";
import type { StaticScreenProps } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Header } from "@/component/header";
import { IconButton } from "@/component/icon-button";
import { Screen } from "@/component/screen";
import { Text } from "@/component/text";
import { Wordmark } from "@/component/wordmark";
import { useView } from "@/data/views";
import { fullDate } from "@/locales/dates";
import { SyncBadge } from "@/app/shared/sync/sync-badge";
import { NightTill } from "../money/night-till";
import { CorrectionSheet } from "./correction-sheet";
import type { NightIds } from "./ids";
import { NoNight } from "./no-night";
import { Shirt } from "./shirt";
import { SameGoal, WhichMatch } from "./two-phones";
import { useNight } from "./use-night";
import { playerName } from "./player-name";
import { SharePictureButton } from "./share-picture-button";

function Leader({ of, leaders }: { of: "goals" | "assists"; leaders: Leaders }) {
  const { t } = useTranslation();
  const title = t(`night.summary.${of}`);
  return (
    <View role="group" aria-label={title} className="flex-1 gap-0.5 rounded-xl bg-slate p-3">
      <Text variant="label" color="sky">
        {title}
      </Text>
      <Text variant={leaders.people.length > 2 ? "label" : "heading"} color="white">
        {leaders.people.map(playerName).join(", ") || t("night.summary.nobody")}
      </Text>
      <Text variant="caption" color="mist">
        {t(`night.${of}`, { count: leaders.count })}
      </Text>
    </View>
  );
}

export function NightSummaryScreen({ route }: StaticScreenProps<NightIds>) {
  const { t } = useTranslation();
  const { groupId, sessionId, night } = useNight(route.params);
  const { results, scorers, assisters } = useView(nightSummaryView, sessionId);
  const picture = useRef<View>(null);
  const [correcting, setCorrecting] = useState(false);
  const title = t("night.summary.title");

  if (!night) return <NoNight title={title} reason="missing" />;
  if (night.stage === "cancelled") return <NoNight title={title} reason="cancelled" />;
  if (results.length === 0) return <NoNight title={title} reason="noResults" />;
  const { group, game } = night;

  return (
    <Screen
      header={<Header title={title} right={<SyncBadge />} />}
      footer={
        <View className="flex-row items-center gap-3">
          {night.admin && (
            <IconButton
              icon="create-outline"
              color="primary"
              label={t("night.correct.open")}
              caption={t("night.correct.short")}
              onPress={() => setCorrecting(true)}
            />
          )}
          <View className="flex-1">
            <SharePictureButton view={picture} name={`pelada-${game.date}`} />
          </View>
        </View>
      }
    >
      {correcting && (
        <CorrectionSheet ids={{ groupId, sessionId }} onClose={() => setCorrecting(false)} />
      )}
      {night.admin && <WhichMatch ids={{ groupId, sessionId }} />}
      {night.admin && <SameGoal ids={{ groupId, sessionId }} />}
      {/* The picture has square corners; only the screen rounds them. */}
      <View className="overflow-hidden rounded-2xl">
        <View ref={picture} collapsable={false} className="gap-3 bg-navy p-4">
          <View className="flex-row items-start gap-2">
            <View className="flex-1">
              <Text variant="title" color="white">
                {group.name}
              </Text>
              <Text variant="caption" color="mist">
                {`${fullDate(game.date)} · ${game.venueName}`}
              </Text>
            </View>
            <Wordmark />
          </View>
          <View className="flex-row gap-2">
            <Leader of="goals" leaders={scorers} />
            <Leader of="assists" leaders={assisters} />
          </View>
          <Text variant="label" color="sky">
            {t("night.matches", { count: results.length })}
          </Text>
          <View role="list" className="gap-2">
            {results.map(({ number, homeShirt, awayShirt, score }) => (
              <View key={number} role="listitem" accessible className="flex-row items-center gap-2">
                <Shirt shirt={homeShirt} className="flex-1" />
                <Text variant="title" color="white" className="min-w-20 text-center">
                  {`${score.home} × ${score.away}`}
                </Text>
                <Shirt shirt={awayShirt} className="flex-1" />
              </View>
            ))}
          </View>
        </View>
      </View>
      {night.admin && <NightTill game={game} />}
    </Screen>
  );
}
