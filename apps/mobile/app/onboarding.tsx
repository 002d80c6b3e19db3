import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/component/button";
import { EmptyState } from "@/component/empty-state";
import { Loading } from "@/component/loading";
import { Screen } from "@/component/screen";
import { SwitchRow } from "@/component/switch-row";
import { Text } from "@/component/text";
import { useDraft } from "@/data/drafts";
import { useFormDraft } from "@/data/form-draft";
import { act, syncNow } from "@/data/ops";
import { prefer } from "@/data/preferences";
import { useHeldUp, useStatus } from "@/data/status";
import { currentLanguage } from "@/locales";
import { ProfileFields, useProfileForm } from "./shared/people/profile-form";
import { askToSignOut } from "./shared/people/sign-out";

/** Until the server has answered, a missing profile may only be one that has not arrived yet. */
export function Onboarding() {
  const { t } = useTranslation();
  const hasPulled = useStatus((status) => status.hasPulled);
  const online = useStatus((status) => status.online);
  const heldUp = useHeldUp();
  if (hasPulled) return <FirstProfile />;
  return (
    <Screen ground="slate">
      {online ? (
        <Loading dark />
      ) : (
        <EmptyState
          dark
          title={t(heldUp ? `sync.${heldUp}` : "sync.offline")}
          text={t(heldUp ? `sync.${heldUp}Text` : "signIn.onboarding.offline")}
        >
          <Button title={t("common.retry")} onPress={() => void syncNow()} />
          <OtherAccount />
        </EmptyState>
      )}
    </Screen>
  );
}

function FirstProfile() {
  const { t } = useTranslation();
  const form = useProfileForm(null);
  useFormDraft("first-profile", form);
  const [keeper, setKeeper] = useDraft("first-profile/keeper", false);
  const save = form.handleSubmit((fields) => {
    prefer({ mode: keeper ? "keeper" : "player" });
    act("saveProfile", { ...fields, isGoalkeeperFreelancer: keeper, language: currentLanguage() });
  });

  return (
    <Screen
      ground="slate"
      footer={<Button title={t("common.continue")} onPress={() => void save()} />}
    >
      <View className="gap-4 pt-2">
        <Text role="heading" variant="headline" color="white">
          {t("signIn.onboarding.title")}
        </Text>
        <ProfileFields dark form={form} />
        <SwitchRow
          dark
          label={t("signIn.onboarding.keeper")}
          hint={t("signIn.onboarding.keeperHint")}
          value={keeper}
          onChange={setKeeper}
        />
        <OtherAccount />
      </View>
    </Screen>
  );
}

function OtherAccount() {
  const { t } = useTranslation();
  return (
    <Button
      variant="text"
      color="sky"
      title={t("signIn.onboarding.otherAccount")}
      onPress={() => void askToSignOut()}
    />
  );
}
