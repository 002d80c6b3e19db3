import {
  answeredInvites,
  citiesOf,
  keeperDuties,
  ownKeeperProfile,
  pastChatsView,
} from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { EmptyState } from "@/component/empty-state";
import { useView } from "@/data/views";
import { useClosedWithUnread } from "@/app/shared/chat/use-unread";
import { BookingList, without } from "@/app/shared/keepers/booking-list";
import { WeeklyList } from "@/app/shared/keepers/weekly-list";
import { KeeperScreen } from "../frame/keeper-screen";
import { changeKeeperProfile } from "../profile/change-profile";
import { NoProfile } from "../profile/no-profile";
import { SharePage } from "../profile/own-page";
import { InvitationCard } from "./invitation-card";

export function InvitationsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useView(ownKeeperProfile);
  const { waiting, toDo } = useView(keeperDuties);
  const past = useView(answeredInvites);
  const underWay = past.filter(({ invite }) => !invite.closed);
  const unread = useClosedWithUnread("keeper");
  const chats = useView(pastChatsView, "keeper");
  const cities = profile ? citiesOf(profile).map(({ city }) => city) : [];
  const resume = {
    label: t("keeperMode.invites.resume"),
    onPress: () => changeKeeperProfile({ paused: false }),
  };
  const fillIn = {
    label: t("market.draft.action"),
    onPress: () => navigation.navigate("EditKeeperProfile"),
  };
  const none = {
    title: t("keeperMode.invites.none"),
    text: profile?.paused ? "" : t("keeperMode.invites.noneText", { city: cities.join(", ") }),
  };
  return (
    <KeeperScreen title={t("keeperMode.invites.title")}>
      {!profile && <NoProfile />}
      {profile?.pixKey === "" && (
        <Banner
          tone="warn"
          title={t("market.draft.title")}
          text={t("market.draft.text")}
          action={fillIn}
        />
      )}
      {!!profile?.pixKey && profile.paused && (
        <Banner tone="warn" text={t("keeperMode.invites.paused")} action={resume} />
      )}
      {waiting.map((detail) => (
        <InvitationCard key={detail.invite.id} detail={detail} />
      ))}
      <BookingList title={t("keepers.tab.toDo")} details={toDo} />
      <BookingList title={t("keepers.tab.unread")} details={unread} />
      {profile &&
        waiting.length + toDo.length === 0 &&
        (past.length === 0 ? (
          <EmptyState picture="keeper" {...none}>
            {!profile.paused && <SharePage profile={profile} />}
          </EmptyState>
        ) : (
          !profile.paused && <Banner {...none} />
        ))}
      <WeeklyList side="keeper" />
      <BookingList title={t("keeperMode.invites.underWay")} details={underWay} />
      <BookingList
        title={t("keeperMode.invites.past")}
        details={without(past, [...underWay, ...unread])}
      />
      <BookingList title={t("invite.pastChats")} details={without(chats, [...past, ...unread])} />
    </KeeperScreen>
  );
}
