import { changedFields, groupFieldsView, groupView, hasRank, playingDaysView } from "@pelada/core";
import type { GroupFields } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/component/banner";
import { EmptyState } from "@/component/empty-state";
import { Header } from "@/component/header";
import { Screen } from "@/component/screen";
import { act } from "@/data/ops";
import { useView } from "@/data/views";
import { weekdayName } from "@/locales/dates";
import { confirmGroupEdit } from "../schedule/confirm-group-edit";
import { toastSaved } from "../schedule/days-news";
import { GroupForm } from "../people/form/group-form";
import { NoGroup } from "../people/no-group";

export function EditGroupScreen({ route }: StaticScreenProps<{ groupId: string }>) {
  const { t } = useTranslation();
  const place = useView(groupView, route.params.groupId);
  const group = useView(groupFieldsView, route.params.groupId);
  if (!place?.me.active || !group) return <NoGroup />;
  if (hasRank(place.me, "owner")) return <Editing group={group} owner={place.me.name} />;
  return (
    <Screen header={<Header title={t("people.form.edit")} />}>
      <EmptyState title={t("people.form.ownerOnly")} />
    </Screen>
  );
}

function Editing({
  group,
  owner,
}: {
  group: GroupFields & { id: string; seriesId: string };
  owner: string | null;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Compared with what the form started from, so that what arrives meanwhile is not undone.
  const [before] = useState(group);
  const hasOtherDays = useView(playingDaysView, group.id).length > 1;
  return (
    <GroupForm
      groupId={group.id}
      title={t("people.form.edit")}
      action={t("common.save")}
      draft={{ ...before, payeeName: before.payeeName ?? owner }}
      first={
        hasOtherDays && (
          <Banner
            text={t("schedule.days.onlyFirst", { day: weekdayName(before.weekday) })}
            action={{
              label: t("schedule.days.others"),
              onPress: () => navigation.navigate("PlayingDays", { groupId: group.id }),
            }}
          />
        )
      }
      onSave={async (fields, allowLeaving) => {
        const changes = changedFields<GroupFields>(before, fields);
        if (Object.keys(changes).length > 0) {
          if (!(await confirmGroupEdit(group.id, changes))) return;
          if (!act("editGroup", { groupId: group.id, seriesId: before.seriesId, changes })) return;
          toastSaved(group.id, changes);
        }
        allowLeaving();
        navigation.goBack();
      }}
    />
  );
}
