import { useEffect, useMemo } from "react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/component/button";
import { Strip } from "@/component/strip";
import { acknowledgeRestore } from "@/data/ops";
import { useHeldUp, useStatus } from "@/data/status";
import { updateApp } from "@/services/updates";
import { SignInAgain } from "./sign-in/sign-in-again";

/** What stands between the app and its server, above screens that stay usable. */
export function TopNotices({ children }: { children: ReactNode }) {
  const heldUp = useHeldUp();
  const contact = useStatus(({ account }) => account?.contact ?? "");
  const wentBack = useStatus((status) => status.wentBack);
  const shown = heldUp !== null || wentBack;
  const insets = useSafeAreaInsets();
  const below = useMemo(() => (shown ? { ...insets, top: 0 } : insets), [shown, insets]);
  return (
    <View className="flex-1">
      {shown && (
        <View className="bg-warn-soft" style={{ paddingTop: insets.top }}>
          {heldUp === "expired" && <SignInAgain contact={contact} />}
          {heldUp === "appOutdated" && <UpdateTheApp />}
          {heldUp === "serverOutdated" && <WaitForTheServer />}
          {heldUp === null && <ServerWentBack />}
        </View>
      )}
      <SafeAreaInsetsContext value={below}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

function UpdateTheApp() {
  const { t } = useTranslation();
  useEffect(() => updateApp?.({ asked: false }), []);
  return (
    <Strip text={t("sync.appOutdatedText")}>
      {updateApp && (
        <Button small title={t("sync.update")} onPress={() => updateApp?.({ asked: true })} />
      )}
    </Strip>
  );
}

function WaitForTheServer() {
  const { t } = useTranslation();
  return <Strip text={t("sync.serverOutdatedText")} />;
}

function ServerWentBack() {
  const { t } = useTranslation();
  return (
    <Strip text={t("sync.wentBack")}>
      <Button small title={t("sync.understood")} onPress={acknowledgeRestore} />
    </Strip>
  );
}
