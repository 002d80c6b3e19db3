/** Lets the page reload with no signal, and asks the browser not to evict unsent changes. */
export function keepShellOffline(): void {
  // The development server has no sw.js.
  if (__DEV__) return;
  // Insecure origins, and some in-app and private browsers, lack or refuse these.
  void Promise.allSettled([installWorker(), askToPersist()]);
}

async function installWorker() {
  const { waiting } = await navigator.serviceWorker.register("/sw.js");
  if (!waiting) return;
  // A release fetched on an earlier visit takes over now, before anything has been typed.
  navigator.serviceWorker.addEventListener("controllerchange", () => location.reload());
  waiting.postMessage({ type: "SKIP_WAITING" });
}

async function askToPersist() {
  await navigator.storage.persist();
}
