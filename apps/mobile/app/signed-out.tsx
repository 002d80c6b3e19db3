import { prefer, usePreferences } from "@/data/preferences";
import { Intro } from "./intro";
import { SignIn } from "./sign-in/sign-in";

export function SignedOut() {
  const introSeen = usePreferences((preferences) => preferences.introSeen);
  return introSeen ? <SignIn /> : <Intro onDone={() => prefer({ introSeen: true })} />;
}
