import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { EmptyState } from "@/component/empty-state";
import { Header } from "@/component/header";
import { Screen } from "@/component/screen";
import { useOpenGroups } from "@/app/shared/people/use-open-groups";

/** In place of a group's screen, for someone who left it, was removed or was never in it. */
export function NoGroup() {
  const { t } = useTranslation();
  const openGroups = useOpenGroups();
  return (
    <Screen header={<Header title={t("common.tabs.groups")} />}>
      <EmptyState title={t("people.missing.title")} text={t("people.missing.text")}>
        <Button title={t("common.tabs.groups")} onPress={openGroups} />
      </EmptyState>
    </Screen>
  );
}
