import { hasRank, isAdmin, membersView } from "@pelada/core";
import type { Group, Membership } from "@pelada/core";
import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { ListRow } from "@/component/list-row";
import { Pane } from "@/component/screen";
import { SectionTitle } from "@/component/section-title";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { nameOf } from "@/locales/names";
import { shareInvite } from "../../people/invite-message";
import { GroupLinks } from "../../links/group-links";
import { LapsedLinks } from "../../links/lapsed-links";
import { ListedTwice } from "../../lists/listed-twice";
import { RosterActions } from "../../lists/roster-actions";
import { Takeovers } from "../../lists/takeovers";
import { MemberRow } from "./member-row";
import { MemberSheet } from "./member-sheet";
import { SelectMembers } from "./select-members";

export function MembersPane({ group, me }: { group: Group; me: Membership }) {
  const { t } = useTranslation();
  const { members, removed } = useView(membersView, group.id);
  const [openId, setOpenId] = useState<string | null>(null);
  const open = members.find(({ id }) => id === openId);
  const [selecting, setSelecting] = useState(false);
  const live = !group.archived;
  const canSelect = live && hasRank(me, "owner") && members.length > 1;
  if (selecting && canSelect) {
    return <SelectMembers members={members} me={me} onDone={() => setSelecting(false)} />;
  }

  return (
    <Pane scroll={false}>
      <FlashList
        data={members}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <MemberRow person={item} isMe={item.id === me.id} onOpen={setOpenId} />
        )}
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-3 pt-1">
            <SectionTitle
              title={t("members.count", { count: members.length })}
              right={
                live && (
                  <Button
                    small
                    icon="share-social"
                    title={t("members.sendInvite")}
                    onPress={() => shareInvite(group)}
                  />
                )
              }
            />
            <Takeovers groupId={group.id} />
            {live && isAdmin(me) && <LapsedLinks group={group} />}
            {live && isAdmin(me) && (
              <RosterActions groupId={group.id}>
                {canSelect && (
                  <Button
                    small
                    className="grow"
                    variant="outline"
                    icon="checkmark-done"
                    title={t("members.many.open")}
                    onPress={() => setSelecting(true)}
                  />
                )}
              </RosterActions>
            )}
            {live && isAdmin(me) && <GroupLinks groupId={group.id} onOpen={setOpenId} />}
            <ListedTwice groupId={group.id} />
          </View>
        }
        ListFooterComponent={
          <View className="pb-4">
            {live && isAdmin(me) && removed.length > 0 && <Removed people={removed} />}
          </View>
        }
      />
      {open && <MemberSheet group={group} me={me} person={open} onClose={() => setOpenId(null)} />}
    </Pane>
  );
}

function Removed({ people }: { people: Membership[] }) {
  const { t } = useTranslation();
  function allowBack(person: Membership) {
    const allowed = act("allowBack", { groupId: person.groupId, membershipId: person.id });
    if (allowed && person.kind === "member")
      showToast({ text: t("members.allowedBack", { name: nameOf(person) }) });
  }
  return (
    <>
      <View className="p-4">
        <SectionTitle title={t("members.removed")} />
      </View>
      {people.map((person) => (
        <ListRow
          key={person.id}
          title={nameOf(person)}
          action={
            <Button
              small
              variant="outline"
              title={t("members.allowBack")}
              label={`${t("members.allowBack")}: ${nameOf(person)}`}
              onPress={() => allowBack(person)}
            />
          }
        />
      ))}
    </>
  );
}
