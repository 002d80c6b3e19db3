import { zodResolver } from "@hookform/resolvers/zod";
import { chargeableView, extraChargeIdOf, formatMoney, parseMoney, splitCents } from "@pelada/core";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { Chip, ChipRow, ChoiceChips } from "@/component/chip";
import { ListRow } from "@/component/list-row";
import { SectionTitle } from "@/component/section-title";
import { Sheet } from "@/component/sheet";
import { Text } from "@/component/text";
import { showToast } from "@/component/toast";
import { useFormDraft } from "@/data/form-draft";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { dayAndMonth } from "@/locales/dates";
import { nameOf } from "@/locales/names";
import { newId } from "@/services/ids";
import { linesUnder } from "./charge-text";
import { AmountField, DayField, DescriptionField } from "./entry-fields";
import { entryForm } from "./forms";

const WAYS = ["each", "split"] as const;

const fields = entryForm
  .extend({ way: z.enum(WAYS), ids: z.array(z.string()) })
  .refine(({ way, ids, amountCents }) => way === "each" || amountCents >= ids.length, {
    path: ["amountCents"],
    error: "money.charge.tooLittle",
  });

const partsOf = (way: (typeof WAYS)[number], cents: number, people: number) =>
  way === "split" ? splitCents(cents, people) : Array<number>(people).fill(cents);

type Props = { groupId: string; today: string; onClose: () => void };

export function NewChargeSheet({ groupId, today, onClose }: Props) {
  const { t } = useTranslation();
  const { people, games } = useView(chargeableView, groupId);
  // One key for the whole visit, so that a double tap cannot charge twice.
  const [key] = useState(newId);
  const form = useForm({
    resolver: zodResolver(fields),
    defaultValues: { description: "", amountCents: "", date: today, way: "each" as const, ids: [] },
  });
  const { control, handleSubmit, formState, setValue } = form;
  useFormDraft(`charge/${groupId}`, form);
  const [way, ids, typed] = useWatch({ control, name: ["way", "ids", "amountCents"] });
  const choose = (chosen: string[]) => setValue("ids", chosen, { shouldDirty: true });
  const chosen = people.map(({ person }) => person.id).filter((id) => ids.includes(id));
  const parts = partsOf(way, parseMoney(typed) ?? 0, chosen.length);
  const total = parts.reduce((sum, cents) => sum + cents, 0);

  const save = handleSubmit(({ description, date }) => {
    const charged = chosen.map((membershipId, index) => ({
      membershipId,
      cents: parts[index] ?? 0,
    }));
    if (!act("addCharges", { groupId, key, description, date, people: charged })) return;
    const chargeIds = chosen.map((id) => extraChargeIdOf(key, id));
    showToast({
      tone: "success",
      text: t("money.charge.added", { count: chosen.length }),
      action: {
        label: t("common.undo"),
        onPress: () => act("cancelCharges", { groupId, chargeIds }),
      },
    });
    onClose();
  });

  const roster = people.map(({ person }) => person).filter(({ active }) => active);
  const shortcuts = [
    ...games.map(({ id, date, playerIds }) => ({
      id,
      label: t("money.charge.played", { date: dayAndMonth(date) }),
      ids: playerIds,
    })),
    { id: "all", label: t("money.charge.everyone"), ids: roster.map(({ id }) => id) },
  ];

  return (
    <Sheet
      title={t("money.charge.add")}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          disabled={chosen.length === 0}
          title={
            chosen.length === 0
              ? t("money.charge.pickSomeone")
              : t("money.charge.save", { count: chosen.length, amount: formatMoney(total) })
          }
          onPress={() => void save()}
        />
      }
    >
      <DescriptionField
        control={control}
        name="description"
        placeholder={t("money.charge.example")}
      />
      <AmountField control={control} name="amountCents" />
      <ChoiceChips
        wrap
        hideLabel
        label={t("money.charge.way")}
        value={way}
        onChange={(value) => setValue("way", value, { shouldDirty: true })}
        options={WAYS.map((value) => ({ value, label: t(`money.charge.ways.${value}`) }))}
      />
      <DayField control={control} name="date" today={today} />
      <SectionTitle title={t("money.charge.who")} />
      <ChipRow>
        {shortcuts.map((shortcut) => {
          const selected = [...shortcut.ids].sort().join() === [...chosen].sort().join();
          return (
            <Chip
              key={shortcut.id}
              label={shortcut.label}
              selected={selected}
              onPress={() => choose(selected ? [] : shortcut.ids)}
            />
          );
        })}
      </ChipRow>
      <Card flush>
        {people.map((row) => {
          const { id } = row.person;
          const cents = parts[chosen.indexOf(id)];
          return (
            <ListRow
              key={id}
              title={nameOf(row.person)}
              subtitle={linesUnder(row)}
              checked={chosen.includes(id)}
              right={!!cents && <Text variant="label">{formatMoney(cents)}</Text>}
              onPress={() =>
                choose(ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id])
              }
            />
          );
        })}
      </Card>
    </Sheet>
  );
}
