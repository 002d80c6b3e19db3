import { keeperDuties } from "@pelada/core";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { tab, TAB_BAR } from "@/component/tab-bar";
import { useView } from "@/data/views";
import { useUnreadInInvites } from "./chat/use-unread";
import { GroupsScreen } from "./groups/groups";
import { KeepersScreen } from "./hire/keepers";
import { InboxScreen } from "./inbox/inbox";
import { useUnreadNotices } from "./inbox/use-unread";
import { SettingsScreen } from "./settings/settings";

const Tab = createBottomTabNavigator();

export function PlayerTabs() {
  const { t } = useTranslation();
  const unread = useUnreadNotices();
  const inInvites = useUnreadInInvites("group") + useUnreadInInvites("keeper");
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
        options={tab(t("common.tabs.keepers"), "hand-left", inInvites + waiting.length)}
      />
      <Tab.Screen
        name="inbox"
        component={InboxScreen}
        options={tab(t("common.tabs.inbox"), "notifications", unread)}
      />
      <Tab.Screen
        name="settings"
        component={SettingsScreen}
        options={tab(t("common.tabs.settings"), "settings")}
      />
    </Tab.Navigator>
  );
}
