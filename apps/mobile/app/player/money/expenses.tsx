import { formatMoney, type Expense } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Card } from "@/component/card";
import { IconButton } from "@/component/icon-button";
import { ListRow } from "@/component/list-row";
import { Text } from "@/component/text";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { dayAndMonth } from "@/locales/dates";

export function Expenses({ expenses, mayDelete }: { expenses: Expense[]; mayDelete: boolean }) {
  const { t } = useTranslation();
  if (expenses.length === 0) return <Text variant="caption">{t("money.expense.none")}</Text>;

  function remove({ groupId, id: expenseId }: Expense) {
    const set = (deleted: boolean) => act("deleteExpense", { groupId, expenseId, deleted });
    if (!set(true)) return;
    const action = { label: t("common.undo"), onPress: () => set(false) };
    showToast({ text: t("money.expense.deleted"), action });
  }

  return (
    <Card flush>
      {expenses.map((expense) => {
        const title = expense.kind === "keeper" ? t("money.expense.keeper") : expense.description;
        return (
          <ListRow
            key={expense.id}
            title={title}
            subtitle={dayAndMonth(expense.date)}
            right={<Text variant="strong">{formatMoney(expense.amountCents)}</Text>}
            action={
              mayDelete && (
                <IconButton
                  icon="trash-outline"
                  color="danger"
                  label={t("money.expense.delete", { title })}
                  onPress={() => remove(expense)}
                />
              )
            }
          />
        );
      })}
    </Card>
  );
}
