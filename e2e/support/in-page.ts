/**
 * Runs in the page. Storing the whole app doubles what a phone costs, and is of no use to a test
 * that keeps its signal. So the app's own `register` waits until `serviceWorker.ready` is asked for.
 */
export function holdServiceWorker(): void {
  if (!isSecureContext || !("serviceWorker" in navigator)) return;
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  const { ready } = serviceWorker;
  const register = serviceWorker.register.bind(serviceWorker);
  const wanted = new Promise<void>((release) => {
    Object.defineProperty(serviceWorker, "ready", {
      get() {
        release();
        return ready;
      },
    });
  });
  serviceWorker.register = (...parameters) => wanted.then(() => register(...parameters));
}

/** Runs in the page. Chrome tells `navigator.connection` of a lost signal, but its shell does not. */
export function reportSignalAsChromeDoes(): void {
  const { connection } = navigator as { connection?: EventTarget };
  for (const event of ["online", "offline"]) {
    addEventListener(event, () => connection?.dispatchEvent(new Event("change")));
  }
}
