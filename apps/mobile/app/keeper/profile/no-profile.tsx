import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { EmptyState } from "@/component/empty-state";

export function NoProfile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      picture="keeper"
      title={t("keeperMode.profile.none")}
      text={t("keeperMode.profile.noneText")}
    >
      <Button
        title={t("keeperMode.profile.create")}
        onPress={() => navigation.navigate("EditKeeperProfile")}
      />
    </EmptyState>
  );
}
