import { formatMoney, hasRank, monthSummaryView, periodOf } from "@pelada/core";
import type { Group, Membership } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { SectionTitle } from "@/component/section-title";
import { ValueRow } from "@/component/value-row";
import { useView } from "@/data/views";
import { ExportCsv } from "./export-csv";
import { ExpenseSheet } from "./expense-sheet";
import { Expenses } from "./expenses";
import { Standings } from "./standings";

type Props = {
  group: Group;
  me: Membership;
  today: string;
  period: string;
  onPeriod: (period: string) => void;
};

/** An admin's view of one month. */
export function MonthBooks({ group, me, today, period, onPeriod }: Props) {
  const { t } = useTranslation();
  const groupId = group.id;
  const { received, expected, spent, balance, expenses } = useView(
    monthSummaryView,
    groupId,
    period,
  );
  const [adding, setAdding] = useState(false);
  return (
    <>
      <Card outline="blue">
        <ValueRow label={t("money.expected")} value={formatMoney(expected)} />
        <ValueRow label={t("money.received")} value={formatMoney(received)} color="going" />
        <ValueRow label={t("money.expenses")} value={formatMoney(spent)} />
        <ValueRow
          total
          label={t("money.balance")}
          value={formatMoney(balance)}
          color={balance < 0 ? "danger" : "ink"}
        />
        {!group.archived && (
          <Button
            small
            variant="outline"
            icon="add"
            title={t("money.expense.add")}
            onPress={() => setAdding(true)}
          />
        )}
      </Card>
      <SectionTitle title={t("money.charges")} />
      <Standings groupId={groupId} period={period} />
      <SectionTitle title={t("money.monthExpenses")} />
      <Expenses expenses={expenses} mayDelete={hasRank(me, "owner") && !group.archived} />
      <ExportCsv group={group} />
      {adding && (
        <ExpenseSheet
          groupId={groupId}
          today={today}
          date={today.startsWith(period) ? today : `${period}-01`}
          onSaved={(date) => onPeriod(periodOf(date))}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
