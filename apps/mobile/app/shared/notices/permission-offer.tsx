import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Banner } from "@/component/banner";
import { reportCrash } from "@/services/crash-reports";
import { requestPermission, usePermission } from "./use-permission";

type Props = { evenIfRefused?: boolean; text?: string };

/** Someone who said no is reminded of it only where they came to change such things. */
export function PermissionOffer({ evenIfRefused = false, text }: Props) {
  const { t } = useTranslation();
  const permission = usePermission();
  if (permission === "askable") {
    return (
      <Banner
        icon="notifications"
        text={text ?? t("notices.settings.phoneOff")}
        action={{ label: t("notices.settings.allow"), onPress: requestPermission }}
      />
    );
  }
  if (permission !== "blocked" || !evenIfRefused) return null;
  return (
    <Banner
      icon="notifications-off"
      text={t("notices.settings.phoneBlocked")}
      action={{
        label: t("notices.settings.openSystem"),
        onPress: () => void Linking.openSettings().catch(reportCrash),
      }}
    />
  );
}
