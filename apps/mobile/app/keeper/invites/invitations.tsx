import { keeperInvitations, ownKeeperProfile } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { EmptyState } from "@/component/empty-state";
import { SectionTitle } from "@/component/section-title";
import { useView } from "@/data/views";
import { BookingList } from "../booking-list";
import { KeeperScreen } from "../keeper-screen";
import { changeKeeperProfile } from "../profile/change-profile";
import { NoProfile } from "../profile/no-profile";
import { InvitationCard } from "./invitation-card";

export function InvitationsScreen() {
  const { t } = useTranslation();
  const profile = useView(ownKeeperProfile);
  const { waiting, past } = useView(keeperInvitations);
  const resume = {
    label: t("keepers.invites.resume"),
    onPress: () => changeKeeperProfile({ paused: false }),
  };
  return (
    <KeeperScreen title={t("keepers.invites.title")}>
      {!profile && <NoProfile />}
      {profile?.paused && <Banner tone="warn" text={t("keepers.invites.paused")} action={resume} />}
      {waiting.map((detail) => (
        <InvitationCard key={detail.invite.id} detail={detail} />
      ))}
      {profile && waiting.length === 0 && (
        <EmptyState
          picture={past.length === 0 ? "keeper" : undefined}
          title={t("keepers.invites.none")}
          text={t("keepers.invites.noneText", { city: profile.city })}
        />
      )}
      {past.length > 0 && (
        <>
          <SectionTitle title={t("keepers.invites.past")} />
          <BookingList details={past} />
        </>
      )}
    </KeeperScreen>
  );
}
