import { fixedExpensesView, formatMoney } from "@pelada/core";
import type { ExpenseLine, Income } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { askToConfirm } from "@/component/dialog";
import { IconButton } from "@/component/icon-button";
import { ListRow } from "@/component/list-row";
import { SectionTitle } from "@/component/section-title";
import { Text } from "@/component/text";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { dayAndMonth } from "@/locales/dates";
import { entryTitle } from "./charge-text";

type Props = {
  kind: "expense" | "income";
  groupId: string;
  entries: (ExpenseLine | Income)[];
  mayDelete?: boolean;
};

export function Entries({ kind, groupId, entries, mayDelete }: Props) {
  const { t } = useTranslation();
  if (entries.length === 0) return <Text variant="caption">{t(`money.${kind}.none`)}</Text>;

  function remove(id: string) {
    const set = (deleted: boolean) =>
      kind === "expense"
        ? act("deleteExpense", { groupId, expenseId: id, deleted })
        : act("deleteIncome", { groupId, incomeId: id, deleted });
    if (!set(true)) return;
    const action = { label: t("common.undo"), onPress: () => set(false) };
    showToast({ text: t(`money.${kind}.deleted`), action });
  }

  return (
    <Card flush>
      {entries.map((entry) => (
        <ListRow
          key={entry.id}
          title={entryTitle(entry)}
          subtitle={dayAndMonth(entry.date)}
          right={<Text variant="strong">{formatMoney(entry.amountCents)}</Text>}
          action={
            mayDelete && (
              <IconButton
                icon="trash-outline"
                color="danger"
                label={t("money.entry.delete", { title: entryTitle(entry) })}
                onPress={() => remove(entry.id)}
              />
            )
          }
        />
      ))}
    </Card>
  );
}

export function FixedExpenses({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const fixed = useView(fixedExpensesView, groupId);
  if (fixed.length === 0) return null;

  async function stop(expenseId: string, title: string) {
    const question = {
      title: t("money.fixed.stopOne", { title }),
      text: t("money.fixed.stopText"),
    };
    if (!(await askToConfirm({ ...question, confirm: t("money.fixed.stopIt") }))) return;
    act("stopRepeating", { groupId, expenseId });
  }

  return (
    <>
      <SectionTitle title={t("money.fixed.title")} />
      <Card flush>
        {fixed.map(({ id, description: title, amountCents, nextDate }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={t("money.fixed.next", {
              amount: formatMoney(amountCents),
              date: dayAndMonth(nextDate),
            })}
            action={
              <Button
                small
                variant="text"
                color="danger"
                title={t("money.fixed.stop")}
                label={t("money.fixed.stopOne", { title })}
                onPress={() => void stop(id, title)}
              />
            }
          />
        ))}
      </Card>
    </>
  );
}
