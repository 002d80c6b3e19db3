import { parseContact } from "@pelada/core/signed-out";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Screen } from "@/component/screen";
import { Tabs } from "@/component/tabs";
import { Text } from "@/component/text";
import { useBackStep } from "@/component/use-back-step";
import { Wordmark } from "@/component/wordmark";
import { useDraft } from "@/data/drafts";
import { usePreferences } from "@/data/preferences";
import { requestCode, useChannels, type Sending } from "@/data/sign-in";
import { CodeForm } from "./code-form";
import { ContactField } from "./contact-field";
import { InviteCard } from "./invite-card";
import { useServerCall } from "./use-server-call";

export function SignIn() {
  const { t } = useTranslation();
  const invite = usePreferences((preferences) => preferences.invite);
  const channels = useChannels();
  const [chosen, setChosen] = useDraft<"sms" | "email">("sign-in/channel", "sms");
  const [typed, setTyped] = useDraft("sign-in/contact", { sms: "", email: "" });
  const [mistyped, setMistyped] = useState(false);
  const [sentTo, setSentTo] = useDraft<string | null>("sign-in/sent-to", null);
  const [sending, setSending] = useDraft<Sending>("sign-in/sending", "typeIt");
  function awaitCode(contact: string, how: Sending = "typeIt") {
    setSending(how);
    setSentTo(contact);
  }
  const send = useServerCall(async (contact: string) =>
    awaitCode(contact, await requestCode(contact)),
  );
  const channel = channels.includes(chosen) ? chosen : (channels[0] ?? chosen);
  useBackStep(sentTo !== null, () => setSentTo(null));

  const withContact = (next: (contact: string) => void) => () => {
    const contact = parseContact(typed[channel]);
    setMistyped(!contact);
    if (contact) next(contact.address);
  };
  const askForCode = withContact(send.run);

  return (
    <Screen ground="slate">
      <View className={`items-center ${invite ? "py-2" : "pb-4 pt-12"}`}>
        <Wordmark large />
      </View>
      {invite && !sentTo && <InviteCard code={invite.code} />}
      <View className="gap-4 pt-1">
        <Text role="heading" variant="headline" color="white">
          {t(sentTo ? "signIn.codeTitle" : "signIn.title")}
        </Text>
        {sentTo ? (
          <>
            <CodeForm dark contact={sentTo} sending={sending} />
            <Button
              variant="text"
              color="sky"
              title={t("signIn.change")}
              onPress={() => setSentTo(null)}
              className="-mt-3"
            />
          </>
        ) : (
          <>
            <Tabs
              dark
              tabs={channels.map((value) => ({ value, label: t(`signIn.${value}.tab`) }))}
              value={channel}
              onChange={(value) => {
                setChosen(value);
                setMistyped(false);
                send.reset();
              }}
            />
            <ContactField
              key={channel}
              dark
              channel={channel}
              mistyped={mistyped}
              hint={t("signIn.private")}
              value={typed[channel]}
              onChangeText={(text) => {
                setTyped({ ...typed, [channel]: text });
                setMistyped(false);
              }}
              onSubmitEditing={askForCode}
            />
            {!!send.problem && <Banner tone="error" text={send.problem} />}
            <Button
              title={t(send.problem ? "common.retry" : "signIn.getCode")}
              loading={send.busy}
              onPress={askForCode}
            />
            {/* An in-app browser closes while its owner reads the message. */}
            <Button
              variant="text"
              color="sky"
              title={t("signIn.haveCode")}
              onPress={withContact(awaitCode)}
              className="-mt-2"
            />
          </>
        )}
      </View>
    </Screen>
  );
}
