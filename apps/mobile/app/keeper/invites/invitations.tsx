import {
  answeredInvites,
  citiesOf,
  keeperAgenda,
  keeperDuties,
  outsideAhead,
  outsideDebts,
  ownKeeperProfile,
  pastChatsView,
  weeklyDuties,
} from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { EmptyState } from "@/component/empty-state";
import { SectionTitle } from "@/component/section-title";
import { useView } from "@/data/views";
import { useClosedWithUnread } from "@/app/shared/chat/use-unread";
import { BookingList, without } from "@/app/shared/keepers/booking-list";
import { WeeklyList } from "@/app/shared/keepers/weekly-list";
import { AddClient } from "../clients/add-client";
import { ClientDebt } from "../clients/client-debt";
import { byStart, GameList } from "../clients/game-list";
import { KeeperScreen } from "../frame/keeper-screen";
import { changeKeeperProfile } from "../profile/change-profile";
import { NoProfile } from "../profile/no-profile";
import { SharePage } from "../profile/own-page";
import { DutyCard } from "./duty-card";
import { InvitationCard } from "./invitation-card";

const NEXT_GAMES_SHOWN = 3;

export function InvitationsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useView(ownKeeperProfile);
  const { waiting, toDo } = useView(keeperDuties);
  const past = useView(answeredInvites);
  const underWay = past.filter(({ invite }) => !invite.closed);
  const unread = useClosedWithUnread("keeper");
  const chats = useView(pastChatsView, "keeper");
  const debts = useView(outsideDebts);
  const weeklyWaits = useView(weeklyDuties, "keeper") > 0;
  const booked = without(useView(keeperAgenda), [...waiting, ...toDo]);
  const next = byStart(booked, useView(outsideAhead, NEXT_GAMES_SHOWN)).slice(0, NEXT_GAMES_SHOWN);
  const nextBooked = next.filter((game) => "invite" in game);
  const isIdle =
    !weeklyWaits && [waiting, toDo, debts, next, underWay].every(({ length }) => length === 0);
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
      {toDo.length + debts.length > 0 && <SectionTitle title={t("keepers.tab.toDo")} />}
      {toDo.map((detail) => (
        <DutyCard key={detail.invite.id} detail={detail} />
      ))}
      {debts.map((debt) => (
        <ClientDebt key={debt.client} debt={debt} />
      ))}
      {weeklyWaits && <WeeklyList side="keeper" />}
      <BookingList title={t("keepers.tab.unread")} details={unread} />
      {profile && isIdle && (
        <EmptyState picture="keeper" {...none}>
          {!profile.paused && <SharePage profile={profile} />}
        </EmptyState>
      )}
      <GameList title={t("keeperMode.agenda.ahead")} games={next} />
      {profile && <AddClient />}
      {!weeklyWaits && <WeeklyList side="keeper" />}
      <BookingList
        title={t("keeperMode.invites.underWay")}
        details={without(underWay, nextBooked)}
      />
      <BookingList
        title={t("keeperMode.invites.past")}
        details={without(past, [...underWay, ...unread])}
      />
      <BookingList title={t("invite.pastChats")} details={without(chats, [...past, ...unread])} />
    </KeeperScreen>
  );
}
