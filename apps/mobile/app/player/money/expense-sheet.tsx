import { zodResolver } from "@hookform/resolvers/zod";
import { EXPENSE_DESCRIPTION_MAX, expenseFields, parseMoney } from "@pelada/core";
import { useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { DateField } from "@/component/date-field";
import { FormField } from "@/component/form-field";
import { Sheet } from "@/component/sheet";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { newId } from "@/services/ids";
import { typed } from "@/app/shared/input/typed";
import { useFormDraft } from "@/data/form-draft";

const expenseForm = expenseFields.extend({
  description: typed(expenseFields.shape.description, "money.expense.badDescription"),
  amountCents: typed(expenseFields.shape.amountCents, "money.expense.badAmount", parseMoney),
});

type Props = {
  groupId: string;
  today: string;
  /** The day that the form starts with. */
  date: string;
  onSaved: (date: string) => void;
  onClose: () => void;
};

export function ExpenseSheet({ groupId, today, date, onSaved, onClose }: Props) {
  const { t } = useTranslation();
  // One id for the whole visit, so that a double tap cannot add two.
  const [expenseId] = useState(newId);
  const form = useForm({
    resolver: zodResolver(expenseForm),
    defaultValues: { description: "", amountCents: "", date },
  });
  const { control, handleSubmit, formState } = form;
  useFormDraft(`expense/${groupId}`, form);
  const save = handleSubmit((fields) => {
    if (!act("addExpense", { groupId, expenseId, ...fields })) return;
    showToast({ text: t("money.expense.added"), tone: "success" });
    onSaved(fields.date);
    onClose();
  });

  return (
    <Sheet
      title={t("money.expense.add")}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button title={t("common.save")} onPress={() => void save()} />}
    >
      <FormField
        control={control}
        name="description"
        label={t("money.expense.description")}
        placeholder={t("money.expense.example")}
        maxLength={EXPENSE_DESCRIPTION_MAX}
      />
      <FormField
        control={control}
        name="amountCents"
        label={t("money.expense.amount")}
        prefix="R$"
        inputMode="decimal"
      />
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <DateField
            label={t("money.expense.date")}
            today={today}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Sheet>
  );
}
