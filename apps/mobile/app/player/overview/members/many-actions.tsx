import { BILLINGS, daysAsView } from "@pelada/core";
import type { Membership } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { Text } from "@/component/text";
import { showToast } from "@/component/toast";
import { act } from "@/data/ops";
import { readView } from "@/data/views";

type Standing = Pick<Membership, "billing" | "days">;

const give = ({ id, groupId }: Membership, { billing, days }: Standing) =>
  act("setBilling", { groupId, membershipId: id, billing, days });

export const payAs = (person: Membership, billing: Standing["billing"]) =>
  give(person, { billing, days: readView(daysAsView, person, billing) });

/** Sets how all these people pay, in one tap. */
export function ManyActions({ people, onDone }: { people: Membership[]; onDone: () => void }) {
  const { t } = useTranslation();
  function setAll(billing: Standing["billing"]) {
    const changing = people.filter((person) => person.billing !== billing);
    if (!changing.every((person) => payAs(person, billing))) return;
    showToast({
      text: t(`members.many.${billing}`, { count: people.length }),
      tone: "success",
      action: {
        label: t("common.undo"),
        onPress: () => changing.every((person) => give(person, person)),
      },
    });
    onDone();
  }
  return (
    <View className="gap-2">
      <Text variant="label">{t("members.many.chosen", { count: people.length })}</Text>
      <View className="flex-row flex-wrap gap-2">
        {BILLINGS.map((billing) => (
          <Button
            key={billing}
            small
            className="grow"
            variant="outline"
            disabled={people.length === 0}
            title={t(`members.billing.${billing}`)}
            onPress={() => setAll(billing)}
          />
        ))}
      </View>
    </View>
  );
}
