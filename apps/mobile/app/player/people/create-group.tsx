import { GROUP_DEFAULTS, groupIdOf, profileView } from "@pelada/core";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "@/component/toast";
import { dispatch, refusalText } from "@/data/ops";
import { useView } from "@/data/views";
import { newId } from "@/services/ids";
import { GroupForm } from "./form/group-form";

export function CreateGroupScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useView(profileView);
  // One key for the whole visit, so that a double tap cannot make two groups.
  const [key] = useState(newId);
  if (!user) return null;

  return (
    <GroupForm
      title={t("people.form.new")}
      action={t("people.create")}
      draft={{ ...GROUP_DEFAULTS, city: user.city ?? "", state: user.state, payeeName: user.name }}
      onSave={(fields, allowLeaving) => {
        const { refusal } = dispatch("createGroup", { ...fields, key });
        if (!refusal) {
          allowLeaving();
          navigation.dispatch(
            StackActions.replace("GroupHome", { groupId: groupIdOf(user.id, key) }),
          );
        } else if (refusal.code === "pro_required") navigation.navigate("Paywall");
        else showToast({ text: refusalText(refusal), tone: "error" });
      }}
    />
  );
}
