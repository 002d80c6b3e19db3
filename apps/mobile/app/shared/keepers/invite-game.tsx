import { formatMoney, MINUTE } from "@pelada/core";
import type { Invite, InviteDetail } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Pill } from "@/component/pill";
import { Text } from "@/component/text";
import { duration, longDate, timeLeft, withTime } from "@/locales/dates";
import { zoneText } from "../schedule/wording";
import { otherSideOf } from "./other-side";
import { StatePill } from "./state-pill";

/** All that a keeper weighs before accepting: when, where, for how much, and who is asking. */
export function InviteGame({ detail }: { detail: InviteDetail }) {
  const { t } = useTranslation();
  const { invite, state, live, minutesLeft } = detail;
  const left = minutesLeft && timeLeft(minutesLeft * MINUTE);
  const zone = zoneText(invite);
  const minutes = (invite.endsAt - invite.startsAt) / MINUTE;
  return (
    <>
      <View className="flex-row gap-2">
        <Text variant="heading" numberOfLines={2} className="flex-1">
          {otherSideOf(detail)}
        </Text>
        <Text variant="heading" color="going">
          {formatMoney(invite.priceCents)}
        </Text>
      </View>
      <View>
        <Text variant="strong">{withTime(longDate(invite.date), invite.startTime)}</Text>
        {!!zone && <Text variant="caption">{zone}</Text>}
        <Text color="muted">
          {[invite.venueName, t(`people.gameTypes.${invite.gameType}`), duration(minutes)].join(
            " · ",
          )}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <StatePill state={state} />
        {!!left && (
          <Pill
            tone="warn"
            icon="time-outline"
            text={t(live ? "keeperMode.invites.left" : "invite.contestLeft", { left })}
          />
        )}
      </View>
      {invite.ownerRecord && invite.booking === "sent" && (
        <OwnerRecord record={invite.ownerRecord} />
      )}
    </>
  );
}

function OwnerRecord({ record }: { record: NonNullable<Invite["ownerRecord"]> }) {
  const { t } = useTranslation();
  const marks = (["overdue", "disputed", "cancelledLate"] as const).filter(
    (mark) => record[mark] > 0,
  );
  return (
    <View className="gap-1 border-t border-line pt-2">
      <Text variant="caption">
        {t("keeperMode.invites.record", { count: record.hired, paid: record.paid })}
      </Text>
      {marks.map((mark) => (
        <Pill
          key={mark}
          tone="danger"
          icon="alert-circle"
          text={t(`keeperMode.invites.${mark}`, { count: record[mark] })}
        />
      ))}
    </View>
  );
}
