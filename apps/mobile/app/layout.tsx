import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Overlays } from "@/component/overlays";
import { Screen } from "@/component/screen";
import { Wordmark } from "@/component/wordmark";
import { KeyboardProvider } from "@/services/keyboard";

export function RootLayout() {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Screen ground="navy">
            <Wordmark large />
          </Screen>
          <Overlays />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
