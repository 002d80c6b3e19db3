import type { OwnGroup } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Avatar } from "@/component/avatar";
import { Badge } from "@/component/badge";
import { Card } from "@/component/card";
import { Icon } from "@/component/icon";
import { Pill } from "@/component/pill";
import { Text } from "@/component/text";
import { shortDate } from "@/locales/dates";
import { useUnreadMessages } from "@/app/shared/chat/use-unread";
import { AnswerButtons } from "../attendance/answer-buttons";
import { GameGlance } from "../schedule/game-glance";

const ANSWERS = {
  confirmed: { tone: "going", icon: "checkmark-circle" },
  waitlist: { tone: "warn", icon: "hourglass" },
  declined: { tone: "danger", icon: "close-circle" },
  sending: { tone: "pending", icon: "time" },
} as const;

export function GroupCard({ group, next, answer, inHero }: OwnGroup & { inHero: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unread = useUnreadMessages(group.id);
  // The hero already has the soonest game and its answer buttons.
  const game = next && !inHero ? { groupId: group.id, sessionId: next.id } : null;
  return (
    <Card outline="blue">
      <Pressable
        role="button"
        onPress={() => navigation.navigate("GroupHome", { groupId: group.id })}
        className="flex-row items-center gap-3 active:opacity-60"
      >
        <Avatar name={group.name} size={48} />
        <View className="flex-1 gap-1">
          <Text variant="heading" numberOfLines={2}>
            {group.name}
          </Text>
          {!game && (
            <Text variant="caption">
              {next ? `${shortDate(next.date)} · ${next.startTime}` : t("people.noGame")}
            </Text>
          )}
          {!game && answer !== "none" && answer !== "hired" && (
            <Pill {...ANSWERS[answer]} text={t(`people.answers.${answer}`)} />
          )}
        </View>
        <Badge count={unread} />
        <Icon name="chevron-forward" color="steel" />
      </Pressable>
      {game && <GameGlance {...game} />}
      {game && <AnswerButtons {...game} />}
    </Card>
  );
}
