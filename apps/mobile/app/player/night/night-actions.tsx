import { nightView } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { Text } from "@/component/text";
import { useView } from "@/data/views";
import type { NightIds } from "./ids";

/** The night's next step: the draw, then the live match, then the summary. */
export function NightActions({ groupId, sessionId }: NightIds) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const night = useView(nightView, groupId, sessionId);
  const ids = { groupId, sessionId };

  if (night?.stage === "drawn" || night?.stage === "playing") {
    return (
      <Button
        variant="going"
        icon="football"
        title={t("night.live.open")}
        onPress={() => navigation.navigate("LiveMatch", ids, { pop: true })}
      />
    );
  }
  if (night?.stage === "over" && night.game.hasResult) {
    return (
      <Button
        variant="action"
        icon="trophy"
        title={t("night.summary.title")}
        onPress={() => navigation.navigate("NightSummary", ids)}
      />
    );
  }
  if (night?.stage !== "gathering" || !night.admin) return null;
  return (
    <View className="gap-1">
      <Button
        icon="shuffle"
        title={t("night.draw.open")}
        disabled={night.missing > 0}
        onPress={() => navigation.navigate("Draw", ids)}
      />
      {night.missing > 0 && (
        <Text variant="caption" className="text-center">
          {t("night.draw.missing", { count: night.missing })}
        </Text>
      )}
    </View>
  );
}
