import { membersView } from "@pelada/core";
import type { Group, Membership } from "@pelada/core";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Avatar } from "@/component/avatar";
import { Banner } from "@/component/banner";
import { askToConfirm } from "@/component/dialog";
import { ListRow } from "@/component/list-row";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { nameOf } from "@/locales/names";

/** The owner's side: choose who is offered the group, or withdraw the offer. */
export function HandOver({ group: { id: groupId, heirId, pixKey } }: { group: Group }) {
  const { t } = useTranslation();
  const candidates = useView(membersView, groupId).members.filter(
    ({ kind, role }) => kind === "member" && role !== "owner",
  );

  async function offer(person: Membership) {
    const name = nameOf(person);
    const key = pixKey ? [t("people.handOver.keyCleared", { name })] : [];
    const confirmed = await askToConfirm({
      title: t("people.handOver.question", { name }),
      text: [t("people.handOver.text"), ...key].join(" "),
      confirm: t("people.handOver.offer"),
    });
    if (confirmed) act("offerGroup", { groupId, membershipId: person.id });
  }

  const heir = candidates.find(({ id }) => id === heirId);
  return (
    <>
      <View className="px-4 pb-3">
        {heir ? (
          <Banner
            icon="time"
            text={t("people.handOver.waitingFor", { name: nameOf(heir) })}
            action={{
              label: t("people.handOver.withdraw"),
              onPress: () => act("offerGroup", { groupId, membershipId: null }),
            }}
          />
        ) : (
          <Banner
            text={t(candidates.length ? "people.handOver.choose" : "people.handOver.nobody")}
          />
        )}
      </View>
      {!heir &&
        candidates.map((person) => (
          <ListRow
            key={person.id}
            left={<Avatar name={nameOf(person)} />}
            title={nameOf(person)}
            subtitle={t(`members.roles.${person.role}`)}
            onPress={() => void offer(person)}
          />
        ))}
    </>
  );
}
