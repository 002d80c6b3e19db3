import { monthView } from "@pelada/core";
import type { DayKind } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/component/card";
import { CalendarLegend, MonthCalendar, type DayMark } from "@/component/month-calendar";
import { useView } from "@/data/views";

const LOOKS: Record<DayKind, Omit<DayMark, "label">> = {
  game: { tone: "going", icon: "football" },
  changed: { tone: "warn", icon: "swap-horizontal" },
  moved: { tone: "pending", icon: "arrow-redo" },
  cancelled: { tone: "danger", icon: "close" },
  played: { tone: "done", icon: "checkmark" },
  foreseen: { tone: "going", icon: "ellipse-outline" },
  break: { tone: "pending", icon: "pause" },
  holiday: { tone: "action", icon: "star" },
};

type Props = { groupId: string; today: string; selected: string; onSelect: (date: string) => void };

export function MarkedMonth({ groupId, ...calendar }: Props) {
  const { t } = useTranslation();
  const { selected } = calendar;
  // The calendar turns to a newly chosen day by itself, without saying so.
  const [turned, setTurned] = useState({ from: selected, month: selected.slice(0, 7) });
  if (turned.from !== selected) setTurned({ from: selected, month: selected.slice(0, 7) });
  const days = useView(monthView, groupId, turned.month);
  const markOf = (kind: DayKind) => ({ ...LOOKS[kind], label: t(`schedule.marks.${kind}`) });

  return (
    <Card flush>
      <MonthCalendar
        {...calendar}
        marks={Object.fromEntries(days.map(({ date, kinds }) => [date, kinds.map(markOf)]))}
        onMonthChange={(month) => setTurned({ from: selected, month })}
      />
      <CalendarLegend marks={[...new Set(days.flatMap(({ kinds }) => kinds))].map(markOf)} />
    </Card>
  );
}
