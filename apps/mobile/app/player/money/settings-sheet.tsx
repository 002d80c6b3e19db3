import { zodResolver } from "@hookform/resolvers/zod";
import { entryFields, moneyText, parseMoney, type Books } from "@pelada/core";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { typed, unlessEmpty } from "@/app/shared/input/typed";
import { Button } from "@/component/button";
import { Sheet } from "@/component/sheet";
import { SwitchRow } from "@/component/switch-row";
import { useFormDraft } from "@/data/form-draft";
import { act } from "@/data/ops";
import { AmountField } from "./entry-fields";

/** A zero is as good as an empty field. */
const readAmount = (text: string) => unlessEmpty(parseMoney)(/^[\s0,.]*$/.test(text) ? "" : text);
const amount = typed(entryFields.shape.amountCents.nullable(), "money.entry.badAmount", readAmount);
const fields = z.object({ opening: amount, inDebt: z.boolean(), fine: amount, open: z.boolean() });

export function SettingsSheet({ books, onClose }: { books: Books; onClose: () => void }) {
  const { t } = useTranslation();
  const textOf = (cents: number | null) => (cents ? moneyText(Math.abs(cents)) : "");
  const form = useForm({
    resolver: zodResolver(fields),
    defaultValues: {
      opening: textOf(books.openingCents),
      inDebt: books.openingCents < 0,
      fine: textOf(books.fineCents),
      open: books.open,
    },
  });
  const { control, handleSubmit, formState } = form;
  const { dirtyFields: changed, isDirty } = formState;
  useFormDraft(`books/${books.id}`, form);

  const save = handleSubmit(({ opening, inDebt, fine, open }) => {
    const openingCents = opening && inDebt ? -opening : (opening ?? 0);
    const changes = {
      ...((changed.opening || changed.inDebt) && { openingCents }),
      ...(changed.fine && { fineCents: fine }),
      ...(changed.open && { open }),
    };
    if (!isDirty || act("editBooks", { groupId: books.id, changes })) onClose();
  });

  const toggle = (name: "inDebt" | "open", hint?: string) => (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange } }) => (
        <SwitchRow label={t(`money.settings.${name}`)} {...{ hint, value, onChange }} />
      )}
    />
  );

  return (
    <Sheet
      title={t("money.settings.title")}
      dirty={isDirty}
      onClose={onClose}
      footer={<Button title={t("common.save")} onPress={() => void save()} />}
    >
      <AmountField
        control={control}
        name="opening"
        label={t("money.settings.opening")}
        hint={t("money.settings.openingHint")}
      />
      {toggle("inDebt")}
      <AmountField
        control={control}
        name="fine"
        label={t("money.settings.fine")}
        hint={t("money.settings.fineHint")}
      />
      {toggle("open", t("money.settings.openHint"))}
    </Sheet>
  );
}
