import { formatPhone, profileView } from "@pelada/core";
import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Avatar } from "@/component/avatar";
import { Card } from "@/component/card";
import { ChoiceChips } from "@/component/chip";
import { Header } from "@/component/header";
import { ListRow } from "@/component/list-row";
import { Screen } from "@/component/screen";
import { SectionTitle } from "@/component/section-title";
import { SwitchRow } from "@/component/switch-row";
import { prefer, usePreferences } from "@/data/preferences";
import { useStatus } from "@/data/status";
import { useView } from "@/data/views";
import { currentLanguage } from "@/locales";
import { SyncBadge } from "../sync/sync-badge";
import { NoticeSettings } from "../notices/notice-settings";
import { PlanSettings } from "../money/plan-settings";
import { changeProfile } from "../people/change-profile";
import { askToSignOut } from "../people/sign-out";

/** A tab for players. From Goalkeeper mode it is opened on the stack, as "Settings". */
export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = useRoute().name !== "Settings";
  const profile = useView(profileView);
  const contact = useStatus(({ account }) => account?.contact ?? "");
  const language = usePreferences((preferences) => preferences.language);
  const mode = usePreferences((preferences) => preferences.mode);

  function switchMode(keeper: boolean) {
    if (keeper && !profile?.isGoalkeeperFreelancer) changeProfile({ isGoalkeeperFreelancer: true });
    prefer({ mode: keeper ? "keeper" : "player" });
    navigation.reset({ routes: [{ name: "Home" }] });
  }

  return (
    <Screen
      header={
        <Header
          variant={isTab ? "band" : "back"}
          title={t("common.tabs.settings")}
          right={<SyncBadge dark={isTab} />}
        />
      }
    >
      <Card flush>
        <ListRow
          left={<Avatar name={profile?.name ?? ""} size={48} />}
          title={profile?.name ?? ""}
          subtitle={formatPhone(contact)}
          label={t("settings.profile.title")}
          onPress={() => navigation.navigate("EditProfile")}
        />
      </Card>
      <Card>
        <SwitchRow
          label={t("settings.keeperMode")}
          hint={t("settings.keeperModeHint")}
          value={mode === "keeper"}
          onChange={switchMode}
        />
      </Card>
      <Card>
        <ChoiceChips
          wrap
          label={t("settings.language")}
          options={[
            { value: "device", label: t("settings.deviceLanguage") },
            { value: "pt", label: "Português" },
            { value: "en", label: "English" },
          ]}
          value={language ?? "device"}
          onChange={(chosen) => {
            prefer({ language: chosen === "device" ? null : chosen });
            changeProfile({ language: currentLanguage(), chosenLanguage: chosen });
          }}
        />
      </Card>
      <NoticeSettings />
      <PlanSettings />
      <SectionTitle title={t("settings.account")} />
      <Card flush>
        <ListRow
          icon="at-outline"
          title={t("settings.contacts.title")}
          onPress={() => navigation.navigate("Contacts")}
        />
        <ListRow
          icon="log-out-outline"
          title={t("settings.signOut.action")}
          onPress={() => void askToSignOut()}
        />
        <ListRow
          icon="trash-outline"
          color="danger"
          title={t("settings.erase.title")}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </Card>
    </Screen>
  );
}
