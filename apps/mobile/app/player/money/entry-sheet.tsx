import { zodResolver } from "@hookform/resolvers/zod";
import { moneyText } from "@pelada/core";
import type { Expense } from "@pelada/core";
import { Suspense, useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/component/button";
import { Sheet } from "@/component/sheet";
import { SwitchRow } from "@/component/switch-row";
import { showToast } from "@/component/toast";
import { useFormDraft } from "@/data/form-draft";
import { act } from "@/data/ops";
import { newId } from "@/services/ids";
import { AmountField, DayField, DescriptionField } from "./entry-fields";
import { entryForm } from "./forms";
import { UsualExpenses } from "./usual-expenses";

const fields = entryForm.extend({ monthly: z.boolean() });

type Props = {
  kind: "expense" | "income";
  groupId: string;
  today: string;
  /** The day that the form starts with. */
  date: string;
  onSaved?: (date: string) => void;
  onClose: () => void;
};

export function EntrySheet({ kind, groupId, today, date, onSaved, onClose }: Props) {
  const { t } = useTranslation();
  // One id for the whole visit, so that a double tap cannot add two.
  const [id] = useState(newId);
  const form = useForm({
    resolver: zodResolver(fields),
    defaultValues: { description: "", amountCents: "", date, monthly: false },
  });
  const { control, handleSubmit, formState } = form;
  useFormDraft(`${kind}/${groupId}`, form);
  const save = handleSubmit(({ monthly, ...entry }) => {
    const saved =
      kind === "expense"
        ? act("addExpense", { groupId, expenseId: id, monthly, ...entry })
        : act("addIncome", { groupId, incomeId: id, ...entry });
    if (!saved) return;
    showToast({ text: t(`money.${kind}.added`), tone: "success" });
    onSaved?.(entry.date);
    onClose();
  });

  function repeat({ description, amountCents }: Expense) {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue("description", description, options);
    form.setValue("amountCents", moneyText(amountCents), options);
  }

  return (
    <Sheet
      title={t(`money.${kind}.add`)}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button title={t("common.save")} onPress={() => void save()} />}
    >
      {kind === "expense" && (
        <Suspense>
          <UsualExpenses groupId={groupId} date={date} onPick={repeat} />
        </Suspense>
      )}
      <DescriptionField
        control={control}
        name="description"
        placeholder={t(`money.${kind}.example`)}
      />
      <AmountField control={control} name="amountCents" />
      <DayField control={control} name="date" today={today} />
      {kind === "expense" && (
        <Controller
          control={control}
          name="monthly"
          render={({ field: { value, onChange } }) => (
            <SwitchRow label={t("money.fixed.repeat")} {...{ value, onChange }} />
          )}
        />
      )}
    </Sheet>
  );
}
