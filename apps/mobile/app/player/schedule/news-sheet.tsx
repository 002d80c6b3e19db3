import { gameKeepers } from "@pelada/core";
import type { Session } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Sheet } from "@/component/sheet";
import { Text } from "@/component/text";
import { useHeldUp, useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { shareText } from "@/services/sharing";
import type { News } from "./news";

type Props = { news: News; onUndone: (news: News | null) => void; onClose: () => void };

/** After a change: the message for the group's WhatsApp, and the way back. */
export function NewsSheet({ news, onUndone, onClose }: Props) {
  const { t } = useTranslation();
  const online = useStatus((status) => status.online);
  const heldUp = useHeldUp();
  const { game, undo } = news;
  // WhatsApp shows the first line, which is between asterisks, in bold.
  const [title = "", ...lines] = news.message.split("\n");

  const footer = (
    <>
      <Button
        variant="going"
        icon="logo-whatsapp"
        title={t("schedule.news.share")}
        onPress={() => void shareText(news.message)}
      />
      <View className="flex-row gap-2">
        {undo && (
          <Button
            className="flex-1"
            variant="text"
            icon="arrow-undo"
            title={t("common.undo")}
            onPress={() => onUndone(undo())}
          />
        )}
        <Button className="flex-1" variant="text" title={t("common.done")} onPress={onClose} />
      </View>
    </>
  );

  return (
    <Sheet
      title={news.title}
      subtitle={t(
        online ? "schedule.news.told" : heldUp ? `sync.${heldUp}Text` : "schedule.news.toldLater",
      )}
      onClose={onClose}
      footer={footer}
    >
      <View className="rounded-2xl rounded-tr-sm bg-mint p-3">
        <Text selectable variant="caption" color="ink">
          <Text variant="label">{title.slice(1, -1)}</Text>
          {["", ...lines].join("\n")}
        </Text>
      </View>
      {game && <InviteAgain game={game} onLeave={onClose} />}
    </Sheet>
  );
}

/** Undoing a cancellation does not bring back its keepers. */
function InviteAgain({ game, onLeave }: { game: Session; onLeave: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lost = useView(gameKeepers, game.id)?.slots.flatMap(({ calledOff }) => calledOff) ?? [];
  if (lost.length === 0) return null;
  const names = lost.map(({ keeperName }) => keeperName).join(", ");
  const open = () => {
    onLeave();
    navigation.navigate("Game", { groupId: game.groupId, sessionId: game.id });
  };
  return (
    <Banner
      tone="warn"
      text={t("schedule.news.lostKeepers", { names })}
      action={{ label: t("schedule.news.inviteAgain"), onPress: open }}
    />
  );
}
