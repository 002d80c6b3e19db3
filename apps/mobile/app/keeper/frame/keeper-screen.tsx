import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/component/badge";
import { Header } from "@/component/header";
import { IconButton } from "@/component/icon-button";
import { Screen } from "@/component/screen";
import { SyncBadge } from "@/app/shared/sync/sync-badge";
import { useUnreadNotices } from "@/app/shared/notices/use-unread";

/** The frame of each tab. Goalkeeper mode has no tab for the notices, so they are in its header. */
export function KeeperScreen({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unread = useUnreadNotices();
  const right = (
    <>
      <SyncBadge dark />
      <View>
        <IconButton
          icon="notifications-outline"
          color="white"
          label={t("common.tabs.notices")}
          onPress={() => navigation.navigate("Notices", {})}
        />
        <View className="pointer-events-none absolute right-0 top-0">
          <Badge count={unread} />
        </View>
      </View>
    </>
  );
  return <Screen header={<Header variant="band" title={title} right={right} />}>{children}</Screen>;
}
