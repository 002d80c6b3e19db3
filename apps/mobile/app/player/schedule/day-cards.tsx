import { glanceView } from "@pelada/core";
import type { Break, Day, DayGame } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { BelowTheFold } from "@/component/below-the-fold";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { Pill } from "@/component/pill";
import { Text } from "@/component/text";
import { useView } from "@/data/views";
import { AddToCalendar } from "@/app/shared/notices/add-to-calendar";
import { GameFacts } from "./game-facts";
import { breakDates, dayTitle, whenText } from "@/app/shared/schedule/wording";

export function GameCard({ chosen: { game, kind } }: { chosen: DayGame }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const glance = useView(glanceView, game.id);
  const ids = { groupId: game.groupId, sessionId: game.id };
  const ahead = kind === "game" || kind === "changed";
  const open = (
    <Button
      small
      variant="action"
      title={t("schedule.open")}
      label={t("schedule.openGame")}
      onPress={() => navigation.navigate("Game", ids)}
    />
  );

  return (
    <Card outline={ahead ? "green" : "plain"}>
      {glance && <GameFacts glance={glance} corner={open} />}
      {ahead && (
        <BelowTheFold>
          <AddToCalendar {...ids} />
        </BelowTheFold>
      )}
    </Card>
  );
}

export function EmptyDayCard({ date, today, day }: { date: string; today: string; day: Day }) {
  const { t } = useTranslation();
  const { foreseen, holiday, left } = day;
  return (
    <Card outline="plain">
      <Text variant="heading">{dayTitle(date, today)}</Text>
      <Text variant="caption">
        {foreseen
          ? t("schedule.foreseen", { time: foreseen.startTime, venue: foreseen.venueName })
          : t("schedule.noGame")}
      </Text>
      {left && (
        <Pill
          tone="warn"
          icon="arrow-redo"
          text={t("schedule.movedTo", { when: whenText(left) })}
        />
      )}
      {!!holiday && (
        <Pill tone="action" icon="star" text={t("schedule.glance.holiday", { name: holiday })} />
      )}
    </Card>
  );
}

type BreakProps = { dates: Break; playedAnyway: boolean; onEnd?: () => void };

export function BreakCard({ dates, playedAnyway, onEnd }: BreakProps) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="pause-circle"
      title={t("schedule.lull.onBreak")}
      text={t(
        playedAnyway ? "schedule.pause.despite" : "schedule.lull.breakDates",
        breakDates(dates),
      )}
      action={onEnd && { label: t("schedule.pause.end"), onPress: onEnd }}
    />
  );
}
