import { formatMoney, MINUTE } from "@pelada/core";
import type { Offer, PublicCall } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { Pill } from "@/component/pill";
import { Text } from "@/component/text";
import { act, useOps } from "@/data/ops";
import { duration, longDate, withTime } from "@/locales/dates";
import { OwnerRecord } from "@/app/shared/keepers/invite-game";
import { offerOn, takeCall } from "./answer-call";

export function OwnOffer({ offer: { callId, cents } }: { offer: Offer }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center justify-between">
      <Pill
        tone="done"
        icon="time-outline"
        text={t("market.board.offered", { amount: formatMoney(cents) })}
      />
      <Button
        small
        variant="text"
        color="danger"
        title={t("market.board.withdraw")}
        onPress={() => act("withdrawOffer", { callId })}
      />
    </View>
  );
}

interface Props {
  call: PublicCall;
  offer?: Offer;
  onOtherPrice: () => void;
}

export function CallCard({ call, offer, onOtherPrice }: Props) {
  const { t } = useTranslation();
  const amount = formatMoney(call.priceCents);
  const sending = useOps("takeCall", "offerOnCall").some(
    ({ input, state }) => input.callId === call.id && state !== "refused",
  );
  const minutes = (call.endsAt - call.startsAt) / MINUTE;
  return (
    <Card outline="green">
      <View className="flex-row gap-2">
        <Text variant="heading" className="flex-1">
          {withTime(longDate(call.date), call.startTime)}
        </Text>
        <Text variant="heading" color="going">
          {amount}
        </Text>
      </View>
      <View>
        <Text variant="strong">{`${call.venueName}, ${call.city}`}</Text>
        <Text color="muted">
          {[call.groupName, t(`people.gameTypes.${call.gameType}`), duration(minutes)].join(" · ")}
        </Text>
      </View>
      {call.choosing && <Pill text={t("market.board.choosing")} />}
      <OwnerRecord record={call.ownerRecord} />
      {offer && <OwnOffer offer={offer} />}
      {!(offer && call.choosing) && (
        <Button
          variant="going"
          loading={sending}
          title={call.choosing ? t("market.board.offer", { amount }) : t("market.board.take")}
          onPress={() => (call.choosing ? offerOn(call, call.priceCents) : takeCall(call))}
        />
      )}
      <Button
        variant="text"
        disabled={sending}
        title={t("market.board.otherPrice")}
        onPress={onOtherPrice}
      />
    </Card>
  );
}
