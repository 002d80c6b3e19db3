import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Sheet } from "@/component/sheet";
import { Text } from "@/component/text";
import { useStatus } from "@/data/status";
import { shareText } from "@/services/sharing";
import type { News } from "./news";

type Props = { news: News; onUndone: (news: News | null) => void; onClose: () => void };

/** After a change: the message for the group's WhatsApp, and the way back. */
export function NewsSheet({ news, onUndone, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useStatus((status) => status.online);
  const { game, undo, lostKeepers = [] } = news;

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
      subtitle={t(online ? "schedule.news.told" : "schedule.news.toldLater")}
      onClose={onClose}
      footer={footer}
    >
      <View className="rounded-2xl rounded-tr-sm bg-mint p-3">
        <Text selectable variant="caption" color="ink">
          {news.message}
        </Text>
      </View>
      {game && lostKeepers.length > 0 && (
        <Banner
          tone="warn"
          text={t("schedule.news.lostKeepers", { names: lostKeepers.join(", ") })}
          action={{
            label: t("schedule.news.inviteAgain"),
            onPress: () => {
              onClose();
              navigation.navigate("Game", { groupId: game.groupId, sessionId: game.id });
            },
          }}
        />
      )}
    </Sheet>
  );
}
