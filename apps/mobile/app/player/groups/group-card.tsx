import type { OwnGroup } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar } from "@/component/avatar";
import { Badge } from "@/component/badge";
import { Card } from "@/component/card";
import { Icon } from "@/component/icon";
import { Pill } from "@/component/pill";
import { Text } from "@/component/text";
import { shortDate } from "@/locales/dates";
import { useUnreadMessages } from "../chat/use-unread";

const ANSWERS = {
  confirmed: { tone: "going", icon: "checkmark-circle" },
  waitlist: { tone: "warn", icon: "hourglass" },
  declined: { tone: "danger", icon: "close-circle" },
  sending: { tone: "pending", icon: "time" },
} as const;

export function GroupCard({ group, next, answer }: OwnGroup) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unread = useUnreadMessages(group.id);
  return (
    <Card outline="blue" onPress={() => navigation.navigate("GroupHome", { groupId: group.id })}>
      <View className="flex-row items-center gap-3">
        <Avatar name={group.name} size={48} />
        <View className="flex-1 gap-1">
          <Text variant="heading" numberOfLines={2}>
            {group.name}
          </Text>
          <Text variant="caption">
            {next ? `${shortDate(next.date)} · ${next.startTime}` : t("groups.noGame")}
          </Text>
          {answer !== "none" && answer !== "hired" && (
            <Pill {...ANSWERS[answer]} text={t(`groups.answers.${answer}`)} />
          )}
        </View>
        <Badge count={unread} />
        <Icon name="chevron-forward" color="steel" />
      </View>
    </Card>
  );
}
