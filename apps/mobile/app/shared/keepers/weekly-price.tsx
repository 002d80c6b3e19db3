import { formatMoney } from "@pelada/core";
import type { WeeklyBooking, WeeklyDetail } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { Pill } from "@/component/pill";
import { Text } from "@/component/text";
import { act, useOps } from "@/data/ops";
import { PriceSheet } from "./price-sheet";

const propose = ({ groupId, id: weeklyId }: WeeklyBooking, cents: number) =>
  act("proposeWeeklyPrice", { groupId, weeklyId, cents });

/** A new price that waits for one side or the other. */
export function PriceProposal({ detail: { weekly, askedCents } }: { detail: WeeklyDetail }) {
  const { t } = useTranslation();
  const { groupId, id: weeklyId, proposal } = weekly;
  const sending = useOps("answerWeeklyPrice").some(
    ({ input, state }) => input.weeklyId === weeklyId && state !== "refused",
  );
  if (!proposal) return null;
  const amount = formatMoney(proposal.cents);
  if (askedCents === null) {
    const onPress = () => propose(weekly, weekly.priceCents);
    return (
      <Banner
        text={t("bookings.weekly.price.waiting", { amount })}
        action={{ label: t("bookings.weekly.price.takeBack"), onPress }}
      />
    );
  }
  const answer = (accept: boolean) => () =>
    act("answerWeeklyPrice", { groupId, weeklyId, cents: askedCents, accept });
  return (
    <Card outline="green">
      <Text variant="strong">{t("bookings.weekly.price.asked", { amount })}</Text>
      {sending ? (
        <Pill icon="cloud-upload-outline" text={t("chat.unsent")} />
      ) : (
        <View className="flex-row gap-2">
          <Button
            className="flex-1"
            variant="outline"
            color="danger"
            title={t("keepers.action.declineInvite")}
            onPress={answer(false)}
          />
          <Button
            className="flex-1"
            variant="going"
            title={t("keepers.action.acceptInvite")}
            onPress={answer(true)}
          />
        </View>
      )}
    </Card>
  );
}

export function ChangePrice({ weekly }: { weekly: WeeklyBooking }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        small
        variant="outline"
        className="grow"
        title={t("bookings.weekly.price.change")}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PriceSheet
          title={t("bookings.weekly.price.change")}
          label={t("bookings.weekly.price.field")}
          hint={t("bookings.weekly.price.hint", { amount: formatMoney(weekly.priceCents) })}
          draft={`weekly-price/${weekly.id}`}
          onSend={(cents) => propose(weekly, cents)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
