import { TabBarLayoutContext } from "@react-navigation/bottom-tabs";
import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { use, type ReactNode } from "react";
import { colors } from "./colors";
import { Icon } from "./icon";
import type { IconName } from "./icon";
import { MarkedInFront } from "./marked-in-front";
import { TabBarHeight } from "./screen";

const screenOptions: BottomTabNavigationOptions = {
  headerShown: false,
  tabBarActiveTintColor: colors.tab,
  tabBarInactiveTintColor: colors.muted,
  tabBarLabelStyle: { fontSize: 11, lineHeight: 14, flexShrink: 0, fontWeight: "600" },
  tabBarIconStyle: { height: 26 },
  // Further out than by default, where two digits hide the icon.
  tabBarBadgeStyle: { backgroundColor: colors.danger, color: colors.white, end: -12 },
};

function AboveTabBar({ children }: { children: ReactNode }) {
  return (
    <TabBarHeight value={use(TabBarLayoutContext)?.height}>
      <MarkedInFront>{children}</MarkedInFront>
    </TabBarHeight>
  );
}

/** The props of a tab navigator. */
export const TAB_BAR = {
  screenOptions,
  screenLayout: ({ children }: { children: ReactNode }) => <AboveTabBar>{children}</AboveTabBar>,
};

type Filled = { [Name in IconName]: `${Name}-outline` extends IconName ? Name : never }[IconName];

/** The icon is filled when active and outlined when not. */
export function tab(title: string, icon: Filled, unread = 0): BottomTabNavigationOptions {
  return {
    title,
    tabBarBadge: unread || undefined,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={focused ? "tab" : "muted"} />
    ),
  };
}
