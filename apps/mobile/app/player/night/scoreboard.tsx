import { scorelineView } from "@pelada/core";
import type { MatchClock, Scoreline } from "@pelada/core";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Pill } from "@/component/pill";
import { Text } from "@/component/text";
import { isUnsent, useOps } from "@/data/ops";
import { useHeldUp, useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { Shirt, teamName } from "./shirt";
import { clockText, useSecondsLeft } from "./use-clock";

const FIGURES = { fontSize: 44, lineHeight: 52, fontVariant: ["tabular-nums" as const] };

type TimerProps = { clock: MatchClock | null; regulationMin: number };

const Timer = memo(function Timer({ clock, regulationMin }: TimerProps) {
  const { t } = useTranslation();
  const left = useSecondsLeft(clock) ?? regulationMin * 60;
  const state = !clock ? "ready" : clock.state === "paused" ? "paused" : left > 0 ? "on" : "up";
  return (
    <View className="items-center">
      <Text
        role="timer"
        variant="display"
        color={left > 0 ? "sky" : "rose"}
        maxFontSizeMultiplier={1}
        style={FIGURES}
      >
        {clockText(Math.max(left, 0))}
      </Text>
      <Text variant="tiny" color="mist" maxFontSizeMultiplier={1.3}>
        {t(`night.live.clock.${state}`)}
        {!!clock?.addedSec && ` · +${clock.addedSec / 60} min`}
      </Text>
    </View>
  );
});

type Side = Scoreline["home"];

const Goals = memo(function Goals({ side }: { side: Side }) {
  return (
    <View className="flex-1">
      <Text
        variant="display"
        color="white"
        maxFontSizeMultiplier={1}
        className="text-center"
        style={FIGURES}
        aria-hidden
      >
        {side.score}
      </Text>
      <Shirt shirt={side.shirt} />
    </View>
  );
});

/** Counts goals and assists that the server does not have, and no other op. */
function UnsentEvents() {
  const { t } = useTranslation();
  const online = useStatus((status) => status.online);
  const heldUp = useHeldUp();
  const ops = useOps(
    "recordGoal",
    "recordAssist",
    "undoEvent",
    "strikeEvent",
    "correctGoal",
  ).filter(isUnsent);
  const count = new Set(ops.map(({ input }) => input.eventId)).size;
  if (count > 0) {
    const icon = online ? "cloud-upload" : "cloud-offline";
    return <Pill tone="warn" icon={icon} text={t("night.live.unsent", { count })} />;
  }
  return online ? null : (
    <Pill
      tone="warn"
      icon="cloud-offline"
      text={t(heldUp ? `sync.${heldUp}` : "night.live.offline")}
    />
  );
}

export const scoreText = (home: Side, away: Side) =>
  `${teamName(home.shirt)} ${home.score} × ${away.score} ${teamName(away.shirt)}`;

type ScoreProps = TimerProps & { sessionId: string };

/** Watches the score itself, so that a goal can show here before the rest is redrawn. */
function Score({ sessionId, ...timer }: ScoreProps) {
  const score = useView(scorelineView, sessionId);
  if (!score) return null;
  return (
    <View
      accessible
      role="group"
      aria-label={scoreText(score.home, score.away)}
      className="flex-row items-center gap-3"
    >
      <Goals side={score.home} />
      <Timer {...timer} />
      <Goals side={score.away} />
    </View>
  );
}

export function Scoreboard(match: ScoreProps) {
  return (
    <View className="px-4">
      <Score {...match} />
      {/* Its room is kept, so that the players do not move under a thumb. */}
      <View className="min-h-8 flex-row items-end justify-center">
        <View>
          <UnsentEvents />
        </View>
      </View>
    </View>
  );
}
