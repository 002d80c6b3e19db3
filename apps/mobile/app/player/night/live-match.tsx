import { liveMatchView } from "@pelada/core";
import type { LiveMatch, Night } from "@pelada/core";
import type { StaticScreenProps } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Header } from "@/component/header";
import { Pane, Screen } from "@/component/screen";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { SyncBadge } from "@/app/shared/sync/sync-badge";
import { useScreenAwake } from "@/services/keep-awake";
import type { NightIds } from "./ids";
import { NightActions } from "./night-actions";
import { NoNight } from "./no-night";
import { GoalLog, NextUp, Players } from "./on-court";
import { BeforeKickOff, ClockButtons, RefereeSheets } from "./referee";
import { Scoreboard } from "./scoreboard";
import { SameGoal, TakeOver } from "./two-phones";
import { useFinalWhistle } from "./use-final-whistle";
import { useMatch } from "./use-match";
import { useNight } from "./use-night";

export function LiveMatchScreen({ route }: StaticScreenProps<NightIds>) {
  const { t } = useTranslation();
  const { groupId, sessionId, night } = useNight(route.params);
  const live = useView(liveMatchView, groupId, sessionId);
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

function Court({ night: { group, game, admin }, live }: { night: Night; live: LiveMatch }) {
  const { t } = useTranslation();
  const ids = { groupId: group.id, sessionId: game.id };
  const match = useMatch(ids, live);
  const scoring = admin && !live.keptBy;
  const timeUp = useFinalWhistle(live.clock, scoring);
  const refused = useStatus(({ outbox }) => outbox.some(({ state }) => state === "refused"));
  useScreenAwake();

  const { clock, court, keptBy } = match;
  const { playersPerTeam } = group;
  const { change } = court;
  const choose = useCallback(
    (playerId: string) => change({ sheet: { kind: "player", playerId } }),
    [change],
  );

  return (
    <Screen
      panes
      ground="navy"
      header={
        <>
          <Header
            dark
            title={t("night.match", { number: match.number })}
            right={refused && <SyncBadge dark />}
          />
          <Scoreboard {...ids} clock={clock} regulationMin={match.regulationMin} />
        </>
      }
    >
      {/* Keyed, so that each match starts scrolled to its players. */}
      <Pane
        key={match.number}
        ground="navy"
        footer={
          admin &&
          (keptBy ? <TakeOver ids={ids} keptBy={keptBy} /> : <ClockButtons match={match} />)
        }
      >
        <View className="-mt-2 flex-row gap-2">
          {(["home", "away"] as const).map((end) => (
            <View key={end} className="flex-1 gap-1.5">
              <Players
                side={match[end]}
                goals={match.goals}
                onPress={scoring ? choose : undefined}
              />
              {scoring && match.lenders.length > 0 && live[end].people.length < playersPerTeam && (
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
        {game.cancelledAt !== null && (
          <Banner
            tone="warn"
            text={t(game.movedToId ? "night.live.movedMeanwhile" : "night.live.cancelledMeanwhile")}
          />
        )}
        {admin && <SameGoal ids={ids} />}
        <NextUp waiting={match.waiting} playersPerTeam={playersPerTeam} />
        <GoalLog goals={match.goals} />
        {scoring && !clock && <BeforeKickOff match={match} ids={ids} />}
      </Pane>
      {scoring && <RefereeSheets match={match} timeUp={timeUp} playersPerTeam={playersPerTeam} />}
    </Screen>
  );
}
