import { distanceKm, formatMoney, MINUTE, ownKeeperProfile, pinOf } from "@pelada/core";
import type { Invite, InviteDetail } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Pill } from "@/component/pill";
import { Text } from "@/component/text";
import { useView } from "@/data/views";
import { dateAndTime, duration, longDate, timeLeft, withTime } from "@/locales/dates";
import { zoneText } from "../schedule/wording";
import { otherSideOf } from "./other-side";
import { StatePill } from "./state-pill";

/** All that a keeper weighs before accepting: when, where, for how much, and who is asking. */
export function InviteGame({ detail }: { detail: InviteDetail }) {
  const { t, i18n } = useTranslation();
  const { invite, side, state, live, minutesLeft } = detail;
  const { was, weeklyId } = invite;
  const profile = useView(ownKeeperProfile);
  const [home, venue] = [side === "keeper" && profile && pinOf(profile), pinOf(invite)];
  const km =
    home &&
    venue &&
    distanceKm(home, venue).toLocaleString(i18n.language, { maximumFractionDigits: 0 });
  const where = [invite.city, km && t("invite.away", { km })].filter(Boolean).join(" · ");
  const countered = state === "countered";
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
          {formatMoney(countered ? detail.amountCents : invite.priceCents)}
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
        {side === "keeper" && !!where && <Text color="muted">{where}</Text>}
        {side === "keeper" &&
          !!invite.organizerName &&
          invite.organizerName !== invite.groupName && (
            <Text color="muted">{t("invite.organizer", { name: invite.organizerName })}</Text>
          )}
        {was && (
          <Text variant="label" color="warn">
            {t("invite.was", {
              was: [
                dateAndTime(was.date, was.startTime),
                was.venueName,
                duration(was.durationMin),
              ].join(" · "),
            })}
          </Text>
        )}
        {was && !!weeklyId && side === "keeper" && (
          <Text variant="caption">{t("invite.everyWeekChanged")}</Text>
        )}
        {countered && (
          <Text variant="caption">
            {t("invite.countered", { amount: formatMoney(invite.priceCents) })}
          </Text>
        )}
        {!!weeklyId && invite.acceptedAt === null && (
          <Text variant="label" color="done">
            {`${t("bookings.weekly.from")} · ${t(invite.monthly ? "bookings.weekly.byMonth" : "bookings.weekly.byGame")}`}
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {detail.next !== "acceptInvite" && <StatePill state={state} />}
        {!!weeklyId && <Pill tone="done" icon="repeat" text={t("bookings.weekly.title")} />}
        {live && invite.payBefore && <Pill tone="action" text={t("bookings.profile.payBefore")} />}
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

export function OwnerRecord({ record }: { record: NonNullable<Invite["ownerRecord"]> }) {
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
      {record.contestedNoShows > 0 && (
        <Pill
          tone="warn"
          icon="alert-circle"
          text={t("bookings.profile.contestedBy", { count: record.contestedNoShows })}
        />
      )}
    </View>
  );
}
