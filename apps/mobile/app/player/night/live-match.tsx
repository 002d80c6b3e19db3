import { liveMatchView } from "@pelada/core";
import type { LiveMatch, Night } from "@pelada/core";
import type { StaticScreenProps } from "@react-navigation/native";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Header } from "@/component/header";
import { IconButton } from "@/component/icon-button";
import { Pane, Screen } from "@/component/screen";
import { usePreferences } from "@/data/preferences";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { SyncBadge } from "@/app/shared/sync/sync-badge";
import { useScreenAwake } from "@/services/keep-awake";
import { CorrectionSheet } from "./correction-sheet";
import type { NightIds } from "./ids";
import { NightActions } from "./night-actions";
import { NoNight } from "./no-night";
import { GoalLog, NextUp, Players } from "./on-court";
import { BeforeKickOff, BetweenMatches, ClockButtons, RefereeSheets } from "./referee";
import { Scoreboard } from "./scoreboard";
import { TeamsSheet } from "./teams-sheet";
import { SameGoal, TakeOver, WhichMatch } from "./two-phones";
import { useFinalWhistle } from "./use-final-whistle";
import { useMatch } from "./use-match";
import { useNight } from "./use-night";

export function LiveMatchScreen({ route }: StaticScreenProps<NightIds>) {
  const { t } = useTranslation();
  const { groupId, sessionId, night } = useNight(route.params);
  const phoneId = usePreferences((preferences) => preferences.phoneId);
  const live = useView(liveMatchView, groupId, sessionId, phoneId);
  const stage = night?.stage ?? "missing";
  const playsOn = stage === "cancelled" && night?.admin && night.game.matchRunning;

  if (night && live && (stage === "drawn" || stage === "playing" || playsOn)) {
    return <Court night={night} live={live} />;
  }
  return (
    <NoNight
      title={t("night.live.open")}
      reason={stage === "drawn" || stage === "playing" ? "missing" : stage}
    >
      <NightActions groupId={groupId} sessionId={sessionId} />
    </NoNight>
  );
}

function Court({ night, live }: { night: Night; live: LiveMatch }) {
  const { t } = useTranslation();
  const { group, game, admin } = night;
  const { playersPerTeam } = group;
  const ids = { groupId: group.id, sessionId: game.id };
  const match = useMatch(ids, live, playersPerTeam);
  const scoring = admin && !live.keptBy;
  const timeUp = useFinalWhistle(live.clock, scoring);
  const refused = useStatus(({ outbox }) => outbox.some(({ state }) => state === "refused"));
  useScreenAwake();

  const { clock, court, keptBy } = match;
  const { change } = court;
  const choose = useCallback(
    (playerId: string) => change({ sheet: { kind: "player", playerId } }),
    [change],
  );
  const closeSheet = () => change({ sheet: null });
  const corner = useMemo(
    () => (
      <>
        {refused && <SyncBadge dark />}
        <IconButton
          icon="people"
          color="white"
          label={t("night.teams.title")}
          caption={t("night.teams.title")}
          onPress={() => change({ sheet: { kind: "teams" } })}
        />
      </>
    ),
    [refused, change, t],
  );

  return (
    <Screen
      panes
      ground="navy"
      header={
        <>
          <Header dark title={t("night.match", { number: match.position })} right={corner} />
          <Scoreboard sessionId={game.id} clock={clock} regulationMin={match.regulationMin} />
        </>
      }
    >
      {/* Keyed, so that each match starts scrolled to its players. */}
      <Pane
        key={match.number}
        ground="navy"
        footer={
          admin &&
          (keptBy ? (
            <TakeOver ids={ids} keptBy={keptBy} />
          ) : (
            <>
              {!clock && <BetweenMatches match={match} night={night} />}
              <ClockButtons match={match} />
            </>
          ))
        }
      >
        <View className="-mt-2 flex-row gap-2">
          {(["home", "away"] as const).map((end) => (
            <View key={end} className="flex-1 gap-1.5">
              <Players
                side={match[end]}
                goals={match.goals}
                keeperIds={match.keeperIds}
                onPress={scoring ? choose : undefined}
              />
              {scoring && match.mayBorrow(match[end]) && (
                <Button
                  variant="outline"
                  color="sky"
                  title={t("night.live.borrow")}
                  onPress={() =>
                    court.change({ sheet: { kind: "borrow", shirt: live[end].shirt } })
                  }
                />
              )}
            </View>
          ))}
        </View>
        {scoring && !!clock?.addedSec && (
          <Button
            small
            variant="outline"
            color="sky"
            title={t("night.live.takeBackMinute")}
            onPress={match.takeBackMinute}
          />
        )}
        {game.cancelledAt !== null && (
          <Banner
            tone="warn"
            text={t(game.movedToId ? "night.live.movedMeanwhile" : "night.live.cancelledMeanwhile")}
          />
        )}
        {admin && <WhichMatch ids={ids} />}
        {admin && <SameGoal ids={ids} />}
        <NextUp waiting={match.waiting} playersPerTeam={playersPerTeam} />
        <GoalLog goals={match.goals} />
        {scoring && !clock && <BeforeKickOff match={match} />}
        {admin && (game.hasResult || match.goals.length > 0) && (
          <Button
            variant="text"
            color="sky"
            icon="create-outline"
            title={t("night.correct.open")}
            onPress={() => change({ sheet: { kind: "correction" } })}
          />
        )}
      </Pane>
      {court.sheet?.kind === "teams" && <TeamsSheet night={night} onClose={closeSheet} />}
      {court.sheet?.kind === "correction" && <CorrectionSheet ids={ids} onClose={closeSheet} />}
      {scoring && <RefereeSheets match={match} timeUp={timeUp} night={night} />}
    </Screen>
  );
}
