import { keeperDuties, weeklyDuties } from "@pelada/core";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { tab, TAB_BAR } from "@/component/tab-bar";
import { useView } from "@/data/views";
import { useUnreadInInvites } from "@/app/shared/chat/use-unread";
import { AgendaScreen } from "./agenda/agenda";
import { BoardScreen } from "./board/board";
import { EarningsScreen } from "./earnings/earnings";
import { InvitationsScreen } from "./invites/invitations";
import { KeeperProfileScreen } from "./profile/profile";

const Tab = createBottomTabNavigator();

export function KeeperTabs() {
  const { t } = useTranslation();
  const { waiting, toDo } = useView(keeperDuties);
  const weekly = useView(weeklyDuties, "keeper");
  const unread = useUnreadInInvites("keeper");
  return (
    <Tab.Navigator {...TAB_BAR}>
      <Tab.Screen
        name="invitations"
        component={InvitationsScreen}
        options={tab(
          t("keeperMode.invites.title"),
          "mail",
          waiting.length + toDo.length + weekly + unread,
        )}
      />
      <Tab.Screen
        name="board"
        component={BoardScreen}
        options={tab(t("market.board.title"), "megaphone")}
      />
      <Tab.Screen
        name="agenda"
        component={AgendaScreen}
        options={tab(t("keeperMode.agenda.title"), "calendar")}
      />
      <Tab.Screen
        name="earnings"
        component={EarningsScreen}
        options={tab(t("keeperMode.earnings.title"), "wallet")}
      />
      <Tab.Screen
        name="profile"
        component={KeeperProfileScreen}
        options={tab(t("keeperMode.profile.title"), "person")}
      />
    </Tab.Navigator>
  );
}
