import { personLinksView, personPathOf, secretIdFrom } from "@pelada/core";
import type { Group, Membership } from "@pelada/core";
import { t } from "i18next";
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

export function sendOwnLink(group: Group, person: Membership): void {
  const key = newId();
  if (!act("makeAnswerLink", { groupId: group.id, membershipId: person.id, key })) return;
  const link = serverAddress + personPathOf("answer", secretIdFrom(key));
  void shareText(t("links.personalText", { name: nameOf(person), group: group.name, link }));
}

/** For an admin: how a member with no account answers by link. */
export function OwnLink({ group, person }: { group: Group; person: Membership }) {
  const { enabled, how, hasAnswerLink, hasLapsed } = useView(personLinksView, person.id);
  if (!enabled || person.kind !== "nameOnly") return null;
  const who = { groupId: group.id, membershipId: person.id };
  const name = nameOf(person);

  async function free() {
    const sure = await askToConfirm({
      title: t("links.free.title", { name }),
      text: t("links.free.text"),
      confirm: t("links.free.open"),
    });
    if (sure && act("freeName", who)) showToast({ text: t("links.free.done") });
  }

  const standing = how ? t(`links.how.${how}`) : hasAnswerLink && t("links.sentOnly");
  return (
    <Card>
      <Text variant="strong">
        {hasLapsed ? t("links.lapsed.own") : standing || t("links.title")}
      </Text>
      <Button
        small
        variant="outline"
        color="going"
        icon="logo-whatsapp"
        title={t("links.send")}
        onPress={() => sendOwnLink(group, person)}
      />
      {(!!standing || hasLapsed) && (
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
