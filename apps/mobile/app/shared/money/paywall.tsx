import { formatMoney, proUntilView } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { ChoiceChips } from "@/component/chip";
import { Header } from "@/component/header";
import { ListRow } from "@/component/list-row";
import { Screen } from "@/component/screen";
import { Text } from "@/component/text";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { fullDate } from "@/locales/dates";
import type { PlanId } from "@/services/billing";
import { useOpenGroups } from "../people/use-open-groups";
import { useOffers, usePurchase } from "./use-purchase";

const BENEFITS = [
  ["groups", "people"],
  ["export", "document-text"],
  ["archive", "trophy"],
] as const;

function Benefits() {
  const { t } = useTranslation();
  return (
    <Card flush outline="blue">
      {BENEFITS.map(([name, icon]) => (
        <ListRow key={name} icon={icon} title={t(`plans.benefits.${name}`)} />
      ))}
    </Card>
  );
}

export function PaywallScreen() {
  const proUntil = useView(proUntilView);
  return proUntil ? <Subscribed until={proUntil} /> : <Offers />;
}

function Subscribed({ until }: { until: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openGroups = useOpenGroups();
  const leave = () => (navigation.canGoBack() ? navigation.goBack() : openGroups());
  return (
    <Screen
      header={<Header title={t("plans.pro")} />}
      footer={<Button title={t("common.continue")} onPress={leave} />}
    >
      <Banner
        tone="success"
        title={t("plans.active")}
        text={t("plans.until", { date: fullDate(until) })}
      />
      <Benefits />
      <Text variant="caption">{t("plans.whenItLapses")}</Text>
    </Screen>
  );
}

function Offers() {
  const { t } = useTranslation();
  const online = useStatus((status) => status.online);
  const offers = useOffers();
  const { mutate, isPending, isError, variables, data: outcome } = usePurchase();
  const [planId, setPlanId] = useState<PlanId>("annual");
  const problem = isError ? "failed" : outcome !== "granted" && outcome !== "cancelled" && outcome;

  return (
    <Screen
      header={<Header title={t("plans.pro")} />}
      footer={
        <>
          {!online && <Banner tone="warn" text={t("plans.offline")} />}
          {problem && <Banner tone="error" text={t(`plans.${problem}`)} />}
          <Button
            title={t("plans.subscribe")}
            disabled={!online || !offers.data || isPending}
            loading={isPending && variables !== "restore"}
            onPress={() => mutate(planId)}
          />
        </>
      }
    >
      <Text color="muted">{t("plans.pitch")}</Text>
      <Benefits />
      {offers.isError && (
        <Banner
          tone="error"
          text={t("plans.noOffers")}
          action={{ label: t("common.retry"), onPress: () => void offers.refetch() }}
        />
      )}
      {offers.data && (
        <ChoiceChips
          wrap
          hideLabel
          label={t("plans.plan")}
          value={planId}
          onChange={setPlanId}
          options={offers.data.map((offer) => ({
            value: offer.planId,
            label: t(`plans.offers.${offer.planId}`, { price: formatMoney(offer.priceCents) }),
          }))}
        />
      )}
      <Banner text={t("plans.local.free")} />
      <Button
        small
        variant="text"
        title={t("plans.restore")}
        disabled={!online || isPending}
        onPress={() => mutate("restore")}
      />
    </Screen>
  );
}
