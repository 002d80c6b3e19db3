import { roomInPlanView } from "@pelada/core";
import type { Group } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { Pill } from "@/component/pill";
import { Text } from "@/component/text";
import { act, useOps } from "@/data/ops";
import { readView } from "@/data/views";

/** For the member to whom the owner wants to hand the group. */
export function GroupOffer({ group }: { group: Group }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const answered = useOps("answerGroupOffer").some(
    ({ input, state }) => input.groupId === group.id && state !== "refused",
  );
  const answer = (accept: boolean) => {
    if (accept && !readView(roomInPlanView)) navigation.navigate("Paywall");
    else act("answerGroupOffer", { groupId: group.id, accept });
  };
  return (
    <Card outline="green">
      <Text variant="strong">{t("people.offer.title", { name: group.name })}</Text>
      <Text variant="caption">{t("people.offer.text")}</Text>
      {answered ? (
        <Pill icon="time" text={t("sync.waitingTitle")} />
      ) : (
        <View className="flex-row flex-wrap justify-end gap-2">
          <Button
            small
            variant="text"
            title={t("people.offer.decline")}
            onPress={() => answer(false)}
          />
          <Button
            small
            variant="going"
            title={t("people.offer.accept")}
            onPress={() => answer(true)}
          />
        </View>
      )}
    </Card>
  );
}
