import type { DayGame } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";

export type Form = "cancel" | "change" | "extra" | "break";

type Props = { onOpen: (form: Form) => void };

export function GameActions({
  chosen,
  onOpen,
  onRestore,
}: Props & { chosen: DayGame; onRestore: () => void }) {
  const { t } = useTranslation();
  if (chosen.mayRestore) {
    return <Button icon="arrow-undo" title={t("schedule.restore")} onPress={onRestore} />;
  }
  return (
    <View className="flex-row gap-2">
      {chosen.mayCancel && (
        <Button
          className="flex-1"
          variant="outline"
          color="danger"
          title={t("schedule.cancel.title")}
          onPress={() => onOpen("cancel")}
        />
      )}
      {chosen.mayChange && (
        <Button
          className="flex-1"
          title={t("schedule.change.title")}
          onPress={() => onOpen("change")}
        />
      )}
    </View>
  );
}

/** Under the thumb on a day with no game to change; otherwise below the game's card. */
export function DayActions({ onOpen }: Props) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      <Button
        className="grow"
        variant="outline"
        icon="pause"
        title={t("schedule.pause.action")}
        onPress={() => onOpen("break")}
      />
      <Button
        className="grow"
        variant="outline"
        icon="add"
        title={t("schedule.extra.title")}
        onPress={() => onOpen("extra")}
      />
    </View>
  );
}
