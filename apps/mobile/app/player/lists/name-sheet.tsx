import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_NAME_LENGTH, personName } from "@pelada/core";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "@/component/button";
import { FormField } from "@/component/form-field";
import { Sheet } from "@/component/sheet";
import { useFormDraft } from "@/data/form-draft";

const fields = z.object({ name: personName });

type Props = {
  title: string;
  subtitle?: string;
  name?: string;
  action: string;
  /** Gives whether it was saved. */
  onSave: (name: string) => boolean;
  onClose: () => void;
  children?: ReactNode;
};

export function NameSheet({ name = "", action, onSave, onClose, children, ...titles }: Props) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(fields), defaultValues: { name } });
  useFormDraft(`name/${name}`, form);
  const save = () => void form.handleSubmit((values) => onSave(values.name) && onClose())();
  return (
    <Sheet
      {...titles}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button title={action} onPress={save} />}
    >
      <FormField
        autoFocus
        control={form.control}
        name="name"
        label={t("lists.name")}
        autoCapitalize="words"
        autoCorrect={false}
        explain={() => t("lists.badName", { limit: MAX_NAME_LENGTH })}
        onSubmitEditing={save}
      />
      {children}
    </Sheet>
  );
}
