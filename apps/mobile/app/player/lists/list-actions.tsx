import { keepsListsView, sharedListView, subjectView } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { readView, useView } from "@/data/views";
import { currentLanguage } from "@/locales";
import { dateAndTime } from "@/locales/dates";
import { serverAddress } from "@/services/server-address";
import { shareText } from "@/services/sharing";

export function ListActions({ groupId, sessionId }: { groupId: string; sessionId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { game } = useView(subjectView, { sessionId });
  const canPaste = useView(keepsListsView, groupId);
  if (!game) return null;

  const share = () => {
    const when = dateAndTime(game.date, game.startTime);
    const wording = { language: currentLanguage(), when, origin: serverAddress };
    const text = readView(sharedListView, sessionId, wording);
    if (text) void shareText(text);
  };
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        small
        className="grow"
        variant="outline"
        color="going"
        icon="logo-whatsapp"
        title={t("lists.share")}
        onPress={share}
      />
      {canPaste && (
        <Button
          small
          className="grow"
          variant="outline"
          icon="clipboard-outline"
          title={t("lists.paste.title")}
          onPress={() => navigation.navigate("PasteList", { groupId, sessionId })}
        />
      )}
    </View>
  );
}
