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
      title={t("keepers.profile.none")}
      text={t("keepers.profile.noneText")}
    >
      <Button
        title={t("keepers.profile.create")}
        onPress={() => navigation.navigate("EditKeeperProfile")}
      />
    </EmptyState>
  );
}
