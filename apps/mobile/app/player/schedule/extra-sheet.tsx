import { extraPreview } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { Sheet } from "@/component/sheet";
import { useFormDraft } from "@/data/form-draft";
import { readView } from "@/data/views";
import { newId } from "@/services/ids";
import { GameFields } from "./game-fields";
import { changesIn, showProblem, useGameForm } from "./game-form";
import { mayPlayOn } from "./in-break";
import { addGame } from "./news";
import type { ChangeProps } from "./news";

export function ExtraSheet({ frame, date, onClose, onDone }: ChangeProps & { date: string }) {
  const { t } = useTranslation();
  const shown = { ...frame.usual, date };
  const form = useGameForm(shown);
  useFormDraft(`extra/${frame.group.id}/${date}`, form);

  const submit = form.handleSubmit(async (filled) => {
    const fields = { ...changesIn(filled, shown), date: filled.date };
    const plan = readView(extraPreview, frame.group.id, newId(), fields);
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
      <GameFields {...{ form, frame, shown }} dateLabel={t("schedule.form.date")} />
    </Sheet>
  );
}
