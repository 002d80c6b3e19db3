import { createStaticNavigation, useNavigationContainerRef } from "@react-navigation/native";
import type { ParamListBase, StaticParamList } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Suspense } from "react";
import { MarkedInFront } from "@/component/marked-in-front";
import { refreshViews } from "@/data/looks";
import { openingLink } from "@/services/links";
import { serverAddress } from "@/services/server-address";
import { Home } from "./home";
import { keeperRoutes } from "./keeper/routes";
import { attendanceRoutes } from "./player/attendance/routes";
import { keepersRoutes } from "./player/keepers/routes";
import { listsRoutes } from "./player/lists/routes";
import { nightRoutes } from "./player/night/routes";
import { statsRoutes } from "./player/night/stats/routes";
import { overviewRoutes } from "./player/overview/routes";
import { peopleRoutes } from "./player/people/routes";
import { scheduleRoutes } from "./player/schedule/routes";
import { inviteRoutes } from "./shared/keepers/routes";
import { plansRoutes } from "./shared/money/routes";
import { noticesRoutes } from "./shared/notices/routes";
import { settingsRoutes } from "./shared/overview/routes";
import { answerReminder } from "./player/attendance/answer-reminder";
import { accountRoutes } from "./shared/people/routes";
import { InviteOpener } from "./player/people/invite-opener";
import { DownloadSheet } from "./shared/files/download-sheet";
import { NoticeWatcher } from "./shared/notices/notice-watcher";

const TAB_PATHS = {
  groups: "",
  keepers: "keepers",
  notices: "inbox",
  settings: "settings",
  invitations: "keeper",
  board: "keeper/board",
  agenda: "keeper/agenda",
  earnings: "keeper/earnings",
  profile: "keeper/profile",
};

const Stack = createNativeStackNavigator({
  initialRouteName: "Home",
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <MarkedInFront>{children}</MarkedInFront>,
  layout: ({ children }) => (
    <>
      {children}
      <InviteOpener />
      <Suspense>
        <NoticeWatcher answer={answerReminder} />
      </Suspense>
      <DownloadSheet />
    </>
  ),
  screens: {
    Home: { screen: Home, linking: { path: "", screens: TAB_PATHS } },
    ...keeperRoutes,
    ...attendanceRoutes,
    ...keepersRoutes,
    ...listsRoutes,
    ...nightRoutes,
    ...statsRoutes,
    ...overviewRoutes,
    ...peopleRoutes,
    ...scheduleRoutes,
    ...inviteRoutes,
    ...plansRoutes,
    ...noticesRoutes,
    ...settingsRoutes,
    ...accountRoutes,
  },
});

type Routes = StaticParamList<typeof Stack>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}

const Navigation = createStaticNavigation(Stack);

/** Each screen has an address, so that a browser's reload and back button work. */
const linking = {
  enabled: true,
  prefixes: ["pelada://", serverAddress],
  getInitialURL: openingLink,
};

export function SignedIn() {
  const root = useNavigationContainerRef<ParamListBase>();
  return (
    <Navigation
      ref={root}
      linking={linking}
      onStateChange={() => refreshViews()}
      documentTitle={{ formatter: () => "Pelada" }}
      // A screen that a link or a reload opened has none beneath it.
      onUnhandledAction={({ type }) => {
        if (type === "GO_BACK") root.reset({ routes: [{ name: "Home" }] });
      }}
    />
  );
}
