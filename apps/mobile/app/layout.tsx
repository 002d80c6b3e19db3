import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import type { ComponentType } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Loading } from "@/component/loading";
import { Overlays } from "@/component/overlays";
import { Screen } from "@/component/screen";
import { TapGuard } from "@/component/tap-guard";
import { startApp } from "@/data/account";
import { captureInvites } from "@/data/sign-in";
import { useStatus } from "@/data/status";
import { refreshViews, VIEW_TICK_MS } from "@/data/looks";
import { queryClient } from "@/data/query-client";
import { reportCrash, startCrashReports } from "@/services/crash-reports";
import { KeyboardProvider } from "@/services/keyboard";
import { loadAccountPart } from "./account-part";
import { ErrorBoundary } from "./error-boundary";
import { SignedOut } from "./signed-out";
import { StoreTrouble } from "./store-trouble";

export function RootLayout() {
  const [Account, setAccount] = useState<ComponentType>();

  useEffect(() => {
    // Not React.lazy, which keeps its fallback up for 300 ms and never tries a second time.
    const loadDevice = async () => {
      const part = await loadAccountPart();
      setAccount(() => part.Account);
      return part.createDevice;
    };
    const stopCapturing = captureInvites();
    startApp(loadDevice).catch(reportCrash).finally(startCrashReports);
    const tick = setInterval(() => refreshViews(), VIEW_TICK_MS);
    return () => {
      stopCapturing();
      clearInterval(tick);
    };
  }, []);

  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <TapGuard>
            <ErrorBoundary>
              <Entrance Account={Account} />
            </ErrorBoundary>
            <Overlays />
          </TapGuard>
        </QueryClientProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}

function Entrance({ Account }: { Account?: ComponentType }) {
  const phase = useStatus((status) => status.phase);
  const starting = (
    <Screen ground="navy">
      <Loading dark />
    </Screen>
  );
  if (phase === "starting") return starting;
  if (phase === "signedOut") return <SignedOut />;
  if (phase !== "ready") return <StoreTrouble phase={phase} />;
  return Account ? <Account /> : starting;
}
