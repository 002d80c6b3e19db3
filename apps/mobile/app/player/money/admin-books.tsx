import { booksView, formatMoney, hasRank, kittyView, periodOf, type Dues } from "@pelada/core";
import { startTransition, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BelowTheFold } from "@/component/below-the-fold";
import { Button } from "@/component/button";
import { IconButton } from "@/component/icon-button";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { AccountSheet } from "./account-sheet";
import { Claims } from "./claims";
import { ClosedMonth } from "./closed-month";
import { Creditors, Debtors } from "./debtors";
import { DoubtfulCash } from "./doubtful-cash";
import { DuesCard } from "./dues-card";
import { EntrySheet } from "./entry-sheet";
import { ExportCsv } from "./export-csv";
import { MonthBooks } from "./month-books";
import { UnchargedMonth } from "./month-charge-offer";
import { MonthPicker } from "./month-picker";
import { NewChargeSheet } from "./new-charge-sheet";
import { SettingsSheet } from "./settings-sheet";
import { KittyCard } from "./totals";

type Form = "charge" | "expense" | "income" | "settings";

export function AdminBooks({ dues, today }: { dues: Dues; today: string }) {
  const { t } = useTranslation();
  const { group, me } = dues;
  const groupId = group.id;
  const books = useView(booksView, groupId);
  const [period = periodOf(today), setPeriod] = useState<string>();
  const [form, setForm] = useState<Form | null>(null);
  const [account, setAccount] = useState<{ membershipId: string; period: string } | null>(null);
  const openIn = (month: string) => (membershipId: string) =>
    startTransition(() => setAccount({ membershipId, period: month }));
  // A total made from part of the history would look complete and be wrong.
  const incomplete = useStatus((status) => status.loadingAdminHistory);
  const onClose = () => setForm(null);

  return (
    <>
      <Kitty
        dues={dues}
        incomplete={incomplete}
        onForm={(opened) => startTransition(() => setForm(opened))}
      />
      <DoubtfulCash groupId={groupId} />
      <Claims groupId={groupId} />
      {!incomplete && <ClosedMonth group={group} today={today} />}
      <Debtors groupId={groupId} onOpen={openIn(periodOf(today))} />
      {!incomplete && hasRank(me, "owner") && <UnchargedMonth groupId={groupId} />}
      <BelowTheFold>
        {dues.openCents > 0 && <DuesCard dues={dues} title={t("money.yourDues")} />}
        <Creditors groupId={groupId} onOpen={openIn(periodOf(today))} />
        {!incomplete && (
          <>
            <MonthPicker period={period} onChange={setPeriod} />
            <MonthBooks
              {...{ group, me, period }}
              onOpen={openIn(period)}
              onAddIncome={() => setForm("income")}
            />
          </>
        )}
        <ExportCsv group={group} />
      </BelowTheFold>
      {account && <AccountSheet groupId={groupId} {...account} onClose={() => setAccount(null)} />}
      {form === "charge" && <NewChargeSheet {...{ groupId, today, onClose }} />}
      {form === "settings" && books && <SettingsSheet {...{ books, onClose }} />}
      {(form === "expense" || form === "income") && (
        <EntrySheet
          {...{ groupId, today, onClose }}
          kind={form}
          date={today.startsWith(period) ? today : `${period}-01`}
          onSaved={(date) => startTransition(() => setPeriod(periodOf(date)))}
        />
      )}
    </>
  );
}

type KittyProps = { dues: Dues; incomplete: boolean; onForm: (form: Form) => void };

function Kitty({ dues: { group, me }, incomplete, onForm }: KittyProps) {
  const { t } = useTranslation();
  const { cents, owedCents } = useView(kittyView, group.id);
  const settings = hasRank(me, "owner") && !group.archived && (
    <IconButton
      icon="settings-outline"
      color="primary"
      label={t("money.settings.title")}
      caption={t("money.settings.short")}
      onPress={() => onForm("settings")}
    />
  );
  return (
    <KittyCard
      cents={incomplete ? null : cents}
      note={t("money.toReceive", { amount: formatMoney(owedCents) })}
      corner={settings}
    >
      {!group.archived && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            small
            className="grow"
            title={t("money.charge.add")}
            onPress={() => onForm("charge")}
          />
          <Button
            small
            variant="outline"
            icon="add"
            className="grow"
            title={t("money.expense.short")}
            label={t("money.expense.add")}
            onPress={() => onForm("expense")}
          />
        </View>
      )}
    </KittyCard>
  );
}
