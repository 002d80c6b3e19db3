import { formatPixKey, parsePixKey, pixKeyReadings } from "@pelada/core";
import { useController } from "react-hook-form";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";
import { Chip, ChipRow } from "@/component/chip";
import { FormField } from "@/component/form-field";

/** A form's rule for the field: the canonical key, or null when left empty. */
export const typedPixKey = z
  .string()
  .refine((text) => !text.trim() || parsePixKey(text), "people.pix.invalid")
  .refine((text) => parsePixKey(text) !== "ambiguous", "people.pix.ambiguous")
  .transform((text) => pixKeyReadings(text)[0]?.canonical ?? null);

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Eleven bare digits can be a CPF and a mobile. Choosing one rewrites them so that they cannot. */
export function PixKeyField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { t } = useTranslation();
  const { field } = useController(props);
  const readings = pixKeyReadings(field.value);
  const [key, other] = readings;
  const describe = ({ type, canonical }: NonNullable<typeof key>) =>
    `${t(`people.pix.types.${type}`)} ${formatPixKey(canonical)}`;

  return (
    <View className="gap-2">
      <FormField
        {...props}
        label={t("people.pix.label")}
        hint={other ? t("people.pix.ambiguous") : key ? describe(key) : t("people.pix.hint")}
        icon="key-outline"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={120}
      />
      {other && (
        <ChipRow wrap>
          {readings.map((reading) => (
            <Chip
              key={reading.type}
              tone="done"
              label={describe(reading)}
              onPress={() => field.onChange(formatPixKey(reading.canonical))}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
