import { inboxView, unseenNoticesView } from "@pelada/core";
import { CommonActions, useNavigation } from "@react-navigation/native";
import type { StaticScreenProps } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { EmptyState } from "@/component/empty-state";
import { Header } from "@/component/header";
import { Loading } from "@/component/loading";
import { Screen } from "@/component/screen";
import { Text } from "@/component/text";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { NoticeRow } from "./notice-row";
import { markSeen, openNotice } from "./open-notice";
import { PermissionOffer } from "./permission-offer";

function Notices({ variant }: { variant: "band" | "back" }) {
  const { t } = useTranslation();
  const notices = useView(inboxView);
  const isLoading = useStatus(({ hasPulled, online }) => online && !hasPulled);
  const unseen = useView(unseenNoticesView).map(({ id }) => id);
  return (
    <Screen scroll={false} header={<Header variant={variant} title={t("notices.title")} />}>
      <FlashList
        data={notices}
        keyExtractor={({ id }) => id}
        // A new notice must show at the top, not push in above the screen.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 8 }}
        renderItem={({ item }) => (
          <View className="pb-2">
            <NoticeRow notice={item} unseen={unseen.includes(item.id)} />
          </View>
        )}
        ListHeaderComponent={
          <View className="gap-1 py-2">
            <PermissionOffer />
            {unseen.length > 0 && (
              <View className="flex-row flex-wrap items-center justify-between">
                <Text variant="label">{t("notices.unread", { count: unseen.length })}</Text>
                <Button
                  small
                  variant="text"
                  title={t("notices.seeAll")}
                  onPress={() => markSeen(unseen)}
                />
              </View>
            )}
          </View>
        }
        ListEmptyComponent={
          isLoading ? (
            <Loading />
          ) : (
            <EmptyState picture="list" title={t("notices.empty")} text={t("notices.emptyText")} />
          )
        }
      />
    </Screen>
  );
}

export function NoticesScreen() {
  return <Notices variant="band" />;
}

/** The notices over other screens. `open` is the start of a notice's id, from an SMS or e-mail. */
export function NoticesRoute({ route }: StaticScreenProps<{ open?: string } | undefined>) {
  const navigation = useNavigation();
  const open = route.params?.open;
  const linked = useView(inboxView).find(({ id }) => open && id.startsWith(open));
  useEffect(() => {
    if (!linked) return;
    navigation.dispatch(CommonActions.setParams({ open: undefined }));
    openNotice(navigation, linked);
  }, [navigation, linked]);
  return <Notices variant="back" />;
}
