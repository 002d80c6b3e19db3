import { isAdmin, logView } from "@pelada/core";
import type { Membership, Session } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/component/list-row";
import { Sheet } from "@/component/sheet";
import { Text } from "@/component/text";
import { useView } from "@/data/views";
import { nameOf } from "@/locales/names";
import { momentText } from "./words";

type Props = { game: Session; me: Membership; onClose: () => void };

export function LogSheet({ game, me, onClose }: Props) {
  const { t } = useTranslation();
  const lines = useView(logView, game.id);
  return (
    <Sheet
      flush
      title={t("attendance.log.title")}
      subtitle={isAdmin(me) ? undefined : t("attendance.log.ownOnly")}
      onClose={onClose}
    >
      {lines.map(({ id, act, at, undone, person, by }) => {
        const when = momentText(at, game.zone);
        const what = t(`attendance.log.acts.${act}`, { name: nameOf(person) });
        return (
          <ListRow
            key={id}
            title={undone ? t("attendance.log.takenBack", { what }) : what}
            subtitle={by ? t("attendance.log.by", { when, name: nameOf(by) }) : when}
          />
        );
      })}
      {lines.length === 0 && (
        <Text variant="caption" className="px-4 py-6 text-center">
          {t("attendance.log.empty")}
        </Text>
      )}
    </Sheet>
  );
}
