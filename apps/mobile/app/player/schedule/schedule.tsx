import { dayView, gameView, scheduleView } from "@pelada/core";
import type { DayGame, ScheduleFrame, Session } from "@pelada/core";
import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BelowTheFold } from "@/component/below-the-fold";
import { ChoiceChips } from "@/component/chip";
import { Header } from "@/component/header";
import { Loading } from "@/component/loading";
import { Screen } from "@/component/screen";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { NoGroup } from "../people/no-group";
import { SyncBadge } from "@/app/shared/sync/sync-badge";
import { BreakSheet } from "./break-sheet";
import { CancelSheet } from "./cancel-sheet";
import { ChangeSheet } from "./change-sheet";
import { DayActions, GameActions, type Form } from "./day-actions";
import { BreakCard, EmptyDayCard, GameCard } from "./day-cards";
import { ExtraSheet } from "./extra-sheet";
import { MarkedMonth } from "./marked-month";
import { NewsSheet } from "./news-sheet";
import { Asleep } from "./no-game";
import { isOvertaken, OvertakenSheet } from "./overtaken-sheet";
import { RisenFees } from "./risen-fees";
import { endBreak, restoreGame, type News } from "./news";

type Props = StaticScreenProps<{ groupId: string; sessionId?: string }>;

export function ScheduleScreen({ route: { params } }: Props) {
  const { t } = useTranslation();
  const frame = useView(scheduleView, params.groupId, params.sessionId);
  const hasPulled = useStatus((status) => status.hasPulled);
  if (frame) return <Schedule key={params.sessionId} frame={frame} sessionId={params.sessionId} />;
  if (hasPulled) return <NoGroup />;
  return (
    <Screen header={<Header title={t("schedule.title")} />}>
      <Loading />
    </Screen>
  );
}

function Schedule({ frame, sessionId }: { frame: ScheduleFrame; sessionId?: string }) {
  const { t } = useTranslation();
  const { group, mayChange, today } = frame;
  const [date, setDate] = useState(frame.opensOn);
  const [chosenId, setChosenId] = useState(sessionId);
  const [form, setForm] = useState<Form | null>(null);
  // The game that a form is about, as it was when the form opened.
  const [target, setTarget] = useState<DayGame | null>(null);
  const latest = useView(gameView, target?.game.id ?? "");
  const [news, setNews] = useState<News | null>(null);
  const day = useView(dayView, group.id, date);
  const { onBreak } = day;
  const chosen =
    day.games.find(({ game }) => game.id === chosenId) ??
    day.games.find(({ kind }) => kind !== "cancelled") ??
    day.games[0];

  function close() {
    setForm(null);
    setTarget(null);
  }

  function tell(done: News | null) {
    close();
    setNews(done);
    if (!done) return;
    if (done.game) setChosenId(done.game.id);
    setDate(done.date);
    // What the server turns down is no longer news to pass on.
    void done.verdict.then((refusal) => {
      if (refusal) setNews((shown) => (shown === done ? null : shown));
    });
  }

  const sheet = { frame, onClose: close, onDone: tell };
  const gameActions = chosen && (chosen.mayCancel || chosen.mayChange || chosen.mayRestore) && (
    <GameActions
      chosen={chosen}
      onOpen={(opened) => {
        setTarget(chosen);
        setForm(opened);
      }}
      onRestore={() => tell(restoreGame(group, chosen.game))}
    />
  );
  const overtaken = target && latest && isOvertaken(target.game, latest) ? latest : null;
  const subject = overtaken ? null : target;
  function show(game: Session) {
    close();
    setChosenId(game.id);
    setDate(game.date);
  }
  const dayActions = <DayActions onOpen={setForm} />;

  return (
    <Screen
      header={<Header title={t("schedule.title")} subtitle={group.name} right={<SyncBadge />} />}
      footer={mayChange ? gameActions || dayActions : undefined}
    >
      <RisenFees groupId={group.id} />
      <Asleep groupId={group.id} />
      <MarkedMonth groupId={group.id} today={today} selected={date} onSelect={setDate} />
      {day.games.length > 1 && (
        <ChoiceChips
          hideLabel
          label={t("schedule.gamesOfDay")}
          options={day.games.map(({ game, kind }) => ({
            value: game.id,
            label: game.startTime,
            icon: kind === "cancelled" ? "close" : "football",
          }))}
          value={chosen?.game.id}
          onChange={setChosenId}
        />
      )}
      {chosen ? <GameCard chosen={chosen} /> : <EmptyDayCard date={date} today={today} day={day} />}
      {onBreak && (
        <BreakCard
          dates={onBreak}
          playedAnyway={day.games.some(({ kind }) => kind !== "cancelled")}
          onEnd={
            mayChange && onBreak.to >= today
              ? () => tell(endBreak(group, onBreak, date))
              : undefined
          }
        />
      )}
      {mayChange && gameActions && <BelowTheFold>{dayActions}</BelowTheFold>}
      {target && overtaken && (
        <OvertakenSheet seen={target.game} game={overtaken} onClose={() => show(overtaken)} />
      )}
      {form === "cancel" && subject && (
        <CancelSheet {...sheet} game={subject.game} holiday={day.holiday} />
      )}
      {form === "change" && subject && <ChangeSheet {...sheet} chosen={subject} />}
      {form === "extra" && <ExtraSheet {...sheet} date={date < today ? today : date} />}
      {form === "break" && <BreakSheet {...sheet} date={date < today ? today : date} />}
      {news && <NewsSheet news={news} onUndone={tell} onClose={() => setNews(null)} />}
    </Screen>
  );
}
