import { formatPhone, parseContact } from "@pelada/core";
import type { Contact } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CodeForm } from "@/app/sign-in/code-form";
import { ContactField } from "@/app/sign-in/contact-field";
import { useServerCall } from "@/app/sign-in/use-server-call";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { askToConfirm } from "@/component/dialog";
import { Header } from "@/component/header";
import { Screen } from "@/component/screen";
import { Text } from "@/component/text";
import { showToast } from "@/component/toast";
import { removeContact, setContact, useContacts } from "@/data/contacts";
import { useDraft } from "@/data/drafts";
import { requestCode, useChannels, type Sending } from "@/data/sign-in";

type Channel = Contact["channel"];

function NewContact({ channel, onDone }: { channel: Channel; onDone: () => void }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const [mistyped, setMistyped] = useState(false);
  // A browser may reload the page while its owner reads the message.
  const [sent, setSent] = useDraft<{ to: string; how: Sending } | null>("contacts/sent", null);
  const send = useServerCall(async (to: string) => setSent({ to, how: await requestCode(to) }));

  function askForCode() {
    const contact = parseContact(typed);
    setMistyped(contact?.channel !== channel);
    if (contact?.channel === channel) send.run(contact.address);
  }
  function close() {
    setSent(null);
    onDone();
  }
  async function confirm(code: string) {
    await setContact(sent?.to ?? "", code);
    showToast({ text: t(`settings.contacts.${channel}.saved`), tone: "success" });
    close();
  }

  return (
    <View className="gap-3">
      {sent ? (
        <CodeForm
          contact={sent.to}
          sending={sent.how}
          purpose={{ title: t("settings.contacts.confirm"), run: confirm }}
        />
      ) : (
        <>
          <ContactField
            autoFocus
            channel={channel}
            mistyped={mistyped}
            hint={t("settings.contacts.byCode")}
            value={typed}
            onChangeText={(text) => {
              setTyped(text);
              setMistyped(false);
            }}
            onSubmitEditing={askForCode}
          />
          {!!send.problem && <Banner tone="error" text={send.problem} />}
          <Button title={t("signIn.getCode")} loading={send.busy} onPress={askForCode} />
        </>
      )}
      <Button variant="text" title={t("common.cancel")} onPress={close} />
    </View>
  );
}

interface CardProps {
  channel: Channel;
  address: string | null;
  removable: boolean;
  onChange?: () => void;
}

function ContactCard({ channel, address, removable, onChange }: CardProps) {
  const { t } = useTranslation();
  const remove = useServerCall(() => removeContact(channel));

  async function askToRemove() {
    const confirmed = await askToConfirm({
      title: t("settings.contacts.removeAsk", { contact: formatPhone(address ?? "") }),
      text: t("settings.contacts.removeText"),
      confirm: t("settings.contacts.remove"),
      danger: true,
    });
    if (confirmed) remove.run();
  }

  return (
    <Card>
      <Text variant="strong">{address ? formatPhone(address) : t(`signIn.${channel}.tab`)}</Text>
      <Text variant="caption" color="muted">
        {t(`settings.contacts.${channel}.use`)}
      </Text>
      {!!remove.problem && <Banner tone="error" text={remove.problem} />}
      <View className="flex-row flex-wrap gap-2">
        {onChange && (
          <Button
            className="grow"
            variant={address ? "outline" : undefined}
            title={t(`settings.contacts.${channel}.${address ? "change" : "add"}`)}
            onPress={onChange}
          />
        )}
        {removable && (
          <Button
            variant="text"
            color="danger"
            title={t("settings.contacts.remove")}
            loading={remove.busy}
            onPress={() => void askToRemove()}
          />
        )}
      </View>
    </Card>
  );
}

export function ContactsScreen() {
  const { t } = useTranslation();
  const { data: contacts, isError, isFetching, refetch } = useContacts();
  const channels = useChannels();
  const [changing, setChanging] = useDraft<Channel | null>("contacts/changing", null);

  function content() {
    if (changing) {
      return (
        <Card>
          <NewContact channel={changing} onDone={() => setChanging(null)} />
        </Card>
      );
    }
    if (!contacts) {
      return (
        <>
          {isError && <Banner tone="error" text={t("signIn.errors.unreachable")} />}
          <Button
            variant="text"
            title={t("common.retry")}
            loading={isFetching}
            onPress={() => void refetch()}
          />
        </>
      );
    }
    const shown = (["sms", "email"] as const).filter((c) => contacts[c] ?? channels.includes(c));
    return (
      <>
        <Text color="muted">{t("settings.contacts.intro")}</Text>
        {shown.map((channel) => (
          <ContactCard
            key={channel}
            channel={channel}
            address={contacts[channel]}
            removable={!!contacts.sms && !!contacts.email}
            onChange={channels.includes(channel) ? () => setChanging(channel) : undefined}
          />
        ))}
      </>
    );
  }

  return <Screen header={<Header title={t("settings.contacts.title")} />}>{content()}</Screen>;
}
