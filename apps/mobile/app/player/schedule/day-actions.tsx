import type { DayGame } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";

type Props = { chosen: DayGame; onCancel: () => void; onChange: () => void; onRestore: () => void };

export function DayActions({ chosen, onCancel, onChange, onRestore }: Props) {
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
          onPress={onCancel}
        />
      )}
      {chosen.mayChange && (
        <Button className="flex-1" title={t("schedule.change.title")} onPress={onChange} />
      )}
    </View>
  );
}
