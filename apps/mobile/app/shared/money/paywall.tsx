import { formatMoney, proUntilView } from "@pelada/core";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { StaticScreenProps } from "@react-navigation/native";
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
import { isUnsent, useOps } from "@/data/ops";
import { useHeldUp, useStatus } from "@/data/status";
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

/** `for: "group"` goes on to the new group's form, which is what the person set out to do. */
export function PaywallScreen({ route }: StaticScreenProps<{ for?: "group" } | undefined>) {
  const proUntil = useView(proUntilView);
  return proUntil ? (
    <Subscribed until={proUntil} forGroup={route.params?.for === "group"} />
  ) : (
    <Offers />
  );
}

function Subscribed({ until, forGroup }: { until: string; forGroup: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openGroups = useOpenGroups();
  function leave() {
    if (forGroup) navigation.dispatch(StackActions.replace("CreateGroup"));
    else if (navigation.canGoBack()) navigation.goBack();
    else openGroups();
  }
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
  const heldUp = useHeldUp();
  const queued = useOps("grantPro").some(isUnsent);
  const offers = useOffers();
  const { mutate, isPending, isError, variables, data: outcome } = usePurchase();
  const [planId, setPlanId] = useState<PlanId>("annual");
  const problem = isError ? "failed" : outcome !== "granted" && outcome !== "cancelled" && outcome;

  return (
    <Screen
      header={<Header title={t("plans.pro")} />}
      footer={
        <>
          {!online && (
            <Banner
              tone="warn"
              text={t(heldUp ? `sync.${heldUp}Text` : queued ? "plans.queued" : "plans.offline")}
            />
          )}
          {problem && <Banner tone="error" text={t(`plans.${problem}`)} />}
          <Button
            title={t("plans.subscribe")}
            disabled={!online || !offers.data || isPending || queued}
            loading={online && (queued || (isPending && variables !== "restore"))}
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
