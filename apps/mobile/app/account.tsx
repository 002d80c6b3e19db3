import "@/locales/signed-in";
import { profileView } from "@pelada/core";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useView } from "@/data/views";
import { Onboarding } from "./onboarding";
import { useAccountLanguage } from "./shared/people/use-account-language";
import { OnlineOnlyNotice } from "./shared/sync/online-only-notice";
import { SignedIn } from "./signed-in";
import { TopNotices } from "./top-notices";

export { createDevice } from "@/data/create-device";

/** Everything past sign-in. */
export function Account() {
  const profile = useView(profileView);
  useAccountLanguage(profile);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <OnlineOnlyNotice />
      <TopNotices>{profile ? <SignedIn /> : <Onboarding />}</TopNotices>
    </GestureHandlerRootView>
  );
}
