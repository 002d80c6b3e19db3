import { accountView, asSeen, centsOf, formatMoney, hasRank, spreadOver } from "@pelada/core";
import type { Method } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { Sheet } from "@/component/sheet";
import { Text } from "@/component/text";
import { showToast } from "@/component/toast";
import { ValueRow } from "@/component/value-row";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { nameOf } from "@/locales/names";
import { newId } from "@/services/ids";
import { EndPayLinks } from "../links/charge-button";
import { AccountCharge, AccountPayments } from "./account-lines";
import { AmountSheet } from "./amount-sheet";
import { MethodChips, offerUndo, useMarkPaid } from "./mark-paid";

type Props = { groupId: string; membershipId: string; period: string; onClose: () => void };

/** One person's debts, and their charges and payments of a month, for an admin. */
export function AccountSheet({ groupId, membershipId, period, onClose }: Props) {
  const { t } = useTranslation();
  const account = useView(accountView, groupId, membershipId, period);
  const [method, setMethod] = useState<Method>("cash");
  const [typing, setTyping] = useState<"payment" | "refund" | null>(null);
  const { mark, question } = useMarkPaid(groupId);
  if (!account) return null;
  const { me, person, host, creditCents, debts, charges } = account;
  const name = nameOf(person);
  const due = formatMoney(centsOf(debts));
  const stopTyping = () => setTyping(null);

  function take(cents: number) {
    stopTyping();
    if (debts.length > 0) {
      mark(name, spreadOver(debts, cents), method);
      return;
    }
    const paymentId = newId();
    if (!act("takeAdvance", { groupId, paymentId, membershipId, cents, method })) return;
    offerUndo({ groupId, paymentIds: [paymentId], cents, method });
  }

  function payBack(cents: number) {
    stopTyping();
    const refundId = newId();
    if (!act("payBack", { groupId, refundId, membershipId, cents })) return;
    const undo = () => act("cancelCharges", { groupId, chargeIds: [refundId] });
    showToast({
      text: t("money.refund.done", { amount: formatMoney(cents) }),
      action: { label: t("common.undo"), onPress: undo },
    });
  }

  return (
    <Sheet
      title={name}
      subtitle={host ? t("money.guestOf", { name: nameOf(host) }) : undefined}
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            small
            variant="outline"
            className="grow"
            title={t(debts.length > 0 ? "money.payment.other" : "money.payment.advance")}
            onPress={() => setTyping("payment")}
          />
          {debts.length > 1 && (
            <Button
              small
              variant="going"
              className="grow"
              title={t("money.markAllPaid", { amount: due })}
              onPress={() => mark(name, debts, method)}
            />
          )}
        </View>
      }
    >
      {charges.length > 0 && <MethodChips value={method} onChange={setMethod} />}
      {creditCents > 0 && (
        <Card>
          <ValueRow label={t("money.credit")} value={formatMoney(creditCents)} color="going" />
          <Text variant="caption">{t("money.creditHint")}</Text>
          <Button
            small
            variant="outline"
            title={t("money.refund.title")}
            onPress={() => setTyping("refund")}
          />
        </Card>
      )}
      {charges.map((line) => (
        <AccountCharge
          key={line.charge.id}
          {...line}
          mayWaive={hasRank(me, "owner")}
          onPaid={() => mark(name, [asSeen(line.charge)], method)}
        />
      ))}
      <AccountPayments payments={account.payments} />
      {charges.length + account.payments.length === 0 && (
        <Text variant="caption">{t("money.nothingThisMonth")}</Text>
      )}
      <EndPayLinks person={person} />
      {typing === "payment" && (
        <AmountSheet
          title={t("money.payment.title")}
          subtitle={debts.length > 0 ? `${name} · ${t("money.owes", { amount: due })}` : name}
          hint={t(debts.length > 0 ? "money.payment.hint" : "money.payment.advanceHint")}
          onSave={take}
          onClose={stopTyping}
        >
          <MethodChips value={method} onChange={setMethod} />
        </AmountSheet>
      )}
      {typing === "refund" && (
        <AmountSheet
          title={t("money.refund.title")}
          subtitle={name}
          hint={t("money.refund.hint")}
          most={creditCents}
          onSave={payBack}
          onClose={stopTyping}
        />
      )}
      {question}
    </Sheet>
  );
}
