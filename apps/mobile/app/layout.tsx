import { profileView } from "@pelada/core";
import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Loading } from "@/component/loading";
import { Overlays } from "@/component/overlays";
import { Screen } from "@/component/screen";
import { startApp } from "@/data/account";
import { captureInvites } from "@/data/sign-in";
import { useStatus } from "@/data/status";
import { queryClient, refreshViews, useView, VIEW_TICK_MS } from "@/data/views";
import { reportCrash, startCrashReports } from "@/services/crash-reports";
import { KeyboardProvider } from "@/services/keyboard";
import { ErrorBoundary } from "./error-boundary";
import { Onboarding } from "./onboarding";
import { ExpiredNotice } from "./sign-in/expired-notice";
import { SignedIn } from "./signed-in";
import { SignedOut } from "./signed-out";
import { StoreTrouble } from "./store-trouble";

export function RootLayout() {
  useEffect(() => {
    const stopCapturing = captureInvites();
    startApp().catch(reportCrash).finally(startCrashReports);
    const tick = setInterval(refreshViews, VIEW_TICK_MS);
    return () => {
      stopCapturing();
      clearInterval(tick);
    };
  }, []);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <ErrorBoundary>
              <Entrance />
            </ErrorBoundary>
            <Overlays />
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Entrance() {
  const phase = useStatus((status) => status.phase);
  if (phase === "ready") return <Account />;
  if (phase === "signedOut") return <SignedOut />;
  if (phase !== "starting") return <StoreTrouble phase={phase} />;
  return (
    <Screen ground="navy">
      <Loading dark />
    </Screen>
  );
}

function Account() {
  const profile = useView(profileView);
  return <ExpiredNotice>{profile ? <SignedIn /> : <Onboarding />}</ExpiredNotice>;
}
