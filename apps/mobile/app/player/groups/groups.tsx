import { ownGroupsView } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Screen } from "@/component/screen";
import { SectionTitle } from "@/component/section-title";
import { useView } from "@/data/views";
import { OwnDebts } from "../finance/own-debts";
import { GroupCard } from "./group-card";
import { Hero, HeroBar } from "./hero";

export function GroupsScreen() {
  const { t } = useTranslation();
  const all = useView(ownGroupsView);
  const current = all.filter(({ group }) => !group.archived);
  return (
    <Screen padded={false} header={<HeroBar />}>
      <Hero soonest={current[0]} />
      <View className="gap-3 p-4">
        <OwnDebts />
        {current.length > 0 && <SectionTitle title={t("groups.title")} />}
        {current.map((own) => (
          <GroupCard key={own.group.id} {...own} />
        ))}
      </View>
    </Screen>
  );
}
