import {
  keeperAgenda,
  keeperToday,
  outsideAgenda,
  outsideAhead,
  ownKeeperProfile,
} from "@pelada/core";
import type { KeeperProfile } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/component/card";
import { CalendarLegend, MonthCalendar } from "@/component/month-calendar";
import type { DayMark } from "@/component/month-calendar";
import { SectionTitle } from "@/component/section-title";
import { SwitchRow } from "@/component/switch-row";
import { useView } from "@/data/views";
import { longDate } from "@/locales/dates";
import { AddClient } from "../clients/add-client";
import { byStart, GameList } from "../clients/game-list";
import { KeeperScreen } from "../frame/keeper-screen";
import { changeKeeperProfile } from "../profile/change-profile";
import { NoProfile } from "../profile/no-profile";

const AHEAD_SHOWN = 10;

export function AgendaScreen() {
  const { t } = useTranslation();
  const profile = useView(ownKeeperProfile);
  return (
    <KeeperScreen title={t("keeperMode.agenda.title")}>
      {profile ? <Agenda profile={profile} /> : <NoProfile />}
    </KeeperScreen>
  );
}

function Agenda({ profile: { blockedDates } }: { profile: KeeperProfile }) {
  const { t } = useTranslation();
  const today = useView(keeperToday);
  // The app may stay open for days, so until another is chosen the day is whichever today is.
  const [chosen, setDay] = useState<string | null>(null);
  const day = chosen ?? today;
  const [turnedTo, setMonth] = useState<string | null>(null);
  const month = turnedTo ?? day.slice(0, 7);
  const inMonth = useView(keeperAgenda, month);
  const onDay = useView(keeperAgenda, day.slice(0, 7)).filter(({ invite }) => invite.date === day);
  const ahead = useView(keeperAgenda).filter(({ invite }) => invite.date !== day);
  const ownInMonth = useView(outsideAgenda, month).filter(({ mark }) => mark !== "skipped");
  const ownOnDay = useView(outsideAgenda, day.slice(0, 7)).filter(({ date }) => date === day);
  const ownAhead = useView(outsideAhead, 2 * AHEAD_SHOWN).filter(({ date }) => date !== day);

  const booked: DayMark = { tone: "going", icon: "football", label: t("keeperMode.agenda.booked") };
  const blocked: DayMark = {
    tone: "danger",
    icon: "close-circle",
    label: t("keeperMode.agenda.blocked"),
  };
  const marks: Record<string, DayMark[]> = Object.fromEntries(
    [...inMonth.map(({ invite }) => invite), ...ownInMonth].map(({ date }) => [date, [booked]]),
  );
  for (const date of blockedDates) (marks[date] ??= []).push(blocked);

  function block(on: boolean) {
    const others = blockedDates.filter((date) => date !== day && date >= today);
    changeKeeperProfile({ blockedDates: on ? [...others, day] : others });
  }

  return (
    <>
      <Card flush>
        <MonthCalendar
          selected={day}
          today={today}
          marks={marks}
          onSelect={setDay}
          onMonthChange={setMonth}
        />
      </Card>
      <CalendarLegend marks={[booked, blocked]} />
      <SectionTitle title={longDate(day)} />
      <GameList games={byStart(onDay, ownOnDay)} />
      <AddClient date={day} />
      {day >= today && (
        <Card>
          <SwitchRow
            label={t("keeperMode.agenda.block")}
            hint={t("keeperMode.agenda.blockHint")}
            value={blockedDates.includes(day)}
            onChange={block}
          />
        </Card>
      )}
      <GameList
        title={t("keeperMode.agenda.ahead")}
        games={byStart(ahead, ownAhead).slice(0, AHEAD_SHOWN)}
      />
    </>
  );
}
