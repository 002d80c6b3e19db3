import { foundQuinta } from "@pelada/core/testing";
import { act, cleanupAsync, render } from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";
import { RootLayout } from "@/app/layout";
import { dismissDialog } from "@/component/dialog";
import { forgetDrafts } from "@/data/drafts";
import { usePreferences } from "@/data/preferences";
import { useStatus } from "@/data/status";
import { queryClient } from "@/data/query-client";
import { remember } from "@/services/secrets";
import { startStandIn } from "./server";

/** Quinta FC on the stand-in. `fc.server` is the stand-in itself. */
export async function standInQuinta(options) {
  const server = startStandIn();
  return { ...(await foundQuinta(server.backend, options)), server, db: server.backend.store.rows };
}

/** Leaves this person's session on the phone, as signing in does. */
async function signInAs(fc, { contact }) {
  await remember(
    "account",
    JSON.stringify({ ...fc.server.openSession(contact), contact, expired: false }),
  );
}

/** Starts the whole app at a screen's address, signed in as `person` if given, and synced. */
export async function renderApp(fc, person, path = "") {
  if (person) await signInAs(fc, person);
  jest.mocked(getLinkingURL).mockReturnValue(`pelada://${path.replace(/^\//, "")}`);
  render(<RootLayout />);
  await act(async () => {
    while (useStatus.getState().phase === "starting") await new Promise(setImmediate);
    await useStatus.getState().device?.syncNow();
  });
}

/** As when the system ends the app: only the disk remains. */
export async function quitApp() {
  await cleanupAsync();
  dismissDialog();
  await useStatus.getState().device?.stop();
  useStatus.setState(useStatus.getInitialState());
  queryClient.clear();
  forgetDrafts();
}

afterEach(async () => {
  await quitApp();
  usePreferences.setState(usePreferences.getInitialState());
});
