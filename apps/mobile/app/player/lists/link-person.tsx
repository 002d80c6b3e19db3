import { linkChoicesView, localDate } from "@pelada/core";
import type { Membership } from "@pelada/core";
import { t } from "i18next";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { askToConfirm } from "@/component/dialog";
import { Text } from "@/component/text";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { dayAndMonth } from "@/locales/dates";
import { bothNamesOf, nameOf } from "@/locales/names";
import { NameSheet } from "./name-sheet";
import { PersonPicker } from "./person-picker";
import { whoIs } from "./who-is";

/** False if the admin thinks better of it. */
export async function askToLink(named: Membership, member: Membership): Promise<boolean> {
  const names = { name: nameOf(named), member: bothNamesOf(member) };
  const sure = await askToConfirm({
    title: t("lists.link.sure"),
    text: t("lists.link.sureText", names),
    confirm: t("lists.link.confirm"),
  });
  const link = { groupId: named.groupId, membershipId: named.id, memberId: member.id };
  if (sure && act("linkPerson", link)) {
    showToast({ text: t("lists.link.done", names), tone: "success" });
  }
  return sure;
}

/** Works from either end: a name picks its account, or a member picks the name they went by. */
export function LinkPerson({ groupId, membershipId }: { groupId: string; membershipId: string }) {
  const { t } = useTranslation();
  const view = useView(linkChoicesView, groupId, membershipId);
  const [sheet, setSheet] = useState<"link" | "rename" | null>(null);
  if (!view) return null;
  const { person, choices, zone } = view;
  const end = person.kind === "member" ? "fromMember" : "fromName";
  if (end === "fromMember" && choices.length === 0) return null;
  const close = () => setSheet(null);

  const link = async (other: Membership) => {
    const [named, member] = end === "fromMember" ? [other, person] : [person, other];
    if (await askToLink(named, member)) close();
  };

  return (
    <>
      <Button
        variant="outline"
        icon="link"
        title={t(`lists.link.${end}`)}
        onPress={() => setSheet("link")}
      />
      {end === "fromName" && (
        <Button
          variant="text"
          icon="pencil"
          title={t("lists.rename")}
          onPress={() => setSheet("rename")}
        />
      )}
      {sheet === "link" && (
        <PersonPicker
          title={t("lists.whoIs", { name: nameOf(person) })}
          subtitle={t("lists.link.text")}
          options={choices}
          describe={({ person: other, host }) =>
            other.kind === "guest"
              ? `${whoIs(other, host) ?? ""} · ${dayAndMonth(localDate(other.joinedAt, zone))}`
              : whoIs(other)
          }
          onPick={({ person: other }) => void link(other)}
          onClose={close}
        >
          {end === "fromName" && (
            <Text variant="caption" className="px-4 pb-2">
              {t("lists.link.mustJoin")}
            </Text>
          )}
        </PersonPicker>
      )}
      {sheet === "rename" && (
        <NameSheet
          title={t("lists.rename")}
          name={person.name ?? ""}
          action={t("common.save")}
          onSave={(name) => act("renamePerson", { groupId, membershipId, name })}
          onClose={close}
        />
      )}
    </>
  );
}
