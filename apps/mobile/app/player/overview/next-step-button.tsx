import type { NextStep } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { IconButton } from "@/component/icon-button";
import { shareList } from "../lists/list-actions";

type Props = { step: NextStep; groupId: string; game: Parameters<typeof shareList>[0] };

/** The week's job that is due, so that it is one tap from the first screen. */
export function NextStepButton({ step, groupId, game }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ids = { groupId, sessionId: game.id };
  if (step === "share") {
    return (
      <IconButton
        icon="logo-whatsapp"
        color="white"
        label={t("lists.share")}
        caption={t("attendance.list.short")}
        onPress={() => shareList(game)}
      />
    );
  }
  return (
    <Button
      className="grow"
      title={t(step === "live" ? "night.live.open" : "attendance.door.title")}
      onPress={() => navigation.navigate(step === "live" ? "LiveMatch" : "CheckIn", ids)}
    />
  );
}
