import { formatMoney, toDoView } from "@pelada/core";
import type { Session, ToDo } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { Icon } from "@/component/icon";
import type { IconName } from "@/component/icon";
import { Text } from "@/component/text";
import { useView } from "@/data/views";
import { nameOf } from "@/locales/names";
import { nudgeSilent } from "../attendance/nudge";
import { callOnWhatsApp } from "../links/call";
import { shareList } from "../lists/list-actions";

/** More would push the toolbar off a small phone. */
const MOST_SHOWN = 3;

const ICONS: Record<ToDo["kind"], IconName> = {
  keepers: "hand-left",
  short: "people",
  unseen: "eye-off",
  silent: "help-circle",
  debt: "cash",
};

type Props = { game: Session; onChoose: (membershipId: string) => void };

/** What needs doing now, each with its one action. */
export function ToDoCard({ game, onChoose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groupId, id: sessionId } = game;
  const items = useView(toDoView, groupId, sessionId);
  if (items.length === 0) return null;

  function wordsOf(item: ToDo): string {
    if (item.kind === "debt")
      return t("attendance.toDo.debt.text", { amount: formatMoney(item.cents) });
    const { count } = item;
    if (item.kind === "unseen")
      return t("attendance.toDo.unseen.text", { count, name: nameOf(item.person) });
    if (item.kind === "keepers" && item.droppedOut) {
      return t("attendance.toDo.keepers.droppedOut", { name: nameOf(item.droppedOut) });
    }
    return t(`attendance.toDo.${item.kind}.text`, { count });
  }

  function take(item: ToDo): void {
    if (item.kind === "keepers") navigation.navigate("FindKeeper", { groupId, sessionId });
    else if (item.kind === "short") shareList(game);
    else if (item.kind === "unseen" && item.count === 1 && item.person.userId)
      onChoose(item.person.id);
    else if (item.kind === "unseen") callOnWhatsApp(game, "promoted");
    else if (item.kind === "silent") nudgeSilent(game);
    else navigation.navigate("GroupHome", { groupId, tab: "finance" }, { pop: true });
  }

  return (
    <Card flush>
      {items.slice(0, MOST_SHOWN).map((item) => {
        const alarm = item.kind === "keepers" && !!item.droppedOut;
        return (
          <View
            key={item.kind}
            className={`-mt-px flex-row items-center gap-2.5 border-t border-pending-soft pl-3 pr-1 ${alarm ? "bg-danger-soft" : ""}`}
          >
            <Icon name={ICONS[item.kind]} size={18} color={alarm ? "danger" : "warn"} />
            <Text variant="label" numberOfLines={2} className="flex-1 py-1">
              {wordsOf(item)}
            </Text>
            <Button
              small
              variant="text"
              color={alarm ? "danger" : "action"}
              title={t(`attendance.toDo.${item.kind}.action`)}
              onPress={() => take(item)}
            />
          </View>
        );
      })}
    </Card>
  );
}
