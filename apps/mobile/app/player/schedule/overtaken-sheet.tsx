import { useTranslation } from "react-i18next";
import type { Session } from "@pelada/core";
import { cancelledText, someDetails, whenText } from "@/app/shared/schedule/wording";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Sheet } from "@/component/sheet";

export const isOvertaken = (seen: Session, game: Session) =>
  seen.revision !== game.revision || seen.cancelledAt !== game.cancelledAt;

type Props = { seen: Session; game: Session; onClose: () => void };

/** Takes the place of a form whose game another admin has just cancelled or moved. */
export function OvertakenSheet({ seen, game, onClose }: Props) {
  const { t } = useTranslation();
  const cancelled = game.cancelledAt !== null;
  const details = someDetails(game, ["date", "startTime", "venueName"]);
  return (
    <Sheet
      title={t(cancelled ? "schedule.overtaken.cancelled" : "schedule.overtaken.changed")}
      subtitle={whenText(seen)}
      onClose={onClose}
      footer={<Button title={t("schedule.overtaken.see")} onPress={onClose} />}
    >
      <Banner
        tone="warn"
        text={cancelled ? cancelledText(game) : t("schedule.overtaken.now", { details })}
      />
    </Sheet>
  );
}
