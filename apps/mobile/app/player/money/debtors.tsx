import { chargeableView, creditorsView, debtorsView, formatMoney } from "@pelada/core";
import type { Debtor, Method } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { Icon } from "@/component/icon";
import { ListRow } from "@/component/list-row";
import { SectionTitle } from "@/component/section-title";
import { Text } from "@/component/text";
import { useScreenfulFirst } from "@/component/use-screenful";
import { useView } from "@/data/views";
import { nameOf } from "@/locales/names";
import { ChargeAll } from "../links/charge-all";
import { ChargeButton } from "../links/charge-button";
import { PersonPicker } from "../lists/person-picker";
import { linesUnder } from "./charge-text";
import { MethodChips, undoMark, useMarkPaid, type Marked } from "./mark-paid";

type Tick = Marked & Pick<Debtor, "status">;

type Props = { groupId: string; onOpen: (membershipId: string) => void };

/** Who owes, from any month. Whoever is ticked stays in place, so the next row is under the thumb. */
export function Debtors({ groupId, onOpen }: Props) {
  const { t } = useTranslation();
  const [ticks, setTicks] = useState<Record<string, Tick>>({});
  const [method, setMethod] = useState<Method>("cash");
  const [picking, setPicking] = useState(false);
  const ticked = Object.values(ticks).flatMap(({ paymentIds }) => paymentIds);
  const debtors = useScreenfulFirst(useView(debtorsView, groupId, ticked));
  const { mark, question } = useMarkPaid(groupId);

  function toggle({ person, charges, status }: Debtor) {
    const tick = ticks[person.id];
    const keep = (marked: Marked) =>
      setTicks((all) => ({ ...all, [person.id]: { ...marked, status } }));
    if (charges.length > 0) mark(nameOf(person), charges, method, keep);
    else if (tick) undoMark(tick);
  }

  return (
    <>
      <SectionTitle
        title={t("money.debtors.title")}
        right={
          <Button
            small
            variant="text"
            title={t("money.debtors.other")}
            onPress={() => setPicking(true)}
          />
        }
      />
      {debtors.length === 0 ? (
        <Text variant="caption">{t("money.debtors.none")}</Text>
      ) : (
        <>
          <ChargeAll groupId={groupId} />
          <MethodChips label={t("money.debtors.how")} value={method} onChange={setMethod} />
          <Card flush>
            {debtors.map((debtor) => (
              <DebtorRow
                key={debtor.person.id}
                debtor={debtor}
                tick={ticks[debtor.person.id]}
                onOpen={() => onOpen(debtor.person.id)}
                onToggle={() => toggle(debtor)}
              />
            ))}
          </Card>
        </>
      )}
      {picking && <Someone {...{ groupId, onOpen }} onClose={() => setPicking(false)} />}
      {question}
    </>
  );
}

type RowProps = { debtor: Debtor; tick?: Tick; onOpen: () => void; onToggle: () => void };

function DebtorRow({ debtor, tick, onOpen, onToggle }: RowProps) {
  const { t } = useTranslation();
  const { person, dueCents } = debtor;
  const paid = dueCents === 0;
  const { status } = (paid && tick) || debtor;
  const cents = paid ? (tick?.cents ?? 0) : dueCents;
  const figure = t(paid ? "money.paidAmount" : "money.owes", { amount: formatMoney(cents) });
  const [name, lines] = [nameOf(person), linesUnder(debtor, figure)];
  const notable = (status === "late" || status === "claimed") && t(`money.status.${status}`);
  return (
    <ListRow
      title={name}
      subtitle={lines}
      label={[name, lines, !paid && notable].filter(Boolean).join(" ")}
      onPress={onOpen}
      action={
        <>
          {/* It keeps its room once paid, or a long name would wrap anew and move the rows below. */}
          <View className="min-w-[72px] max-w-24 items-center">
            {notable && (
              <Text
                aria-hidden
                variant="tiny"
                className={`text-center ${status === "late" ? "-mb-3" : ""} ${paid ? "opacity-0" : ""}`}
                color={status === "late" ? "danger" : "action"}
              >
                {notable}
              </Text>
            )}
            {!paid && status !== "claimed" && person.name !== null && person.role !== "owner" && (
              <ChargeButton person={person} />
            )}
          </View>
          <Pressable
            role="checkbox"
            aria-checked={paid}
            aria-label={t("money.debtors.tick", { name })}
            onPress={onToggle}
            className="h-12 w-12 items-center justify-center active:opacity-60"
          >
            <Icon
              name={paid ? "checkmark-circle" : "ellipse-outline"}
              size={34}
              color={paid ? "going" : "steel"}
            />
          </Pressable>
        </>
      }
    />
  );
}

function Someone({ groupId, onOpen, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <PersonPicker
      title={t("money.debtors.whose")}
      options={useView(chargeableView, groupId).people}
      describe={(option) => linesUnder(option)}
      onPick={({ person }) => {
        onClose();
        onOpen(person.id);
      }}
      onClose={onClose}
    />
  );
}

export function Creditors({ groupId, onOpen }: Props) {
  const { t } = useTranslation();
  const creditors = useView(creditorsView, groupId);
  if (creditors.length === 0) return null;
  return (
    <>
      <SectionTitle title={t("money.debtors.inCredit")} />
      <Card flush>
        {creditors.map((row) => (
          <ListRow
            key={row.person.id}
            title={nameOf(row.person)}
            subtitle={linesUnder(row, t("money.creditAmount", { amount: formatMoney(row.cents) }))}
            onPress={() => onOpen(row.person.id)}
          />
        ))}
      </Card>
    </>
  );
}
