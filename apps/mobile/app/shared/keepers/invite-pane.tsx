import { formatMoney, formatPhone, gameKeepers, localDate, localTime } from "@pelada/core";
import type { Invite, InviteAction, InviteDetail, InviteStep } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { Pane } from "@/component/screen";
import { SectionTitle } from "@/component/section-title";
import { Text } from "@/component/text";
import { useView } from "@/data/views";
import { dayAndMonth } from "@/locales/dates";
import { openInMaps } from "@/services/maps-app";
import { Trial } from "../market/trial";
import { GameKeepers } from "./game-keepers";
import { ActionButton } from "./invite-actions";
import { InviteGame } from "./invite-game";
import { hasPayment, InvitePayment, PAYMENT_ACTIONS } from "./invite-payment";
import { nextActions, NextStep, useSending } from "./next-step";
import { OfferWeekly } from "./offer-weekly";
import { Rating } from "./rating";

/** Open besides the next step, and no way out: they are offered in plain sight, not in red. */
const FRIENDLY: InviteAction[] = [
  "completeBooking",
  "rateKeeper",
  "replyToRating",
  "counterOffer",
  "acceptInvite",
  "shareWhatsApp",
  "hideWhatsApp",
  "unblockOtherSide",
];

export function InvitePane({ detail }: { detail: InviteDetail }) {
  const { t } = useTranslation();
  const { invite, side, live, actions, next, waitingFor } = detail;
  const sending = useSending(detail);
  const inFooter = nextActions(detail);
  const others = actions.filter(
    (action) => !inFooter.includes(action) && !PAYMENT_ACTIONS.includes(action),
  );
  const waysOut = others.filter((action) => !FRIENDLY.includes(action));
  const { venueName: name, lat, lng, lateCancelPercent: percent } = invite;
  const navigation = useNavigation();
  const { city, weeklyId } = invite;
  const phone = side === "keeper" ? invite.groupPhone : invite.keeperPhone;
  const unfilled = useView(gameKeepers, invite.sessionId)?.slots.some(
    ({ slot, room }) => slot === invite.slot && room > 0,
  );

  return (
    <Pane footer={(next || sending) && <NextStep detail={detail} />}>
      <Card outline="blue">
        <InviteGame detail={detail} />
        {live && !invite.checkedIn && percent > 0 && (
          <Text variant="caption">{t("keepers.profile.termShort", { percent })}</Text>
        )}
        {live && side === "keeper" && (
          <Button
            small
            variant="outline"
            icon="navigate-outline"
            title={t("invite.directions")}
            onPress={() => void openInMaps({ name, city, lat, lng })}
          />
        )}
        {!!phone && (
          <Button
            small
            variant="outline"
            color="going"
            icon="logo-whatsapp"
            title={t("invite.whatsApp.open", { phone: formatPhone(phone) })}
            onPress={() => void Linking.openURL(`https://wa.me/${phone.slice(1)}`)}
          />
        )}
        {!!weeklyId && invite.acceptedAt !== null && (
          <Button
            small
            variant="outline"
            icon="repeat"
            title={t("bookings.weekly.open")}
            onPress={() => navigation.navigate("WeeklyBooking", { weeklyId }, { pop: true })}
          />
        )}
      </Card>
      {side === "group" && <Trial invite={invite} />}
      {waitingFor && waitingFor !== next && <Banner text={t(`invite.waiting.${waitingFor}`)} />}
      {!live && unfilled && <GameKeepers groupId={invite.groupId} sessionId={invite.sessionId} />}
      {hasPayment(detail) && (
        <InvitePayment detail={detail} withCode={side === "group"} without={inFooter} />
      )}
      {invite.stars !== null && (
        <Card>
          <Rating {...invite} disputed={invite.inDispute} />
        </Card>
      )}
      {FRIENDLY.filter((action) => others.includes(action)).map((action) => (
        <ActionButton key={action} action={action} detail={detail} variant="outline" />
      ))}
      {side === "group" &&
        ["accepted", "completed"].includes(invite.booking) &&
        !!invite.keeperName &&
        !detail.blocked && (
          <OfferWeekly
            groupId={invite.groupId}
            sessionId={invite.sessionId}
            keeper={{ id: invite.keeperId, name: invite.keeperName, priceCents: invite.priceCents }}
          />
        )}
      <History invite={invite} />
      {!sending &&
        waysOut.map((action) => (
          <ActionButton
            key={action}
            action={action}
            detail={detail}
            variant="text"
            color="danger"
          />
        ))}
    </Pane>
  );
}

/** The steps whose amount is a fee for cancelling late. */
const WITH_A_FEE: InviteStep["event"][] = [
  "cancelled",
  "gameCancelled",
  "changeRefused",
  "changeUnanswered",
];

function History({ invite: { history, zone } }: { invite: Invite }) {
  const { t } = useTranslation();
  function wordsOf({ event, cents }: InviteStep): string {
    const words = t(`keepers.event.${event}`);
    if (!cents) return words;
    const amount = formatMoney(cents).replace(" ", "\u00a0");
    return `${words} · ${WITH_A_FEE.includes(event) ? t("invite.feeOf", { amount }) : amount}`;
  }
  return (
    <>
      <SectionTitle title={t("invite.history")} />
      <Card>
        {history.map((step, index) => (
          <View key={index} className="flex-row gap-3">
            <Text
              variant="caption"
              className="min-w-24"
            >{`${dayAndMonth(localDate(step.at, zone))} ${localTime(step.at, zone)}`}</Text>
            <Text variant="label" className="flex-1">
              {wordsOf(step)}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}
