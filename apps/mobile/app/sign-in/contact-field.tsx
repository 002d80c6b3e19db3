import type { Contact } from "@pelada/core";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { Field } from "@/component/field";

const INPUTS = {
  sms: { icon: "call-outline", inputMode: "tel", autoComplete: "tel" },
  email: { icon: "mail-outline", inputMode: "email", autoComplete: "email" },
} as const;

type Props = Omit<ComponentProps<typeof Field>, "label"> & {
  channel: Contact["channel"];
  mistyped: boolean;
};

export function ContactField({ channel, mistyped, ...field }: Props) {
  const { t } = useTranslation();
  return (
    <Field
      {...INPUTS[channel]}
      label={t(`signIn.${channel}.label`)}
      placeholder={t(`signIn.${channel}.placeholder`)}
      error={mistyped ? t(`signIn.${channel}.invalid`) : undefined}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      maxLength={300}
      {...field}
    />
  );
}
