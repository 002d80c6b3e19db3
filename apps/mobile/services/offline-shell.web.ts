/** Lets the page reload with no signal, and asks the browser not to evict unsent changes. */
export function keepShellOffline(): void {
  // Both calls exist only on HTTPS or localhost, and the development server has no sw.js.
  if (__DEV__ || !window.isSecureContext) return;
  // Some in-app and private browsers lack or refuse these; the app still works while online.
  void Promise.allSettled([
    navigator.serviceWorker?.register("/sw.js"),
    navigator.storage?.persist?.(),
  ]);
}
