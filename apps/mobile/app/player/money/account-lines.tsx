import { formatMoney } from "@pelada/core";
import type { PersonAccount } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { askToConfirm } from "@/component/dialog";
import { IconButton } from "@/component/icon-button";
import { ListRow } from "@/component/list-row";
import { SectionTitle } from "@/component/section-title";
import { Text } from "@/component/text";
import { act } from "@/data/ops";
import { dayAndMonth } from "@/locales/dates";
import { nameOf } from "@/locales/names";
import { chargeAmount, chargeTitle } from "./charge-text";
import { StatusPill } from "./status-pill";

type ChargeProps = PersonAccount["charges"][number] & { mayWaive: boolean; onPaid: () => void };

export function AccountCharge({ charge, status, cancelIds, mayWaive, onPaid }: ChargeProps) {
  const { t } = useTranslation();
  const { groupId, id: chargeId } = charge;
  const title = chargeTitle(charge);
  const refund = charge.kind === "refund";
  const waive = (waived: boolean) => act("waiveCharge", { groupId, chargeId, waived });

  async function cancel() {
    const confirmed = await askToConfirm({
      title: t("money.entry.delete", { title }),
      text: t(refund ? "money.refund.cancel" : "money.charge.cancel", { count: cancelIds.length }),
      confirm: t("money.charge.cancelIt"),
      danger: true,
    });
    if (confirmed) act("cancelCharges", { groupId, chargeIds: cancelIds });
  }

  return (
    <Card outline={charge.owed ? "green" : "plain"}>
      <View className="flex-row items-center justify-between gap-2">
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          <Text variant="caption">{chargeAmount(charge)}</Text>
        </View>
        {(!refund || charge.owed) && <StatusPill status={status} />}
        {cancelIds.length > 0 && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t("money.entry.delete", { title })}
            onPress={() => void cancel()}
          />
        )}
      </View>
      {charge.state === "waived" && mayWaive && (
        <Button
          small
          variant="outline"
          title={t("money.chargeAgain")}
          onPress={() => waive(false)}
        />
      )}
      {charge.owed && (
        <View className="flex-row flex-wrap gap-2">
          {mayWaive && !refund && (
            <Button
              small
              variant="outline"
              title={t(charge.paidCents > 0 ? "money.waiveRest" : "money.waive")}
              onPress={() => waive(true)}
            />
          )}
          <Button
            small
            variant="action"
            className="grow"
            title={t("money.markPaid")}
            onPress={onPaid}
          />
        </View>
      )}
    </Card>
  );
}

export function AccountPayments({ payments }: Pick<PersonAccount, "payments">) {
  const { t } = useTranslation();
  if (payments.length === 0) return null;
  return (
    <>
      <SectionTitle title={t("money.payment.list")} />
      <Card flush>
        {payments.map(({ payment: { id, groupId, cents, method }, date, admins, undoIds }) => (
          <ListRow
            key={id}
            title={`${formatMoney(cents)} · ${t(`money.methods.${method}`)}`}
            subtitle={t("money.payment.by", {
              date: dayAndMonth(date),
              names: admins.map((admin) => nameOf(admin)).join(", "),
            })}
            action={
              undoIds.length > 0 && (
                <Button
                  small
                  variant="text"
                  color="danger"
                  title={t("common.undo")}
                  label={t("money.payment.undo", { amount: formatMoney(cents) })}
                  onPress={() => act("undoPayments", { groupId, paymentIds: undoIds })}
                />
              )
            }
          />
        ))}
      </Card>
    </>
  );
}
