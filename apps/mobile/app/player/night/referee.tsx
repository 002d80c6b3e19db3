import { REGULATION_MIN } from "@pelada/core";
import type { Night } from "@pelada/core";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PermissionOffer } from "@/app/shared/notices/permission-offer";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { Stepper } from "@/component/stepper";
import { BorrowSheet } from "./borrow-sheet";
import { EventSheet } from "./event-sheet";
import { canAddTime, ResultSheet } from "./result-sheet";
import { shareTeams } from "./teams-sheet";
import { useEndNight } from "./use-end-night";
import type { MatchInHand } from "./use-match";

export function ClockButtons({ match }: { match: MatchInHand }) {
  const { t } = useTranslation();
  if (!match.clock) {
    return (
      <Button variant="going" icon="play" title={t("night.live.start")} onPress={match.kickOff} />
    );
  }
  const running = match.clock.state === "running";
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant={running ? "primary" : "going"}
        title={t(running ? "night.live.pause" : "night.live.resume")}
        onPress={() => match.setRunning(!running)}
        className="grow"
      />
      <Button
        variant="outline"
        color="white"
        repeats
        title={t("night.live.addMinute")}
        disabled={!canAddTime(match)}
        onPress={match.addMinute}
        className="grow"
      />
      <Button
        variant="outline"
        color="white"
        title={t("night.live.end")}
        onPress={() => match.court.change({ sheet: { kind: "result" } })}
        className="grow"
      />
    </View>
  );
}

/** In the footer, so that neither needs scrolling. */
export function BetweenMatches({
  match: { ids, number },
  night,
}: {
  match: MatchInHand;
  night: Night;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const endNight = useEndNight(ids);
  const pill = { small: true, variant: "outline", color: "white", className: "grow" } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button {...pill} title={t("night.teams.share")} onPress={() => shareTeams(night)} />
      {number === 1 ? (
        <Button
          {...pill}
          title={t("night.draw.redraw")}
          onPress={() => navigation.dispatch(StackActions.replace("Draw", ids))}
        />
      ) : (
        <Button {...pill} title={t("night.live.endNight")} onPress={() => void endNight()} />
      )}
    </View>
  );
}

export function BeforeKickOff({ match }: { match: MatchInHand }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <Stepper
          label={t("night.live.regulation")}
          value={match.regulationMin}
          min={REGULATION_MIN.least}
          max={REGULATION_MIN.most}
          format={(minutes) => `${minutes} min`}
          onChange={(regulationMin) => match.court.change({ regulationMin })}
        />
      </Card>
      <PermissionOffer text={t("night.live.allowEndNotice")} />
    </>
  );
}

type SheetsProps = { match: MatchInHand; timeUp: boolean; night: Night };

/** The result is asked for by itself, once for each reason, when no other sheet is in the way. */
export function RefereeSheets({ match, timeUp, night }: SheetsProps) {
  const { playersPerTeam } = night.group;
  const { sheet, playedOn, change } = match.court;
  const reasons = [
    ...(timeUp ? [`time ${match.clock?.addedSec ?? 0}`] : []),
    ...(match.decided ? [`goal ${match.goals.at(-1)?.id ?? ""}`] : []),
  ].filter((reason) => !playedOn.includes(reason));

  if (sheet?.kind === "teams" || sheet?.kind === "correction") return null;
  if (sheet?.kind === "borrow") {
    return <BorrowSheet match={match} shirt={sheet.shirt} playersPerTeam={playersPerTeam} />;
  }
  if (sheet && sheet.kind !== "result") return <EventSheet match={match} sheet={sheet} />;
  if (!sheet && reasons.length === 0) return null;
  const playOn = () => change({ sheet: null, playedOn: [...playedOn, ...reasons] });
  return <ResultSheet match={match} timeUp={timeUp} endsAt={night.game.endsAt} onPlayOn={playOn} />;
}
