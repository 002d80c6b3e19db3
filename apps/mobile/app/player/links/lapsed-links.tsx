import { groupLinksView } from "@pelada/core";
import type { Group } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { Text } from "@/component/text";
import { useView } from "@/data/views";
import { nameOf } from "@/locales/names";
import { sendOwnLink } from "./own-link";

/** For an admin: those whose personal link ended with the admin who had sent it. */
export function LapsedLinks({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { enabled, lapsed } = useView(groupLinksView, group.id);
  if (!enabled || lapsed.length === 0) return null;
  return (
    <Card outline="blue">
      <View>
        <Text role="heading" variant="strong">
          {t("links.lapsed.title")}
        </Text>
        <Text variant="caption">{t("links.lapsed.text")}</Text>
      </View>
      {lapsed.map((person) => (
        <View key={person.id} className="flex-row items-center gap-2">
          <Text className="flex-1" numberOfLines={1}>
            {nameOf(person)}
          </Text>
          <Button
            small
            variant="outline"
            color="going"
            icon="logo-whatsapp"
            title={t("links.lapsed.send")}
            label={t("links.lapsed.sendLabel", { name: nameOf(person) })}
            onPress={() => sendOwnLink(group, person)}
          />
        </View>
      ))}
    </Card>
  );
}
