import { keepsListsView, sharedListView } from "@pelada/core";
import type { Session } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Tool } from "@/component/tool";
import { hasUnsentFor } from "@/data/ops";
import { readView, useView } from "@/data/views";
import { currentLanguage } from "@/locales";
import { dateAndTime } from "@/locales/dates";
import { serverAddress } from "@/services/server-address";
import { shareText } from "@/services/sharing";

export function shareList({
  id,
  date,
  startTime,
}: Pick<Session, "id" | "date" | "startTime">): void {
  const when = dateAndTime(date, startTime);
  const text = readView(sharedListView, id, {
    language: currentLanguage(),
    when,
    origin: serverAddress,
    unsent: hasUnsentFor(id),
  });
  if (text) void shareText(text);
}

/** Tools for the game's toolbar. */
export function ListActions({ game }: { game: Session }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groupId, id: sessionId } = game;
  const canPaste = useView(keepsListsView, groupId);
  return (
    <>
      <Tool
        icon="logo-whatsapp"
        color="going"
        title={t("lists.share")}
        onPress={() => shareList(game)}
      />
      {canPaste && (
        <Tool
          icon="clipboard-outline"
          title={t("lists.paste.title")}
          onPress={() => navigation.navigate("PasteList", { groupId, sessionId })}
        />
      )}
    </>
  );
}
