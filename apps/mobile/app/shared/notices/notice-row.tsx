import { addDays, localDate, localTime, subjectView, wordingView } from "@pelada/core";
import type { Notice } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { t } from "i18next";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/component/card";
import { Icon } from "@/component/icon";
import type { IconName } from "@/component/icon";
import { Pill } from "@/component/pill";
import { Text } from "@/component/text";
import { serverNow } from "@/data/ops";
import { useView } from "@/data/views";
import { languageOf } from "@/locales";
import { dayAndMonth } from "@/locales/dates";
import { openNotice } from "./open-notice";

function iconOf(notice: Notice): IconName {
  const { inviteId, cents, sessionId } = notice.details;
  if (inviteId) return "hand-left";
  if (cents !== undefined) return "cash";
  if (notice.kind.startsWith("reminder_")) return "alarm";
  return sessionId ? "football" : "people";
}

function arrivalText(at: number, zone: string): string {
  const [day, today] = [localDate(at, zone), localDate(serverNow(), zone)];
  if (day === today) return localTime(at, zone);
  return day === addDays(today, -1) ? t("common.yesterday") : dayAndMonth(day);
}

export function NoticeRow({ notice, unseen }: { notice: Notice; unseen: boolean }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const rows = useView(subjectView, notice.details);
  const { title, text } = useView(wordingView, notice, languageOf(i18n));
  const arrival = arrivalText(notice.createdAt, (rows.group ?? rows.invite)?.zone ?? "system");
  return (
    <Card outline={unseen ? "blue" : "plain"} onPress={() => openNotice(navigation, notice)}>
      <View className="flex-row items-center gap-2">
        <Icon
          name={iconOf(notice)}
          color={!unseen ? "steel" : notice.urgent ? "warn" : "primary"}
        />
        <Text variant="label" color="muted" numberOfLines={1} className="flex-1">
          {title}
        </Text>
        {unseen && <Pill text={t("notices.isNew")} tone="done" />}
        <Text variant="caption">{arrival}</Text>
      </View>
      <Text variant={unseen ? "strong" : "body"}>{text ?? t("notices.unknown")}</Text>
    </Card>
  );
}
