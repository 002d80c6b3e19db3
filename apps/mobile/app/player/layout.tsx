import { keeperDuties, weeklyDuties } from "@pelada/core";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { tab, TAB_BAR } from "@/component/tab-bar";
import { useView } from "@/data/views";
import { useUnreadInInvites } from "@/app/shared/chat/use-unread";
import { GroupsScreen } from "./overview/groups";
import { KeepersScreen } from "./keepers/keepers";
import { NoticesScreen } from "@/app/shared/notices/notices";
import { useUnreadNotices } from "@/app/shared/notices/use-unread";
import { SettingsScreen } from "@/app/shared/overview/settings";

const Tab = createBottomTabNavigator();

export function PlayerTabs() {
  const { t } = useTranslation();
  const unread = useUnreadNotices();
  const inInvites = useUnreadInInvites("group") + useUnreadInInvites("keeper");
  const weekly = useView(weeklyDuties, "group");
  const { waiting } = useView(keeperDuties);
  return (
    <Tab.Navigator {...TAB_BAR}>
      <Tab.Screen
        name="groups"
        component={GroupsScreen}
        options={tab(t("common.tabs.groups"), "football")}
      />
      <Tab.Screen
        name="keepers"
        component={KeepersScreen}
        options={tab(t("common.tabs.keepers"), "hand-left", inInvites + waiting.length + weekly)}
      />
      <Tab.Screen
        name="notices"
        component={NoticesScreen}
        options={tab(t("common.tabs.notices"), "notifications", unread)}
      />
      <Tab.Screen
        name="settings"
        component={SettingsScreen}
        options={tab(t("common.tabs.settings"), "settings")}
      />
    </Tab.Navigator>
  );
}
