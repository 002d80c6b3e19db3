import { changePreview, forGood } from "@pelada/core";
import type { ChangePreview, DayGame, GameChanges } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { ChoiceChips } from "@/component/chip";
import { Sheet } from "@/component/sheet";
import { showToast } from "@/component/toast";
import { readView } from "@/data/views";
import { GameFields } from "./game-fields";
import { changesIn, showProblem, useGameForm } from "./game-form";
import { mayPlayOn } from "./in-break";
import { MovesPreview } from "./moves-preview";
import { changeFollowing, changeGame } from "./news";
import type { ChangeProps } from "./news";
import { whenText } from "@/app/shared/schedule/wording";
import { useFormDraft } from "@/data/form-draft";

type Draft = ChangePreview & { changes: GameChanges };

export function ChangeSheet({ frame, chosen, onClose, onDone }: ChangeProps & { chosen: DayGame }) {
  const { t } = useTranslation();
  const [game] = useState(chosen.game);
  const [reach, setReach] = useState<"one" | "following">("one");
  const [draft, setDraft] = useState<Draft | null>(null);
  const form = useGameForm(game);
  useFormDraft(`change/${game.id}`, form);
  const following = reach === "following";

  async function save({ moves, changes }: Draft) {
    const { group } = frame;
    const [move] = moves;
    if (!following && changes.date && !(await mayPlayOn(group.id, changes.date))) return;
    const news = following
      ? changeFollowing(group, game, moves, changes)
      : move && changeGame(group, move, changes);
    if (news) onDone(news);
  }

  const submit = form.handleSubmit((filled) => {
    const typed = changesIn(filled, game);
    const changes = following ? forGood(game, typed) : typed;
    const preview = readView(changePreview, game.id, changes, following);
    const displaces = preview.moves.some(({ displaced }) => displaced.length > 0);
    if (Object.keys(changes).length === 0) showToast({ text: t("schedule.change.nothing") });
    else if (preview.problem) showProblem(form, preview.problem, frame.today);
    else if (following || displaces) setDraft({ ...preview, changes });
    else void save({ ...preview, changes });
  });

  const footer = draft ? (
    <View className="flex-row gap-2">
      <Button variant="outline" title={t("common.back")} onPress={() => setDraft(null)} />
      <Button
        className="flex-1"
        title={t("schedule.change.confirm")}
        onPress={() => void save(draft)}
      />
    </View>
  ) : (
    <Button
      title={t(following ? "schedule.change.preview" : "schedule.change.confirm")}
      onPress={() => void submit()}
    />
  );

  return (
    <Sheet
      title={t(draft ? "schedule.change.result" : "schedule.change.title")}
      subtitle={draft ? t("schedule.change.listsKept") : whenText(game)}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={footer}
    >
      {draft ? (
        <MovesPreview moves={draft.moves} />
      ) : (
        <>
          {chosen.mayChangeFollowing && (
            <ChoiceChips
              wrap
              hideLabel
              tone="done"
              label={t("schedule.change.reach")}
              options={[
                { value: "one", label: t("schedule.change.one") },
                { value: "following", label: t("schedule.change.following") },
              ]}
              value={reach}
              onChange={setReach}
            />
          )}
          <GameFields
            {...{ form, frame }}
            shown={game}
            dateLabel={t(following ? "schedule.form.firstDate" : "schedule.form.date")}
          />
        </>
      )}
    </Sheet>
  );
}
