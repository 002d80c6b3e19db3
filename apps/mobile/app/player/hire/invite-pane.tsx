import { formatMoney, localDate, localTime } from "@pelada/core";
import type { InviteAction, InviteDetail } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { Pane } from "@/component/screen";
import { SectionTitle } from "@/component/section-title";
import { Text } from "@/component/text";
import { dayAndMonth } from "@/locales/dates";
import { openInMaps } from "@/services/maps-app";
import { ActionButton, Sending, useSending } from "./invite-actions";
import { InviteGame } from "./invite-game";
import { hasPayment, InvitePayment, PAYMENT_ACTIONS } from "./invite-payment";
import { GivenRating } from "./invite-rating";

/** A next step that is a question comes with its "no". */
const OPPOSITE: Partial<Record<InviteAction, InviteAction>> = {
  acceptInvite: "declineInvite",
  acceptChange: "refuseChange",
  confirmKeeperPayment: "disputeKeeperPayment",
};

/** Open besides the next step, and no way out: they are offered in plain sight, not in red. */
const FRIENDLY: InviteAction[] = ["rateKeeper", "replyToRating", "unblockOtherSide"];

export function NextStep({ detail }: { detail: InviteDetail }) {
  const sending = useSending(detail);
  const { next } = detail;
  if (sending) return <Sending />;
  if (!next) return null;
  const no = OPPOSITE[next];
  return (
    <View className="flex-row gap-2">
      {no && (
        <ActionButton
          className="flex-1"
          variant="outline"
          color="danger"
          action={no}
          detail={detail}
        />
      )}
      <ActionButton key={next} className="flex-1" variant="going" action={next} detail={detail} />
    </View>
  );
}

export function InvitePane({ detail, title }: { detail: InviteDetail; title: string }) {
  const { t } = useTranslation();
  const { invite, side, actions, next, waitingFor } = detail;
  const sending = useSending(detail);
  const inFooter = next ? [next, OPPOSITE[next] ?? next] : [];
  const others = actions.filter(
    (action) => !inFooter.includes(action) && !PAYMENT_ACTIONS.includes(action),
  );
  const waysOut = others.filter((action) => !FRIENDLY.includes(action));
  const { venueName: name, lat, lng, zone, lateCancelPercent: percent } = invite;
  const live = invite.booking === "sent" || invite.booking === "accepted";

  return (
    <Pane footer={(next || sending) && <NextStep detail={detail} />}>
      <Card outline="blue">
        <InviteGame detail={detail} title={title} />
        {live && percent > 0 && (
          <Text variant="caption">{t("hire.profile.termShort", { percent })}</Text>
        )}
        {live && side === "keeper" && (
          <Button
            small
            variant="outline"
            icon="navigate-outline"
            title={t("invite.directions")}
            onPress={() => void openInMaps({ name, city: "", lat, lng })}
          />
        )}
      </Card>
      {!next && waitingFor && (
        <Banner text={t(`invite.waiting.${side}`, { step: t(`hire.action.${waitingFor}`) })} />
      )}
      {hasPayment(detail) && <InvitePayment detail={detail} without={inFooter} />}
      <GivenRating invite={invite} />
      {FRIENDLY.filter((action) => others.includes(action)).map((action) => (
        <ActionButton key={action} action={action} detail={detail} variant="outline" />
      ))}
      <SectionTitle title={t("invite.history")} />
      <Card>
        {invite.history.map(({ event, at, cents }, index) => (
          <View key={index} className="flex-row gap-3">
            <Text variant="caption">{`${dayAndMonth(localDate(at, zone))} ${localTime(at, zone)}`}</Text>
            <Text variant="label" className="flex-1">
              {t(`hire.event.${event}`) + (cents ? ` · ${formatMoney(cents)}` : "")}
            </Text>
          </View>
        ))}
      </Card>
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
