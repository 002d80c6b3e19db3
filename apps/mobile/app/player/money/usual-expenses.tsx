import { formatMoney, usualExpensesView } from "@pelada/core";
import type { Expense } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Chip, ChipRow } from "@/component/chip";
import { FieldFrame } from "@/component/field-frame";
import { useView } from "@/data/views";

/** The court costs the same each week, so it is typed once. */
export function UsualExpenses({
  groupId,
  date,
  onPick,
}: {
  groupId: string;
  date: string;
  onPick: (expense: Expense) => void;
}) {
  const { t } = useTranslation();
  const usual = useView(usualExpensesView, groupId, date);
  if (usual.length === 0) return null;
  return (
    <FieldFrame label={t("money.expense.again")}>
      <ChipRow>
        {usual.map((expense) => (
          <Chip
            key={expense.id}
            tone="action"
            label={`${expense.description} · ${formatMoney(expense.amountCents)}`}
            onPress={() => onPick(expense)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
