import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { EmptyState } from "@/component/empty-state";
import { Loading } from "@/component/loading";
import type { useKeeperSearch } from "@/data/keeper-search";
import { useHeldUp, useStatus } from "@/data/status";
import { serverAddress } from "@/services/server-address";
import { shareText } from "@/services/sharing";

/** Why the list is empty, and what to do about it. */
export function NoKeepers({
  search,
  city,
}: {
  search: ReturnType<typeof useKeeperSearch>;
  city: string;
}) {
  const { t } = useTranslation();
  const online = useStatus((status) => status.online);
  const heldUp = useHeldUp();
  if (search.data) {
    return (
      <EmptyState
        picture="keeper"
        title={t("keepers.find.empty")}
        text={t("keepers.find.emptyText", { city })}
      >
        <Button
          title={t("keepers.find.share")}
          icon="share-social-outline"
          onPress={() => void shareText(t("keepers.find.shareText", { link: serverAddress }))}
        />
      </EmptyState>
    );
  }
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
