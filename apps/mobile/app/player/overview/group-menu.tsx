import { archiveFeeView, formatMoney, hasRank, isAdmin, roomInPlanView } from "@pelada/core";
import type { Group, Membership } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { askToConfirm } from "@/component/dialog";
import { IconButton } from "@/component/icon-button";
import { ListRow } from "@/component/list-row";
import { Sheet } from "@/component/sheet";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { readView } from "@/data/views";
import { linksThatEnd } from "../links/links-that-end";
import { HandOver } from "../people/hand-over";
import { useOpenGroups } from "@/app/shared/people/use-open-groups";

export function GroupMenu({ group, me }: { group: Group; me: Membership }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openGroups = useOpenGroups();
  const [page, setPage] = useState<"menu" | "handOver" | null>(null);
  const groupId = group.id;
  const owner = hasRank(me, "owner");
  const close = () => setPage(null);

  const ask = (what: "replaceLink" | "archive" | "leave", then: () => void, warning = "") => {
    close();
    void askToConfirm({
      title: t(`people.menu.${what}.question`),
      text: `${t(`people.menu.${what}.text`)} ${warning}`.trim(),
      confirm: t(`people.menu.${what}.action`),
      danger: true,
    }).then((confirmed) => confirmed && then());
  };
  const replaceLink = () =>
    ask("replaceLink", () => {
      if (act("replaceInviteLink", { groupId })) showToast({ text: t("people.menu.linkReplaced") });
    });
  const archive = () => {
    const feeSeenCents = readView(archiveFeeView, groupId);
    const fee = feeSeenCents
      ? t("people.menu.keeperFee", { amount: formatMoney(feeSeenCents) })
      : "";
    ask("archive", () => act("archiveGroup", { groupId, archived: true, feeSeenCents }), fee);
  };
  const leave = () =>
    ask("leave", () => act("leaveGroup", { groupId }) && openGroups(), linksThatEnd(me));
  const open = (screen: "Schedule" | "EditGroup" | "PlayingDays") => () => {
    close();
    navigation.navigate(screen, { groupId });
  };
  const reopen = () => {
    close();
    if (readView(roomInPlanView)) act("archiveGroup", { groupId, archived: false });
    else navigation.navigate("Paywall");
  };

  const live = !group.archived;
  const handingOver = page === "handOver" && owner;
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={t("people.menu.title")}
        onPress={() => setPage("menu")}
      />
      <Sheet
        flush
        visible={page !== null}
        title={t(handingOver ? "people.handOver.title" : "people.menu.title")}
        onClose={close}
      >
        {handingOver ? (
          <HandOver group={group} />
        ) : (
          <>
            <ListRow
              icon="calendar-outline"
              title={t("people.schedule")}
              onPress={open("Schedule")}
            />
            {live && owner && (
              <ListRow
                icon="create-outline"
                title={t("people.form.edit")}
                onPress={open("EditGroup")}
              />
            )}
            {live && owner && (
              <ListRow
                icon="repeat"
                title={t("schedule.days.title")}
                onPress={open("PlayingDays")}
              />
            )}
            {live && isAdmin(me) && (
              <ListRow
                icon="link"
                title={t("people.menu.replaceLink.action")}
                onPress={replaceLink}
              />
            )}
            {live && owner && (
              <ListRow
                icon="swap-horizontal"
                title={t("people.handOver.title")}
                subtitle={t(
                  group.heirId ? "people.handOver.pending" : "people.handOver.beforeLeaving",
                )}
                onPress={() => setPage("handOver")}
              />
            )}
            {owner && (
              <ListRow
                icon="archive-outline"
                title={t(live ? "people.menu.archive.action" : "people.reopen")}
                onPress={live ? archive : reopen}
              />
            )}
            {!owner && (
              <ListRow
                icon="exit-outline"
                color="danger"
                title={t("people.menu.leave.action")}
                onPress={leave}
              />
            )}
          </>
        )}
      </Sheet>
    </>
  );
}
