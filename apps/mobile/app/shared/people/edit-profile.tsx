import { profileChanges, profileView } from "@pelada/core";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/component/button";
import { Header } from "@/component/header";
import { Screen } from "@/component/screen";
import { useDiscardGuard } from "@/component/use-discard-guard";
import { useFormDraft } from "@/data/form-draft";
import { useView } from "@/data/views";
import { withPinChecked } from "../input/left-behind";
import { SyncBadge } from "../sync/sync-badge";
import { changeProfile } from "./change-profile";
import { ProfileFields, useProfileForm } from "./profile-form";

export function EditProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // As the form opened: what another device changes meanwhile is not this user's edit.
  const [shown] = useState(useView(profileView));
  const form = useProfileForm(shown);
  useFormDraft("profile", form);
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const save = form.handleSubmit(async (typed) => {
    const fields = await withPinChecked(shown, typed);
    if (!changeProfile(profileChanges(shown ?? {}, fields))) return;
    allowLeaving();
    navigation.goBack();
  });
  return (
    <Screen
      header={<Header title={t("settings.profile.title")} right={<SyncBadge />} />}
      footer={<Button title={t("common.save")} onPress={() => void save()} />}
    >
      <ProfileFields form={form} />
    </Screen>
  );
}
