import { zodResolver } from "@hookform/resolvers/zod";
import { formatMoney, moneyText } from "@pelada/core";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { Sheet } from "@/component/sheet";
import { useFormDraft } from "@/data/form-draft";
import { AmountField } from "./entry-fields";
import { amountForm } from "./forms";

type Props = {
  title: string;
  subtitle: string;
  hint: string;
  /** The most that can be typed, which the field also starts with. */
  most?: number;
  children?: ReactNode;
  onSave: (cents: number) => void;
  onClose: () => void;
};

export function AmountSheet({ hint, most, children, onSave, ...sheet }: Props) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(amountForm),
    defaultValues: { amountCents: most ? moneyText(most) : "" },
  });
  const { control, handleSubmit, formState, setError } = form;
  useFormDraft(`amount/${sheet.title}/${sheet.subtitle}`, form);
  const save = handleSubmit(({ amountCents }) => {
    if (most && amountCents > most) {
      setError("amountCents", { message: t("money.entry.atMost", { amount: formatMoney(most) }) });
    } else onSave(amountCents);
  });
  return (
    <Sheet
      {...sheet}
      dirty={formState.isDirty}
      footer={<Button title={t("common.save")} onPress={() => void save()} />}
    >
      <AmountField control={control} name="amountCents" hint={hint} />
      {children}
    </Sheet>
  );
}
