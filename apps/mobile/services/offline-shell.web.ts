/** Lets the page reload with no signal. */
export function keepShellOffline(): void {
  // The development server has no sw.js.
  if (__DEV__) return;
  // Insecure origins, and some in-app and private browsers, lack or refuse it.
  installWorker().catch(() => null);
}

async function installWorker() {
  const { serviceWorker } = navigator;
  let release = serviceWorker.controller;
  // Older tabs reload too: their files are gone, the database's worker among them.
  serviceWorker.addEventListener("controllerchange", () => {
    if (release) location.reload();
    release = serviceWorker.controller;
  });
  const { waiting } = await serviceWorker.register("/sw.js");
  // A release fetched on an earlier visit takes over now, before anything has been typed.
  waiting?.postMessage({ type: "SKIP_WAITING" });
}
