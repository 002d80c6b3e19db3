import { accountView, asSeen, centsOf, formatMoney, hasRank, MAX_CHARGES } from "@pelada/core";
import type { Charge, ChargeStatus, InputOf } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { Sheet } from "@/component/sheet";
import { Text } from "@/component/text";
import { ValueRow } from "@/component/value-row";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { nameOf } from "@/locales/names";
import { chargeAmount, chargeTitle } from "./charge-text";
import { markPaid } from "./mark-paid";
import { StatusPill } from "./status-pill";

type Props = { groupId: string; membershipId: string; period: string; onClose: () => void };

/** One person's charges of a month and older debts, for an admin. */
export function AccountSheet({ groupId, membershipId, period, onClose }: Props) {
  const { t } = useTranslation();
  const account = useView(accountView, groupId, membershipId, period);
  if (!account) return null;
  const { group, me, person, host, credit, charges } = account;
  const owed = charges
    .flatMap(({ charge }) => (charge.owed ? asSeen(charge) : []))
    .slice(0, MAX_CHARGES);
  const amount = formatMoney(centsOf(owed));

  return (
    <Sheet
      title={nameOf(person)}
      subtitle={host ? t("money.guestOf", { name: nameOf(host) }) : undefined}
      onClose={onClose}
      footer={
        owed.length > 1 &&
        !group.archived && (
          <Button
            variant="going"
            title={t("money.markAllPaid", { amount })}
            onPress={() => markPaid(groupId, owed)}
          />
        )
      }
    >
      {credit.cents > 0 && (
        <Card>
          <ValueRow label={t("money.credit")} value={formatMoney(credit.cents)} color="going" />
          <Text variant="caption">{t("money.creditHint")}</Text>
          {!group.archived && <UndoPayment undo={credit.undo} />}
        </Card>
      )}
      {charges.map(({ charge, status, undo }) => (
        <Card key={charge.id} outline={charge.owed ? "green" : "plain"}>
          <ChargeHeading charge={charge} status={status} />
          {!group.archived && (
            <>
              <ChargeActions charge={charge} mayWaive={hasRank(me, "owner")} />
              <UndoPayment undo={undo} />
            </>
          )}
        </Card>
      ))}
    </Sheet>
  );
}

function ChargeHeading({ charge, status }: { charge: Charge; status: ChargeStatus }) {
  return (
    <View className="flex-row items-center justify-between gap-2">
      <View className="flex-1">
        <Text variant="strong">{chargeTitle(charge)}</Text>
        <Text variant="caption">{chargeAmount(charge)}</Text>
      </View>
      <StatusPill status={status} />
    </View>
  );
}

function ChargeActions({ charge, mayWaive }: { charge: Charge; mayWaive: boolean }) {
  const { t } = useTranslation();
  const { groupId, id: chargeId } = charge;
  const waive = (waived: boolean) => act("waiveCharge", { groupId, chargeId, waived });
  if (charge.state === "waived" && mayWaive) {
    return (
      <Button small variant="outline" title={t("money.chargeAgain")} onPress={() => waive(false)} />
    );
  }
  if (!charge.owed) return null;
  return (
    <View className="flex-row gap-2">
      {mayWaive && (
        <Button small variant="outline" title={t("money.waive")} onPress={() => waive(true)} />
      )}
      <Button
        small
        variant="action"
        className="flex-1"
        title={t("money.markPaid")}
        onPress={() => markPaid(groupId, [asSeen(charge)])}
      />
    </View>
  );
}

function UndoPayment({ undo }: { undo: InputOf<"undoPayments"> }) {
  const { t } = useTranslation();
  if (undo.paymentIds.length === 0) return null;
  return (
    <Button
      small
      variant="text"
      color="danger"
      icon="arrow-undo"
      className="self-start"
      title={t("money.undoPayment")}
      onPress={() => act("undoPayments", undo)}
    />
  );
}
