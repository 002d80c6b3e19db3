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

declare global {
  interface Window {
    closeSockets?(): Promise<unknown>;
  }
}

/** Runs in the page. Chromium keeps a core spinning for as long as an offline socket has a frame to send. */
export function trackSockets(): void {
  const open = new Set<WebSocket>();
  // Nothing here is named, since tsx would name it with a helper that the page lacks.
  window.WebSocket = new Proxy(WebSocket, {
    construct(Real, parameters: ConstructorParameters<typeof WebSocket>) {
      const socket = new Real(...parameters);
      socket.addEventListener("close", () => open.delete(socket));
      open.add(socket);
      return socket;
    },
  });
  window.closeSockets = () =>
    Promise.all(
      [...open].map((socket) => {
        socket.close();
        return new Promise((closed) => socket.addEventListener("close", closed));
      }),
    );
}
