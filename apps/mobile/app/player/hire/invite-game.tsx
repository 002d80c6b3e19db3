import { formatMoney, MINUTE } from "@pelada/core";
import type { Invite, InviteDetail, Sight } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Pill } from "@/component/pill";
import { Text } from "@/component/text";
import { useView } from "@/data/views";
import { duration, longDate, timeLeft } from "@/locales/dates";
import { StatePill } from "./state-pill";

const leftUntil = ({ now }: Sight, instant: number | null) => instant && timeLeft(instant - now);

/** All that a keeper weighs before accepting: when, where, for how much, and who is asking. */
export function InviteGame({ detail, title }: { detail: InviteDetail; title: string }) {
  const { t } = useTranslation();
  const { invite, state, expiresAt, contestableUntil } = detail;
  const left = useView(leftUntil, expiresAt ?? contestableUntil);
  const minutes = (invite.endsAt - invite.startsAt) / MINUTE;
  return (
    <>
      <View className="flex-row gap-2">
        <Text variant="heading" numberOfLines={2} className="flex-1">
          {title}
        </Text>
        <Text variant="heading" color="going">
          {formatMoney(invite.priceCents)}
        </Text>
      </View>
      <View>
        <Text variant="strong">{`${longDate(invite.date)} · ${invite.startTime}`}</Text>
        <Text color="muted">
          {[invite.venueName, t(`groups.gameTypes.${invite.gameType}`), duration(minutes)].join(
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
            text={t(expiresAt ? "keepers.invites.left" : "invite.contestLeft", { left })}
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
        {t("keepers.invites.record", { count: record.hired, paid: record.paid })}
      </Text>
      {marks.map((mark) => (
        <Pill
          key={mark}
          tone="danger"
          icon="alert-circle"
          text={t(`keepers.invites.${mark}`, { count: record[mark] })}
        />
      ))}
    </View>
  );
}
