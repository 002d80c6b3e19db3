import { formatPhone, parseSignInCode } from "@pelada/core/signed-out";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Field } from "@/component/field";
import { Text } from "@/component/text";
import { signIn } from "@/data/account";
import { requestCode, type Sending } from "@/data/sign-in";
import { useServerCall } from "./use-server-call";

interface Props {
  contact: string;
  sending: Sending;
  dark?: boolean;
  /** What the code is for, if not signing in. */
  purpose?: { title: string; run(code: string): Promise<void> };
}

/** Goes on as soon as six digits are there, typed, pasted or filled in by the phone. */
export function CodeForm({ contact, sending, dark, purpose }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const [incomplete, setIncomplete] = useState(false);
  const [resent, setResent] = useState<Sending | null>(null);
  const verify = useServerCall((code: string) => purpose?.run(code) ?? signIn(contact, code));
  const resend = useServerCall(async () => {
    setResent(null);
    setResent(await requestCode(contact));
    verify.reset();
    setTyped("");
  });

  function submit(text: string) {
    const code = parseSignInCode(text);
    setIncomplete(!code);
    if (code && !verify.busy) verify.run(code);
  }

  return (
    <View className="gap-4">
      <Text color={dark ? "mist" : "muted"}>
        {t(`signIn.${resent ?? sending}`, { contact: formatPhone(contact) })}
      </Text>
      <Field
        autoFocus
        dark={dark}
        label={t("signIn.code")}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        placeholder="000000"
        error={incomplete ? t("signIn.errors.incomplete") : verify.problem}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setIncomplete(false);
          if (parseSignInCode(text)) submit(text);
        }}
        onSubmitEditing={() => submit(typed)}
      />
      {!!resend.problem && <Banner tone="error" text={resend.problem} />}
      {resent === "sentTo" && <Banner tone="success" text={t("signIn.resent")} />}
      <Button
        title={purpose?.title ?? t("signIn.enter")}
        loading={verify.busy}
        onPress={() => submit(typed)}
      />
      <Button
        variant="text"
        color={dark ? "sky" : "primary"}
        title={t("signIn.resend")}
        loading={resend.busy}
        onPress={resend.run}
        className="-mt-2"
      />
    </View>
  );
}
