import { whoAreYouView } from "@pelada/core";
import type { Membership } from "@pelada/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/component/banner";
import { Button } from "@/component/button";
import { Card } from "@/component/card";
import { Text } from "@/component/text";
import { act } from "@/data/ops";
import { prefer, usePreferences } from "@/data/preferences";
import { useView } from "@/data/views";
import { nameOf } from "@/locales/names";
import { PersonPicker } from "./person-picker";

/** The question lasts two weeks, so old refusals can go. */
const REFUSALS_KEPT = 10;

/** For a newcomer whose name an admin may have pasted before they came. */
export function WhoAreYou({ me }: { me: Membership }) {
  const { t } = useTranslation();
  const { groupId } = me;
  const view = useView(whoAreYouView, groupId);
  const refused = usePreferences(({ noneOfThese }) => noneOfThese);
  const [picking, setPicking] = useState(false);

  if (view?.taken) {
    const { name, moved } = view.taken;
    const undo = () => act("giveNameBack", { groupId, membershipId: name.id });
    return (
      <View className="px-4 pt-3">
        <Banner
          icon="link"
          text={t(moved ? "lists.takeover.moved" : "lists.takeover.waiting", {
            name: name.name,
          })}
          action={{ label: t("common.undo"), onPress: undo }}
        />
      </View>
    );
  }
  if (!view || refused.includes(me.id)) return null;

  const take = ({ person }: { person: Membership }) => {
    setPicking(false);
    act("takeOverName", { groupId, membershipId: person.id });
  };
  const [likeliest, another] = view.choices.filter(({ alike }) => alike);
  return (
    <View className="px-4 pt-3">
      <Card outline="blue">
        <View className="-mr-2 -mt-1 flex-row items-center">
          <View className="flex-1">
            <Text variant="strong">{t("lists.takeover.ask")}</Text>
            <Text variant="caption" numberOfLines={1}>
              {view.choices.map(({ person }) => nameOf(person)).join(", ")}
            </Text>
          </View>
          <Button
            small
            variant="text"
            title={t("lists.takeover.none")}
            onPress={() => prefer({ noneOfThese: [...refused, me.id].slice(-REFUSALS_KEPT) })}
          />
        </View>
        <View className="flex-row flex-wrap gap-2">
          {likeliest && !another && (
            <Button
              small
              variant="going"
              className="max-w-full grow"
              title={t("lists.takeover.iAm", { name: likeliest.person.name })}
              onPress={() => take(likeliest)}
            />
          )}
          {(view.choices.length > 1 || !likeliest) && (
            <Button
              small
              variant="outline"
              className="grow"
              title={t("lists.takeover.seeAll")}
              onPress={() => setPicking(true)}
            />
          )}
        </View>
      </Card>
      {picking && (
        <PersonPicker
          title={t("lists.takeover.ask")}
          subtitle={t("lists.takeover.askText")}
          options={view.choices}
          describe={({ person }) => t(`members.billing.${person.billing}`)}
          onPick={take}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}
