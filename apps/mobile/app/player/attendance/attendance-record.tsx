import { recordView } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Card } from "@/component/card";
import { Text } from "@/component/text";
import { ValueRow } from "@/component/value-row";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { fullDate } from "@/locales/dates";

const RECENT_MISSES = 3;

/** Shows nothing to anyone but this person and the admins. */
export function AttendanceRecord(props: { groupId: string; membershipId: string }) {
  const { t } = useTranslation();
  const record = useView(recordView, props.groupId, props.membershipId);
  // Someone just made an admin has yet to get who dropped out late.
  const incomplete = useStatus((status) => status.loadingAdminHistory);
  if (!record) return null;
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t("attendance.record.title")}
      </Text>
      {(["played", "noShows", "lateDropOuts"] as const).map((figure) => (
        <ValueRow
          key={figure}
          label={t(`attendance.record.${figure}`)}
          value={incomplete ? "…" : String(record[figure])}
        />
      ))}
      {record.misses.slice(0, RECENT_MISSES).map(({ sessionId, mark, date }) => (
        <Text key={sessionId} variant="caption" color="warn">
          {t(`attendance.record.marks.${mark}`, { date: fullDate(date) })}
        </Text>
      ))}
      <Text variant="caption">{t("attendance.record.private")}</Text>
    </Card>
  );
}
