import { extraPreview, likeliestDay } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { ChoiceChips } from "@/component/chip";
import { Sheet } from "@/component/sheet";
import { useDraft } from "@/data/drafts";
import { useFormDraft } from "@/data/form-draft";
import { readView } from "@/data/views";
import { weeklySlots } from "@/locales/dates";
import { newId } from "@/services/ids";
import { GameFields } from "./game-fields";
import { changesIn, showProblem, typedAs, useGameForm } from "./game-form";
import { mayPlayOn } from "./in-break";
import { addGame } from "./news";
import type { ChangeProps } from "./news";

export function ExtraSheet({ frame, date, onClose, onDone }: ChangeProps & { date: string }) {
  const { t } = useTranslation();
  const [seriesId, setSeriesId] = useDraft(`extra-like/${frame.group.id}/${date}`, "");
  const dayOf = (id: string) =>
    frame.days.find((day) => day.seriesId === id) ?? likeliestDay(frame, date);
  const shown = { ...dayOf(seriesId), date };
  const form = useGameForm(shown);
  useFormDraft(`extra/${frame.group.id}/${date}`, form);

  function copy(id: string) {
    setSeriesId(id);
    form.reset(typedAs({ ...dayOf(id), date: form.getValues("date") }), {
      keepDefaultValues: true,
    });
  }

  const submit = form.handleSubmit(async (filled) => {
    const fields = { ...changesIn(filled, shown), date: filled.date };
    const plan = readView(extraPreview, frame.group.id, newId(), fields, shown.seriesId);
    if (plan?.problem) showProblem(form, plan.problem, frame.today);
    if (!plan || plan.problem || !(await mayPlayOn(frame.group.id, filled.date))) return;
    const news = addGame(frame.group, plan.game);
    if (news) onDone(news);
  });

  return (
    <Sheet
      title={t("schedule.extra.title")}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button title={t("schedule.extra.confirm")} onPress={() => void submit()} />}
    >
      {frame.days.length > 1 && (
        <ChoiceChips
          tone="done"
          label={t("schedule.extra.like")}
          options={frame.days.map((day) => ({
            value: day.seriesId,
            label: weeklySlots([day]),
          }))}
          value={shown.seriesId}
          onChange={copy}
        />
      )}
      <GameFields
        key={shown.seriesId}
        {...{ form, frame, shown }}
        dateLabel={t("schedule.form.date")}
      />
    </Sheet>
  );
}
