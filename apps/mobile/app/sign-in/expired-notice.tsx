import { useMemo, useState } from "react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/component/button";
import { Sheet } from "@/component/sheet";
import { Text } from "@/component/text";
import { requestCode, type Sending } from "@/data/sign-in";
import { useStatus } from "@/data/status";
import { CodeForm } from "./code-form";
import { useServerCall } from "./use-server-call";

/** When the server no longer takes the token, the app stays usable under a way back in. */
export function ExpiredNotice({ children }: { children: ReactNode }) {
  const contact = useStatus(({ account }) => (account?.expired ? account.contact : null));
  const insets = useSafeAreaInsets();
  const below = useMemo(() => (contact ? { ...insets, top: 0 } : insets), [contact, insets]);
  return (
    <View className="flex-1">
      {!!contact && <SignInAgain contact={contact} top={insets.top} />}
      <SafeAreaInsetsContext value={below}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

function SignInAgain({ contact, top }: { contact: string; top: number }) {
  const { t } = useTranslation();
  const onlineOnly = useStatus((status) => status.onlineOnly);
  const [sending, setSending] = useState<Sending | null>(null);
  const send = useServerCall(() => requestCode(contact).then(setSending));
  return (
    <View className="bg-warn-soft" style={{ paddingTop: top }}>
      <View className="flex-row items-center gap-3 px-4 py-2">
        <Text role="alert" variant="caption" color="ink" className="flex-1">
          {send.problem ?? t(onlineOnly ? "signIn.errors.signed_out" : "signIn.expired.text")}
        </Text>
        <Button small title={t("signIn.expired.action")} loading={send.busy} onPress={send.run} />
      </View>
      <Sheet visible={!!sending} title={t("signIn.codeTitle")} onClose={() => setSending(null)}>
        <CodeForm contact={contact} sending={sending ?? "sentTo"} />
      </Sheet>
    </View>
  );
}
