import { noticesAboutView, wordingView } from "@pelada/core";
import type { Subject } from "@pelada/core";
import { NavigationContainerRefContext } from "@react-navigation/native";
import type { NavigationContainerRef, ParamListBase } from "@react-navigation/native";
import { t } from "i18next";
import { use, useEffect, useState } from "react";
import { AppState } from "react-native";
import { showToast } from "@/component/toast";
import { useContactKeptCurrent } from "@/data/contacts";
import { push } from "@/data/push";
import { readView, useView } from "@/data/views";
import { currentLanguage } from "@/locales";
import { watchNotificationTaps } from "@/services/notifications";
import type { Tap } from "@/services/reminder";
import { destinationOf, markSeen, openNotice } from "./open-notice";
import { PhoneReminders } from "./phone-reminders";
import { checkPermission } from "./use-permission";

type Navigation = NavigationContainerRef<ParamListBase>;

/** What the screen on top is about, while someone is there to see it. */
function onShow(navigation: Navigation): Subject {
  const route = AppState.currentState === "background" ? undefined : navigation.getCurrentRoute();
  const { groupId, sessionId, inviteId, weeklyId, tab } = (route?.params ?? {}) as Subject;
  return {
    groupId,
    sessionId,
    inviteId,
    weeklyId,
    tab: route?.name === "GroupHome" ? (tab ?? "game") : tab,
  };
}

/** "Vou" or "Não vou" on a notification, once its game is on screen. */
type Answer = (game: { groupId: string; sessionId: string }, going: boolean) => void;

function follow(navigation: Navigation, answer: Answer, tap: Tap): void {
  const { noticeId, groupId, sessionId, going } = tap;
  if (noticeId && going === undefined) {
    navigation.navigate("Notices", { open: noticeId });
    return;
  }
  if (!groupId || !sessionId) return;
  navigation.navigate("Game", { groupId, sessionId });
  if (going !== undefined) answer({ groupId, sessionId }, going);
}

function watch(navigation: Navigation, answer: Answer, setOpened: (opened: Subject) => void) {
  const look = () => setOpened(onShow(navigation));
  look();
  const appState = AppState.addEventListener("change", (state) => {
    look();
    if (state === "active") checkPermission();
  });
  return [
    () => appState.remove(),
    navigation.addListener("state", look),
    watchNotificationTaps((tap) => follow(navigation, answer, tap)),
    push.onNotification((notice) => {
      // The screen on top says it better.
      if (readView(noticesAboutView, onShow(navigation)).includes(notice.id)) return;
      const { text } = readView(wordingView, notice, currentLanguage());
      const action = { label: t("notices.open"), onPress: () => openNotice(navigation, notice) };
      showToast({
        text: text ?? t("notices.unknown"),
        action: destinationOf(notice) ? action : undefined,
      });
    }),
  ];
}

/** Announces new notices, marks those whose subject is on screen, and looks after reminders. */
export function NoticeWatcher({ answer }: { answer: Answer }) {
  const navigation = use(NavigationContainerRefContext);
  const [opened, setOpened] = useState<Subject>({});
  const read = useView(noticesAboutView, opened);
  useEffect(() => markSeen(read), [read]);
  useContactKeptCurrent();

  useEffect(() => {
    if (!navigation) return;
    let stops: (() => void)[] = [];
    // This sits inside the navigator, which takes no action until its own effects have run.
    const start = setTimeout(() => (stops = watch(navigation, answer, setOpened)));
    return () => {
      clearTimeout(start);
      for (const stop of stops) stop();
    };
  }, [navigation, answer]);

  return <PhoneReminders />;
}
