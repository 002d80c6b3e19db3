import { citiesOf, ownKeeperProfile, ownOffers, unseenCallNotices } from "@pelada/core";
import type { KeeperProfile, PublicCall } from "@pelada/core";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { EmptyState } from "@/component/empty-state";
import { Header } from "@/component/header";
import { Loading } from "@/component/loading";
import { Screen } from "@/component/screen";
import { SectionTitle } from "@/component/section-title";
import { Text } from "@/component/text";
import { refreshBoard, useCallBoard } from "@/data/keeper-search";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { dateAndTime } from "@/locales/dates";
import { markSeen } from "@/app/shared/notices/open-notice";
import { KeeperScreen } from "../frame/keeper-screen";
import { NoProfile } from "../profile/no-profile";
import { CallCard, OwnOffer } from "./call-card";
import { OfferSheet } from "./offer-sheet";

function Calls({ profile }: { profile: KeeperProfile }) {
  const { t } = useTranslation();
  const online = useStatus((status) => status.online);
  const { data, isError, refetch } = useCallBoard();
  const offers = useView(ownOffers);
  const [pricing, setPricing] = useState<PublicCall | null>(null);
  const onShow = useIsFocused();
  const news = useView(unseenCallNotices);
  useEffect(() => {
    if (!onShow || news.length === 0) return;
    refreshBoard();
    markSeen(news);
  }, [onShow, news]);
  const calls = data?.calls ?? [];
  const elsewhere = offers.filter(({ callId }) => !calls.some(({ id }) => id === callId));
  const cities = citiesOf(profile)
    .map(({ city }) => city)
    .join(", ");
  return (
    <>
      {calls.length > 0 && (!online || isError) && (
        <Banner tone="warn" text={t("market.board.stale")} />
      )}
      {calls.map((call) => (
        <CallCard
          key={call.id}
          call={call}
          offer={offers.find(({ callId }) => callId === call.id)}
          onOtherPrice={() => setPricing(call)}
        />
      ))}
      {elsewhere.length > 0 && <SectionTitle title={t("market.board.offers")} />}
      {elsewhere.map((offer) => (
        <Card key={offer.id}>
          <Text variant="strong">{dateAndTime(offer.date, offer.startTime)}</Text>
          <Text color="muted">{`${offer.groupName} · ${offer.venueName}`}</Text>
          <OwnOffer offer={offer} />
        </Card>
      ))}
      {calls.length === 0 &&
        (!online ? (
          <EmptyState title={t("keepers.find.offline")} text={t("market.board.offlineText")} />
        ) : isError ? (
          <EmptyState title={t("market.board.failed")} text={t("keepers.find.failedText")}>
            <Button title={t("common.retry")} onPress={() => void refetch()} />
          </EmptyState>
        ) : data ? (
          <EmptyState
            picture="keeper"
            title={t("market.board.none")}
            text={t("market.board.noneText", { cities })}
          />
        ) : (
          <Loading />
        ))}
      {pricing && <OfferSheet call={pricing} onClose={() => setPricing(null)} />}
    </>
  );
}

function Board() {
  const profile = useView(ownKeeperProfile);
  return profile ? <Calls profile={profile} /> : <NoProfile />;
}

export function BoardScreen() {
  const { t } = useTranslation();
  return (
    <KeeperScreen title={t("market.board.title")}>
      <Board />
    </KeeperScreen>
  );
}

/** Where a notice of a call leads, in either mode. */
export function CallsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t("market.board.title")} />}>
      <Board />
    </Screen>
  );
}
