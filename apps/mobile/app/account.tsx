import "@/locales/signed-in";
import { profileView } from "@pelada/core";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useView } from "@/data/views";
import { Onboarding } from "./onboarding";
import { ExpiredNotice } from "./sign-in/expired-notice";
import { SignedIn } from "./signed-in";

export { createDevice } from "@/data/create-device";

/** Everything past sign-in. */
export function Account() {
  const profile = useView(profileView);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ExpiredNotice>{profile ? <SignedIn /> : <Onboarding />}</ExpiredNotice>
    </GestureHandlerRootView>
  );
}
