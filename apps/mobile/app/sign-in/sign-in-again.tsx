import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { Sheet } from "@/component/sheet";
import { Strip } from "@/component/strip";
import { requestCode, type Sending } from "@/data/sign-in";
import { useStatus } from "@/data/status";
import { CodeForm } from "./code-form";
import { useServerCall } from "./use-server-call";

/** The way back in, when the server no longer takes the token. */
export function SignInAgain({ contact }: { contact: string }) {
  const { t } = useTranslation();
  const onlineOnly = useStatus((status) => status.onlineOnly);
  const [sending, setSending] = useState<Sending | null>(null);
  const send = useServerCall(() => requestCode(contact).then(setSending));
  return (
    <>
      <Strip
        text={send.problem ?? t(onlineOnly ? "signIn.errors.signed_out" : "signIn.expired.text")}
      >
        <Button small title={t("signIn.expired.action")} loading={send.busy} onPress={send.run} />
      </Strip>
      <Sheet visible={!!sending} title={t("signIn.codeTitle")} onClose={() => setSending(null)}>
        <CodeForm contact={contact} sending={sending ?? "sentTo"} />
      </Sheet>
    </>
  );
}
