import type { Call, GameKeepers, KeeperSlot } from "@pelada/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { EmptyState } from "@/component/empty-state";
import { Header } from "@/component/header";
import { Loading } from "@/component/loading";
import { Screen } from "@/component/screen";
import { Text } from "@/component/text";
import type { useKeeperSearch } from "@/data/keeper-search";
import { useHeldUp, useStatus } from "@/data/status";
import { CallInputs, useCallForm } from "@/app/shared/market/call-form";
import { openAndShare } from "@/app/shared/market/share-call";

/** Why the search has given nothing yet. */
export function NoAnswer({ search }: { search: ReturnType<typeof useKeeperSearch> }) {
  const { t } = useTranslation();
  const online = useStatus((status) => status.online);
  const heldUp = useHeldUp();
  if (heldUp) return <EmptyState title={t(`sync.${heldUp}`)} text={t(`sync.${heldUp}Text`)} />;
  if (!online)
    return <EmptyState title={t("keepers.find.offline")} text={t("keepers.find.offlineText")} />;
  if (search.isFetching || !search.isError) return <Loading />;
  return (
    <EmptyState title={t("keepers.find.failed")} text={t("keepers.find.failedText")}>
      <Button title={t("common.retry")} onPress={() => void search.refetch()} />
    </EmptyState>
  );
}

interface Props {
  keepers: GameKeepers;
  call?: Call;
  subtitle: string;
  anyHere: boolean;
  banner: ReactNode;
  /** Runs the work for the slot that the admin means, and leaves. */
  onSlot: (work: (slot: KeeperSlot) => void) => void;
}

/** The true reason for an empty list, with a call ready to share. */
export function NoKeepers({
  keepers: { game, group },
  call,
  subtitle,
  anyHere,
  banner,
  onSlot,
}: Props) {
  const { t } = useTranslation();
  const form = useCallForm(game, call);
  const share = form.handleSubmit((fields) =>
    onSlot((slot) => openAndShare(game, slot, fields, call?.id)),
  );
  return (
    <Screen
      header={<Header title={t("keepers.find.title")} subtitle={subtitle} />}
      footer={
        <Button
          variant="going"
          icon="share-social"
          title={t("market.call.share")}
          onPress={() => void share()}
        />
      }
    >
      {banner}
      <View className="gap-1">
        <Text role="heading" variant="title">
          {t(anyHere ? "market.search.nobodyFree" : "keepers.find.empty")}
        </Text>
        <Text color="muted">
          {anyHere
            ? t("market.search.nobodyFreeText", { city: group.city })
            : t("market.search.nobodyHere")}
        </Text>
      </View>
      <Card className="gap-3">
        <CallInputs form={form} city={group.city} />
      </Card>
    </Screen>
  );
}
