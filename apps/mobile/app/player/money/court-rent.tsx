import { courtRentView, formatMoney, groupView, hasRank } from "@pelada/core";
import type { Expense, Session } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { Text } from "@/component/text";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { readView, useView } from "@/data/views";
import { newId } from "@/services/ids";

const wordsOf = ({ description, amountCents }: Expense) =>
  `${description} · ${formatMoney(amountCents)}`;

/** Last week's rent again in one tap. What is entered shows, so that nobody enters it twice. */
export function CourtRent({ game: { groupId, date, weeklyDate } }: { game: Session }) {
  const { t } = useTranslation();
  const { spent, missing } = useView(courtRentView, groupId, date, weeklyDate ?? date);
  function add({ description, amountCents }: Expense) {
    const ids = { groupId, expenseId: newId() };
    if (!act("addExpense", { ...ids, description, amountCents, date })) return;
    const me = readView(groupView, groupId)?.me;
    const onPress = () => act("deleteExpense", { ...ids, deleted: true });
    const action = me && hasRank(me, "owner") ? { label: t("common.undo"), onPress } : undefined;
    showToast({ text: t("money.expense.added"), tone: "success", action });
  }
  return (
    <>
      {spent.map((expense) => (
        <Text key={expense.id} variant="label" color="going" className="py-3 text-center">
          {t("night.summary.spent", { expense: wordsOf(expense) })}
        </Text>
      ))}
      {missing && (
        <Button
          small
          variant="action"
          title={t("night.summary.spend", { expense: wordsOf(missing) })}
          onPress={() => add(missing)}
        />
      )}
    </>
  );
}
