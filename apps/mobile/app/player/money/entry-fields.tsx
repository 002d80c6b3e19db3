import { DESCRIPTION_MAX } from "@pelada/core";
import { Controller, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DateField } from "@/component/date-field";
import { FormField } from "@/component/form-field";

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function AmountField<Values extends FieldValues, Output>(
  props: Props<Values, Output> & { label?: string; hint?: string },
) {
  const { t } = useTranslation();
  return <FormField label={t("money.entry.amount")} prefix="R$" inputMode="decimal" {...props} />;
}

export function DescriptionField<Values extends FieldValues, Output>(
  props: Props<Values, Output> & { placeholder: string },
) {
  const { t } = useTranslation();
  return <FormField label={t("money.entry.description")} maxLength={DESCRIPTION_MAX} {...props} />;
}

export function DayField<Values extends FieldValues, Output>({
  today,
  ...bound
}: Props<Values, Output> & { today: string }) {
  const { t } = useTranslation();
  return (
    <Controller
      {...bound}
      render={({ field: { value, onChange } }) => (
        <DateField label={t("money.entry.date")} {...{ today, value, onChange }} />
      )}
    />
  );
}
