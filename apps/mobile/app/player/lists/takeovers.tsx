import { takeoversView } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { Text } from "@/component/text";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { bothNamesOf } from "@/locales/names";

/** For admins: the newcomers who say that a name with no account is theirs. */
export function Takeovers({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  return useView(takeoversView, groupId).map(({ named, member }) => {
    const names = { name: named.name ?? "", member: bothNamesOf(member) };
    const name = { groupId, membershipId: named.id };
    const confirm = () => {
      if (!act("linkPerson", { ...name, memberId: member.id })) return;
      showToast({ text: t("lists.link.done", names), tone: "success" });
    };
    return (
      <Card key={named.id} outline="green">
        <View>
          <Text variant="strong">{t("lists.takeover.says", names)}</Text>
          <Text variant="caption">{t("lists.takeover.saysText")}</Text>
        </View>
        <View className="flex-row flex-wrap justify-end gap-2">
          <Button
            small
            variant="text"
            title={t("lists.takeover.no")}
            label={`${t("lists.takeover.no")}: ${names.name}`}
            onPress={() => act("giveNameBack", name)}
          />
          <Button
            small
            variant="going"
            title={t("lists.takeover.yes")}
            label={`${t("lists.takeover.yes")}: ${names.name}`}
            onPress={confirm}
          />
        </View>
      </Card>
    );
  });
}
