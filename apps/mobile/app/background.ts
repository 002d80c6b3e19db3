// With no screen, nothing else loads the texts of the notifications' buttons and channel.
import "@/locales/signed-in";
import { AppState } from "react-native";
import { startApp } from "@/data/account";
import { createDevice } from "@/data/create-device";
import { announce, stopAnnouncing } from "@/data/phone-notices";
import { useStatus } from "@/data/status";
import { defineBackgroundWork, wantBackgroundWork } from "@/services/background";
import { reportCrash } from "@/services/crash-reports";

let announcing = Promise.resolve();

/** At every change, since the socket may bring a notice before the system's turn does. */
function announceIfAway(): void {
  if (AppState.currentState !== "background") {
    stopAnnouncing();
    return;
  }
  const earlier = announcing;
  announcing = announce()
    .catch(reportCrash)
    .then(() => earlier);
}

AppState.addEventListener("change", announceIfAway);

useStatus.subscribe(({ phase }, before) => {
  announceIfAway();
  if (phase === before.phase || (phase !== "ready" && phase !== "signedOut")) return;
  wantBackgroundWork(phase === "ready").catch(reportCrash);
});

defineBackgroundWork(async () => {
  if (useStatus.getState().phase !== "ready") await startApp(() => Promise.resolve(createDevice));
  await useStatus.getState().device?.syncNow();
  // The system may stop the app as soon as this returns.
  await announcing;
});
