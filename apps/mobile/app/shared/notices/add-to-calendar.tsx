import { subjectView } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { useView } from "@/data/views";
import { addToCalendar } from "@/services/calendar";

export function AddToCalendar({ groupId, sessionId }: { groupId: string; sessionId: string }) {
  const { t } = useTranslation();
  const { group, game } = useView(subjectView, { groupId, sessionId });
  if (!group || game?.cancelledAt !== null) return null;
  return (
    <Button
      small
      variant="text"
      icon="calendar-outline"
      title={t("calendar.add")}
      onPress={() => void addToCalendar(game, group.name)}
    />
  );
}
