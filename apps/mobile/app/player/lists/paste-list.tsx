import { keepsListsView, MAX_LIST_PEOPLE, pastedOps, pastePreview } from "@pelada/core";
import type { Clarified, Preview, Reconciled } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import type { StaticScreenProps } from "@react-navigation/native";
import { getStringAsync } from "expo-clipboard";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { Field } from "@/component/field";
import { Header } from "@/component/header";
import { Screen } from "@/component/screen";
import { Text } from "@/component/text";
import { showToast } from "@/component/toast";
import { useDiscardGuard } from "@/component/use-discard-guard";
import { act } from "@/data/ops";
import { readView, useView } from "@/data/views";
import { NoGroup } from "../people/no-group";
import { SyncBadge } from "@/app/shared/sync/sync-badge";
import { useDraft } from "@/data/drafts";
import { PastePreview } from "./paste-preview";

type Params = { groupId: string; sessionId?: string };

/** With a game, the list answers for people; without one, it only brings them into the group. */
export function PasteListScreen({ route: { params } }: StaticScreenProps<Params>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groupId, sessionId } = params;
  const allowed = useView(keepsListsView, groupId);
  const [text, setText] = useDraft(`paste/${sessionId ?? groupId}`, "");
  const [error, setError] = useState<string>();
  // Read once, so that what the admin accepts is what they were shown.
  const [preview, setPreview] = useState<Preview | null>(null);
  const allowLeaving = useDiscardGuard(text.trim() !== "");
  if (!allowed) return <NoGroup />;

  const read = (pasted: string, clarified?: Clarified) => {
    const found = readView(pastePreview, pasted, groupId, sessionId, clarified);
    if (found.entries.length > 0 || clarified) setPreview(found);
    else
      setError(t(`lists.paste.errors.${found.refused ?? "no_names"}`, { limit: MAX_LIST_PEOPLE }));
  };
  const fromClipboard = async () => {
    const copied = await getStringAsync().catch(() => "");
    if (!copied.trim()) {
      setError(t("lists.paste.errors.clipboard"));
      return;
    }
    setText(copied);
    read(copied);
  };
  const leave = () => {
    allowLeaving();
    navigation.goBack();
  };
  const header = (
    <Header
      title={t(sessionId ? "lists.paste.title" : "lists.paste.roster")}
      onBack={preview ? () => setPreview(null) : undefined}
      right={<SyncBadge />}
    />
  );

  if (preview) {
    const accept = (reconciled: Reconciled) => {
      if (!pastedOps(reconciled, params).every(({ command, input }) => act(command, input))) return;
      showToast({ text: t("lists.paste.done"), tone: "success" });
      leave();
    };
    return (
      <Screen panes header={header}>
        <PastePreview
          preview={preview}
          onChange={setPreview}
          onClarify={(clarified) => read(text, clarified)}
          onAccept={accept}
          onClose={leave}
        />
      </Screen>
    );
  }
  const footer = text.trim() ? (
    <Button title={t("lists.paste.read")} onPress={() => read(text)} />
  ) : (
    <Button
      icon="clipboard-outline"
      title={t("lists.paste.fromClipboard")}
      onPress={() => void fromClipboard()}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <Text>{t(sessionId ? "lists.paste.text" : "lists.paste.rosterText")}</Text>
      <Field
        multiline
        numberOfLines={8}
        label={t("lists.paste.field")}
        placeholder={t(sessionId ? "lists.paste.example" : "lists.paste.rosterExample")}
        hint={t("lists.paste.hint")}
        error={error}
        autoCorrect={false}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
      />
    </Screen>
  );
}
