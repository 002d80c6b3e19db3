import { formatMoney, weeklyBookingsOf } from "@pelada/core";
import type { Invite, InviteSide, WeeklyDetail } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/component/card";
import { Pill } from "@/component/pill";
import { SectionTitle } from "@/component/section-title";
import { Text } from "@/component/text";
import { useView } from "@/data/views";
import { dayAndMonth, weeklySlots } from "@/locales/dates";
import { useUnreadMessages } from "../chat/use-unread";
import { otherSideOf } from "./other-side";

export function WeeklyTerms({ detail: { weekly, offer } }: { detail: WeeklyDetail }) {
  const { t } = useTranslation();
  const price = t("bookings.weekly.perGame", { amount: formatMoney(weekly.priceCents) });
  const billing = t(weekly.monthly ? "bookings.weekly.byMonth" : "bookings.weekly.byGame");
  return (
    <>
      <View>
        <Text variant="heading" numberOfLines={2}>
          {otherSideOf(offer)}
        </Text>
        <Text>{`${weeklySlots([weekly.agreed])} · ${weekly.agreed.venueName}`}</Text>
        <Text color="muted">{`${price} · ${billing}`}</Text>
      </View>
      {!weekly.active && <Pill text={t("bookings.weekly.ended")} />}
    </>
  );
}

function Duties({ detail: { offer, toDo, askedCents } }: { detail: WeeklyDetail }) {
  const { t } = useTranslation();
  const forKeeper =
    toDo?.state === "claimed" ? "invite.toDo.confirmKeeperPayment" : "bookings.weekly.chase";
  return (
    <>
      {toDo && (
        <Pill
          tone="warn"
          text={
            offer.side === "keeper"
              ? t(forKeeper)
              : t("bookings.weekly.pay", { amount: formatMoney(toDo.cents) })
          }
        />
      )}
      {askedCents !== null && (
        <Pill
          tone="warn"
          text={t("bookings.weekly.price.asked", { amount: formatMoney(askedCents) })}
        />
      )}
    </>
  );
}

/** Its weeks are in no other list, and each has a chat. */
function Unread({ invite }: { invite: Invite }) {
  const { t } = useTranslation();
  const count = useUnreadMessages(invite.id);
  const text = `${dayAndMonth(invite.date)} · ${t("chat.unread", { count })}`;
  return count > 0 && <Pill tone="done" icon="chatbubble" text={text} />;
}

export function WeeklyList({ side }: { side: InviteSide }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const details = useView(weeklyBookingsOf, side);
  if (details.length === 0) return null;
  return (
    <>
      <SectionTitle title={t("bookings.weekly.title")} />
      {details.map((detail) => (
        <Card
          key={detail.weekly.id}
          onPress={() => navigation.navigate("WeeklyBooking", { weeklyId: detail.weekly.id })}
        >
          <WeeklyTerms detail={detail} />
          <Duties detail={detail} />
          {detail.games.map(({ invite }) => (
            <Unread key={invite.id} invite={invite} />
          ))}
        </Card>
      ))}
    </>
  );
}
