import { keeperPagePath, secretIdFrom } from "@pelada/core";
import type { KeeperProfile } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { askToConfirm } from "@/component/dialog";
import { Text } from "@/component/text";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { useStatus } from "@/data/status";
import { newId } from "@/services/ids";
import { serverAddress } from "@/services/server-address";
import { shareText } from "@/services/sharing";

/** Sharing is what turns the page on. */
export function SharePage({ profile: { pageKey } }: { profile: KeeperProfile }) {
  const { t } = useTranslation();
  const online = useStatus((status) => status.online);
  function share() {
    const key = newId();
    if (!pageKey && !act("setKeeperPage", { key })) return;
    const link = serverAddress + keeperPagePath(pageKey ?? secretIdFrom(key));
    void shareText(t("market.page.message", { link }));
    if (!pageKey && !online) showToast({ text: t("market.call.offline") });
  }
  return (
    <Button variant="going" icon="share-social" title={t("market.page.share")} onPress={share} />
  );
}

export function OwnPage({ profile }: { profile: KeeperProfile }) {
  const { t } = useTranslation();
  async function turnOff() {
    const question = { title: t("market.page.turnOffTitle"), text: t("market.page.turnOffText") };
    if (await askToConfirm({ ...question, confirm: t("market.page.turnOff"), danger: true }))
      act("setKeeperPage", { key: null });
  }
  return (
    <Card outline="blue">
      <Text variant="heading">{t("market.page.title")}</Text>
      <Text color="muted">{t(profile.pageKey ? "market.page.on" : "market.page.off")}</Text>
      <SharePage profile={profile} />
      {profile.pageKey && (
        <Button
          variant="text"
          color="danger"
          title={t("market.page.turnOff")}
          onPress={() => void turnOff()}
        />
      )}
    </Card>
  );
}
