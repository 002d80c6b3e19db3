import { nearbyGamesView } from "@pelada/core";
import type { Session } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { IconButton } from "@/component/icon-button";
import { useView } from "@/data/views";
import { shortDate } from "@/locales/dates";

type Props = {
  groupId: string;
  sessionId: string;
  dark?: boolean;
  onShare?: (game: Session) => void;
};

/** The way to the night that has just ended, and to another day whose list is open too. */
export function NearbyGames({ groupId, sessionId, dark, onShare }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { played, open } = useView(nearbyGamesView, groupId, sessionId);
  if (!played && !open) return null;
  const link = { small: true, variant: "outline", color: dark ? "sky" : "action" } as const;
  return (
    <View className="gap-2">
      {played && (
        <Button
          {...link}
          icon="trophy-outline"
          title={t("schedule.glance.lastNight", { date: shortDate(played.date) })}
          onPress={() => navigation.navigate("NightSummary", { groupId, sessionId: played.id })}
        />
      )}
      {open && (
        <View className="flex-row items-center gap-2">
          <Button
            {...link}
            className="flex-1"
            icon="list"
            title={t("schedule.glance.alsoOpen", { date: shortDate(open.date) })}
            onPress={() => navigation.navigate("Game", { groupId, sessionId: open.id })}
          />
          {onShare && (
            <IconButton
              icon="logo-whatsapp"
              color={dark ? "white" : "going"}
              label={t("schedule.glance.shareOpen", { date: shortDate(open.date) })}
              onPress={() => onShare(open)}
            />
          )}
        </View>
      )}
    </View>
  );
}
