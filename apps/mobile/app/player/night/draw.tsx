import { entrantsView, nightView } from "@pelada/core";
import type { Night } from "@pelada/core";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Header } from "@/component/header";
import { Screen } from "@/component/screen";
import { Text } from "@/component/text";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { SyncBadge } from "@/app/shared/sync/sync-badge";
import { AbsentKeepers } from "./absent-keepers";
import { DrawBoard } from "./draw-board";
import type { NightIds } from "./ids";
import { NightActions } from "./night-actions";
import { NoNight } from "./no-night";
import { useDraw } from "./use-draw";

export function DrawScreen({ route }: StaticScreenProps<NightIds>) {
  const { t } = useTranslation();
  const { groupId, sessionId } = route.params;
  const night = useView(nightView, groupId, sessionId);
  // Form comes from the history, so the draw waits while that is on its way.
  const loading = useStatus((status) => status.loadingHistory && status.online);
  const title = t("night.draw.title");

  if (!night || loading) return <NoNight title={title} reason="missing" />;
  if (night.stage !== "gathering" && night.stage !== "drawn") {
    return (
      <NoNight title={title} reason={night.stage}>
        <NightActions groupId={groupId} sessionId={sessionId} />
      </NoNight>
    );
  }
  if (!night.admin) return <NoNight title={title} reason="adminsOnly" />;
  if (night.missing > 0) return <NoNight title={title} reason="tooFew" />;
  return <DrawnTeams night={night} />;
}

function DrawnTeams({ night: { group, game } }: { night: Night }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entrants = useView(entrantsView, game.id);
  const draw = useDraw(entrants, group.playersPerTeam);

  function confirm() {
    const ids = { groupId: group.id, sessionId: game.id };
    if (act("confirmDraw", { ...ids, teams: draw.teams })) {
      navigation.dispatch(StackActions.replace("LiveMatch", ids));
    }
  }

  return (
    <Screen
      header={
        <Header
          title={t("night.draw.title")}
          subtitle={t("night.draw.players", { count: draw.teams.flat().length })}
          right={<SyncBadge />}
        />
      }
      footer={
        <View className="flex-row gap-2">
          <Button
            variant="outline"
            title={t("night.draw.redraw")}
            onPress={draw.redraw}
            className="grow"
          />
          <Button variant="going" title={t("common.confirm")} onPress={confirm} className="grow" />
        </View>
      }
    >
      <AbsentKeepers groupId={group.id} sessionId={game.id} />
      {draw.outdated && <Banner tone="warn" text={t("night.draw.outdated")} />}
      <View className="flex-row items-center gap-2">
        <Text variant="caption" aria-live="polite" className="min-h-20 flex-1">
          {t(draw.picked ? "night.draw.pickOther" : "night.draw.hint")}
        </Text>
        <Button
          small
          variant="action"
          title={t("night.draw.even")}
          onPress={() => draw.even() || showToast({ text: t("night.draw.evenAlready") })}
        />
      </View>
      <DrawBoard draw={draw} playersPerTeam={group.playersPerTeam} />
    </Screen>
  );
}
