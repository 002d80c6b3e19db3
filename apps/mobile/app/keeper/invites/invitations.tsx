import { answeredInvites, keeperDuties, ownKeeperProfile } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { EmptyState } from "@/component/empty-state";
import { useView } from "@/data/views";
import { useClosedWithUnread } from "../../player/chat/use-unread";
import { BookingList, without } from "../../player/hire/booking-list";
import { KeeperScreen } from "../keeper-screen";
import { changeKeeperProfile } from "../profile/change-profile";
import { NoProfile } from "../profile/no-profile";
import { InvitationCard } from "./invitation-card";

export function InvitationsScreen() {
  const { t } = useTranslation();
  const profile = useView(ownKeeperProfile);
  const { waiting, toDo } = useView(keeperDuties);
  const past = useView(answeredInvites);
  const underWay = past.filter(({ invite }) => !invite.closed);
  const unread = useClosedWithUnread("keeper");
  const resume = {
    label: t("keepers.invites.resume"),
    onPress: () => changeKeeperProfile({ paused: false }),
  };
  const none = {
    title: t("keepers.invites.none"),
    text: profile?.paused ? "" : t("keepers.invites.noneText", { city: profile?.city }),
  };
  return (
    <KeeperScreen title={t("keepers.invites.title")}>
      {!profile && <NoProfile />}
      {profile?.paused && <Banner tone="warn" text={t("keepers.invites.paused")} action={resume} />}
      {waiting.map((detail) => (
        <InvitationCard key={detail.invite.id} detail={detail} />
      ))}
      <BookingList title={t("hire.tab.toDo")} details={toDo} />
      <BookingList title={t("hire.tab.unread")} details={unread} />
      {profile &&
        waiting.length + toDo.length === 0 &&
        (past.length === 0 ? (
          <EmptyState picture="keeper" {...none} />
        ) : (
          !profile.paused && <Banner {...none} />
        ))}
      <BookingList title={t("keepers.invites.underWay")} details={underWay} />
      <BookingList
        title={t("keepers.invites.past")}
        details={without(past, [...underWay, ...unread])}
      />
    </KeeperScreen>
  );
}
