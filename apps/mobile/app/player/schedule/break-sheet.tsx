import { addDays, breakPreview } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { DateField } from "@/component/date-field";
import { Sheet } from "@/component/sheet";
import { refusalText } from "@/data/ops";
import { useView } from "@/data/views";
import { dayAndMonth } from "@/locales/dates";
import { KeeperFee } from "./keeper-fee";
import { takeBreak } from "./news";
import type { ChangeProps } from "./news";

export function BreakSheet({ frame, date, onClose, onDone }: ChangeProps & { date: string }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<{ from: string; to?: string }>({ from: date });
  // Two weeks, wherever it starts, until the end is chosen.
  const dates = { from: chosen.from, to: chosen.to ?? addDays(chosen.from, 13) };
  const plan = useView(breakPreview, frame.group.id, dates);
  if (!plan) return null;
  const { problem, games, feeCents } = plan;
  const range = { today: frame.today, min: frame.today, max: frame.lastDate };
  const pause = () => {
    const news = takeBreak(frame.group, dates, feeCents);
    if (news) onDone(news);
  };

  return (
    <Sheet
      title={t("schedule.pause.title")}
      onClose={onClose}
      footer={<Button title={t("schedule.pause.confirm")} disabled={!!problem} onPress={pause} />}
    >
      <DateField
        {...range}
        label={t("schedule.pause.from")}
        value={dates.from}
        onChange={(from) => setChosen({ ...chosen, from })}
      />
      <DateField
        {...range}
        label={t("schedule.pause.to")}
        value={dates.to}
        error={problem ? refusalText({ code: problem }) : undefined}
        onChange={(to) => setChosen({ ...chosen, to })}
      />
      {!problem && (
        <Banner
          text={t("schedule.pause.cancels", {
            count: games.length,
            dates: games.map((game) => dayAndMonth(game.date)).join(", "),
          })}
        />
      )}
      <KeeperFee cents={feeCents} />
    </Sheet>
  );
}
