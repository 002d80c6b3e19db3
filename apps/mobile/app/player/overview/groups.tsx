import { ownGroupsView, profileView, roomInPlanView } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { ListRow } from "@/component/list-row";
import { Screen } from "@/component/screen";
import { SectionTitle } from "@/component/section-title";
import { prefer } from "@/data/preferences";
import { readView, useView } from "@/data/views";
import { OwnDebts } from "../money/own-debts";
import { GroupCard } from "./group-card";
import { GroupOffer } from "../people/group-offer";
import { Hero, HeroBar } from "./hero";
import { PasteLink } from "../people/paste-link";

export function GroupsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pasting, setPasting] = useState(false);
  const all = useView(ownGroupsView);
  const current = all.filter(({ group }) => !group.archived);
  const archived = all.filter(({ group }) => group.archived);
  const offered = current.filter(({ group, me }) => group.heirId === me.id);
  // The mode belongs to the device, so a keeper who signs in on another one lands here.
  const onlyKeeps = !!useView(profileView)?.isGoalkeeperFreelancer && current.length === 0;

  return (
    <Screen padded={false} header={<HeroBar />}>
      <Hero soonest={current[0]} />
      <View className="gap-3 p-4">
        {offered.map(({ group }) => (
          <GroupOffer key={group.id} group={group} />
        ))}
        <OwnDebts />
        {current.length > 0 && <SectionTitle title={t("people.title")} />}
        {current.map((own, index) => (
          <GroupCard key={own.group.id} {...own} inHero={index === 0} />
        ))}
        {onlyKeeps && (
          <Button
            icon="hand-left-outline"
            title={t("keepers.tab.mode")}
            onPress={() => prefer({ mode: "keeper" })}
          />
        )}
        <Button
          variant={current.length > 0 || onlyKeeps ? "outline" : "primary"}
          icon="add-circle-outline"
          title={t("people.create")}
          onPress={() =>
            readView(roomInPlanView)
              ? navigation.navigate("CreateGroup")
              : navigation.navigate("Paywall", { for: "group" })
          }
        />
        <Button
          variant={current.length > 0 ? "text" : "outline"}
          icon="link"
          title={t("people.pasteLink")}
          onPress={() => setPasting(true)}
        />
        {archived.length > 0 && (
          <>
            <SectionTitle title={t("people.archived")} />
            <Card flush>
              {archived.map(({ group }) => (
                <ListRow
                  key={group.id}
                  icon="archive-outline"
                  title={group.name}
                  onPress={() => navigation.navigate("GroupHome", { groupId: group.id })}
                />
              ))}
            </Card>
          </>
        )}
      </View>
      {pasting && <PasteLink onClose={() => setPasting(false)} />}
    </Screen>
  );
}
