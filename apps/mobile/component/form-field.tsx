import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Field, type FieldProps } from "./field";

type FormProps<Values extends FieldValues, Output> = Omit<FieldProps, "value" | "ref"> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Words for the schema's message, when that is not already a text key or a sentence. */
  explain?: (message: string) => string;
};

/** A `Field` bound to react-hook-form, which focuses it when it is the first one wrong. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  explain,
  onChangeText,
  onBlur,
  ...rest
}: FormProps<Values, Output>) {
  const { t, i18n } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur: touch },
    fieldState: { error },
  } = useController({ control, name });

  const inWords = (message: string | undefined) => {
    if (!message) return t("common.invalid");
    if (explain) return explain(message);
    return i18n.exists(message) ? t(message, { defaultValue: message }) : message;
  };

  return (
    <Field
      {...rest}
      ref={ref}
      value={value}
      error={error ? inWords(error.message) : rest.error}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        touch();
        onBlur?.(event);
      }}
    />
  );
}
