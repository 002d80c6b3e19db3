import { hasRank, monthSummaryView } from "@pelada/core";
import type { Group, Membership } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { SectionTitle } from "@/component/section-title";
import { useView } from "@/data/views";
import { Entries, FixedExpenses } from "./entries";
import { Fines } from "./fines";
import { Standings } from "./standings";
import { shareStatement } from "./statement-text";
import { MonthCard } from "./totals";

type Props = {
  group: Group;
  me: Membership;
  period: string;
  onOpen: (membershipId: string) => void;
  onAddIncome: () => void;
};

/** An admin's view of one month. */
export function MonthBooks({ group, me, period, onOpen, onAddIncome }: Props) {
  const { t } = useTranslation();
  const groupId = group.id;
  const month = useView(monthSummaryView, groupId, period);
  const mayDelete = hasRank(me, "owner") && !group.archived;

  return (
    <>
      <MonthCard month={month}>
        <Button
          small
          variant="outline"
          color="going"
          icon="logo-whatsapp"
          title={t("money.statement.share")}
          onPress={() => shareStatement(group, period)}
        />
      </MonthCard>
      <Standings {...{ groupId, period, onOpen }} />
      {!group.archived && <Fines groupId={groupId} period={period} />}
      <SectionTitle
        title={t("money.income.list")}
        right={
          !group.archived && (
            <Button
              small
              variant="text"
              icon="add"
              title={t("money.income.short")}
              label={t("money.income.add")}
              onPress={onAddIncome}
            />
          )
        }
      />
      <Entries kind="income" entries={month.incomes} {...{ groupId, mayDelete }} />
      <SectionTitle title={t("money.expense.list")} />
      <Entries kind="expense" entries={month.expenses} {...{ groupId, mayDelete }} />
      {!group.archived && <FixedExpenses groupId={groupId} />}
    </>
  );
}
