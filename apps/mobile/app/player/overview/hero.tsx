import { hasRank, nextStepView } from "@pelada/core";
import type { OwnGroup } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/component/button";
import { Illustration } from "@/component/illustration";
import { StatusBar } from "@/component/status-bar";
import { Text } from "@/component/text";
import { Wordmark } from "@/component/wordmark";
import { useView } from "@/data/views";
import { AnswerButtons } from "../attendance/answer-buttons";
import { shareList } from "../lists/list-actions";
import { GameGlance } from "../schedule/game-glance";
import { NearbyGames } from "../schedule/nearby-games";
import { NoGame } from "../schedule/no-game";
import { NextStepButton } from "./next-step-button";
import { SyncBadge } from "@/app/shared/sync/sync-badge";

export function HeroBar() {
  const { top } = useSafeAreaInsets();
  return (
    <View className="bg-navy" style={{ paddingTop: top }}>
      <StatusBar onDark />
      <View className="min-h-14 flex-row items-center justify-between px-4">
        <Wordmark />
        <SyncBadge dark />
      </View>
    </View>
  );
}

/** The next game across all of the user's groups, to be answered in one tap. */
export function Hero({ soonest }: { soonest: OwnGroup | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const game = soonest?.next && { groupId: soonest.group.id, sessionId: soonest.next.id };
  const step = useView(nextStepView, game?.groupId ?? "", game?.sessionId ?? "");
  return (
    <View className="gap-3 rounded-b-3xl bg-navy px-4 pb-5">
      {game ? (
        <>
          <View className="flex-row items-center gap-2">
            <Text role="heading" variant="label" color="sky" numberOfLines={2} className="flex-1">
              {t("people.nextGame")} · {soonest.group.name}
            </Text>
            <Button
              small
              variant="text"
              color="sky"
              icon="list"
              title={t("people.openGame")}
              onPress={() => navigation.navigate("Game", game)}
            />
          </View>
          <GameGlance dark {...game} />
          <AnswerButtons dark {...game}>
            {step && soonest.next && (
              <NextStepButton step={step} groupId={game.groupId} game={soonest.next} />
            )}
          </AnswerButtons>
          <NearbyGames
            dark
            {...game}
            onShare={hasRank(soonest.me, "admin") ? shareList : undefined}
          />
        </>
      ) : soonest ? (
        <>
          <Text role="heading" variant="label" color="sky">
            {soonest.group.name}
          </Text>
          <NoGame dark groupId={soonest.group.id} />
        </>
      ) : (
        <>
          <Illustration name="kick" height={160} />
          <Text role="heading" variant="headline" color="white" className="text-center">
            {t("people.empty.title")}
          </Text>
          <Text color="mist" className="text-center">
            {t("people.empty.text")}
          </Text>
        </>
      )}
    </View>
  );
}
