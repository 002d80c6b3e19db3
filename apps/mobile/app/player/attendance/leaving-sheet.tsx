import type { Membership } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/component/list-row";
import { Sheet } from "@/component/sheet";
import { nameOf } from "@/locales/names";
import { WentHomeRow } from "../night/went-home";

type Props = { person: Membership; sessionId: string; onCheckOut: () => void; onClose: () => void };

/** Whoever has played is more likely leaving than ticked by mistake, and still owes the fee. */
export function LeavingSheet({ person, sessionId, onCheckOut, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet flush title={nameOf(person)} subtitle={t("attendance.door.hasPlayed")} onClose={onClose}>
      <WentHomeRow ids={{ groupId: person.groupId, sessionId }} person={person} onDone={onClose} />
      <ListRow
        icon="close-circle-outline"
        color="danger"
        title={t("attendance.door.neverCame")}
        subtitle={t("attendance.door.neverCameText")}
        onPress={() => {
          onClose();
          onCheckOut();
        }}
      />
    </Sheet>
  );
}
