import { hasRank, isAdmin, membersView, roomInPlanView } from "@pelada/core";
import type { Group, Membership } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar } from "@/component/avatar";
import { Banner } from "@/component/banner";
import { askToConfirm } from "@/component/dialog";
import { IconButton } from "@/component/icon-button";
import { ListRow } from "@/component/list-row";
import { Sheet } from "@/component/sheet";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { readView, useView } from "@/data/views";
import { nameOf } from "@/locales/names";
import { useOpenGroups } from "./use-open-groups";

export function GroupMenu({ group, me }: { group: Group; me: Membership }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openGroups = useOpenGroups();
  const [page, setPage] = useState<"menu" | "handOver" | null>(null);
  const groupId = group.id;
  const owner = hasRank(me, "owner");
  const close = () => setPage(null);

  const afterAsking = (what: "replaceLink" | "archive" | "leave", then: () => void) => () => {
    close();
    void askToConfirm({
      title: t(`groups.menu.${what}.question`),
      text: t(`groups.menu.${what}.text`),
      confirm: t(`groups.menu.${what}.action`),
      danger: true,
    }).then((confirmed) => confirmed && then());
  };
  const replaceLink = afterAsking("replaceLink", () => {
    if (act("replaceInviteLink", { groupId })) showToast({ text: t("groups.menu.linkReplaced") });
  });
  const archive = afterAsking("archive", () => act("archiveGroup", { groupId, archived: true }));
  const leave = afterAsking("leave", () => act("leaveGroup", { groupId }) && openGroups());
  const open = (screen: "Schedule" | "EditGroup") => () => {
    close();
    navigation.navigate(screen, { groupId });
  };
  const reopen = () => {
    close();
    if (readView(roomInPlanView)) act("archiveGroup", { groupId, archived: false });
    else navigation.navigate("Paywall");
  };

  const live = !group.archived;
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={t("groups.menu.title")}
        onPress={() => setPage("menu")}
      />
      <Sheet
        flush
        visible={page !== null}
        title={t(page === "handOver" ? "groups.handOver.title" : "groups.menu.title")}
        onClose={close}
      >
        {page === "handOver" ? (
          <HandOver group={group} />
        ) : (
          <>
            <ListRow
              icon="calendar-outline"
              title={t("groups.schedule")}
              onPress={open("Schedule")}
            />
            {live && owner && (
              <ListRow
                icon="create-outline"
                title={t("groups.form.edit")}
                onPress={open("EditGroup")}
              />
            )}
            {live && isAdmin(me) && (
              <ListRow
                icon="link"
                title={t("groups.menu.replaceLink.action")}
                onPress={replaceLink}
              />
            )}
            {live && owner && (
              <ListRow
                icon="swap-horizontal"
                title={t("groups.handOver.title")}
                subtitle={t(
                  group.heirId ? "groups.handOver.pending" : "groups.handOver.beforeLeaving",
                )}
                onPress={() => setPage("handOver")}
              />
            )}
            {owner && (
              <ListRow
                icon="archive-outline"
                title={t(live ? "groups.menu.archive.action" : "groups.reopen")}
                onPress={live ? archive : reopen}
              />
            )}
            {!owner && (
              <ListRow
                icon="exit-outline"
                color="danger"
                title={t("groups.menu.leave.action")}
                onPress={leave}
              />
            )}
          </>
        )}
      </Sheet>
    </>
  );
}

function HandOver({ group: { id: groupId, heirId } }: { group: Group }) {
  const { t } = useTranslation();
  const candidates = useView(membersView, groupId).members.filter(
    ({ kind, role }) => kind === "member" && role !== "owner",
  );

  async function offer(person: Membership) {
    const confirmed = await askToConfirm({
      title: t("groups.handOver.question", { name: nameOf(person) }),
      text: t("groups.handOver.text"),
      confirm: t("groups.handOver.offer"),
    });
    if (confirmed) act("offerGroup", { groupId, membershipId: person.id });
  }

  const heir = candidates.find(({ id }) => id === heirId);
  return (
    <>
      <View className="px-4 pb-3">
        {heir ? (
          <Banner
            icon="time"
            text={t("groups.handOver.waitingFor", { name: nameOf(heir) })}
            action={{
              label: t("groups.handOver.withdraw"),
              onPress: () => act("offerGroup", { groupId, membershipId: null }),
            }}
          />
        ) : (
          <Banner
            text={t(candidates.length ? "groups.handOver.choose" : "groups.handOver.nobody")}
          />
        )}
      </View>
      {!heir &&
        candidates.map((person) => (
          <ListRow
            key={person.id}
            left={<Avatar name={nameOf(person)} />}
            title={nameOf(person)}
            subtitle={t(`members.roles.${person.role}`)}
            onPress={() => void offer(person)}
          />
        ))}
    </>
  );
}
