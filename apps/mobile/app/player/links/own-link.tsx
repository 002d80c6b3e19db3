import { personLinksView, personPathOf, secretIdFrom } from "@pelada/core";
import type { Group, Membership } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { askToConfirm } from "@/component/dialog";
import { Text } from "@/component/text";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { nameOf } from "@/locales/names";
import { newId } from "@/services/ids";
import { serverAddress } from "@/services/server-address";
import { shareText } from "@/services/sharing";

/** For an admin: how a member with no account answers by link. */
export function OwnLink({ group, person }: { group: Group; person: Membership }) {
  const { t } = useTranslation();
  const { enabled, how, answerLinkId } = useView(personLinksView, person.id);
  if (!enabled || person.kind !== "nameOnly") return null;
  const who = { groupId: group.id, membershipId: person.id };
  const name = nameOf(person);

  function send() {
    const key = newId();
    if (!answerLinkId && !act("makeAnswerLink", { ...who, key })) return;
    const link = serverAddress + personPathOf("answer", answerLinkId ?? secretIdFrom(key));
    void shareText(t("links.personalText", { name, group: group.name, link }));
  }

  async function free() {
    const sure = await askToConfirm({
      title: t("links.free.title", { name }),
      text: t("links.free.text"),
      confirm: t("links.free.open"),
    });
    if (sure && act("freeName", who)) showToast({ text: t("links.free.done") });
  }

  const standing = how ? t(`links.how.${how}`) : answerLinkId && t("links.sentOnly");
  return (
    <Card>
      <Text variant="strong">{standing ?? t("links.title")}</Text>
      <Button
        small
        variant="outline"
        color="going"
        icon="logo-whatsapp"
        title={t("links.send")}
        onPress={send}
      />
      {!!standing && (
        <Button
          small
          variant="text"
          color="danger"
          title={t("links.free.open")}
          onPress={() => void free()}
        />
      )}
    </Card>
  );
}
